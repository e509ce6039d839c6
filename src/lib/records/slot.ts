import type { ZodMiniType } from 'zod/mini';

import type { KeyClaim, Kind } from './key-directory';
import type { Shelf } from './shelf';

/** One value that is replaced whole. Its newest page counts, and one that did not read is never written over. */
export class Slot<Value> {
  private key: KeyClaim;

  constructor(
    private readonly shelf: Shelf,
    private readonly kind: Kind,
    private readonly schema: ZodMiniType<Value>,
  ) {
    this.key = shelf.directory.claimPage(kind);
  }

  async read(): Promise<Value | undefined> {
    const newest = this.shelf.directory.keysOf(this.kind).at(-1);
    if (newest === undefined) return undefined;
    const value = await this.shelf.read(newest, this.schema);
    if (value !== undefined) this.key = async () => newest;
    return value;
  }

  /** `valueOf` is called when the write's turn comes. */
  write(valueOf: () => Value): void {
    this.shelf.queue.push({ kind: this.kind, key: this.key, value: () => JSON.stringify(valueOf()) });
  }

  turnPage(): void {
    this.key = this.shelf.directory.claimPage(this.kind);
  }
}
