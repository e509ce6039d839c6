import type { ZodMiniType } from 'zod/mini';

import type { KeyClaim, Kind } from './key-directory';
import type { Shelf } from './shelf';

export interface PageFormat<Item> {
  schema: ZodMiniType<Item[]>;
  encode: (items: Item[]) => unknown;
  mostBytes: number;
}

/** At least the text's size in UTF-8. */
const bytesOf = (text: string): number => text.length + 2 * text.replace(/[ -~]+/g, '').length;

/** A list that only grows. Adding to it rewrites its last page alone. */
export class PagedLog<Item> {
  private openPage: { key: KeyClaim; items: Item[] } | null = null;

  constructor(
    private readonly shelf: Shelf,
    private readonly kind: Kind,
    private readonly format: PageFormat<Item>,
  ) {}

  /** Reads a page at a time, in order, leaving out the pages that do not read. */
  async readAfter(coveredPage: number, onPage: (items: Item[]) => void): Promise<void> {
    this.shelf.directory.skipPast(this.kind, coveredPage);
    for (const key of this.shelf.directory.keysOf(this.kind, coveredPage)) {
      const items = await this.shelf.read(key, this.format.schema);
      this.openPage = items ? { key: async () => key, items } : null;
      if (items) onPage(items);
    }
  }

  /** The items go into one page, so they are saved together or not at all. */
  append(added: Item[]): void {
    const items = [...(this.openPage?.items ?? []), ...added];
    const text = JSON.stringify(this.format.encode(items));
    if (this.openPage && bytesOf(text) > this.format.mostBytes) {
      this.turnPage();
      return this.append(added);
    }
    this.openPage = { key: this.openPage?.key ?? this.shelf.directory.claimPage(this.kind), items };
    this.shelf.queue.push({ kind: this.kind, key: this.openPage.key, value: () => text });
  }

  openPageHas(isWanted: (item: Item) => boolean): boolean {
    return this.openPage?.items.some(isWanted) ?? false;
  }

  turnPage(): void {
    this.openPage = null;
  }
}
