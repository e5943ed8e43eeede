/** Divides a task's `allowedActions` between the bottom bar, menu and sheets. */
import type { TaskAction, TaskSummary } from '../../../shared/api/types';

// Left to right, so the last allowed one is the task's next action.
const BAR_ACTIONS = [
  'claim',
  'assign',
  'start',
  'pause',
  'complete',
] as const satisfies TaskAction[];

const MENU_ACTIONS = [
  'assign',
  'priority',
  'edit',
  'release',
  'cancel',
] as const satisfies TaskAction[];

export type BarAction = (typeof BAR_ACTIONS)[number] | 'resume';
export type MenuAction = (typeof MENU_ACTIONS)[number];
export type SheetName =
  Exclude<MenuAction, 'edit'> | 'menu' | 'note' | 'complete';

export function listBarActions(task: TaskSummary): BarAction[] {
  return BAR_ACTIONS.filter(action => task.allowedActions.includes(action))
    .filter(action => action !== 'assign' || task.status === 'open')
    .map(action =>
      action === 'start' && task.status === 'paused' ? 'resume' : action,
    );
}

export function listMenuActions(task: TaskSummary): MenuAction[] {
  return MENU_ACTIONS.filter(action =>
    task.allowedActions.includes(action),
  ).filter(action => action !== 'assign' || task.status !== 'open');
}

export function isSheetAvailable(
  name: SheetName,
  task: TaskSummary | undefined,
): boolean {
  switch (name) {
    // These hold typed text, so they stay open whatever happens to the task.
    case 'note':
    case 'complete':
    case 'cancel':
      return true;
    case 'menu':
      return task !== undefined && listMenuActions(task).length > 0;
    default:
      return task?.allowedActions.includes(name) ?? false;
  }
}
