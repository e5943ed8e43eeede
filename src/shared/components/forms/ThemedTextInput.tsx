/** A borderless text input in the theme's font and colors. */
import type { ComponentProps } from 'react';
import { TextInput } from 'react-native';

import { createThemedStyles, TEXT_STYLES, useTheme } from '../../theme';

export function ThemedTextInput({
  style,
  ...inputProps
}: ComponentProps<typeof TextInput>) {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={theme.colors.secondaryText}
      maxFontSizeMultiplier={theme.maxFontScale}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
  },
}));
