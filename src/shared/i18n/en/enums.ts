/** English labels of the API's enum values. */
import type {
  IssueSource,
  PrinterStatus,
  Role,
  TaskPriority,
  TaskStatus,
  TaskType,
} from '../../api/types';

export const enums = {
  issueSource: {
    kiosk: 'Kiosk',
    staff: 'Staff',
    app: 'App',
  } satisfies Record<IssueSource, string>,
  printerStatus: {
    ok: 'OK',
    attention: 'Attention',
    offline: 'Offline',
    retired: 'Retired',
  } satisfies Record<PrinterStatus, string>,
  role: {
    technician: 'Technician',
    lead: 'Team lead',
    admin: 'Administrator',
  } satisfies Record<Role, string>,
  taskPriority: {
    urgent: 'Urgent',
    high: 'High',
    normal: 'Normal',
    low: 'Low',
  } satisfies Record<TaskPriority, string>,
  taskStatus: {
    open: 'Open',
    assigned: 'Assigned',
    in_progress: 'In progress',
    paused: 'Paused',
    completed: 'Completed',
    cancelled: 'Cancelled',
  } satisfies Record<TaskStatus, string>,
  taskType: {
    repair: 'Repair',
    maintenance: 'Maintenance',
    support: 'Support',
  } satisfies Record<TaskType, string>,
} as const;
