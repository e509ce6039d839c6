import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type Tone, radius, row, space, tones } from '@/theme';

import { Icon } from './Icon';
import type { IconName } from './icon-names';
import { Text } from './Text';

interface PillProps extends ViewProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  isSolid?: boolean;
}

export function Pill({ label, tone, icon, isSolid, style, ...rest }: PillProps): ReactElement {
  const { fill, onFill, tint, ink } = tones[tone];
  const color = isSolid ? onFill : ink;
  return (
    <View {...rest} style={[styles.pill, { backgroundColor: isSolid ? fill : tint }, style]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text size="caption" bold color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...row,
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.md,
  },
});
