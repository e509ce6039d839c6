import type { KeyValueStore } from '@/lib/storage/key-value-store';

const MEGABYTE = 1024 * 1024;
/** Android reads a row through a window of this size, though it writes larger ones. */
export const ANDROID_ROW_LIMIT = 2 * MEGABYTE;
export const ANDROID_DEFAULT_SIZE = 6 * MEGABYTE;
/** What app.config.ts raises it to. */
export const ANDROID_SIZE = 64 * MEGABYTE;

export const bytesOf = (text: string): number => Buffer.byteLength(text);

/** Storage in memory, with Android's limits. `before` may throw to make a call fail. */
export class MemoryStore implements KeyValueStore {
  readonly values: Map<string, string>;
  before = (_call: keyof KeyValueStore, _key?: string, _value?: string): void => {};
  usedBytes = 0;

  constructor(
    entries: Record<string, string> = {},
    public capacity = ANDROID_SIZE,
  ) {
    this.values = new Map(Object.entries(entries));
    for (const [key, value] of this.values) this.usedBytes += bytesOf(key + value);
  }

  snapshot() {
    return Object.fromEntries(this.values);
  }

  async keys() {
    this.before('keys');
    return [...this.values.keys()];
  }

  async get(key: string) {
    this.before('get', key);
    const value = this.values.get(key) ?? null;
    if (value && bytesOf(value) > ANDROID_ROW_LIMIT) throw new Error('Row too big to fit into CursorWindow');
    return value;
  }

  async set(key: string, value: string) {
    this.before('set', key, value);
    const used = this.usedBytes - this.sizeOf(key) + bytesOf(key + value);
    if (used > this.capacity) throw new Error('database or disk is full');
    this.values.set(key, value);
    this.usedBytes = used;
  }

  async remove(key: string) {
    this.before('remove', key);
    this.usedBytes -= this.sizeOf(key);
    this.values.delete(key);
  }

  sizeOf(key: string) {
    return this.values.has(key) ? bytesOf(key + this.values.get(key)) : 0;
  }
}
