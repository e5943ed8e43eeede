import { useEffect } from 'react';

import { getBackoffDelay } from '../../../shared/api/backoff';
import { useIsOffline } from '../../../shared/store/connectionStore';
import { flushNoteQueue } from '../services/noteQueueService';
import { getNextWaitingNote, useNoteQueueStore } from '../store/noteQueueStore';

/** Sends waiting notes whenever the app is online, retrying with backoff. */
export function useNoteQueueSender(): void {
  const isOffline = useIsOffline();
  const nextNote = useNoteQueueStore(getNextWaitingNote);

  useEffect(() => {
    if (isOffline || nextNote === undefined) {
      return;
    }
    let isActive = true;
    let retryTimeout: ReturnType<typeof setTimeout> | undefined;

    async function sendNotes(retryCount: number): Promise<void> {
      const isQueueSent = await flushNoteQueue();
      if (isActive && !isQueueSent) {
        retryTimeout = setTimeout(
          () => void sendNotes(retryCount + 1),
          getBackoffDelay(retryCount),
        );
      }
    }

    void sendNotes(0);
    return () => {
      isActive = false;
      clearTimeout(retryTimeout);
    };
  }, [isOffline, nextNote]);
}
