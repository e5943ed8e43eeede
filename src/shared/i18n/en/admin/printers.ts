/** English text of the admin's printer list and form. */
export const printers = {
  title: 'Printers',
  search: 'Name, serial or kiosk',
  loadFailed: 'Could not load printers',
  empty: {
    title: 'No printers yet',
    message: 'Add your first printer to track its issues and supplies.',
  },
  add: 'Add printer',
  new: 'New printer',
  edit: 'Edit printer',
  added: 'Printer added',
  retired: 'Printer retired',
  restored: 'Printer restored',
  deleted: 'Printer deleted',
  removed: 'This printer was deleted',
  restoreFailed: 'Could not restore this printer',
  openTasksRemain:
    'This printer still has open tasks. Complete or cancel them, then delete it.',
  namePlaceholder: 'What your team calls it',
  model: {
    label: 'Model',
    placeholder: 'Make and model',
    required: 'Enter the model.',
  },
  serial: {
    label: 'Serial',
    placeholder: 'As printed on its label',
    hint: 'Kiosk reports find the printer by its serial.',
    required: 'Enter the serial.',
    scan: 'Scan the serial',
  },
  retiredNotice: {
    title: 'This printer is retired',
    message: 'It takes no new tasks or issues.',
  },
  retire: {
    title: 'Retire printer',
    description: 'Take it out of service for now',
  },
  restore: { title: 'Restore printer', description: 'Put it back in service' },
  delete: { title: 'Delete printer', description: 'Remove it for good' },
  confirm: {
    retire: {
      title: 'Retire this printer?',
      message:
        'It takes no new tasks or issues. Its open tasks and history stay, and you can restore it at any time.',
      action: 'Retire',
    },
    delete: {
      title: 'Delete this printer?',
      message:
        'It leaves the printer list and its open issues are closed. Past work keeps its name. You cannot undo this.',
      action: 'Delete',
    },
    retireInstead: {
      title: 'This printer has open tasks',
      message:
        'It cannot be deleted until they are completed or cancelled. Retire it instead to stop new tasks and issues.',
      action: 'Retire',
    },
  },
} as const;
