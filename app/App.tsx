import { randomUUID } from 'expo-crypto';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView, initialWindowMetrics } from 'react-native-safe-area-context';

import { Message } from '@/components/Message';
import { ALL_QUESTIONS } from '@/lib/bank/catalog';
import { RecordsStore } from '@/lib/records/records-store';
import { RecordsContext } from '@/lib/records/use-records';
import { claimStorage } from '@/lib/storage/claim-storage';
import { deviceStore } from '@/lib/storage/device-store';
import { strings } from '@/lib/strings';
import { colors } from '@/theme';

import { Shell } from './Shell';
import { prepareDisplay, revealApp } from './display';

async function openRecords(onOpenElsewhere: () => void): Promise<RecordsStore> {
  const display = prepareDisplay();
  await claimStorage(onOpenElsewhere);
  const store = await RecordsStore.open({
    storage: deviceStore,
    questions: ALL_QUESTIONS,
    now: () => Date.now(),
    newId: randomUUID,
  });
  await display;
  return store;
}

export function App(): ReactElement {
  const [launch, setLaunch] = useState<RecordsStore | 'openElsewhere' | 'cannotStart'>();
  useEffect(() => {
    openRecords(() => setLaunch('openElsewhere')).then(setLaunch, () => setLaunch('cannotStart'));
  }, []);
  useEffect(() => {
    if (launch) revealApp();
  }, [launch]);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <SafeAreaView role="main" style={styles.app}>
        {typeof launch === 'string' && <Message text={strings.trouble[launch]} />}
        {launch instanceof RecordsStore && (
          <RecordsContext value={launch}>
            <Shell />
          </RecordsContext>
        )}
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.page },
});
