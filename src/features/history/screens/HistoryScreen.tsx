/** The History tab: closed tasks, newest first, grouped by local day. */
import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import type { TaskSummary } from '../../../shared/api/types';
import {
  ConnectionBanner,
  ScreenContainer,
  SectionHeading,
  TabHeader,
  ThemedRefreshControl,
  useContentStyle,
} from '../../../shared/components';
import { useCurrentMinute } from '../../../shared/hooks/useCurrentMinute';
import { t } from '../../../shared/i18n';
import { CARD_GAP } from '../../../shared/theme';
import { formatDayHeading } from '../../../shared/utils/time';
import { ClosedTaskCard } from '../components/ClosedTaskCard';
import { HistoryFilterBar } from '../components/HistoryFilterBar';
import { HistoryPlaceholder } from '../components/HistoryPlaceholder';
import { NextPageFooter } from '../components/NextPageFooter';
import { useHistoryViewModel } from '../viewmodels/useHistoryViewModel';

export function HistoryScreen() {
  const viewModel = useHistoryViewModel();
  const now = useCurrentMinute();
  const listRef = useRef<SectionList<TaskSummary, { key: string }>>(null);
  useScrollToTop(listRef);
  return (
    <ScreenContainer>
      <TabHeader title={t('history.title')} subtitle={t('history.subtitle')} />
      <ConnectionBanner
        error={viewModel.hasContent ? viewModel.error : null}
        onRetry={viewModel.refresh}
      />
      <HistoryFilterBar viewModel={viewModel} />
      <SectionList
        // A new query starts at the top of its list.
        key={viewModel.queryKey}
        ref={listRef}
        testID="history-list"
        sections={viewModel.sections}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={useContentStyle({ gap: 0, hasFilterBar: true })}
        renderSectionHeader={({ section }) => (
          <SectionHeading
            title={formatDayHeading(section.key, now)}
            style={styles.cell}
          />
        )}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <ClosedTaskCard task={item} onOpen={viewModel.openTask} />
          </View>
        )}
        onEndReachedThreshold={1}
        onEndReached={viewModel.handleEndReached}
        ListEmptyComponent={<HistoryPlaceholder viewModel={viewModel} />}
        ListFooterComponent={<NextPageFooter viewModel={viewModel} />}
        refreshControl={
          <ThemedRefreshControl
            refreshing={viewModel.isRefreshing}
            onRefresh={viewModel.refresh}
          />
        }
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  // A container gap would also surround each section's empty footer cell.
  cell: { paddingBottom: CARD_GAP },
});
