import { StatusBar, View } from 'react-native';

import { Logo } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { createThemedStyles } from '../../../shared/theme';

/** Continues the native launch screen while the stored session is read. */
export function SplashScreen() {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.screen}
    >
      <StatusBar barStyle="light-content" />
      <Logo size={84} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brandNavy,
  },
}));
