/** A task's notes and changes, newest first, with unsent notes on top. */
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import type { TimelineEntry } from '../../../../shared/api/types';
import {
  Avatar,
  InsetNote,
  SectionHeading,
  SurfaceCard,
} from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { useProfile } from '../../../../shared/store/sessionStore';
import { CARD_GAP } from '../../../../shared/theme';
import {
  QueuedNoteFailure,
  QueuedNoteTag,
  useQueuedNotes,
} from '../../../notes';
import { TimelineEntryRow } from './TimelineEntryRow';
import { TimelineRow } from './TimelineRow';

type Props = {
  taskId: string;
  /** Oldest first. */
  entries: TimelineEntry[];
  onLayout: (event: LayoutChangeEvent) => void;
};

export function Timeline({ taskId, entries, onLayout }: Props) {
  const { user } = useProfile();
  // A note whose response was lost is both in the queue and on the server.
  const queuedNotes = useQueuedNotes().filter(
    note => note.taskId === taskId && !entries.some(({ id }) => id === note.id),
  );
  const oldestId = (entries[0] ?? queuedNotes[0])?.id;
  if (oldestId === undefined) {
    return null;
  }
  return (
    <View onLayout={onLayout} style={styles.section}>
      <SectionHeading title={t('taskDetail.timeline.title')} />
      <SurfaceCard style={styles.card}>
        {[...queuedNotes].reverse().map(note => (
          <TimelineRow
            key={note.id}
            marker={<Avatar name={user.displayName} size="small" />}
            authorName={t('common.you')}
            trailing={<QueuedNoteTag note={note} />}
            isLast={note.id === oldestId}
          >
            <InsetNote text={note.text} />
            <QueuedNoteFailure note={note} />
          </TimelineRow>
        ))}
        {[...entries].reverse().map(entry => (
          <TimelineEntryRow
            key={entry.id}
            entry={entry}
            userId={user.id}
            isLast={entry.id === oldestId}
          />
        ))}
      </SurfaceCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: CARD_GAP },
  card: { gap: 0 },
});
