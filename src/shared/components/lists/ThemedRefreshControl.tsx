/** The pull-to-refresh indicator in the theme's colors. */
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../../theme';

export function ThemedRefreshControl(props: RefreshControlProps) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.secondaryText}
      colors={[colors.info]}
      progressBackgroundColor={colors.raisedSurface}
      {...props}
    />
  );
}
