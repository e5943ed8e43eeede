/** English text of the admin's user list and form. */
export const users = {
  title: 'Users',
  search: 'Name, email or role',
  loadFailed: 'Could not load users',
  empty: {
    title: 'No users yet',
    message: 'Invite your technicians and leads by email.',
  },
  add: 'Add user',
  invite: 'Send invitation',
  new: 'New user',
  edit: 'Edit user',
  added: 'User added',
  invited: 'An invitation is on its way to {{email}}',
  enabled: 'User enabled',
  enableFailed: 'Could not enable this user',
  removed: 'This user was deleted',
  ownName: '{{displayName}} (you)',
  disabled: 'Disabled',
  namePlaceholder: 'First and last name',
  email: {
    label: 'Email',
    placeholder: 'Their work address',
    invitation:
      'We email an invitation to this address. They sign in with it, and need no password.',
    readOnly: 'The sign-in address cannot be changed.',
    invalid: 'Enter a valid email address.',
  },
  role: {
    label: 'Role',
    technician: 'Works on tasks and looks up printers',
    lead: 'Also creates and assigns tasks',
    admin: 'Also manages printers, kiosks, users and features',
  },
  selfNotice: {
    title: 'This is your account',
    message:
      'To change your role or leave, there must be another administrator.',
  },
  disabledNotice: {
    title: 'This user is disabled',
    message: 'They cannot use Platen until you enable them.',
  },
  disable: { title: 'Disable user', description: 'Block access for now' },
  enable: { title: 'Enable user', description: 'Give access back' },
  delete: { title: 'Delete user', description: 'Remove from the organization' },
  confirm: {
    disable: {
      title: 'Disable this user?',
      message:
        'Access ends at once. An administrator can enable the account again.',
      action: 'Disable',
      done: 'User disabled',
    },
    delete: {
      title: 'Delete this user?',
      message:
        'Access ends at once, and coming back takes a new invitation. Past work keeps the name.',
      action: 'Delete',
      done: 'User deleted',
    },
    changeOwnRole: {
      title: 'Change your own role?',
      message:
        'You lose access to Admin at once. Only another administrator can give it back.',
      action: 'Change my role',
      done: 'Role changed',
    },
  },
  losesOwnAccess: 'You lose your own access to Platen',
  releasedTasks_one: '{{count}} active task returns to the pool',
  releasedTasks_other: '{{count}} active tasks return to the pool',
  lastAdmin:
    'You are the only active administrator. Give someone else that role first.',
} as const;
