/** Text in one of the theme's variants and colors. */
import { Text, type TextProps } from 'react-native';

import {
  type ColorName,
  FONT_FAMILIES,
  type FontWeight,
  TEXT_STYLES,
  type TextVariant,
  useTheme,
} from '../../theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
};

export function ThemedText({
  variant = 'body',
  color = 'text',
  weight,
  style,
  ...textProps
}: Props) {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={theme.maxFontScale}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: theme.colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
    />
  );
}
