import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { FONT_NAMES } from '@/theme';

import icons from '../public/fonts/icons.ttf';
import bold from '../public/fonts/rounded-extra-bold.ttf';
import regular from '../public/fonts/rounded-medium.ttf';

const FONT_FILES = { [FONT_NAMES.regular]: regular, [FONT_NAMES.bold]: bold, [FONT_NAMES.icons]: icons };

/** A phone does not redraw text when a font arrives, so the splash screen stays until they have. */
export async function prepareDisplay(): Promise<void> {
  await Promise.allSettled([preventAutoHideAsync(), loadAsync(FONT_FILES)]);
}

export const revealApp: () => void = hide;
