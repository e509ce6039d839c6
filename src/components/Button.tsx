import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { TARGET_SIZE, colors, radius, row, space, tones } from '@/theme';

import { PressableCard, type PressableCardProps } from './Card';
import { Icon } from './Icon';
import type { IconName } from './icon-names';
import { Text } from './Text';

interface ButtonProps extends Omit<PressableCardProps, 'children'> {
  label: string;
  isSmall?: boolean;
  /** Shares a wrapping row with other buttons. */
  grows?: boolean;
}

export function Button({ label, tone = 'green', isSmall, grows, style, ...rest }: ButtonProps): ReactElement {
  const isPlain = tone === 'neutral' || rest.disabled;
  return (
    <PressableCard
      {...rest}
      tone={isPlain ? 'neutral' : tone}
      style={[
        styles.button,
        !isSmall && styles.large,
        grows && styles.grows,
        !isPlain && { backgroundColor: tones[tone].fill },
        rest.disabled && styles.disabled,
        style,
      ]}
    >
      <Text
        bold
        centered
        size={isSmall ? 'small' : 'body'}
        color={rest.disabled ? colors.secondaryText : tones[tone].onFill}
      >
        {label}
      </Text>
    </PressableCard>
  );
}

interface IconButtonProps extends Pick<PressableCardProps, 'onPress' | 'disabled' | 'ref'> {
  icon: IconName;
  label: string;
}

export function IconButton({ icon, label, ...rest }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...rest}
      style={({ pressed }) => [styles.icon, pressed && styles.iconPressed]}
    >
      <Icon name={icon} size={26} color={rest.disabled ? colors.edge : colors.secondaryText} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { ...row, justifyContent: 'center', paddingVertical: space.xs, borderRadius: radius.md, maxWidth: '100%' },
  large: { minHeight: 52 },
  grows: { flexGrow: 1 },
  disabled: { backgroundColor: colors.border },
  icon: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  iconPressed: { backgroundColor: colors.border },
});
