import { strings } from '@/lib/strings';

import { loadFonts } from './load-fonts';

/** A browser swaps the fonts in when they arrive, so Home does not wait for them. */
export async function prepareDisplay(): Promise<void> {
  document.documentElement.lang = strings.language;
  void loadFonts();
}

export function revealApp(): void {}
