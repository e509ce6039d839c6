import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spaceKeyProps } from '@/lib/keyboard';
import { colors, radius, row, space, tones, wrappingRow } from '@/theme';

import { PressableCard } from './Card';
import { Icon } from './Icon';
import { Caption, Text } from './Text';

interface RadioRowProps<Value> {
  label: string;
  values: readonly Value[];
  selected: Value;
  labelOf: (value: Value) => string;
  isDisabled?: (value: Value) => boolean;
  onSelect: (value: Value) => void;
}

export function RadioRow<Value>({
  label,
  values,
  selected,
  labelOf,
  isDisabled,
  onSelect,
}: RadioRowProps<Value>): ReactElement {
  return (
    <View style={styles.group}>
      <Caption bold aria-hidden>
        {label}
      </Caption>
      <View role="radiogroup" aria-label={label} style={wrappingRow}>
        {values.map((value) => {
          const isSelected = value === selected;
          const disabled = isDisabled?.(value);
          return (
            <PressableCard
              key={String(value)}
              role="radio"
              aria-checked={isSelected}
              disabled={disabled}
              tone={isSelected && !disabled ? 'blue' : 'neutral'}
              style={[styles.option, disabled && styles.disabled]}
              onPress={() => onSelect(value)}
              {...spaceKeyProps(() => onSelect(value))}
            >
              {isSelected && <Icon name="checkmark" size={16} color={tones.blue.ink} />}
              <Text bold centered size="small" color={tones[isSelected ? 'blue' : 'neutral'].ink}>
                {labelOf(value)}
              </Text>
            </PressableCard>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.xs },
  option: {
    ...row,
    gap: space.xs,
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.md,
  },
  disabled: { backgroundColor: colors.border },
});
