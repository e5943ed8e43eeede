/** The icon of each task action, in the bottom bar, the menu and the timeline. */
import type { TimelineAction } from '../../../shared/api/types';
import type { IconName } from '../../../shared/components';

export const ACTION_ICONS: Record<TimelineAction, IconName> = {
  create: 'plus',
  claim: 'account-check-outline',
  assign: 'account-arrow-right-outline',
  start: 'play',
  resume: 'play',
  pause: 'pause',
  complete: 'check',
  release: 'undo-variant',
  priority: 'flag-outline',
  edit: 'pencil-outline',
  cancel: 'cancel',
};
