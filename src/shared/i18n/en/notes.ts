/** English text of the note queue. */
export const notes = {
  waiting: 'Waiting to send',
  failed: 'Not sent',
  retryLabel: 'Retry sending this note',
  discard: 'Discard',
  discardLabel: 'Discard this note',
  discardTitle: 'Discard this note?',
  discardMessage: 'It was never sent, and this phone has the only copy.',
  discardConfirm: 'Discard note',
  discardCancel: 'Keep it',
} as const;
