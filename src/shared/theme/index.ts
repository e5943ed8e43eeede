/** Design tokens, themes and themed style sheets. */
export * from './themes';
export * from './tokens';
export * from './useTheme';
