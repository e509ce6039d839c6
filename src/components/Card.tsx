import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { tick } from '@/lib/haptics';
import { TARGET_SIZE, type Tone, colors, raised, space, tones } from '@/theme';

function surfaceOf(tone: Tone): ViewStyle {
  const { tint, fill, edge } = tones[tone];
  return { backgroundColor: tint, borderColor: tone === 'neutral' ? colors.border : fill, borderBottomColor: edge };
}

export function Card({ tone = 'neutral', style, ...rest }: ViewProps & { tone?: Tone }): ReactElement {
  return <View {...rest} style={[styles.card, surfaceOf(tone), style]} />;
}

export interface PressableCardProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  onPress: () => void;
  children: ReactNode;
}

/** A card that sinks when pressed. */
export function PressableCard({ tone = 'neutral', style, onPress, ...rest }: PressableCardProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={() => {
        tick();
        onPress();
      }}
      style={({ pressed }) => [styles.card, styles.target, surfaceOf(tone), style, pressed && styles.sunk]}
    />
  );
}

const styles = StyleSheet.create({
  card: { ...raised, padding: space.md, gap: space.sm },
  target: { minHeight: TARGET_SIZE, minWidth: TARGET_SIZE },
  sunk: { borderBottomWidth: 2, marginBottom: 2, transform: [{ translateY: 2 }] },
});
