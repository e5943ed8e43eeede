import { StyleSheet, View } from 'react-native';

import {
  InsetNote,
  SectionHeading,
  SurfaceCard,
  ThemedText,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { SPACE } from '../../../shared/theme';
import { formatTaskReference } from '../../../shared/utils/tasks';
import { formatTimestamp } from '../../../shared/utils/time';
import { type QueuedNote, QueuedNoteFailure, QueuedNoteTag } from '../../notes';

type Props = { notes: QueuedNote[] };

/** The note queue, including notes on tasks that the user can no longer open. */
export function UnsentNotes({ notes }: Props) {
  return (
    <>
      <SectionHeading title={t('settings.unsentNotes')} count={notes.length} />
      {notes.map(note => (
        <SurfaceCard key={note.id}>
          <View style={styles.statusRow}>
            <QueuedNoteTag note={note} />
            <ThemedText variant="caption" color="secondaryText">
              {formatTimestamp(note.queuedAt)}
            </ThemedText>
          </View>
          <ThemedText variant="rowTitle" numberOfLines={2}>
            {formatTaskReference({
              taskNumber: note.taskNumber,
              title: note.taskTitle,
            })}
          </ThemedText>
          <InsetNote text={note.text} />
          <QueuedNoteFailure note={note} />
        </SurfaceCard>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
});
