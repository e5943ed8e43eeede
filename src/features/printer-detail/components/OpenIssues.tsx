/** The printer's unresolved issues, and the sheets that report or dismiss one. */
import { StyleSheet } from 'react-native';

import type { PrinterDetail } from '../../../shared/api/types';
import {
  Button,
  ConfirmationSheet,
  IconTile,
  ListRow,
  RowGroup,
  SectionHeading,
  useSheet,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { SPACE } from '../../../shared/theme';
import { useDismissIssueViewModel } from '../viewmodels/useDismissIssueViewModel';
import type { PrinterDetailViewModel } from '../viewmodels/usePrinterDetailViewModel';
import { OpenIssueRow } from './OpenIssueRow';
import { ReportIssueSheet } from './ReportIssueSheet';

type Props = { detail: PrinterDetail; viewModel: PrinterDetailViewModel };

export function OpenIssues({ detail, viewModel }: Props) {
  const issues = detail.openIssues;
  const unlinkedIssues = issues.filter(issue => issue.state === 'open');
  const reportSheet = useSheet();
  const dismissal = useDismissIssueViewModel();
  return (
    <>
      <SectionHeading
        title={t('printerDetail.issues.title')}
        count={issues.length > 0 ? issues.length : undefined}
        trailing={
          viewModel.canReportIssue && (
            <Button
              variant="link"
              size="compact"
              icon="plus"
              label={t('printerDetail.report.open')}
              isDisabled={viewModel.isOffline}
              onPress={reportSheet.open}
              style={styles.reportButton}
            />
          )
        }
      />
      <RowGroup>
        {issues.map(issue => (
          <OpenIssueRow
            key={issue.id}
            issue={issue}
            viewModel={viewModel}
            onDismiss={() => dismissal.selectIssue(issue)}
          />
        ))}
        {issues.length === 0 && (
          <ListRow
            title={t('printerDetail.issues.none')}
            leading={<IconTile size="small" icon="check" tone="success" />}
          />
        )}
        {viewModel.canCreateTask && unlinkedIssues.length > 1 && (
          <ListRow
            hasChevron
            title={t('printerDetail.issues.createCombinedTask', {
              count: unlinkedIssues.length,
            })}
            titleColor="info"
            leading={<IconTile size="small" icon="playlist-plus" />}
            isDisabled={viewModel.isOffline}
            onPress={() => viewModel.createTask(unlinkedIssues)}
          />
        )}
      </RowGroup>
      <ReportIssueSheet
        printer={detail}
        isVisible={reportSheet.isVisible}
        onClose={reportSheet.close}
      />
      <ConfirmationSheet
        isVisible={dismissal.issue !== null}
        onClose={dismissal.closeSheet}
        title={t('printerDetail.dismiss.title')}
        subtitle={dismissal.issue?.summary}
        message={dismissal.consequence}
        confirmLabel={t('printerDetail.dismiss.confirm')}
        onConfirm={dismissal.confirmDismissal}
        isPending={dismissal.isPending}
        errorMessage={dismissal.errorMessage}
        disabledReason={dismissal.disabledReason}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Negative margins keep the full touch target without enlarging the heading.
  reportButton: { marginVertical: -SPACE.md },
});
