/** A form field whose kiosk is chosen in a searchable sheet. */
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import type { KioskSummary } from '../../../../shared/api/types';
import {
  type FieldLabelProps,
  PickerField,
  useSheet,
} from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { ADMIN_SECTIONS } from '../../utils/sections';
import { useKioskList } from '../../viewmodels/useAdminLists';
import { KioskPickerSheet } from './KioskPickerSheet';

type Props<Values extends FieldValues> = Omit<FieldLabelProps, 'label'> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string | null>;
  /** Names the current value until the kiosk list has loaded. */
  initialKiosk?: KioskSummary | null;
};

export function KioskPickerField<Values extends FieldValues>({
  control,
  name,
  initialKiosk,
  ...labelProps
}: Props<Values>) {
  const { field, fieldState } = useController({ control, name });
  const kioskId: string | null = field.value;
  const kiosks = useKioskList();
  const sheet = useSheet();
  const kiosk = kiosks.hasContent
    ? kiosks.rows.find(({ id }) => id === kioskId)
    : initialKiosk;
  return (
    <>
      <PickerField
        {...labelProps}
        label={t('admin.kioskPicker.label')}
        placeholder={t('admin.kioskPicker.title')}
        icon={ADMIN_SECTIONS.kiosks.icon}
        valueText={kioskId && (kiosk?.name ?? t('admin.kioskPicker.deleted'))}
        description={kioskId ? kiosk?.location : undefined}
        errorMessage={fieldState.error?.message}
        onPress={() => {
          void kiosks.reload();
          sheet.open();
        }}
        onClear={labelProps.isOptional ? () => field.onChange(null) : undefined}
      />
      <KioskPickerSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        kiosks={kiosks}
        selectedId={kioskId}
        onSelect={field.onChange}
      />
    </>
  );
}
