import { SectionList, StyleSheet } from 'react-native';

import {
  ConnectionBanner,
  EmptyState,
  IconButton,
  LoadErrorBanner,
  LoadErrorState,
  RowGroupItem,
  RowGroupSkeleton,
  ScreenContainer,
  SectionHeading,
  StackHeader,
  ThemedRefreshControl,
  useContentStyle,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { CARD_GAP, SPACE } from '../../../shared/theme';
import { NotificationRow } from '../components/NotificationRow';
import { useNotificationsViewModel } from '../viewmodels/useNotificationsViewModel';

/** The user's alerts, grouped by day. */
export function NotificationsScreen() {
  const viewModel = useNotificationsViewModel();
  const { sections, hasContent, error, isRefreshing, refresh, olderPageError } =
    viewModel;
  const contentStyle = useContentStyle({ gap: 0 });

  function renderPlaceholder() {
    if (hasContent) {
      return (
        <EmptyState
          icon="bell-outline"
          title={t('notifications.emptyTitle')}
          message={t('notifications.emptyMessage')}
          action={{
            label: t('notifications.emptyAction'),
            variant: 'tonal',
            onPress: viewModel.openSettings,
          }}
        />
      );
    }
    return error ? (
      <LoadErrorState
        title={t('notifications.loadFailed')}
        error={error}
        onRetry={refresh}
      />
    ) : (
      <RowGroupSkeleton rowCount={6} />
    );
  }

  function renderFooter() {
    if (olderPageError) {
      return (
        <LoadErrorBanner
          title={t('notifications.loadOlderFailed')}
          error={olderPageError}
          onRetry={viewModel.loadOlder}
        />
      );
    }
    return viewModel.isLoadingOlder ? (
      <RowGroupSkeleton rowCount={2} />
    ) : undefined;
  }

  return (
    <ScreenContainer>
      <StackHeader
        title={t('notifications.title')}
        action={
          viewModel.hasUnread && (
            <IconButton
              icon="check-all"
              label={t('notifications.markAllRead')}
              isLoading={viewModel.isMarkingAllRead}
              isDisabled={viewModel.isOffline}
              onPress={viewModel.markAllRead}
            />
          )
        }
      />
      <ConnectionBanner
        error={hasContent ? error : null}
        onRetry={refresh}
        offlineMessage={
          viewModel.hasUnread ? t('notifications.offline') : undefined
        }
      />
      <SectionList
        sections={sections}
        renderSectionHeader={({ section }) => (
          <SectionHeading
            title={section.key}
            style={[
              styles.heading,
              section !== sections[0] && styles.laterHeading,
            ]}
          />
        )}
        renderItem={({ item, index, section }) => (
          <RowGroupItem index={index} rowCount={section.data.length}>
            <NotificationRow
              notification={item}
              now={viewModel.now}
              onPress={viewModel.openNotification}
            />
          </RowGroupItem>
        )}
        stickySectionHeadersEnabled={false}
        onEndReachedThreshold={1}
        onEndReached={olderPageError ? undefined : viewModel.loadOlder}
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={renderFooter()}
        ListFooterComponentStyle={styles.footer}
        refreshControl={
          <ThemedRefreshControl refreshing={isRefreshing} onRefresh={refresh} />
        }
        contentContainerStyle={contentStyle}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: CARD_GAP },
  laterHeading: { marginTop: SPACE.md },
  footer: { marginTop: CARD_GAP },
});
