import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { loadFonts } from './load-fonts';

void preventAutoHideAsync();

/** A phone does not redraw text when a font arrives, so the splash screen stays until they have. */
export const prepareDisplay = loadFonts;

export const revealApp: () => void = hide;
