/** What History shows without tasks: loading, a failure, no match or empty. */
import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  LoadErrorState,
  NoMatchState,
  Skeleton,
  SkeletonBlock,
  SurfaceCard,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { SPACE } from '../../../shared/theme';
import type { HistoryViewModel } from '../viewmodels/useHistoryViewModel';

const SKELETON_CARD_COUNT = 4;

type Props = { viewModel: HistoryViewModel };

export function HistoryPlaceholder({ viewModel }: Props) {
  if (!viewModel.hasContent) {
    return viewModel.error ? (
      <LoadErrorState
        title={t('history.loadFailed')}
        error={viewModel.error}
        isRetrying={viewModel.isRefreshing}
        onRetry={viewModel.refresh}
      />
    ) : (
      <HistorySkeleton />
    );
  }
  if (viewModel.isFiltered) {
    return <NoMatchState onClear={viewModel.clearFilters} />;
  }
  return (
    <EmptyState
      icon="history"
      title={t('history.empty.title')}
      message={t(`history.empty.${viewModel.scope}`)}
      action={
        viewModel.canViewTeamTasks && viewModel.scope === 'mine'
          ? {
              label: t('history.empty.showEveryone'),
              onPress: () => viewModel.updateFilter({ scope: 'everyone' }),
            }
          : {
              label: t('history.empty.openMyTasks'),
              onPress: viewModel.openMyTasks,
            }
      }
    />
  );
}

function HistorySkeleton() {
  return (
    <Skeleton>
      <View style={styles.heading}>
        <SkeletonBlock width={72} />
      </View>
      {range(SKELETON_CARD_COUNT).map(index => (
        <SurfaceCard key={index}>
          <View style={styles.summary}>
            <SkeletonBlock width={36} height={36} />
            <View style={styles.lines}>
              <SkeletonBlock width="70%" height={16} />
              <SkeletonBlock width="45%" height={12} />
              <SkeletonBlock width="80%" height={12} />
            </View>
          </View>
          <SkeletonBlock height={35} />
        </SurfaceCard>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.sm, paddingBottom: 3 },
  summary: { flexDirection: 'row', gap: SPACE.md },
  lines: { flex: 1, gap: SPACE.sm },
});
