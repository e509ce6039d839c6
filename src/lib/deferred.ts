import { useEffect, useSyncExternalStore } from 'react';

export interface Deferred<Value> {
  /** Loads once. After a failure, which only a browser's network can cause, the next call tries again. */
  load: () => Promise<Value>;
  peek: () => Value | undefined;
  subscribe: (listener: () => void) => () => void;
}

/**
 * Something that Home does not wait for. React.lazy would do this job, but Suspense holds its
 * fallback for 300 ms even when the code is already there.
 */
export function defer<Value>(fetchValue: () => Promise<Value>): Deferred<Value> {
  const listeners = new Set<() => void>();
  let loading: Promise<Value> | undefined;
  let loaded: Value | undefined;
  const fetchOnce = async (): Promise<Value> => {
    try {
      loaded = await fetchValue();
    } catch (error) {
      loading = undefined;
      throw error;
    }
    for (const listener of listeners) listener();
    return loaded;
  };
  return {
    load: () => (loading ??= fetchOnce()),
    peek: () => loaded,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const RETRY_MS = 3000;

/** Gives undefined until the value has loaded, and keeps trying while it is wanted. */
export function useDeferred<Value>(deferred: Deferred<Value>): Value | undefined {
  const value = useSyncExternalStore(deferred.subscribe, deferred.peek);
  useEffect(() => {
    if (value !== undefined) return;
    const attempt = (): void => void deferred.load().catch(() => undefined);
    const timer = setInterval(attempt, RETRY_MS);
    attempt();
    return () => clearInterval(timer);
  }, [deferred, value]);
  return value;
}
