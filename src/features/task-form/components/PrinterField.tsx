/** The task's printer, chosen in a searchable sheet. */
import { useController } from 'react-hook-form';

import {
  PickerField,
  PrinterPickerSheet,
  useSheet,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { usePrinter } from '../../../shared/store/printerStore';
import { formatPrinterLocation } from '../../../shared/utils/printers';
import type { TaskFormControl } from '../utils/taskFormSchema';

type Props = {
  control: TaskFormControl;
  isDisabled: boolean;
  onPrinterChange: () => void;
};

export function PrinterField({ control, isDisabled, onPrinterChange }: Props) {
  const { field, fieldState } = useController({ control, name: 'printerId' });
  const printer = usePrinter(field.value);
  const sheet = useSheet();
  return (
    <>
      <PickerField
        label={t('taskForm.printer.label')}
        placeholder={t('taskForm.printer.placeholder')}
        icon="printer-outline"
        valueText={printer?.name}
        description={printer && formatPrinterLocation(printer)}
        errorMessage={fieldState.error?.message}
        isDisabled={isDisabled}
        onPress={sheet.open}
      />
      <PrinterPickerSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        selectedId={field.value}
        onSelect={({ id }) => {
          if (id !== field.value) {
            field.onChange(id);
            onPrinterChange();
          }
        }}
      />
    </>
  );
}
