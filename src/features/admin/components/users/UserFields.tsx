/** The fields that New user and Edit user share. */
import type { UseFormReturn } from 'react-hook-form';

import { TextField } from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { getNextKeyProps } from '../../utils/forms';
import { ROLES, type UserFormValues } from '../../utils/formSchemas';
import { RadioGroupField } from '../RadioGroupField';
import { ROLE_APPEARANCE } from './roleAppearance';

const ROLE_OPTIONS = ROLES.map(role => ({
  ...ROLE_APPEARANCE[role],
  value: role,
  label: t(`enums.role.${role}`),
  description: t(`admin.users.role.${role}`),
}));

type Props = { form: UseFormReturn<UserFormValues>; isNewUser?: boolean };

export function UserFields({
  form: { control, setFocus },
  isNewUser = false,
}: Props) {
  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label={t('admin.name.label')}
        placeholder={t('admin.users.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        {...(isNewUser && getNextKeyProps(() => setFocus('email')))}
      />
      <TextField
        control={control}
        name="email"
        label={t('admin.users.email.label')}
        placeholder={t('admin.users.email.placeholder')}
        hint={t(`admin.users.email.${isNewUser ? 'invitation' : 'readOnly'}`)}
        readOnly={!isNewUser}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <RadioGroupField
        control={control}
        name="role"
        label={t('admin.users.role.label')}
        options={ROLE_OPTIONS}
      />
    </>
  );
}
