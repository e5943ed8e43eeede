/** Rows that reopen the user's unsent drafts, or start a resolution offline. */
import type { TaskSummary } from '../../../shared/api/types';
import {
  IconTile,
  ListRow,
  RowGroup,
  ThemedText,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useIsOffline } from '../../../shared/store/connectionStore';
import { useDraft } from '../../notes';
import type { SheetName } from '../utils/taskControls';

type Props = {
  taskId: string;
  task: TaskSummary | undefined;
  onOpenSheet: (name: SheetName) => void;
};

export function DraftRows({ taskId, task, onOpenSheet }: Props) {
  const noteDraft = useDraft('note', taskId);
  const resolutionDraft = useDraft('resolution', taskId);
  const isCompleteDisabled =
    useIsOffline() && task?.allowedActions.includes('complete');
  if (!noteDraft && !resolutionDraft && !isCompleteDisabled) {
    return null;
  }
  return (
    <RowGroup>
      {isCompleteDisabled && !resolutionDraft && (
        <DraftRow
          title={t('taskDetail.drafts.startResolution')}
          text={t('taskDetail.drafts.startResolutionHint')}
          onPress={() => onOpenSheet('complete')}
        />
      )}
      {resolutionDraft && (
        <DraftRow
          title={t('taskDetail.drafts.resolution')}
          text={resolutionDraft.text}
          onPress={() => onOpenSheet('complete')}
        />
      )}
      {noteDraft && (
        <DraftRow
          title={t('taskDetail.drafts.note')}
          text={noteDraft.text}
          onPress={() => onOpenSheet('note')}
        />
      )}
    </RowGroup>
  );
}

type RowProps = { title: string; text: string; onPress: () => void };

function DraftRow({ text, ...rowProps }: RowProps) {
  return (
    <ListRow
      {...rowProps}
      hasChevron
      leading={<IconTile icon="pencil-outline" size="small" />}
    >
      <ThemedText variant="caption" color="secondaryText" numberOfLines={2}>
        {text.replace(/\s+/g, ' ')}
      </ThemedText>
    </ListRow>
  );
}
