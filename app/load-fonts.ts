import { FontDisplay, loadAsync } from 'expo-font';

import bold from '@/generated/rounded-extra-bold.ttf';
import regular from '@/generated/rounded-medium.ttf';
import { FONT_NAMES } from '@/theme';

/** If they fail to load, the system's font shows the same text. */
export function loadFonts(): Promise<void> {
  const display = FontDisplay.SWAP;
  return loadAsync({
    [FONT_NAMES.regular]: { uri: regular, display },
    [FONT_NAMES.bold]: { uri: bold, display },
  }).catch(() => undefined);
}
