/** State and handlers of Task Detail. */
import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { TaskSummary } from '../../../shared/api/types';
import {
  type DetailScaffoldHandle,
  waitForSheetDismissal,
} from '../../../shared/components';
import { useTaskDetail } from '../../../shared/hooks/useStoredDetail';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { type NoteTask, useDraft } from '../../notes';
import {
  isSheetAvailable,
  type MenuAction,
  type SheetName,
} from '../utils/taskControls';

/** Identifies a task after it has left the store, from memory or from a draft. */
function useLastKnownTask(
  taskId: string,
  task: TaskSummary | undefined,
): NoteTask | undefined {
  const noteDraft = useDraft('note', taskId);
  const resolutionDraft = useDraft('resolution', taskId);
  const [lastKnownTask, setLastKnownTask] = useState(
    task ?? (resolutionDraft ?? noteDraft)?.task,
  );
  if (task !== undefined && task !== lastKnownTask) {
    setLastKnownTask(task);
  }
  return lastKnownTask;
}

export function useTaskDetailViewModel(taskId: string) {
  const navigation = useStackNavigation();
  const { row: task, ...storedDetail } = useTaskDetail(taskId);
  const [activeSheet, setActiveSheet] = useState<SheetName | null>(null);
  const scaffoldRef = useRef<DetailScaffoldHandle>(null);
  const timelineOffsetY = useRef(0);

  if (activeSheet !== null && !isSheetAvailable(activeSheet, task)) {
    setActiveSheet(null);
  }

  async function scrollToTimeline(): Promise<void> {
    // The timeline moves up as the sheet closes and its draft row disappears.
    await waitForSheetDismissal();
    scaffoldRef.current?.scrollToContent(timelineOffsetY.current);
  }

  return {
    ...storedDetail,
    task,
    lastKnownTask: useLastKnownTask(taskId, task),
    hasMenu: isSheetAvailable('menu', task),
    activeSheet,
    openSheet: (name: SheetName) => setActiveSheet(name),
    // A slow request may finish after the user has opened another sheet.
    closeSheet: (name: SheetName) =>
      setActiveSheet(current => (current === name ? null : current)),
    selectMenuAction: (action: MenuAction) =>
      action === 'edit'
        ? navigation.navigate('EditTask', { taskId })
        : setActiveSheet(action),
    openPrinter: (printerId: string) =>
      navigation.navigate('PrinterDetail', { printerId }),
    scaffoldRef,
    recordTimelineLayout: (event: LayoutChangeEvent) => {
      timelineOffsetY.current = event.nativeEvent.layout.y;
    },
    scrollToTimeline: () => void scrollToTimeline(),
  };
}
