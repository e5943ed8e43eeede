/** The fields that New kiosk and Edit kiosk share. */
import type { UseFormReturn } from 'react-hook-form';

import { TextField } from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { getNextKeyProps } from '../../utils/forms';
import type { KioskFormValues } from '../../utils/formSchemas';

type Props = { form: UseFormReturn<KioskFormValues> };

export function KioskFields({ form: { control, setFocus } }: Props) {
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('admin.name.label')}
        placeholder={t('admin.kiosks.namePlaceholder')}
        autoCapitalize="words"
        {...getNextKeyProps(() => setFocus('location'))}
      />
      <TextField
        control={control}
        name="location"
        label={t('admin.kiosks.location.label')}
        placeholder={t('admin.kiosks.location.placeholder')}
        hint={t('admin.kiosks.location.hint')}
        {...getNextKeyProps(() => setFocus('notes'))}
      />
      <TextField
        multiline
        isOptional
        control={control}
        name="notes"
        label={t('admin.kiosks.notes.label')}
        placeholder={t('admin.kiosks.notes.placeholder')}
      />
    </>
  );
}
