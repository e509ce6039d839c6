import { readFileSync } from 'node:fs';

import subsetFont from 'subset-font';

import { ICON_NAMES } from '@/components/icon-names';

const SOURCE = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';

export async function iconFiles(): Promise<Record<string, string | Buffer>> {
  const codePoints = JSON.parse(readFileSync(`${SOURCE}/glyphmaps/Ionicons.json`, 'utf8')) as Record<string, number>;
  const glyphs = Object.fromEntries(ICON_NAMES.map((name) => [name, String.fromCodePoint(codePoints[name] ?? NaN)]));
  return {
    'icon-glyphs.ts': `export const ICON_GLYPHS = ${JSON.stringify(glyphs)};\n`,
    'icons.ttf': await subsetFont(readFileSync(`${SOURCE}/Fonts/Ionicons.ttf`), Object.values(glyphs).join(''), {
      targetFormat: 'sfnt',
    }),
  };
}
