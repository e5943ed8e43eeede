/** The root view of a screen, with its background and status bar style. */
import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '../../theme';

type Props = {
  children: ReactNode;
  /** Without a gradient header, the container applies the safe-area insets. */
  hasHeader?: boolean;
};

export function ScreenContainer({ children, hasHeader = true }: Props) {
  const { isDark } = useTheme();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        !hasHeader && { paddingTop: top, paddingBottom: bottom },
      ]}
    >
      <StatusBar
        barStyle={hasHeader || isDark ? 'light-content' : 'dark-content'}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
