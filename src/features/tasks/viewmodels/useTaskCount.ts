/** The number of stored tasks in a scope. */
import { useProfile } from '../../../shared/store/sessionStore';
import {
  isTaskInScope,
  type ListScope,
} from '../../../shared/store/taskScopes';
import { useTaskStore } from '../../../shared/store/taskStore';

export function useTaskCount(scope: ListScope): number {
  const userId = useProfile().user.id;
  return useTaskStore(
    table =>
      Object.values(table.rowsById).filter(task =>
        isTaskInScope(task, scope, userId),
      ).length,
  );
}
