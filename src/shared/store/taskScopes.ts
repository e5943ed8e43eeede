/** Which of the server's task lists a task belongs to, and a user receives. */
import type { Profile, TaskScope, TaskSummary } from '../api/types';

export type ListScope = Exclude<TaskScope, 'history'>;

export function isTaskInScope(
  task: TaskSummary,
  scope: ListScope,
  userId: string,
): boolean {
  switch (scope) {
    case 'mine':
      return task.closedAt === null && task.assigneeId === userId;
    case 'available':
      return task.status === 'open';
    case 'team':
      return task.closedAt === null;
  }
}

/** Returns the fewest scopes that fill the user's task tabs. */
export function getListScopes({ permissions }: Profile): ListScope[] {
  if (permissions.includes('manage_tasks')) {
    return ['team'];
  }
  return permissions.includes('claim_tasks') ? ['mine', 'available'] : ['mine'];
}

export function isTaskListed(task: TaskSummary, profile: Profile): boolean {
  return getListScopes(profile).some(scope =>
    isTaskInScope(task, scope, profile.user.id),
  );
}
