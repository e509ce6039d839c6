import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type LocalDate, localDateOf } from '@/domain/local-date';

/** Calls back every second and on return from the background, where timers stop. */
export function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, 1000);
  const appState = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

export function useToday(): LocalDate {
  return useSyncExternalStore(watchClock, () => localDateOf(Date.now()));
}
