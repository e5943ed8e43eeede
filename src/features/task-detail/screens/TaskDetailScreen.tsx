/** Task Detail: what to do, where, what has happened, and the next action. */
import {
  ConnectionBanner,
  DetailScaffold,
  IconButton,
  ScreenContainer,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import type { StackScreenProps } from '../../../shared/navigation/routes';
import { TaskPhotos } from '../../photos';
import { DetailLoadError } from '../components/DetailLoadError';
import { DraftRows } from '../components/DraftRows';
import { LinkedIssues } from '../components/LinkedIssues';
import { TaskSheets } from '../components/sheets/TaskSheets';
import { HeaderSkeleton, SectionsSkeleton } from '../components/skeletons';
import { TaskActionBar } from '../components/TaskActionBar';
import { TaskDescription } from '../components/TaskDescription';
import { TaskHeader } from '../components/TaskHeader';
import { TaskOutcome } from '../components/TaskOutcome';
import { TaskPlaceholder } from '../components/TaskPlaceholder';
import { TaskPrinterCard } from '../components/TaskPrinterCard';
import { Timeline } from '../components/timeline/Timeline';
import { useTaskDetailViewModel } from '../viewmodels/useTaskDetailViewModel';

export function TaskDetailScreen({ route }: StackScreenProps<'TaskDetail'>) {
  // A toast can navigate to another task by replacing this route's parameters.
  return <TaskDetail key={route.params.taskId} taskId={route.params.taskId} />;
}

function TaskDetail({ taskId }: { taskId: string }) {
  const { task, detail, error, lastKnownTask, scaffoldRef, ...viewModel } =
    useTaskDetailViewModel(taskId);
  const { isLoading, isNotFound, isRefreshing, refresh, openSheet } = viewModel;

  return (
    <ScreenContainer>
      <DetailScaffold
        ref={scaffoldRef}
        title={
          lastKnownTask
            ? t('taskDetail.title', { taskNumber: lastKnownTask.taskNumber })
            : t('taskDetail.titleWithoutNumber')
        }
        action={
          viewModel.hasMenu && (
            <IconButton
              icon="dots-horizontal"
              label={t('taskDetail.actions.more')}
              onPress={() => openSheet('menu')}
            />
          )
        }
        header={
          task ? <TaskHeader task={task} /> : isLoading && <HeaderSkeleton />
        }
        banner={<ConnectionBanner error={detail && error} onRetry={refresh} />}
        isRefreshing={isRefreshing}
        onRefresh={refresh}
      >
        <DraftRows taskId={taskId} task={task} onOpenSheet={openSheet} />
        {!task && (
          <TaskPlaceholder
            isNotFound={isNotFound}
            error={error}
            onRetry={refresh}
          />
        )}
        {task && (
          <>
            <TaskOutcome task={task} />
            <TaskDescription text={task.description} />
            <TaskPrinterCard task={task} onOpen={viewModel.openPrinter} />
            {error && !detail && (
              <DetailLoadError error={error} onRetry={refresh} />
            )}
            {detail && <LinkedIssues issues={detail.issues} />}
            {detail && <TaskPhotos task={task} photos={detail.photos} />}
          </>
        )}
        {isLoading && <SectionsSkeleton hasTask={task !== undefined} />}
        <Timeline
          taskId={taskId}
          entries={detail?.notes ?? []}
          onLayout={viewModel.recordTimelineLayout}
        />
      </DetailScaffold>
      {task && task.allowedActions.length > 0 && (
        <TaskActionBar task={task} onOpenSheet={openSheet} />
      )}
      {lastKnownTask && (
        <TaskSheets
          lastKnownTask={lastKnownTask}
          task={task}
          issues={detail?.issues ?? []}
          isNotFound={isNotFound}
          activeSheet={viewModel.activeSheet}
          onClose={viewModel.closeSheet}
          onSelectAction={viewModel.selectMenuAction}
          onNoteAdded={viewModel.scrollToTimeline}
        />
      )}
    </ScreenContainer>
  );
}
