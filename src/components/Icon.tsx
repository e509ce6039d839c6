import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { ICON_GLYPHS } from '@/generated/icon-glyphs';
import { FONT_NAMES, colors } from '@/theme';

import type { IconName } from './icon-names';

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only. Its box has its size before the icon font has loaded. */
export function Icon({ name, size = 22, color = colors.text }: IconProps): ReactElement {
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={{ fontFamily: FONT_NAMES.icons, fontSize: size, lineHeight: size, width: size, height: size, color }}
    >
      {ICON_GLYPHS[name]}
    </Text>
  );
}
