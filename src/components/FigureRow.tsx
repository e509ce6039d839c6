import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Figures } from '@/domain/figures';
import { formatCount, formatFraction, formatPercent, strings } from '@/lib/strings';
import { space, wrappingRow } from '@/theme';

import { ProgressBar } from './ProgressBar';
import { Caption, Text } from './Text';

interface FigureProps {
  label: string;
  value: string;
  note?: string;
  testID?: string;
}

export function Figure({ label, value, note, testID }: FigureProps): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <Caption>{label}</Caption>
      <View style={styles.value}>
        <Text bold size="prompt" testID={testID}>
          {value}
        </Text>
        {note && <Caption>{note}</Caption>}
      </View>
    </View>
  );
}

/** The four figures of an era or a unit. */
export function FigureRow({ figures: { total, studied, attempts, correct } }: { figures: Figures }): ReactElement {
  return (
    <>
      <View style={wrappingRow}>
        <Figure label={strings.figures.total} value={formatCount(total)} testID="total" />
        <Figure label={strings.figures.studied} value={formatCount(studied)} testID="studied" />
        <Figure
          label={strings.figures.accuracy}
          value={formatPercent(correct, attempts)}
          note={attempts > 0 ? formatFraction(correct, attempts) : undefined}
          testID="accuracy"
        />
      </View>
      <ProgressBar label={strings.figures.progress} part={studied} whole={total} />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' },
  value: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
});
