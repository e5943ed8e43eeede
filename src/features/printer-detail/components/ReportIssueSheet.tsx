/** Asks for the summary of a new issue. */
import type { PrinterSummary } from '../../../shared/api/types';
import {
  BottomSheet,
  ButtonRow,
  type SheetProps,
  TextField,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { useReportIssueViewModel } from '../viewmodels/useReportIssueViewModel';

type Props = SheetProps & { printer: PrinterSummary };

export function ReportIssueSheet({ printer, isVisible, onClose }: Props) {
  const viewModel = useReportIssueViewModel(printer.id, onClose);
  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      isPending={viewModel.isSubmitting}
      title={t('printerDetail.report.title')}
      subtitle={printer.name}
      errorMessage={viewModel.errorMessage}
      disabledReason={
        viewModel.isOffline ? t('printerDetail.report.offline') : null
      }
      footer={
        <ButtonRow
          secondary={{
            label: t('common.cancel'),
            isDisabled: viewModel.isSubmitting,
            onPress: onClose,
          }}
          primary={{
            label: t('printerDetail.report.submit'),
            isLoading: viewModel.isSubmitting,
            isDisabled: viewModel.isOffline,
            onPress: viewModel.submit,
          }}
        />
      }
    >
      <TextField
        autoFocus
        multiline
        control={viewModel.control}
        name="summary"
        label={t('printerDetail.report.label')}
        placeholder={t('printerDetail.report.placeholder')}
        hint={t('printerDetail.report.hint')}
      />
    </BottomSheet>
  );
}
