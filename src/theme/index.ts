import { Platform } from 'react-native';

export const colors = {
  page: '#F7F7FA',
  card: '#FFFFFF',
  border: '#E5E5E5',
  edge: '#CACACA',
  fieldBorder: '#767683',
  text: '#1E1E28',
  secondaryText: '#4B4B5A',
  scrim: 'rgba(30, 30, 40, 0.55)',
  greenLight: '#A5E66B',
  clay: '#E8A266',
  clayShade: '#C97F43',
  clayHollow: '#5A3418',
} as const;

/** `ink` reads on white and on `tint`, and `onFill` reads on `fill`, each with a contrast of 4.5 or more. */
export const tones = {
  neutral: { fill: colors.card, edge: colors.edge, tint: colors.card, ink: colors.secondaryText, onFill: colors.text },
  green: { fill: '#58CC02', edge: '#478700', tint: '#E6F8D4', ink: '#3A7000', onFill: colors.text },
  red: { fill: '#D32F24', edge: '#9A1616', tint: '#FFE6E4', ink: '#B71C1C', onFill: colors.card },
  blue: { fill: '#1CB0F6', edge: '#0E7ABF', tint: '#E1F4FE', ink: '#0B67A3', onFill: colors.text },
  amber: { fill: '#FF9B00', edge: '#C26E00', tint: '#FFF1DB', ink: '#8F4E00', onFill: colors.text },
  purple: { fill: '#7850C8', edge: '#56339E', tint: '#EFE9FB', ink: '#6440B0', onFill: colors.card },
} as const;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { sm: 8, md: 12, lg: 16, xl: 24, round: 999 } as const;

export const FONT_NAMES = { regular: 'Rounded-Medium', bold: 'Rounded-ExtraBold', icons: 'Icons' } as const;
const FALLBACK = Platform.OS === 'web' ? ', sans-serif' : '';
export const fonts = { regular: FONT_NAMES.regular + FALLBACK, bold: FONT_NAMES.bold + FALLBACK } as const;
export const typeSizes = { caption: 12, small: 14, body: 16, prompt: 18, heading: 20, title: 24, display: 32 } as const;
export type TypeSize = keyof typeof typeSizes;

/** The most that the app's text size and the system's enlarge text together. */
export const LARGEST_TEXT_SCALE = 2;
export const TARGET_SIZE = 44;
export const CONTENT_WIDTH = 680;

/** A flat shape with a thick bottom edge in place of a shadow. */
export const raised = { borderWidth: 2, borderBottomWidth: 4, borderRadius: radius.lg } as const;

/** Centres content and caps its width on a wide screen. */
export const column = {
  width: '100%',
  maxWidth: CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: space.lg,
} as const;
export const row = { flexDirection: 'row', alignItems: 'center', gap: space.sm } as const;
export const wrappingRow = { ...row, flexWrap: 'wrap' } as const;
