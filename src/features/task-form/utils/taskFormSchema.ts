/** The fields and validation rules of New task and Edit task. */
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { TaskType } from '../../../shared/api/types';
import { t } from '../../../shared/i18n';
import { TASK_PRIORITIES } from '../../../shared/utils/tasks';
import { createTextSchema } from '../../../shared/utils/textSchema';

const MIN_TITLE_LENGTH = 3;
export const MAX_TITLE_LENGTH = 120;
const MAX_DESCRIPTION_LENGTH = 2000;

export const TASK_TYPES = [
  'repair',
  'maintenance',
  'support',
] as const satisfies readonly TaskType[];

export const taskFormSchema = z.object({
  printerId: z.string().min(1, t('taskForm.printer.required')),
  issueIds: z.array(z.string()),
  title: createTextSchema(MAX_TITLE_LENGTH)
    // As on the server, so that a saved title equals the submitted one.
    .overwrite(title => title.replace(/\s+/g, ' '))
    .min(
      MIN_TITLE_LENGTH,
      t('taskForm.title.tooShort', { count: MIN_TITLE_LENGTH }),
    ),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  type: z.enum(TASK_TYPES),
  priority: z.enum(TASK_PRIORITIES),
  dueAt: z.string().nullable(),
  assignee: z.object({ id: z.string(), displayName: z.string() }).nullable(),
});

export type TaskFormValues = z.infer<typeof taskFormSchema>;
export type TaskFormControl = Control<TaskFormValues>;
