import { strings } from '@/lib/strings';

/** public/index.html loads the fonts, while the script is still on its way. */
export async function prepareDisplay(): Promise<void> {
  document.documentElement.lang = strings.language;
}

export function revealApp(): void {}
