import type { KeyValueStore } from '../storage/key-value-store';
import type { KeyClaim, Kind } from './key-directory';

const RETRY_MS = 5000;

export interface Write {
  kind: Kind;
  key: KeyClaim;
  value: () => string;
}

/** Writes one at a time and in order, so storage always holds a state that the app has been in. */
export class WriteQueue {
  private pending: Write[] = [];
  private turn: Promise<unknown> = Promise.resolve();
  private retry: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly store: KeyValueStore,
    private readonly onFailing: (isFailing: boolean) => void,
  ) {}

  push(write: Write): void {
    if (this.pending.at(-1)?.key === write.key) this.pending.pop();
    this.pending.push(write);
    void this.flush();
  }

  /** Resolves when everything is written, or a write has failed and waits for its next try. */
  flush(): Promise<void> {
    return this.betweenWrites(async () => {
      clearTimeout(this.retry);
      for (let write = this.pending[0]; write; write = this.pending[0]) {
        try {
          await this.store.set(await write.key(), write.value());
        } catch {
          // A checkpoint only saves time, and must not hold up the answers behind it.
          if (write.kind !== 'checkpoint') {
            this.retry = setTimeout(() => void this.flush(), RETRY_MS);
            return this.onFailing(true);
          }
        }
        if (this.pending[0] === write) this.pending.shift();
      }
      this.onFailing(false);
    });
  }

  betweenWrites(task: () => Promise<void>): Promise<void> {
    const done = this.turn.then(task);
    this.turn = done.catch(() => undefined);
    return done;
  }

  keepOnly(kind: Kind): void {
    this.pending = this.pending.filter((write) => write.kind === kind);
  }
}
