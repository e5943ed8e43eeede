/** Edits the printer that the route's parameters name, or adds one. */
import { useState } from 'react';

import type { StackScreenProps } from '../../../shared/navigation/routes';
import { usePrinterStore } from '../../../shared/store/printerStore';
import {
  EditPrinterForm,
  NewPrinterForm,
} from '../components/printers/printerForms';
import { RemovedRecord } from '../components/RemovedRecord';

export function AdminPrinterFormScreen({
  route: { params },
}: StackScreenProps<'AdminPrinterForm'>) {
  // The form compares its values with the row as it was when the screen opened.
  const [initialPrinter] = useState(
    () => params && usePrinterStore.getState().rowsById[params.printerId],
  );
  if (!params) {
    return <NewPrinterForm />;
  }
  return initialPrinter ? (
    <EditPrinterForm initialPrinter={initialPrinter} />
  ) : (
    <RemovedRecord section="printers" />
  );
}
