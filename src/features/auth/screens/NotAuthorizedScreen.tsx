import { ScrollView } from 'react-native';

import {
  Button,
  EmptyState,
  NoticeBanner,
  ScreenContainer,
  useContentStyle,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useAccountErrorViewModel } from '../viewmodels/useAccountErrorViewModel';

/** Shown to an account without a membership, and to a disabled user. */
export function NotAuthorizedScreen() {
  const { retry, isRetrying, hasRetried, signOut } = useAccountErrorViewModel();
  const contentStyle = useContentStyle();
  return (
    <ScreenContainer hasHeader={false}>
      <ScrollView contentContainerStyle={contentStyle}>
        <EmptyState
          icon="shield-lock-outline"
          tone="warning"
          title={t('errors.not_authorized')}
          message={t('auth.notAuthorizedMessage')}
          action={{
            label: t('auth.signOut'),
            icon: 'logout',
            variant: 'secondary',
            onPress: signOut,
          }}
        />
        {hasRetried && (
          <NoticeBanner tone="neutral" message={t('auth.stillNotAuthorized')} />
        )}
        <Button
          label={t('auth.checkAgain')}
          variant="link"
          isLoading={isRetrying}
          onPress={retry}
        />
      </ScrollView>
    </ScreenContainer>
  );
}
