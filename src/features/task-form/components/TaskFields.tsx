/** The fields of a task form. */
import { PRIORITY_OPTIONS, TextField } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { TASK_TYPES } from '../utils/taskFormSchema';
import type { TaskFormState } from '../viewmodels/useTaskForm';
import { AssigneeField } from './AssigneeField';
import { DueTimeField } from './DueTimeField';
import { IssuesField } from './IssuesField';
import { PrinterField } from './PrinterField';
import { SegmentedField } from './SegmentedField';

const TYPE_ICONS = {
  repair: 'wrench-outline',
  maintenance: 'cog-outline',
  support: 'lifebuoy',
} as const;

const TYPE_OPTIONS = TASK_TYPES.map(type => ({
  value: type,
  label: t(`enums.taskType.${type}`),
  icon: TYPE_ICONS[type],
}));

type Props = {
  form: TaskFormState;
  /** An edit changes neither the printer, the priority nor the assignee. */
  isNewTask: boolean;
};

export function TaskFields({ form, isNewTask }: Props) {
  const { control } = form;
  return (
    <>
      <PrinterField
        control={control}
        isDisabled={!isNewTask}
        onPrinterChange={form.clearIssues}
      />
      {form.printerId !== '' && <IssuesField form={form} />}
      <TextField
        control={control}
        name="title"
        label={t('taskForm.title.label')}
        placeholder={t('taskForm.title.placeholder')}
        enterKeyHint="done"
      />
      <TextField
        isOptional
        multiline
        control={control}
        name="description"
        label={t('taskForm.description.label')}
        placeholder={t('taskForm.description.placeholder')}
      />
      <SegmentedField
        control={control}
        name="type"
        label={t('taskForm.type')}
        options={TYPE_OPTIONS}
      />
      {isNewTask && (
        <SegmentedField
          control={control}
          name="priority"
          label={t('taskForm.priority')}
          options={PRIORITY_OPTIONS}
        />
      )}
      <DueTimeField control={control} />
      {isNewTask && <AssigneeField control={control} />}
    </>
  );
}
