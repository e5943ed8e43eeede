/** The body of a task tab: banner, filters, and the list in all its states. */
import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { FlatList } from 'react-native';

import type { TaskSummary } from '../../../shared/api/types';
import {
  ConnectionBanner,
  FilterBar,
  FilterChip,
  LoadErrorState,
  NoMatchState,
  ThemedRefreshControl,
  useContentStyle,
} from '../../../shared/components';
import { useRowAnimation } from '../../../shared/hooks/motion';
import { t } from '../../../shared/i18n';
import type { TaskListState } from '../viewmodels/useTaskList';
import { TaskListSkeleton } from './TaskListSkeleton';

type Props = {
  list: TaskListState;
  /** Must return a memoized card, so that one event re-renders one row. */
  renderTask: (task: TaskSummary) => ReactElement;
  emptyState: ReactElement;
  filterChips?: ReactNode;
  offlineMessage?: string;
  hasFloatingButton?: boolean;
};

export function TaskList({
  list,
  renderTask,
  emptyState,
  filterChips,
  offlineMessage,
  hasFloatingButton,
}: Props) {
  const listRef = useRef<FlatList<TaskSummary>>(null);
  const rows = list.hasContent ? list.filteredTasks : [];
  const hasFilterBar =
    filterChips !== undefined &&
    (list.hasContent ? list.tasks.length > 0 : list.isLoading);
  const contentStyle = useContentStyle({ hasFilterBar, hasFloatingButton });
  useScrollToTop(listRef);
  useRowAnimation(rows.length);

  return (
    <>
      <ConnectionBanner
        offlineMessage={offlineMessage}
        error={list.hasContent ? list.error : null}
        onRetry={list.refresh}
      />
      {hasFilterBar && (
        <FilterBar>
          <FilterChip
            label={t('common.all')}
            isSelected={!list.hasFilters}
            onPress={list.clearFilters}
          />
          {filterChips}
        </FilterBar>
      )}
      <FlatList
        ref={listRef}
        data={rows}
        renderItem={({ item }) => renderTask(item)}
        contentContainerStyle={contentStyle}
        refreshControl={
          <ThemedRefreshControl
            refreshing={list.isRefreshing && list.hasContent}
            onRefresh={list.refresh}
          />
        }
        ListEmptyComponent={
          <ListPlaceholder list={list} emptyState={emptyState} />
        }
      />
    </>
  );
}

function ListPlaceholder({
  list,
  emptyState,
}: Pick<Props, 'list' | 'emptyState'>) {
  if (list.isLoading) {
    return <TaskListSkeleton />;
  }
  if (!list.hasContent) {
    return (
      <LoadErrorState
        title={t('tasks.loadFailed')}
        error={list.error}
        isRetrying={list.isRefreshing}
        onRetry={list.refresh}
      />
    );
  }
  return list.tasks.length > 0 ? (
    <NoMatchState onClear={list.clearFilters} />
  ) : (
    emptyState
  );
}
