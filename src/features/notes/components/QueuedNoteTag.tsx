import { Tag } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import type { QueuedNote } from '../store/noteQueueStore';

type Props = { note: QueuedNote };

/** Says whether a queued note is waiting or was rejected. */
export function QueuedNoteTag({ note }: Props) {
  return note.errorCode === null ? (
    <Tag label={t('notes.waiting')} tone="neutral" icon="clock-outline" />
  ) : (
    <Tag label={t('notes.failed')} tone="danger" icon="alert-circle-outline" />
  );
}
