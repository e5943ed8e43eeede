/** A stored timeline entry: a note, or a sentence that describes a change. */
import type {
  TimelineAction,
  TimelineEntry,
} from '../../../../shared/api/types';
import { Avatar, InsetNote, ThemedText } from '../../../../shared/components';
import { useCurrentMinute } from '../../../../shared/hooks/useCurrentMinute';
import { t } from '../../../../shared/i18n';
import { formatTimestamp } from '../../../../shared/utils/time';
import { ActionMarker, TimelineRow } from './TimelineRow';

type Props = { entry: TimelineEntry; userId: string; isLast: boolean };

function getAssigneeName(entry: TimelineEntry, userId: string): string {
  if (entry.assigneeId !== userId) {
    return entry.assigneeName ?? '';
  }
  return entry.authorId === userId
    ? t('taskDetail.timeline.yourself')
    : t('taskDetail.timeline.you');
}

function describeChange(
  action: TimelineAction,
  entry: TimelineEntry,
  userId: string,
): string {
  const key =
    action === 'create' && entry.assigneeId ? 'createAssigned' : action;
  return t(`taskDetail.timeline.${key}`, {
    name: getAssigneeName(entry, userId),
    priority: entry.priority ? t(`enums.taskPriority.${entry.priority}`) : '',
  });
}

export function TimelineEntryRow({ entry, userId, isLast }: Props) {
  const now = useCurrentMinute();
  const createdTime = formatTimestamp(entry.createdAt, now);
  const writtenTime = formatTimestamp(entry.queuedAt ?? entry.createdAt, now);
  const rowProps = {
    isLast,
    authorName: entry.authorId === userId ? t('common.you') : entry.authorName,
    trailing: (
      <ThemedText variant="caption" color="secondaryText">
        {createdTime}
      </ThemedText>
    ),
  };

  if (entry.action !== null) {
    return (
      <TimelineRow
        {...rowProps}
        marker={<ActionMarker action={entry.action} />}
        description={describeChange(entry.action, entry, userId)}
      />
    );
  }
  return (
    <TimelineRow
      {...rowProps}
      marker={<Avatar name={entry.authorName} size="small" />}
    >
      <InsetNote text={entry.text} />
      {writtenTime !== createdTime && (
        <ThemedText variant="caption" color="secondaryText">
          {t('taskDetail.timeline.writtenOffline', { time: writtenTime })}
        </ThemedText>
      )}
    </TimelineRow>
  );
}
