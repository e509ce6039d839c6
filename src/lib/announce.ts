import { AccessibilityInfo, type View } from 'react-native';

/** Has a screen reader say something that has no focus. */
export function announce(text: string | undefined): void {
  if (text) AccessibilityInfo.announceForAccessibility(text);
}

/** Has a screen reader go on from here. */
export function moveReaderFocus(view: View | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
