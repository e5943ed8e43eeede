/** State and handlers of the forms that invite, edit, disable and delete a user. */
import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { ManagedUser } from '../../../shared/api/types';
import {
  showFailureToast,
  showSuccessToast,
  useCloseForm,
  useFormSubmission,
} from '../../../shared/components';
import { useAsyncAction } from '../../../shared/hooks/useAsyncAction';
import { t } from '../../../shared/i18n';
import { useProfile } from '../../../shared/store/sessionStore';
import { createUser, deleteUser, updateUser } from '../services/userService';
import { listUserConsequences } from '../utils/descriptions';
import { pickChangedValues } from '../utils/forms';
import {
  editUserFormSchema,
  newUserFormSchema,
  type UserFormValues,
} from '../utils/formSchemas';
import { useUserList } from './useAdminLists';
import { useConfirmation } from './useConfirmation';

type UserAction = 'disable' | 'delete' | 'changeOwnRole';

export function useNewUserViewModel() {
  const closeForm = useCloseForm();
  const form = useForm<UserFormValues>({
    resolver: zodResolver(newUserFormSchema),
    defaultValues: { displayName: '', email: '', role: 'technician' },
  });
  const submission = useFormSubmission(form, async values => {
    await createUser(values);
    closeForm();
    showSuccessToast(
      t('admin.users.added'),
      t('admin.users.invited', { email: values.email }),
    );
  });
  return { form, submission };
}

export function useEditUserViewModel(initialUser: ManagedUser) {
  const closeForm = useCloseForm();
  const confirmation = useConfirmation({
    last_admin: t('admin.users.lastAdmin'),
  });
  const [requestedAction, setRequestedAction] = useState<UserAction>('delete');
  const users = useUserList();
  const storedUser = users.rows.find(({ id }) => id === initialUser.id);
  const user = storedUser ?? initialUser;
  const isSelf = useProfile().user.id === user.id;
  const defaultValues = pick(initialUser, ['displayName', 'email', 'role']);
  const form = useForm({
    resolver: zodResolver(editUserFormSchema),
    defaultValues,
  });

  function saveChanges(): Promise<void> {
    return updateUser(
      user.id,
      pickChangedValues(form.getValues(), defaultValues),
    );
  }

  function requestAction(action: UserAction): void {
    // The sheet names the task count, which may have changed meanwhile.
    void users.reload();
    setRequestedAction(action);
    confirmation.open();
  }

  async function executeAction(): Promise<void> {
    const resultTitle = t(`admin.users.confirm.${requestedAction}.done`);
    if (requestedAction === 'disable') {
      await updateUser(user.id, { active: false });
      confirmation.close();
      showSuccessToast(resultTitle, user.displayName);
      return;
    }
    await (requestedAction === 'delete' ? deleteUser(user.id) : saveChanges());
    await confirmation.dismiss();
    closeForm();
    showSuccessToast(resultTitle, user.displayName);
  }

  const submission = useFormSubmission(form, async values => {
    if (isSelf && values.role !== defaultValues.role) {
      requestAction('changeOwnRole');
      return;
    }
    await saveChanges();
    closeForm();
    showSuccessToast(t('admin.saved'), values.displayName);
  });

  const activation = useAsyncAction(
    async () => {
      await updateUser(user.id, { active: true });
      showSuccessToast(t('admin.users.enabled'), user.displayName);
    },
    error => showFailureToast(t('admin.users.enableFailed'), error),
  );

  return {
    form,
    submission,
    user,
    isSelf,
    isRemoved: storedUser === undefined && !confirmation.isPending,
    requestedAction,
    consequences:
      requestedAction === 'changeOwnRole'
        ? []
        : listUserConsequences(user, isSelf),
    sheetProps: confirmation.getSheetProps(executeAction),
    requestAction,
    enableUser: activation.run,
    isEnabling: activation.isPending,
  };
}
