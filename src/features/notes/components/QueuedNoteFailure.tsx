import { StyleSheet, View } from 'react-native';

import {
  ButtonRow,
  ConfirmationSheet,
  InsetNote,
  ThemedText,
  useSheet,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { SPACE } from '../../../shared/theme';
import {
  type QueuedNote,
  removeQueuedNote,
  setQueuedNoteError,
} from '../store/noteQueueStore';

type Props = { note: QueuedNote };

/** Shows why a note was rejected, with Retry and Discard; nothing while it waits. */
export function QueuedNoteFailure({ note }: Props) {
  const confirmation = useSheet();
  if (note.errorCode === null) {
    return null;
  }
  return (
    <View style={styles.container}>
      <ThemedText variant="caption" weight="medium" color="danger">
        {t(`errors.${note.errorCode}`)}
      </ThemedText>
      <ButtonRow
        secondary={{
          label: t('notes.discard'),
          accessibilityLabel: t('notes.discardLabel'),
          size: 'compact',
          onPress: confirmation.open,
        }}
        primary={{
          label: t('common.retry'),
          accessibilityLabel: t('notes.retryLabel'),
          icon: 'refresh',
          variant: 'tonal',
          size: 'compact',
          onPress: () => setQueuedNoteError(note.id, null),
        }}
      />
      <ConfirmationSheet
        isVisible={confirmation.isVisible}
        onClose={confirmation.close}
        title={t('notes.discardTitle')}
        message={t('notes.discardMessage')}
        confirmLabel={t('notes.discardConfirm')}
        cancelLabel={t('notes.discardCancel')}
        onConfirm={() => removeQueuedNote(note.id)}
      >
        <InsetNote text={note.text} numberOfLines={4} />
      </ConfirmationSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.sm },
});
