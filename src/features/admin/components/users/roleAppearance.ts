/** The icon and tone of each role. */
import type { Role } from '../../../../shared/api/types';
import type { IconName } from '../../../../shared/components';
import type { Tone } from '../../../../shared/theme';

export const ROLE_APPEARANCE: Record<Role, { icon: IconName; tone: Tone }> = {
  technician: { icon: 'wrench-outline', tone: 'neutral' },
  lead: { icon: 'account-supervisor-outline', tone: 'info' },
  admin: { icon: 'shield-account-outline', tone: 'accent' },
};
