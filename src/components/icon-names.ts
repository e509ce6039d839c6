/** The Ionicons in use. `npm run generate` cuts the icon font down to these. */
export const ICON_NAMES = [
  'alert-circle',
  'bulb',
  'checkmark',
  'checkmark-circle',
  'chevron-back',
  'chevron-down',
  'chevron-forward',
  'chevron-up',
  'close',
  'close-circle',
  'flag',
  'flame',
  'home',
  'library',
  'pencil',
  'refresh',
  'refresh-circle',
  'reorder-three',
  'settings',
  'shuffle',
  'sunny',
  'timer',
] as const;

export type IconName = (typeof ICON_NAMES)[number];
