/** English text for every ApiError code. */
import type { ApiError } from '../../api/apiError';

export const errors = {
  unauthenticated: 'Your session has ended. Sign in again.',
  not_authorized: 'Your account is not authorized for this app',
  forbidden: 'You no longer have access to this.',
  not_found: 'This was removed, or you can no longer see it.',
  method_not_allowed: 'The server does not support this. Update the app.',
  task_already_claimed: 'Already taken by another technician',
  version_conflict: 'This task changed; review and retry',
  task_closed: 'This task is already completed or cancelled',
  invalid_transition: 'This task changed; review and retry',
  issue_not_open: 'That issue is already resolved or linked to another task.',
  duplicate_serial: 'Another printer already has this serial.',
  email_in_use: 'This email address already belongs to a user.',
  printer_has_open_tasks: 'This printer has open tasks. Retire it instead.',
  printer_retired: 'This printer is retired and takes no new tasks or issues.',
  last_admin: 'Your organization needs at least one active administrator.',
  id_conflict: 'This could not be saved. Go back and start again.',
  payload_too_large: 'This is too large to send.',
  task_limit_reached: 'Task limit reached',
  validation_failed:
    'Something you entered is not valid. Check it and try again.',
  quota_exceeded: 'The limit is reached, so no more can be added.',
  rate_limited: 'Too many attempts. Wait a moment and try again.',
  service_unavailable: 'The server is unavailable. Try again soon.',
  network: 'The server cannot be reached. Check your connection.',
  timeout: 'The server took too long to answer.',
  cancelled: 'The request was interrupted. Try again.',
  unexpected: 'Something went wrong. Try again.',
} as const satisfies Record<ApiError['code'], string>;
