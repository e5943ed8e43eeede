/** State and handlers of the form that creates an intake key and shows it once. */
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { getApiUrl } from '../../../shared/api/httpClient';
import type { CreatedIntakeKey } from '../../../shared/api/types';
import {
  showFailureToast,
  useFormSubmission,
} from '../../../shared/components';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { t } from '../../../shared/i18n';
import { getPlatformAdapters } from '../../../shared/platform/platformAdapters';
import { createIntakeKey } from '../services/intakeKeyService';
import { intakeKeyFormSchema } from '../utils/formSchemas';

export function useIntakeKeyFormViewModel() {
  const [createdKey, setCreatedKey] = useState<CreatedIntakeKey | null>(null);
  const form = useForm({
    resolver: zodResolver(intakeKeyFormSchema),
    defaultValues: { name: '', scope: 'kiosk', kioskId: null },
  });
  const { control } = form;

  const submission = useFormSubmission(
    form,
    async ({ name, scope, kioskId }) => {
      setCreatedKey(
        await createIntakeKey({
          name,
          kioskId: scope === 'kiosk' ? kioskId : null,
        }),
      );
    },
  );

  const sharing = useAsyncAction(getPlatformAdapters().shareText, error =>
    showFailureToast(t('admin.intakeKeys.created.shareFailed'), error),
  );

  return {
    control,
    submission,
    needsKiosk: useWatch({ control, name: 'scope' }) === 'kiosk',
    createdKey,
    serverUrl: getApiUrl(),
    shareKey: sharing.run,
  };
}
