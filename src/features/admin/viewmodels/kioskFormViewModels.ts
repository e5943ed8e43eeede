/** State and handlers of the forms that add, edit and delete a kiosk. */
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { ManagedKiosk } from '../../../shared/api/types';
import {
  showSuccessToast,
  useCloseForm,
  useFormSubmission,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import {
  createKiosk,
  deleteKiosk,
  updateKiosk,
} from '../services/kioskService';
import { listKioskConsequences } from '../utils/descriptions';
import { pickChangedValues } from '../utils/forms';
import { kioskFormSchema } from '../utils/formSchemas';
import { useKioskList } from './useAdminLists';
import { useConfirmation } from './useConfirmation';

const resolver = zodResolver(kioskFormSchema);

export function useNewKioskViewModel() {
  const closeForm = useCloseForm();
  const form = useForm({
    resolver,
    defaultValues: { name: '', location: '', notes: '' },
  });
  const submission = useFormSubmission(form, async values => {
    await createKiosk(values);
    closeForm();
    showSuccessToast(t('admin.kiosks.added'), values.name);
  });
  return { form, submission };
}

export function useEditKioskViewModel(initialKiosk: ManagedKiosk) {
  const { id, name, location, notes } = initialKiosk;
  const closeForm = useCloseForm();
  const confirmation = useConfirmation();
  const kiosks = useKioskList();
  const storedKiosk = kiosks.rows.find(kiosk => kiosk.id === id);
  const defaultValues = { name, location, notes: notes ?? '' };
  const form = useForm({ resolver, defaultValues });

  const submission = useFormSubmission(form, async values => {
    await updateKiosk(id, pickChangedValues(values, defaultValues));
    closeForm();
    showSuccessToast(t('admin.saved'), values.name);
  });

  async function executeDeletion(): Promise<void> {
    await deleteKiosk(id);
    await confirmation.dismiss();
    closeForm();
    showSuccessToast(t('admin.kiosks.deleted'), name);
  }

  return {
    form,
    submission,
    isRemoved: storedKiosk === undefined && !confirmation.isPending,
    consequences: listKioskConsequences(storedKiosk ?? initialKiosk),
    sheetProps: confirmation.getSheetProps(executeDeletion),
    requestDeletion: () => {
      // The sheet names counts, which may have changed since the form opened.
      void kiosks.reload();
      confirmation.open();
    },
  };
}
