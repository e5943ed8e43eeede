/** Dimensions and text styles, which are the same in every theme. */
export const SPACE = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const SCREEN_MARGIN = 16;
export const CARD_PADDING = 14;
export const CARD_GAP = 10;
export const MIN_TOUCH_SIZE = 44;

export const CORNER_RADIUS = {
  tag: 8,
  input: 12,
  button: 14,
  card: 16,
  header: 20,
  sheet: 24,
  pill: 999,
} as const;

// Android ignores fontWeight for asset fonts, so each weight is its own family.
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

function createTextStyle(
  weight: FontWeight,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) {
  const fontFamily = FONT_FAMILIES[weight];
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const TEXT_STYLES = {
  display: createTextStyle('bold', 36, 44, -1),
  screenTitle: createTextStyle('bold', 24, 30, -0.4),
  detailTitle: createTextStyle('bold', 22, 28, -0.3),
  sheetTitle: createTextStyle('bold', 20, 26, -0.2),
  barTitle: createTextStyle('semibold', 17, 22),
  cardTitle: createTextStyle('semibold', 16, 22, -0.1),
  rowTitle: createTextStyle('semibold', 15, 20),
  body: createTextStyle('regular', 15, 21),
  label: createTextStyle('semibold', 14, 19),
  secondary: createTextStyle('regular', 14, 19),
  caption: createTextStyle('regular', 13, 18),
  tag: createTextStyle('semibold', 12, 16),
};

export type TextVariant = keyof typeof TEXT_STYLES;
