import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { navigationRef } from '../../shared/navigation/navigationRef';
import { useTheme } from '../../shared/theme';

/** The navigation container, with the app's background behind transitions. */
export function NavigationProvider({ children }: PropsWithChildren) {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
    >
      {children}
    </NavigationContainer>
  );
}
