import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useSyncExternalStore } from 'react';

import type { RecordsState, RecordsStore } from './records-store';

export const RecordsContext = createContext<RecordsStore | null>(null);

const ignoreChanges = (): (() => void) => () => undefined;

export function useRecordsStore(): RecordsStore {
  const store = use(RecordsContext);
  if (!store) throw new Error('RecordsContext is missing');
  return store;
}

/** For screens. One that is covered catches up when it is shown again, so an answer repaints the quiz alone. */
export function useRecords(): RecordsState {
  const store = useRecordsStore();
  return useSyncExternalStore(useIsFocused() ? store.subscribe : ignoreChanges, store.getState);
}

/** One value that is always current. `select` must give the same value for the same state. */
export function useRecordsValue<Value>(select: (state: RecordsState) => Value): Value {
  const store = useRecordsStore();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
