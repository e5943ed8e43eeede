/** English text of the Admin screen, and the text that its sections share. */
import type { Feature } from '../../api/types';
import { intakeKeys } from './admin/intakeKeys';
import { kiosks } from './admin/kiosks';
import { printers } from './admin/printers';
import { users } from './admin/users';

export const admin = {
  printers,
  kiosks,
  users,
  intakeKeys,
  title: 'Admin',
  offline: 'Connect to make changes',
  save: 'Save changes',
  saved: 'Changes saved',
  removedMessage:
    'An administrator made this change while you had the form open.',
  goBack: 'Go back',
  name: { label: 'Name', required: 'Enter a name.' },
  kioskPicker: {
    label: 'Kiosk',
    title: 'Choose a kiosk',
    required: 'Choose the kiosk that uses this key.',
    empty: 'There are no kiosks yet.',
    deleted: 'Deleted kiosk',
  },
  setup: {
    title: 'Set up your organization',
    progress: '{{doneCount}} of {{stepCount}} steps done',
    hide: 'Hide the set-up guide',
    kiosks: {
      title: 'Add your first kiosk',
      description: 'So technicians know where to go',
    },
    printers: {
      title: 'Add your first printer',
      description: 'Every task belongs to a printer',
    },
    users: {
      title: 'Invite your team',
      description: 'They get an invitation by email',
    },
  },
  settings: {
    taskRules: 'Task rules',
    features: 'Features',
    saveFailed: 'Could not save this setting',
    selfClaim: {
      title: 'Technicians can take tasks',
      description: 'Shows the Available tab',
    },
    limit: {
      title: 'Active task limit',
      description: 'Per person',
      decrease: 'Lower the active task limit',
      increase: 'Raise the active task limit',
    },
  },
  features: {
    team_visibility: {
      title: 'Team visibility',
      description: 'Technicians see each other’s tasks',
    },
    issue_reporting: {
      title: 'Issue reporting',
      description: 'Report issues from the app',
    },
    photos: { title: 'Photos', description: 'Attach photos to tasks' },
    scanner: { title: 'Scanner', description: 'Find a printer by its barcode' },
    email_alerts: {
      title: 'Email alerts',
      description: 'Sent if unread after 5 minutes',
    },
  } satisfies Record<Feature, { title: string; description: string }>,
} as const;
