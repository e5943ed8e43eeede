/** English text of Printer Detail. */
export const printerDetail = {
  title: 'Printer',
  serial: 'Serial',
  lastServiced: 'Last serviced',
  neverServiced: 'Not yet',
  noKioskLocation: 'Its location is not recorded',
  lastReading: 'Last reading: {{time}}',
  noReading: 'No readings yet',
  loadFailed: 'Could not load this printer',
  offline: {
    changes: 'Connect to make changes',
    activity: 'Connect to see this printer’s issues and recent tasks.',
  },
  activityLoadFailed: 'Could not load issues and tasks',
  menu: {
    label: 'More actions',
    newTask: 'New task',
    newTaskDescription: 'Plan a repair, maintenance or support visit',
    edit: 'Edit printer',
    editDescription: 'Name, model, serial and kiosk',
  },
  retired: {
    title: 'This printer is retired',
    message: 'It takes no new tasks or issues. Its past work stays in History.',
  },
  deleted: {
    title: 'This printer was deleted',
    message: 'An administrator removed it. Its past work stays in History.',
    goBack: 'Go back',
  },
  issues: {
    title: 'Open issues',
    none: 'No open issues',
    task: 'Task #{{taskNumber}}',
    linked: 'In a task',
    createTask: 'Create task',
    createCombinedTask: 'Create one task for {{count}} issues',
    dismiss: 'Dismiss',
  },
  dismiss: {
    title: 'Dismiss this issue?',
    message:
      'It closes without a task. If it is reported again, a new issue opens.',
    supplyMessage:
      'It closes without a task, and the level shows as not reported until the next reading.',
    offlineMessage:
      'It closes without a task, and the printer no longer shows as offline.',
    confirm: 'Dismiss issue',
    offline: 'Connect to dismiss this issue',
    done: 'Issue dismissed',
  },
  report: {
    open: 'Report issue',
    title: 'Report an issue',
    label: 'What is wrong?',
    placeholder: 'Tray 2 jams on every job',
    hint: 'Team leads are alerted.',
    tooShort: 'Describe the issue in at least {{count}} characters.',
    submit: 'Send report',
    offline: 'Connect to send this report',
    done: 'Issue reported',
    repeated: 'Added to an open issue',
  },
  tasks: {
    title: 'Recent tasks',
    none: 'No tasks yet',
    noneMessage: 'Work on this printer is listed here',
    noneVisible: 'No tasks of yours yet',
    noneVisibleMessage: 'Your work on this printer is listed here',
  },
} as const;
