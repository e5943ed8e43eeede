/** English text of the Settings screen. */
export const settings = {
  title: 'Settings',
  admin: 'Admin',
  adminDescription: 'Printers, kiosks, users and features',
  unsentNotes: 'Unsent notes',
  notifications: 'Notifications',
  offline: 'Connect to change your notifications',
  preferences: {
    assigned: {
      title: 'Assigned to me',
      description: 'A lead gives you a task',
    },
    priorityChange: {
      title: 'Priority changes',
      description: 'One of your tasks moves up or down',
    },
    newUrgent: {
      title: 'New urgent tasks',
      description: 'Urgent work becomes available',
    },
    issueReported: {
      title: 'Reported issues',
      description: 'A kiosk or staff member reports a problem',
    },
  },
  preferenceFailed: 'Could not save this setting',
  push: {
    title: 'Push permission',
    granted: 'Allowed',
    notGranted: 'Off',
    warningTitle: 'Push notifications are off',
    warningMessage: 'Alerts still arrive in the app.',
    warningMessageWithEmail: 'Alerts still arrive in the app and by email.',
    delivery: 'Alerts arrive while Platen is open.',
    deliveryWithEmail:
      'Alerts arrive while Platen is open. Those you have not read after 5 minutes are emailed to you.',
    allow: 'Allow notifications',
    openSystemSettings: 'Open system settings',
  },
  signOut: {
    title_one: 'Sign out with an unsent note?',
    title_other: 'Sign out with {{count}} unsent notes?',
    message_one:
      'It stays on this phone and is sent the next time you sign in here.',
    message_other:
      'They stay on this phone and are sent the next time you sign in here.',
    confirm: 'Sign out anyway',
    cancel: 'Cancel',
  },
  version: 'Platen {{version}}',
} as const;
