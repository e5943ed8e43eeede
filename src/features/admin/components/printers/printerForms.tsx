/** The forms that add and edit a printer. */
import type { PrinterSummary } from '../../../../shared/api/types';
import {
  ConfirmationSheet,
  FormScaffold,
  NoticeBanner,
  RowGroup,
} from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import {
  useEditPrinterViewModel,
  useNewPrinterViewModel,
} from '../../viewmodels/printerFormViewModels';
import { EditFormScaffold } from '../EditFormScaffold';
import { DeleteActionRow, RecordActionRow } from '../RecordActionRow';
import { PrinterFields } from './PrinterFields';

export function NewPrinterForm() {
  const { form, submission } = useNewPrinterViewModel();
  return (
    <FormScaffold
      title={t('admin.printers.new')}
      submitLabel={t('admin.printers.add')}
      submission={submission}
    >
      <PrinterFields form={form} />
    </FormScaffold>
  );
}

type Props = { initialPrinter: PrinterSummary };

export function EditPrinterForm({ initialPrinter }: Props) {
  const viewModel = useEditPrinterViewModel(initialPrinter);
  const { printer, isRetired, requestedAction, requestAction } = viewModel;
  return (
    <EditFormScaffold
      section="printers"
      submission={viewModel.submission}
      isRemoved={viewModel.isRemoved}
    >
      {isRetired && (
        <NoticeBanner
          tone="neutral"
          icon="archive-outline"
          title={t('admin.printers.retiredNotice.title')}
          message={t('admin.printers.retiredNotice.message')}
        />
      )}
      <PrinterFields
        form={viewModel.form}
        initialKiosk={initialPrinter.kiosk}
      />
      <RowGroup>
        {isRetired ? (
          <RecordActionRow
            title={t('admin.printers.restore.title')}
            subtitle={t('admin.printers.restore.description')}
            icon="restore"
            tone="success"
            isPending={viewModel.isRestoring}
            onPress={viewModel.restorePrinter}
          />
        ) : (
          <RecordActionRow
            title={t('admin.printers.retire.title')}
            subtitle={t('admin.printers.retire.description')}
            icon="archive-outline"
            tone="warning"
            onPress={() => requestAction('retire')}
          />
        )}
        <DeleteActionRow
          section="printers"
          onPress={() => requestAction('delete')}
        />
      </RowGroup>
      <ConfirmationSheet
        {...viewModel.sheetProps}
        title={t(`admin.printers.confirm.${requestedAction}.title`)}
        subtitle={printer.name}
        message={t(`admin.printers.confirm.${requestedAction}.message`)}
        confirmLabel={t(`admin.printers.confirm.${requestedAction}.action`)}
        isDestructive={requestedAction === 'delete'}
      />
    </EditFormScaffold>
  );
}
