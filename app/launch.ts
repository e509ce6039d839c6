import { randomUUID } from 'expo-crypto';

import { ALL_QUESTIONS } from '@/lib/bank/catalog';
import { RecordsStore } from '@/lib/records/records-store';
import { claimStorage } from '@/lib/storage/claim-storage';
import { deviceStore } from '@/lib/storage/device-store';

import { prepareDisplay } from './display';

export interface Launch {
  /** Resolves if another tab has the records. `records` then waits for that tab to close. */
  openElsewhere: Promise<void>;
  records: Promise<RecordsStore>;
}

/** Call it before the first render, so that the waits for the lock and the fonts overlap with React's start. */
export function startLaunch(): Launch {
  let onTaken = (): void => undefined;
  const openElsewhere = new Promise<void>((resolve) => (onTaken = resolve));
  const claim = claimStorage(onTaken);
  const display = prepareDisplay();
  const open = async (): Promise<RecordsStore> => {
    await claim;
    const store = await RecordsStore.open({
      storage: deviceStore,
      questions: ALL_QUESTIONS,
      now: () => Date.now(),
      newId: () => randomUUID(),
    });
    await display;
    return store;
  };
  return { openElsewhere, records: open() };
}
