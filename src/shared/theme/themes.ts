/** Colors of the light theme, the dark theme and the gradient header. */
export type Tone =
  'info' | 'danger' | 'warning' | 'success' | 'accent' | 'neutral';

const fixedColors = {
  primaryFill: '#2563EB',
  dangerFill: '#DC2626',
  onFill: '#FFFFFF',
  inputBorder: '#8592A8',
  brandNavy: '#0F1E35',
  brandHighlight: '#8AB8FF',
  mediaBackground: '#000000',
  scrim: 'rgba(5, 9, 20, 0.6)',
};

const fixedValues = {
  headerGradient: 'linear-gradient(135deg, #0F1E35, #1A2E4A, #1E3A5F)',
  /** Horizontal, so that a header's fixed and scrolling parts always match. */
  scrollingHeaderGradient: 'linear-gradient(90deg, #0F1E35, #1A2E4A, #1E3A5F)',
  /** Saturated colors for strips, bars and dots. They never carry text. */
  indicators: {
    danger: '#EF4444',
    warning: '#F59E0B',
    info: '#3B82F6',
    neutral: '#94A3B8',
  },
  maxFontScale: 2,
};

export const lightTheme = {
  ...fixedValues,
  isDark: false,
  floatingShadow: '0 8px 24px rgba(15, 30, 53, 0.24)',
  colors: {
    ...fixedColors,
    background: '#F5F7FB',
    surface: '#FFFFFF',
    raisedSurface: '#FFFFFF',
    inset: '#F1F5F9',
    skeleton: '#E9EEF5',
    border: '#E2E8F0',
    strongBorder: '#CBD5E1',
    dangerBorder: '#F8A9A9',
    text: '#0F172A',
    secondaryText: '#52617A',
    info: '#1D4ED8',
    danger: '#B91C1C',
    warning: '#92400E',
    success: '#047857',
    accent: '#6D28D9',
    neutral: '#475569',
  },
  /** The background that goes with each tone's text color. */
  tints: {
    info: '#E3EDFF',
    danger: '#FEE7E7',
    warning: '#FEF0CD',
    success: '#D9F7E8',
    accent: '#EFE8FF',
    neutral: '#E9EEF5',
  } satisfies Record<Tone, string>,
};

export type Theme = typeof lightTheme;
export type ColorName = keyof Theme['colors'];

export const darkTheme: Theme = {
  ...fixedValues,
  isDark: true,
  floatingShadow: '0 8px 24px rgba(0, 0, 0, 0.5)',
  colors: {
    ...fixedColors,
    background: '#0B1020',
    surface: '#141A2B',
    raisedSurface: '#1B2338',
    inset: '#1B2338',
    skeleton: '#252E45',
    border: '#262F47',
    strongBorder: '#44516F',
    dangerBorder: '#7F2D35',
    text: '#F1F5F9',
    secondaryText: '#9DAAC2',
    info: '#8AB8FF',
    danger: '#FCA5A5',
    warning: '#FCD34D',
    success: '#6EE7B7',
    accent: '#C4B5FD',
    neutral: '#B6C2D6',
  },
  tints: {
    info: '#192B52',
    danger: '#3F1D28',
    warning: '#3A2F17',
    success: '#12352F',
    accent: '#2C2452',
    neutral: '#252E45',
  },
};

export const headerTheme: Theme = {
  ...darkTheme,
  // The header does not scroll, so its text must leave room for the content.
  maxFontScale: 1.3,
  colors: {
    ...darkTheme.colors,
    surface: 'rgba(255, 255, 255, 0.08)',
    inset: 'rgba(255, 255, 255, 0.09)',
    skeleton: 'rgba(255, 255, 255, 0.12)',
    border: 'rgba(255, 255, 255, 0.14)',
    inputBorder: 'rgba(255, 255, 255, 0.18)',
    text: '#FFFFFF',
    secondaryText: '#B4C3DA',
  },
  // These dark tints are too close to the gradient to show a tag's shape.
  tints: { ...darkTheme.tints, info: '#21417A', neutral: '#36465F' },
};
