/** Entries as released versions wrote them. Every later release must open them. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';

import {
  draftStorage,
  useDraft,
} from '../../../src/features/notes/store/draftStore';
import {
  getQueuedNotes,
  noteQueueStorage,
} from '../../../src/features/notes/store/noteQueueStore';

it('opens a note queue of format version 1', async () => {
  await AsyncStorage.setItem(
    'platen.user-1.noteQueue',
    '{"version":1,"state":{"notes":[{"id":"note-1","taskId":"task-1","taskNumber":1042,"taskTitle":"Clear jam","taskVersion":3,"text":"Roller fitted","queuedAt":"2027-01-10T09:40:00.000Z","errorCode":null}]}}',
  );

  await noteQueueStorage.open('user-1');

  expect(getQueuedNotes()).toEqual([
    {
      id: 'note-1',
      taskId: 'task-1',
      taskNumber: 1042,
      taskTitle: 'Clear jam',
      taskVersion: 3,
      text: 'Roller fitted',
      queuedAt: '2027-01-10T09:40:00.000Z',
      errorCode: null,
    },
  ]);
});

it('opens drafts of format version 1', async () => {
  await AsyncStorage.setItem(
    'platen.user-1.drafts',
    '{"version":1,"state":{"draftsByKey":{"resolution:task-1":{"task":{"id":"task-1","taskNumber":1042,"title":"Clear jam","version":3},"text":"Roller fitted"}}}}',
  );

  await draftStorage.open('user-1');

  const { result } = renderHook(() => useDraft('resolution', 'task-1'));
  expect(result.current).toEqual({
    task: { id: 'task-1', taskNumber: 1042, title: 'Clear jam', version: 3 },
    text: 'Roller fitted',
  });
});
