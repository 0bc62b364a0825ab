export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const RADIUS = {
  tag: 6,
  control: 8,
  card: 12,
  sheet: 20,
  pill: 999,
} as const;

export const MIN_TOUCH_TARGET = 44;

/** Fonts are selected by file, because Android ignores `fontWeight` for them. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof FONTS;

export const TEXT_VARIANTS = {
  hero: {fontSize: 42, lineHeight: 50, weight: 'bold', letterSpacing: -1},
  title: {fontSize: 24, lineHeight: 30, weight: 'bold', letterSpacing: -0.4},
  heading: {fontSize: 20, lineHeight: 26, weight: 'bold', letterSpacing: -0.3},
  body: {fontSize: 16, lineHeight: 22, weight: 'regular', letterSpacing: -0.1},
  label: {fontSize: 14, lineHeight: 20, weight: 'regular', letterSpacing: 0},
  caption: {fontSize: 12, lineHeight: 16, weight: 'regular', letterSpacing: 0},
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 1.6;
