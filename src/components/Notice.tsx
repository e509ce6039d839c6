import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, row, space, tones } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export function Notice({ text, tone = 'amber' }: { text: string; tone?: Tone }): ReactElement {
  return (
    <View role="alert" aria-live="polite" style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
      <Icon name="alert-circle" size={18} color={tones[tone].ink} />
      <Text size="caption" bold color={tones[tone].ink}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { ...row, justifyContent: 'center', paddingHorizontal: space.lg, paddingVertical: space.sm },
});
