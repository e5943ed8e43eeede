/** The forms that invite and edit a user. */
import type { ManagedUser } from '../../../../shared/api/types';
import {
  ConfirmationSheet,
  FormScaffold,
  NoticeBanner,
  RowGroup,
} from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import {
  useEditUserViewModel,
  useNewUserViewModel,
} from '../../viewmodels/userFormViewModels';
import { ConsequenceList } from '../ConsequenceList';
import { EditFormScaffold } from '../EditFormScaffold';
import { DeleteActionRow, RecordActionRow } from '../RecordActionRow';
import { UserFields } from './UserFields';

export function NewUserForm() {
  const { form, submission } = useNewUserViewModel();
  return (
    <FormScaffold
      title={t('admin.users.new')}
      submitLabel={t('admin.users.invite')}
      submission={submission}
    >
      <UserFields form={form} isNewUser />
    </FormScaffold>
  );
}

type Props = { initialUser: ManagedUser };

export function EditUserForm({ initialUser }: Props) {
  const viewModel = useEditUserViewModel(initialUser);
  const { user, requestedAction, requestAction } = viewModel;
  return (
    <EditFormScaffold
      section="users"
      submission={viewModel.submission}
      isRemoved={viewModel.isRemoved}
    >
      {viewModel.isSelf && (
        <NoticeBanner
          tone="info"
          title={t('admin.users.selfNotice.title')}
          message={t('admin.users.selfNotice.message')}
        />
      )}
      {!user.active && (
        <NoticeBanner
          tone="warning"
          icon="account-off-outline"
          title={t('admin.users.disabledNotice.title')}
          message={t('admin.users.disabledNotice.message')}
        />
      )}
      <UserFields form={viewModel.form} />
      <RowGroup>
        {user.active ? (
          <RecordActionRow
            title={t('admin.users.disable.title')}
            subtitle={t('admin.users.disable.description')}
            icon="account-off-outline"
            tone="warning"
            onPress={() => requestAction('disable')}
          />
        ) : (
          <RecordActionRow
            title={t('admin.users.enable.title')}
            subtitle={t('admin.users.enable.description')}
            icon="account-check-outline"
            tone="success"
            isPending={viewModel.isEnabling}
            onPress={viewModel.enableUser}
          />
        )}
        <DeleteActionRow
          section="users"
          onPress={() => requestAction('delete')}
        />
      </RowGroup>
      <ConfirmationSheet
        {...viewModel.sheetProps}
        title={t(`admin.users.confirm.${requestedAction}.title`)}
        subtitle={user.displayName}
        message={t(`admin.users.confirm.${requestedAction}.message`)}
        confirmLabel={t(`admin.users.confirm.${requestedAction}.action`)}
      >
        <ConsequenceList consequences={viewModel.consequences} />
      </ConfirmationSheet>
    </EditFormScaffold>
  );
}
