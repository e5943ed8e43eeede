/** The fields that the searches of the admin lists cover. */
import type {
  IntakeKeySummary,
  ManagedKiosk,
  ManagedUser,
} from '../../../shared/api/types';
import { t } from '../../../shared/i18n';
import { createSearchFilter } from '../../../shared/utils/search';
import { formatKeyScope } from './descriptions';

export const searchKiosks = createSearchFilter<ManagedKiosk>(kiosk => [
  kiosk.name,
  kiosk.location,
]);

export const searchUsers = createSearchFilter<ManagedUser>(user => [
  user.displayName,
  user.email,
  t(`enums.role.${user.role}`),
]);

export const searchIntakeKeys = createSearchFilter<IntakeKeySummary>(
  intakeKey => [intakeKey.name, formatKeyScope(intakeKey), intakeKey.keyPrefix],
);
