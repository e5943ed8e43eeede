/** Text that describes a record, or the consequences of removing it. */
import { compact } from 'es-toolkit';

import type {
  IntakeKeySummary,
  ManagedKiosk,
  ManagedUser,
} from '../../../shared/api/types';
import { t } from '../../../shared/i18n';

export function formatKeyScope({ kioskName }: IntakeKeySummary): string {
  return kioskName ?? t('admin.intakeKeys.scope.organization.label');
}

export function listKioskConsequences({
  printerCount,
  intakeKeyCount,
}: ManagedKiosk): string[] {
  return compact([
    printerCount > 0 &&
      t('admin.kiosks.detachedPrinters', { count: printerCount }),
    intakeKeyCount > 0 &&
      t('admin.kiosks.revokedKeys', { count: intakeKeyCount }),
  ]);
}

export function listUserConsequences(
  { activeTaskCount }: ManagedUser,
  isSelf: boolean,
): string[] {
  return compact([
    isSelf && t('admin.users.losesOwnAccess'),
    activeTaskCount > 0 &&
      t('admin.users.releasedTasks', { count: activeTaskCount }),
  ]);
}
