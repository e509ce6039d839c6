import type { ZodMiniType } from 'zod/mini';

import type { KeyValueStore } from '../storage/key-value-store';
import { KeyDirectory } from './key-directory';
import { WriteQueue } from './write-queue';

/** The storage that slots and logs share. Nothing here throws at a reader. */
export class Shelf {
  readonly directory: KeyDirectory;
  readonly queue: WriteQueue;
  /** Whether storage failed to hand over something that it may hand over at the next launch. */
  hasMissedData = false;

  constructor(
    private readonly store: KeyValueStore,
    onFailing: (isFailing: boolean) => void,
  ) {
    this.directory = new KeyDirectory(store);
    this.queue = new WriteQueue(store, onFailing);
  }

  async open(): Promise<void> {
    await this.directory.list().catch(() => (this.hasMissedData = true));
  }

  /** Gives undefined for a key that is unreadable or damaged. */
  async read<Value>(key: string, schema: ZodMiniType<Value>): Promise<Value | undefined> {
    const text = await this.store.get(key).catch(() => null);
    if (text === null) {
      this.hasMissedData = true;
      return undefined;
    }
    try {
      return schema.safeParse(JSON.parse(text)).data;
    } catch {
      return undefined;
    }
  }
}
