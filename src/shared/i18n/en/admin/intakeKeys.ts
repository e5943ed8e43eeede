/** English text of the admin's intake key list and form. */
export const intakeKeys = {
  title: 'Intake keys',
  search: 'Name, kiosk or start of key',
  loadFailed: 'Could not load intake keys',
  empty: {
    title: 'No intake keys yet',
    message: 'A key lets a kiosk or help desk report issues and supply levels.',
  },
  add: 'New key',
  new: 'New intake key',
  create: 'Create key',
  createdOn: 'Added {{date}}',
  prefix: '{{characters}}…',
  revoke: 'Revoke',
  revokeNamed: 'Revoke {{name}}',
  revoked: 'Key revoked',
  namePlaceholder: 'The system that will use it',
  scope: {
    label: 'Reports for',
    kiosk: {
      label: 'One kiosk',
      description: 'Only the printers at that kiosk',
    },
    organization: {
      label: 'Whole organization',
      description: 'Any printer, such as for a help desk',
    },
  },
  created: {
    title: 'Key created',
    warningTitle: 'You see this key only once',
    warningMessage: 'Copy or share it now, and keep it secret.',
    key: 'Key',
    keyHint: 'Press and hold to copy.',
    server: 'Server address',
    serverHint: 'Whoever sets up the reports needs both.',
    share: 'Share key',
    shareFailed: 'Could not share the key',
  },
  confirm: {
    title: 'Revoke this key?',
    message:
      'Reports sent with it are refused from now on. You cannot undo this.',
    action: 'Revoke key',
  },
} as const;
