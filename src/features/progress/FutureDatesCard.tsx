import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useRecordsStore } from '@/lib/records/use-records';
import { strings } from '@/lib/strings';

export function FutureDatesCard(): ReactElement {
  const store = useRecordsStore();
  return (
    <Card tone="amber">
      <Text size="small">{strings.home.futureDates}</Text>
      <Button isSmall tone="neutral" label={strings.home.moveDates} onPress={() => store.moveFutureDatesToToday()} />
    </Card>
  );
}
