/** The form state that New task and Edit task share. */
import { zodResolver } from '@hookform/resolvers/zod';
import { intersection, xor } from 'es-toolkit';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { toApiError } from '../../../shared/api/apiError';
import type { IssueSummary } from '../../../shared/api/types';
import { useFormSubmission } from '../../../shared/components';
import { fetchPrinter } from '../../../shared/services/printerService';
import { listLinkableIssues, suggestTitle } from '../utils/issueLinks';
import { taskFormSchema, type TaskFormValues } from '../utils/taskFormSchema';

export type TaskForm = UseFormReturn<TaskFormValues>;

export function useTaskForm(
  taskId: string,
  defaultValues: TaskFormValues,
  saveTask: (values: TaskFormValues, form: TaskForm) => Promise<void>,
) {
  const form = useForm({
    resolver: zodResolver(taskFormSchema),
    defaultValues,
  });
  const printerId = useWatch({ control: form.control, name: 'printerId' });

  /** Deselects issues that were resolved or linked elsewhere in the meantime. */
  async function deselectUnavailableIssues(): Promise<void> {
    const issues = listLinkableIssues(await fetchPrinter(printerId), taskId);
    form.setValue(
      'issueIds',
      intersection(
        form.getValues('issueIds'),
        issues.map(issue => issue.id),
      ),
    );
  }

  const submission = useFormSubmission(form, async values => {
    try {
      await saveTask(values, form);
    } catch (error) {
      if (toApiError(error).code === 'issue_not_open') {
        await deselectUnavailableIssues();
      }
      throw error;
    }
  });

  function toggleIssue(issue: IssueSummary): void {
    const issueIds = xor(form.getValues('issueIds'), [issue.id]);
    form.setValue('issueIds', issueIds, { shouldDirty: true });
    if (issueIds.includes(issue.id) && form.getValues('title') === '') {
      form.setValue('title', suggestTitle([issue]), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return {
    taskId,
    control: form.control,
    submission,
    printerId,
    toggleIssue,
    clearIssues: () => form.setValue('issueIds', []),
  };
}

export type TaskFormState = ReturnType<typeof useTaskForm>;
