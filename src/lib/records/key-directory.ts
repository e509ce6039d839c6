import type { KeyValueStore } from '../storage/key-value-store';

export const FORMAT_VERSION = 1;

export type Kind = 'attempts' | 'sessions' | 'mocks' | 'open' | 'daily' | 'checkpoint' | 'settings' | 'reset';

/** Gives a key, and the same one each time. */
export type KeyClaim = () => Promise<string>;

// The version and the generation are in the key's name, where a damaged value cannot hide them.
const KEY = new RegExp(`^history-quiz/v${FORMAT_VERSION}/(\\d+)/(\\w+)/(\\d+)$`);
const KEY_OF_ANY_VERSION = /^history-quiz\/v(\d+)\//;

const nameKey = (generation: number, kind: Kind, page: number): string =>
  `history-quiz/v${FORMAT_VERSION}/${generation}/${kind}/${page}`;

/** Knows which keys exist, and hands out ones that are certain to be unused. */
export class KeyDirectory {
  hasNewerData = false;
  private isListed = false;
  private generation = 0;
  /** The page numbers that were there at launch, by `<generation>/<kind>`. */
  private listedPages = new Map<string, number[]>();
  private lastPages = new Map<Kind, number>();

  constructor(private readonly store: KeyValueStore) {}

  /** Rejects until the keys have been listed once. No key is safe to write before that. */
  async list(): Promise<void> {
    if (this.isListed) return;
    for (const key of await this.store.keys()) {
      const match = KEY.exec(key);
      if (!match) {
        this.hasNewerData ||= Number(KEY_OF_ANY_VERSION.exec(key)?.[1]) > FORMAT_VERSION;
        continue;
      }
      const group = `${match[1]}/${match[2]}`;
      const pages = this.listedPages.get(group) ?? [];
      if (pages.push(Number(match[3])) === 1) this.listedPages.set(group, pages);
      this.generation = Math.max(this.generation, Number(match[1]));
    }
    this.isListed = true;
  }

  /** The keys of a kind that were there at launch, in order, from after a page. */
  keysOf(kind: Kind, afterPage = 0): string[] {
    return this.listedPagesOf(kind)
      .filter((page) => page > afterPage)
      .sort((a, b) => a - b)
      .map((page) => nameKey(this.generationOf(kind), kind, page));
  }

  lastPageOf(kind: Kind): number {
    return Math.max(this.lastPages.get(kind) ?? 0, ...this.listedPagesOf(kind));
  }

  /** Keeps the numbers up to `page` from being handed out, even if those pages are gone. */
  skipPast(kind: Kind, page: number): void {
    this.lastPages.set(kind, Math.max(page, this.lastPageOf(kind)));
  }

  /** The page is numbered at its first write, so that it can be filled while the keys cannot be listed. */
  claimPage(kind: Kind): KeyClaim {
    let key: string | undefined;
    return async () => {
      await this.list();
      if (key === undefined) {
        this.skipPast(kind, this.lastPageOf(kind) + 1);
        key = nameKey(this.generationOf(kind), kind, this.lastPageOf(kind));
      }
      return key;
    };
  }

  /** One write turns every key but the settings into a leftover. It rejects, and changes nothing, if that write fails. */
  async startGeneration(): Promise<void> {
    await this.list();
    const marker = nameKey(this.generation + 1, 'reset', 1);
    // On a full device this makes room for the marker. A checkpoint can be rebuilt.
    await this.store.remove(nameKey(this.generation, 'checkpoint', this.lastPageOf('checkpoint')));
    try {
      await this.store.set(marker, '1');
    } catch (error) {
      // iOS keeps a failed write in memory and saves it with the next one.
      await this.store.remove(marker);
      throw error;
    }
    this.generation++;
    this.lastPages = new Map([['settings', this.lastPageOf('settings')]]);
  }

  async removeLeftovers(): Promise<void> {
    if (this.generation === 0) return;
    for (const key of await this.store.keys()) {
      const [, generation, kind] = KEY.exec(key) ?? [];
      if (kind !== 'settings' && Number(generation) < this.generation) await this.store.remove(key);
    }
  }

  private listedPagesOf(kind: Kind): number[] {
    return this.listedPages.get(`${this.generationOf(kind)}/${kind}`) ?? [];
  }

  private generationOf(kind: Kind): number {
    return kind === 'settings' ? 0 : this.generation;
  }
}
