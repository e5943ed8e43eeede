import { ScrollView } from 'react-native';

import {
  Button,
  EmptyState,
  ScreenContainer,
  useContentStyle,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useAccountErrorViewModel } from '../viewmodels/useAccountErrorViewModel';

/** Shown when the first profile request after sign-in fails. */
export function ProfileUnavailableScreen() {
  const { retry, isRetrying, signOut } = useAccountErrorViewModel();
  const contentStyle = useContentStyle();
  return (
    <ScreenContainer hasHeader={false}>
      <ScrollView contentContainerStyle={contentStyle}>
        <EmptyState
          icon="cloud-alert-outline"
          tone="danger"
          title={t('auth.profileUnavailableTitle')}
          message={t('auth.profileUnavailableMessage')}
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            isLoading: isRetrying,
            onPress: retry,
          }}
        />
        <Button label={t('auth.signOut')} variant="link" onPress={signOut} />
      </ScrollView>
    </ScreenContainer>
  );
}
