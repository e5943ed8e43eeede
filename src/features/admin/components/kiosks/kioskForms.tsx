/** The forms that add and edit a kiosk. */
import type { ManagedKiosk } from '../../../../shared/api/types';
import {
  ConfirmationSheet,
  FormScaffold,
  RowGroup,
} from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import {
  useEditKioskViewModel,
  useNewKioskViewModel,
} from '../../viewmodels/kioskFormViewModels';
import { ConsequenceList } from '../ConsequenceList';
import { EditFormScaffold } from '../EditFormScaffold';
import { DeleteActionRow } from '../RecordActionRow';
import { KioskFields } from './KioskFields';

export function NewKioskForm() {
  const { form, submission } = useNewKioskViewModel();
  return (
    <FormScaffold
      title={t('admin.kiosks.new')}
      submitLabel={t('admin.kiosks.add')}
      submission={submission}
    >
      <KioskFields form={form} />
    </FormScaffold>
  );
}

type Props = { initialKiosk: ManagedKiosk };

export function EditKioskForm({ initialKiosk }: Props) {
  const viewModel = useEditKioskViewModel(initialKiosk);
  return (
    <EditFormScaffold
      section="kiosks"
      submission={viewModel.submission}
      isRemoved={viewModel.isRemoved}
    >
      <KioskFields form={viewModel.form} />
      <RowGroup>
        <DeleteActionRow section="kiosks" onPress={viewModel.requestDeletion} />
      </RowGroup>
      <ConfirmationSheet
        {...viewModel.sheetProps}
        title={t('admin.kiosks.confirm.title')}
        subtitle={initialKiosk.name}
        message={t('admin.kiosks.confirm.message')}
        confirmLabel={t('admin.kiosks.confirm.action')}
      >
        <ConsequenceList consequences={viewModel.consequences} />
      </ConfirmationSheet>
    </EditFormScaffold>
  );
}
