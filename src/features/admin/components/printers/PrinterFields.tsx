/** The fields that New printer and Edit printer share. */
import type { UseFormReturn } from 'react-hook-form';

import type { KioskSummary } from '../../../../shared/api/types';
import { IconButton, TextField, useSheet } from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { useHasPermission } from '../../../../shared/store/sessionStore';
import { ScannerModal } from '../../../scanner';
import { getNextKeyProps } from '../../utils/forms';
import type { PrinterFormValues } from '../../utils/formSchemas';
import { KioskPickerField } from '../kiosks/KioskPickerField';

type Props = {
  form: UseFormReturn<PrinterFormValues>;
  initialKiosk?: KioskSummary | null;
};

export function PrinterFields({ form, initialKiosk }: Props) {
  const { control, setFocus, setValue } = form;
  const canScan = useHasPermission('scan_printers');
  const scanner = useSheet();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('admin.name.label')}
        placeholder={t('admin.printers.namePlaceholder')}
        autoCapitalize="words"
        {...getNextKeyProps(() => setFocus('model'))}
      />
      <TextField
        control={control}
        name="model"
        label={t('admin.printers.model.label')}
        placeholder={t('admin.printers.model.placeholder')}
        autoCapitalize="words"
        autoCorrect={false}
        {...getNextKeyProps(() => setFocus('serial'))}
      />
      <TextField
        control={control}
        name="serial"
        label={t('admin.printers.serial.label')}
        placeholder={t('admin.printers.serial.placeholder')}
        hint={t('admin.printers.serial.hint')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        trailing={
          canScan && (
            <IconButton
              variant="plain"
              icon="qrcode-scan"
              label={t('admin.printers.serial.scan')}
              onPress={scanner.open}
            />
          )
        }
      />
      <KioskPickerField
        isOptional
        control={control}
        name="kioskId"
        initialKiosk={initialKiosk}
      />
      <ScannerModal
        isVisible={canScan && scanner.isVisible}
        onClose={scanner.close}
        onScan={serial => {
          setValue('serial', serial, {
            shouldDirty: true,
            shouldValidate: true,
          });
          scanner.close();
        }}
      />
    </>
  );
}
