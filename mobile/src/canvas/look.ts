import { colors } from '../lib/theme';

export const PAPER = {
  desk: colors.border,
  sheet: colors.card,
  line: '#E6EAF5',
  heavyLine: '#D3DAEE',
  /** In page units. */
  square: 40,
  squaresPerHeavyLine: 5,
} as const;

/** Pens have a contrast of 4.5 on the paper. None is magenta, which is the tutor's. */
export const INK_COLORS = {
  black: { pen: '#111827', highlighter: '#9CA3AF' },
  blue: { pen: '#1D4ED8', highlighter: '#38A5FF' },
  teal: { pen: '#0F766E', highlighter: '#14D9C4' },
  green: { pen: '#2F7D18', highlighter: '#4ADE40' },
  yellow: { pen: '#8F6B00', highlighter: '#FFD60A' },
  orange: { pen: '#C2410C', highlighter: '#FF9020' },
  red: { pen: '#D41F1F', highlighter: '#FF5252' },
  purple: { pen: '#6D28D9', highlighter: '#A070FF' },
} as const;
export type InkColor = keyof typeof INK_COLORS;

/** In page units. */
export const NIB_WIDTHS = {
  thin: { pen: 2, highlighter: 16 },
  medium: { pen: 3.5, highlighter: 28 },
  thick: { pen: 6, highlighter: 44 },
} as const;
export type NibWidth = keyof typeof NIB_WIDTHS;
