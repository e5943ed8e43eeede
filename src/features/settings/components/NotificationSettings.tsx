import { StyleSheet } from 'react-native';

import {
  ListRow,
  NoticeBanner,
  RowGroup,
  SectionHeading,
  Tag,
  ThemedText,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { SPACE } from '../../../shared/theme';
import { joinDetails } from '../../../shared/utils/text';
import { usePushPermissionViewModel } from '../viewmodels/usePushPermissionViewModel';
import { PreferenceRow } from './PreferenceRow';

/** The per-kind switches and the system's push permission. */
export function NotificationSettings() {
  const { status, hasEmailAlerts, requestPushPermission, openSystemSettings } =
    usePushPermissionViewModel();
  const isGranted = status === 'granted';
  const statusLabel = isGranted
    ? t('settings.push.granted')
    : t('settings.push.notGranted');
  return (
    <>
      <SectionHeading title={t('settings.notifications')} />
      {status !== null && !isGranted && (
        <NoticeBanner
          tone="warning"
          icon="bell-off-outline"
          title={t('settings.push.warningTitle')}
          message={
            hasEmailAlerts
              ? t('settings.push.warningMessageWithEmail')
              : t('settings.push.warningMessage')
          }
          action={
            status === 'denied'
              ? {
                  label: t('settings.push.allow'),
                  onPress: requestPushPermission,
                }
              : {
                  label: t('settings.push.openSystemSettings'),
                  onPress: openSystemSettings,
                }
          }
        />
      )}
      <RowGroup>
        <PreferenceRow name="assigned" />
        <PreferenceRow name="priorityChange" />
        <PreferenceRow name="newUrgent" />
        <PreferenceRow name="issueReported" />
        {(isGranted || status === 'denied') && (
          <ListRow
            title={t('settings.push.title')}
            subtitle={t('settings.push.openSystemSettings')}
            accessibilityLabel={joinDetails(
              t('settings.push.title'),
              statusLabel,
              t('settings.push.openSystemSettings'),
            )}
            trailing={
              <Tag
                label={statusLabel}
                tone={isGranted ? 'success' : 'neutral'}
                hasDot
              />
            }
            hasChevron
            onPress={openSystemSettings}
          />
        )}
      </RowGroup>
      {isGranted && (
        <ThemedText
          variant="caption"
          color="secondaryText"
          style={styles.footnote}
        >
          {hasEmailAlerts
            ? t('settings.push.deliveryWithEmail')
            : t('settings.push.delivery')}
        </ThemedText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: 2, marginBottom: SPACE.sm },
});
