import { type ReactElement, createContext, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { LARGEST_TEXT_SCALE, type TypeSize, colors, fonts, typeSizes } from '@/theme';

/** The text size chosen in Settings. */
export const TextScaleContext = createContext(1);

export const JAPANESE = { lang: 'ja', accessibilityLanguage: 'ja' } as const;

export interface TextProps extends NativeTextProps {
  size?: TypeSize;
  /** For the app's own strings: the bold font holds no others. */
  bold?: boolean;
  color?: string;
  centered?: boolean;
  /** Gives kanji their Japanese shapes, and screen readers their Japanese voice. */
  isJapanese?: boolean;
  lineSpacing?: number;
}

export function Text({
  size = 'body',
  bold,
  color = colors.text,
  centered,
  isJapanese,
  lineSpacing = 1.4,
  style,
  ...rest
}: TextProps): ReactElement {
  const scale = use(TextScaleContext);
  const fontSize = typeSizes[size] * scale;
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE / scale}
      {...(isJapanese && JAPANESE)}
      {...rest}
      style={[
        {
          fontFamily: bold ? fonts.bold : fonts.regular,
          fontSize,
          lineHeight: fontSize * lineSpacing,
          color,
          flexShrink: 1,
        },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

export function Heading({ level = 2, ...rest }: TextProps & { level?: 1 | 2 }): ReactElement {
  return <Text role="heading" aria-level={level} bold size={level === 1 ? 'heading' : 'body'} {...rest} />;
}

export function Caption(props: TextProps): ReactElement {
  return <Text size="caption" color={colors.secondaryText} {...props} />;
}
