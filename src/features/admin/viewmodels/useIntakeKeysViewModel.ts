/** State and handlers of the intake key list. */
import { useState } from 'react';

import type { IntakeKeySummary } from '../../../shared/api/types';
import { showSuccessToast } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useIsOffline } from '../../../shared/store/connectionStore';
import { revokeIntakeKey } from '../services/intakeKeyService';
import { useIntakeKeyList } from './useAdminLists';
import { useConfirmation } from './useConfirmation';

export function useIntakeKeysViewModel() {
  const confirmation = useConfirmation();
  const [selectedKey, setSelectedKey] = useState<IntakeKeySummary>();

  async function revokeSelectedKey(): Promise<void> {
    if (selectedKey) {
      await revokeIntakeKey(selectedKey.id);
      confirmation.close();
      showSuccessToast(t('admin.intakeKeys.revoked'), selectedKey.name);
    }
  }

  return {
    list: useIntakeKeyList(),
    isOffline: useIsOffline(),
    selectedKeyName: selectedKey?.name,
    requestRevocation: (intakeKey: IntakeKeySummary) => {
      setSelectedKey(intakeKey);
      confirmation.open();
    },
    sheetProps: confirmation.getSheetProps(revokeSelectedKey),
  };
}
