/** The fields that an edit can change, and their comparison with a stored task. */
import { xor } from 'es-toolkit';
import moment from 'moment';

import type { TaskDetail, TaskUpdate } from '../api/types';

export const EDITABLE_FIELDS = [
  'title',
  'description',
  'type',
  'dueAt',
  'issueIds',
] as const;

/** Returns the fields that `values` defines and that differ from those of `task`. */
export function listChangedFields(
  task: TaskDetail,
  values: Omit<TaskUpdate, 'version'>,
) {
  return EDITABLE_FIELDS.filter(name => {
    if (values[name] === undefined || values[name] === task[name]) {
      return false;
    }
    switch (name) {
      case 'issueIds':
        return xor(task.issueIds, values.issueIds ?? []).length > 0;
      case 'dueAt':
        // The server and the app write the same instant differently.
        return !moment(task.dueAt).isSame(values.dueAt);
      default:
        return true;
    }
  });
}
