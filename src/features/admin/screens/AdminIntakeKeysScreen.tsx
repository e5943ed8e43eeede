/** The admin's list of intake keys, each of which can be revoked. */
import { ConfirmationSheet } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { AdminListScaffold } from '../components/AdminListScaffold';
import { IntakeKeyRow } from '../components/intake-keys/IntakeKeyRow';
import { searchIntakeKeys } from '../utils/search';
import { useIntakeKeysViewModel } from '../viewmodels/useIntakeKeysViewModel';

export function AdminIntakeKeysScreen() {
  const viewModel = useIntakeKeysViewModel();
  return (
    <>
      <AdminListScaffold
        section="intakeKeys"
        list={viewModel.list}
        searchRows={searchIntakeKeys}
        renderRow={intakeKey => (
          <IntakeKeyRow
            intakeKey={intakeKey}
            isDisabled={viewModel.isOffline}
            onRevoke={() => viewModel.requestRevocation(intakeKey)}
          />
        )}
      />
      <ConfirmationSheet
        {...viewModel.sheetProps}
        title={t('admin.intakeKeys.confirm.title')}
        subtitle={viewModel.selectedKeyName}
        message={t('admin.intakeKeys.confirm.message')}
        confirmLabel={t('admin.intakeKeys.confirm.action')}
      />
    </>
  );
}
