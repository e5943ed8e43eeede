/** An unresolved issue, with a link to its task or the lead's two actions. */
import { StyleSheet, View } from 'react-native';

import type { IssueSummary } from '../../../shared/api/types';
import { Button, IssueRow, Tag } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { SPACE } from '../../../shared/theme';
import { joinDetails } from '../../../shared/utils/text';
import type { PrinterDetailViewModel } from '../viewmodels/usePrinterDetailViewModel';

type Props = {
  issue: IssueSummary;
  viewModel: PrinterDetailViewModel;
  onDismiss: () => void;
};

export function OpenIssueRow({ issue, viewModel, onDismiss }: Props) {
  if (issue.state === 'linked') {
    return (
      <IssueRow
        issue={issue}
        trailing={<TaskLink issue={issue} viewModel={viewModel} />}
      />
    );
  }
  const getActionProps = (label: string) => ({
    label,
    accessibilityLabel: joinDetails(label, issue.summary),
    isDisabled: viewModel.isOffline,
  });
  return (
    <IssueRow issue={issue}>
      {viewModel.canDismissIssue && (
        <View style={styles.actions}>
          {viewModel.canCreateTask && (
            <Button
              {...getActionProps(t('printerDetail.issues.createTask'))}
              variant="tonal"
              size="compact"
              onPress={() => viewModel.createTask([issue])}
            />
          )}
          <Button
            {...getActionProps(t('printerDetail.issues.dismiss'))}
            variant="secondary"
            size="compact"
            onPress={onDismiss}
          />
        </View>
      )}
    </IssueRow>
  );
}

/** The server omits the task's id and number if the user cannot view it. */
function TaskLink({ issue, viewModel }: Omit<Props, 'onDismiss'>) {
  const { taskId, taskNumber } = issue;
  if (taskId === null || taskNumber === null) {
    return (
      <Tag hasDot tone="accent" label={t('printerDetail.issues.linked')} />
    );
  }
  return (
    <Button
      variant="link"
      size="compact"
      label={t('printerDetail.issues.task', { taskNumber })}
      onPress={() => viewModel.openTask(taskId)}
    />
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    paddingTop: SPACE.sm,
  },
});
