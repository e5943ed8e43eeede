/** Every sheet of Task Detail. At most one is visible. */
import type { IssueSummary } from '../../../../shared/api/types';
import type { SheetProps } from '../../../../shared/components';
import { AssignSheet } from '../../../team';
import type { MenuAction, SheetName } from '../../utils/taskControls';
import type { TextSheetProps } from '../../viewmodels/useTaskTextForm';
import { CancelSheet } from './CancelSheet';
import { CompleteSheet } from './CompleteSheet';
import { NoteSheet } from './NoteSheet';
import { PrioritySheet } from './PrioritySheet';
import { ReleaseSheet } from './ReleaseSheet';
import { TaskMenuSheet } from './TaskMenuSheet';

type Props = Omit<TextSheetProps, keyof SheetProps> & {
  issues: IssueSummary[];
  activeSheet: SheetName | null;
  onClose: (name: SheetName) => void;
  onSelectAction: (action: MenuAction) => void;
};

export function TaskSheets({
  issues,
  activeSheet,
  onClose,
  onSelectAction,
  ...textProps
}: Props) {
  const { task } = textProps;
  const linkedIssues = issues.filter(issue => issue.state === 'linked');

  function getSheetProps(name: SheetName): SheetProps {
    return { isVisible: activeSheet === name, onClose: () => onClose(name) };
  }

  return (
    <>
      <NoteSheet {...textProps} {...getSheetProps('note')} />
      <CompleteSheet
        {...textProps}
        {...getSheetProps('complete')}
        linkedIssues={linkedIssues}
      />
      <CancelSheet
        {...textProps}
        {...getSheetProps('cancel')}
        linkedIssueCount={linkedIssues.length}
      />
      {task && (
        <>
          <TaskMenuSheet
            {...getSheetProps('menu')}
            task={task}
            onSelect={onSelectAction}
          />
          <AssignSheet {...getSheetProps('assign')} task={task} />
          <PrioritySheet {...getSheetProps('priority')} task={task} />
          <ReleaseSheet {...getSheetProps('release')} task={task} />
        </>
      )}
    </>
  );
}
