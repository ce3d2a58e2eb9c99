import type { TextStyle } from 'react-native';
import { textScale } from './textScale';

export const colors = {
  /** Decoration only: white on it is below 4.5. Text and filled controls use `strong`. */
  accent: '#5E82FF',
  soft: '#92A6FF',
  strong: '#3B5BFF',
  tint: '#EEF2FF',
  highlight: '#C7CFFF',
  page: '#F6F7FB',
  card: '#FFFFFF',
  inset: '#F3F4F6',
  border: '#E5E7EB',
  text: '#111827',
  secondary: '#4B5563',
  muted: '#646B78',
  onStrong: '#FFFFFF',
  danger: '#D90054',
  dangerTint: '#FFF1F5',
  success: '#166534',
  successTint: '#ECFDE8',
  warning: '#854D0E',
  warningTint: '#FEF7DC',
  rightFill: '#C5FFBA',
  wrongFill: '#FF9CAD',
  scrim: 'rgba(0, 0, 0, 0.45)',
} as const;
export type ColorName = keyof typeof colors;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const radius = { field: 12, button: 14, card: 16, panel: 20, pill: 999 } as const;
export const shadow = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.08)' } as const;
export const MIN_TARGET = 44;

/** Each weight is a family of its own, since Android does not pick among a bundled font's weights. */
export const fonts = {
  regular: 'Figtree_400Regular',
  italic: 'Figtree_400Regular_Italic',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extrabold: 'Figtree_800ExtraBold',
  black: 'Figtree_900Black',
} as const;

export type TypeStyle = Required<Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'>>;

function face(fontFamily: string, size: number, line: number): TypeStyle {
  return { fontFamily, fontSize: size * textScale, lineHeight: line * textScale };
}

export const typography = {
  pageTitle: face(fonts.black, 28, 34),
  title: face(fonts.extrabold, 20, 26),
  heading: face(fonts.bold, 16, 22),
  itemTitle: face(fonts.extrabold, 15, 20),
  body: face(fonts.regular, 16, 23),
  small: face(fonts.regular, 14, 20),
  label: face(fonts.semibold, 14, 20),
  caption: face(fonts.regular, 12, 16),
  badge: face(fonts.bold, 12, 16),
} as const;
export type TextVariant = keyof typeof typography;

export const tones = {
  info: { fill: colors.tint, ink: 'strong' },
  neutral: { fill: colors.inset, ink: 'secondary' },
  success: { fill: colors.successTint, ink: 'success' },
  warning: { fill: colors.warningTint, ink: 'warning' },
  danger: { fill: colors.dangerTint, ink: 'danger' },
} as const satisfies Record<string, { fill: string; ink: ColorName }>;
export type Tone = keyof typeof tones;
