import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  GradientHeader,
  Logo,
  NoticeBanner,
  ScreenContainer,
  ThemedText,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { SPACE } from '../../../shared/theme';
import { SignInHighlights } from '../components/SignInHighlights';
import { useSignInViewModel } from '../viewmodels/useSignInViewModel';

/** The first screen of a signed-out user. Its button opens the hosted page. */
export function SignInScreen() {
  const { signIn, isSigningIn, hasFailed, hasExpired, hasNetwork } =
    useSignInViewModel();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScreenContainer>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <GradientHeader style={styles.header}>
          <Logo size={84} />
          <ThemedText role="heading" variant="display">
            {t('common.appName')}
          </ThemedText>
          <ThemedText
            variant="cardTitle"
            weight="regular"
            color="secondaryText"
            style={styles.tagline}
          >
            {t('auth.tagline')}
          </ThemedText>
        </GradientHeader>
        <SignInHighlights />
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: bottom + SPACE.md }]}>
        {hasFailed && (
          <NoticeBanner tone="danger" message={t('auth.signInFailed')} />
        )}
        {hasExpired && (
          <NoticeBanner tone="info" message={t('auth.sessionExpired')} />
        )}
        <Button
          label={t('auth.signIn')}
          icon="domain"
          isLoading={isSigningIn}
          isDisabled={!hasNetwork}
          onPress={signIn}
        />
        <ThemedText
          variant="caption"
          color="secondaryText"
          style={styles.footnote}
        >
          {hasNetwork ? t('auth.audience') : t('auth.offline')}
        </ThemedText>
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: {
    flexGrow: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomLeftRadius: SPACE.xxxl,
    borderBottomRightRadius: SPACE.xxxl,
  },
  tagline: { marginTop: -SPACE.sm, textAlign: 'center' },
  footer: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
  footnote: { textAlign: 'center' },
});
