/** State and handlers of the forms that add, edit, retire and delete a printer. */
import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { toApiError } from '../../../shared/api/apiError';
import type { PrinterSummary } from '../../../shared/api/types';
import {
  showFailureToast,
  showSuccessToast,
  useCloseForm,
  useFormSubmission,
} from '../../../shared/components';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { t } from '../../../shared/i18n';
import { usePrinter } from '../../../shared/store/printerStore';
import { getTasks } from '../../../shared/store/taskStore';
import { isTaskClosed } from '../../../shared/utils/tasks';
import {
  createPrinter,
  deletePrinter,
  updatePrinter,
} from '../services/printerAdminService';
import { pickChangedValues } from '../utils/forms';
import { printerFormSchema } from '../utils/formSchemas';
import { useConfirmation } from './useConfirmation';

type PrinterAction = 'retire' | 'delete' | 'retireInstead';

const resolver = zodResolver(printerFormSchema);

function hasOpenTasks(printerId: string): boolean {
  return getTasks().some(
    task => task.printerId === printerId && !isTaskClosed(task),
  );
}

export function useNewPrinterViewModel() {
  const closeForm = useCloseForm();
  const form = useForm({
    resolver,
    defaultValues: { name: '', model: '', serial: '', kioskId: null },
  });
  const submission = useFormSubmission(form, async values => {
    await createPrinter(values);
    closeForm();
    showSuccessToast(t('admin.printers.added'), values.name);
  });
  return { form, submission };
}

export function useEditPrinterViewModel(initialPrinter: PrinterSummary) {
  const closeForm = useCloseForm();
  const confirmation = useConfirmation({
    printer_has_open_tasks: t('admin.printers.openTasksRemain'),
  });
  const [requestedAction, setRequestedAction] =
    useState<PrinterAction>('delete');
  const storedPrinter = usePrinter(initialPrinter.id);
  const printer = storedPrinter ?? initialPrinter;
  const isRetired = printer.status === 'retired';
  const defaultValues = pick(initialPrinter, [
    'name',
    'model',
    'serial',
    'kioskId',
  ]);
  const form = useForm({ resolver, defaultValues });

  const submission = useFormSubmission(form, async values => {
    await updatePrinter(printer.id, pickChangedValues(values, defaultValues));
    closeForm();
    showSuccessToast(t('admin.saved'), values.name);
  });

  async function executeRetirement(): Promise<void> {
    await updatePrinter(printer.id, { retired: true });
    confirmation.close();
    showSuccessToast(t('admin.printers.retired'), printer.name);
  }

  async function executeDeletion(): Promise<void> {
    try {
      await deletePrinter(printer.id);
    } catch (error) {
      if (toApiError(error).code === 'printer_has_open_tasks' && !isRetired) {
        setRequestedAction('retireInstead');
        return;
      }
      throw error;
    }
    await confirmation.dismiss();
    closeForm();
    showSuccessToast(t('admin.printers.deleted'), printer.name);
  }

  const restoration = useAsyncAction(
    async () => {
      await updatePrinter(printer.id, { retired: false });
      showSuccessToast(t('admin.printers.restored'), printer.name);
    },
    error => showFailureToast(t('admin.printers.restoreFailed'), error),
  );

  return {
    form,
    submission,
    printer,
    isRetired,
    isRemoved: storedPrinter === undefined && !confirmation.isPending,
    requestedAction,
    requestAction: (action: PrinterAction) => {
      const shouldOfferRetire =
        action === 'delete' && !isRetired && hasOpenTasks(printer.id);
      setRequestedAction(shouldOfferRetire ? 'retireInstead' : action);
      confirmation.open();
    },
    sheetProps: confirmation.getSheetProps(
      requestedAction === 'delete' ? executeDeletion : executeRetirement,
    ),
    restorePrinter: restoration.run,
    isRestoring: restoration.isPending,
  };
}
