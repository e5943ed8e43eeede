import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { version } from '../../../../app.json';
import {
  ConfirmationSheet,
  ConnectionBanner,
  IconTile,
  ListRow,
  RowGroup,
  ScreenContainer,
  StackHeader,
  ThemedText,
  useContentStyle,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useTheme } from '../../../shared/theme';
import { NotificationSettings } from '../components/NotificationSettings';
import { ProfileSummary } from '../components/ProfileSummary';
import { UnsentNotes } from '../components/UnsentNotes';
import { useSettingsViewModel } from '../viewmodels/useSettingsViewModel';

/** The profile, the way into Admin, unsent notes, notifications and sign-out. */
export function SettingsScreen() {
  const viewModel = useSettingsViewModel();
  const { user, unsentNotes, isSigningOut } = viewModel;
  const { colors } = useTheme();
  const contentStyle = useContentStyle();
  return (
    <ScreenContainer>
      <StackHeader title={t('settings.title')}>
        <ProfileSummary
          user={user}
          organizationName={viewModel.organizationName}
        />
      </StackHeader>
      <ConnectionBanner offlineMessage={t('settings.offline')} />
      <ScrollView contentContainerStyle={contentStyle}>
        {viewModel.canOpenAdmin && (
          <RowGroup>
            <ListRow
              title={t('settings.admin')}
              subtitle={t('settings.adminDescription')}
              leading={
                <IconTile
                  icon="shield-account-outline"
                  tone="info"
                  size="small"
                />
              }
              hasChevron
              onPress={viewModel.openAdmin}
            />
          </RowGroup>
        )}
        {unsentNotes.length > 0 && <UnsentNotes notes={unsentNotes} />}
        <NotificationSettings />
        <RowGroup>
          <ListRow
            title={t('auth.signOut')}
            titleColor="danger"
            subtitle={user.email}
            leading={<IconTile icon="logout" tone="danger" size="small" />}
            trailing={
              isSigningOut && <ActivityIndicator color={colors.danger} />
            }
            onPress={viewModel.requestSignOut}
          />
        </RowGroup>
        <ThemedText
          variant="caption"
          color="secondaryText"
          style={styles.version}
        >
          {t('settings.version', { version })}
        </ThemedText>
      </ScrollView>
      <ConfirmationSheet
        isVisible={viewModel.isWarningVisible}
        onClose={viewModel.closeWarning}
        title={t('settings.signOut.title', { count: unsentNotes.length })}
        message={t('settings.signOut.message', { count: unsentNotes.length })}
        confirmLabel={t('settings.signOut.confirm')}
        cancelLabel={t('settings.signOut.cancel')}
        isPending={isSigningOut}
        onConfirm={viewModel.confirmSignOut}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
