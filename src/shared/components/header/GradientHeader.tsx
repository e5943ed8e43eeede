/** The navy panel at the top of a screen. Its children use the header theme. */
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CORNER_RADIUS,
  createThemedStyles,
  headerTheme,
  SCREEN_MARGIN,
  SPACE,
  ThemeOverrideContext,
} from '../../theme';

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

export function GradientHeader({ children, style }: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + 6 }, style]}>
      <ThemeOverrideContext value={headerTheme}>
        {children}
      </ThemeOverrideContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, headerGradient }) => ({
  header: {
    gap: SPACE.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACE.lg,
    borderBottomLeftRadius: CORNER_RADIUS.header,
    borderBottomRightRadius: CORNER_RADIUS.header,
    backgroundColor: colors.brandNavy,
    backgroundImage: headerGradient,
  },
}));
