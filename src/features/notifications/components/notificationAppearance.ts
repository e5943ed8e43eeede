import type { IconName } from '../../../shared/components';
import type { NotificationKind } from '../../../shared/api/types';
import type { Tone } from '../../../shared/theme';

/** The icon and tone of each kind, in rows and toasts. */
export const NOTIFICATION_APPEARANCE: Record<
  NotificationKind,
  { icon: IconName; tone: Tone }
> = {
  assigned: { icon: 'account-arrow-left-outline', tone: 'accent' },
  priority_change: { icon: 'flag-outline', tone: 'warning' },
  new_urgent: { icon: 'alert-circle-outline', tone: 'danger' },
  issue_reported: { icon: 'alert-outline', tone: 'neutral' },
};
