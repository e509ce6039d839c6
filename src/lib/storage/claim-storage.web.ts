const LOCK = 'history-quiz';

/** Resolves once this tab is the only one that writes. While another tab does, it calls `onTaken` and waits. */
export function claimStorage(onTaken: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    const holdUntilClosed = (): Promise<never> => new Promise(() => resolve());
    navigator.locks
      .request(LOCK, { ifAvailable: true }, (lock) => {
        if (lock) return holdUntilClosed();
        onTaken();
        return navigator.locks.request(LOCK, holdUntilClosed);
      })
      .catch(reject);
  });
}
