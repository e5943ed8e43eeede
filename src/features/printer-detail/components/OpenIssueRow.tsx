/** An unresolved issue, with a link to its task or the lead's two actions. */
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IssueSummary } from '../../../shared/api/types';
import { Button, IssueRow, Tag } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { CARD_PADDING, MIN_TOUCH_SIZE, SPACE } from '../../../shared/theme';
import { joinDetails } from '../../../shared/utils/text';
import type { PrinterDetailViewModel } from '../viewmodels/usePrinterDetailViewModel';

// The row's padding, its 36-point icon tile and the gap after that tile.
const SUMMARY_INDENT = CARD_PADDING + 36 + SPACE.md;
// In a narrower window, a link beside the summary leaves it one word per line.
const TRAILING_LINK_MIN_WIDTH = 350;

type Props = {
  issue: IssueSummary;
  viewModel: PrinterDetailViewModel;
  onDismiss: () => void;
};

export function OpenIssueRow({ issue, viewModel, onDismiss }: Props) {
  const { width, fontScale } = useWindowDimensions();
  if (issue.state === 'linked') {
    const taskLink = <TaskLink issue={issue} viewModel={viewModel} />;
    return width / fontScale >= TRAILING_LINK_MIN_WIDTH ? (
      <IssueRow issue={issue} trailing={taskLink} />
    ) : (
      <>
        <IssueRow issue={issue} />
        <View style={[styles.actions, styles.linkRow]}>{taskLink}</View>
      </>
    );
  }
  const getActionProps = (label: string) => ({
    label,
    accessibilityLabel: joinDetails(label, issue.summary),
    isDisabled: viewModel.isOffline,
  });
  return (
    <>
      <IssueRow issue={issue} />
      {viewModel.canDismissIssue && (
        <View style={styles.actions}>
          <Button
            {...getActionProps(t('printerDetail.issues.dismiss'))}
            variant="secondary"
            size="compact"
            onPress={onDismiss}
          />
          {viewModel.canCreateTask && (
            <Button
              {...getActionProps(t('printerDetail.issues.createTask'))}
              variant="tonal"
              size="compact"
              onPress={() => viewModel.createTask([issue])}
              style={styles.mainAction}
            />
          )}
        </View>
      )}
    </>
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
    paddingLeft: SUMMARY_INDENT,
    paddingRight: CARD_PADDING,
    paddingBottom: SPACE.md,
  },
  mainAction: { flexGrow: 1 },
  linkRow: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    marginTop: -SPACE.lg,
    paddingBottom: 0,
  },
});
