import type { View } from 'react-native';

import { moveFocus } from './keyboard';

/** The live region is in public/index.html, since it has to be there before its text changes. */
export function announce(text: string | undefined): void {
  document.getElementById('announcer')?.replaceChildren(text ?? '');
}

export function moveReaderFocus(view: View | null): void {
  moveFocus(view);
}
