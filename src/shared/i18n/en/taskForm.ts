/** English text of New task and Edit task. */
export const taskForm = {
  create: {
    title: 'New task',
    submit: 'Create task',
    done: 'Task created',
    alreadyCreated:
      'Your first try went through: task #{{taskNumber}} for {{printerName}}. Go back to keep only that one, or create this one too.',
    offline: 'Connect to create this task',
  },
  edit: {
    title: 'Edit task',
    numberedTitle: 'Edit task #{{taskNumber}}',
    submit: 'Save changes',
    done: 'Changes saved',
  },
  printer: {
    label: 'Printer',
    placeholder: 'Choose a printer',
    required: 'Choose the printer that needs the work.',
  },
  issues: {
    label: 'Linked issues',
    hint: 'Completing the task resolves the selected issues.',
    loadFailed: 'Could not load this printer’s issues',
  },
  title: {
    label: 'Title',
    placeholder: 'What needs to be done?',
    tooShort: 'Enter a title of at least {{count}} characters.',
  },
  description: {
    label: 'Description',
    placeholder: 'Symptoms, parts to bring, who to ask',
  },
  type: 'Type',
  priority: 'Priority',
  due: {
    label: 'Due',
    inTwoHours: 'In 2 hours',
    endOfDay: 'End of day',
    tomorrow: 'Tomorrow',
    inOneWeek: 'In a week',
  },
  assignee: { label: 'Assignee', pickerTitle: 'Choose an assignee' },
} as const;
