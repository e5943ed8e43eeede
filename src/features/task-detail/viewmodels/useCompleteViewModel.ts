/** State and handlers of the Complete sheet. */
import { t } from '../../../shared/i18n';
import { executeTaskCommand } from '../../../shared/services/taskService';
import { useIsOffline } from '../../../shared/store/connectionStore';
import { useProfile } from '../../../shared/store/sessionStore';
import { usePhotoUploads } from '../../photos';
import { describeClosure, describeReassignment } from '../utils/taskConflict';
import { resolutionSchema } from '../utils/textSchemas';
import { useLeaveTask } from './useLeaveTask';
import { type TextSheetProps, useTaskDraftForm } from './useTaskTextForm';

export function useCompleteViewModel(sheet: TextSheetProps) {
  const { task, lastKnownTask } = sheet;
  const { user } = useProfile();
  const isOffline = useIsOffline();
  const leaveTask = useLeaveTask(lastKnownTask, t('taskDetail.complete.done'));

  const form = useTaskDraftForm('resolution', sheet, {
    schema: resolutionSchema,
    conflict:
      describeClosure(task, sheet.isNotFound) ??
      describeReassignment(task, user.id),
    acceptedText: task?.resolution,
    submitText: resolution =>
      executeTaskCommand(lastKnownTask, { action: 'complete', resolution }),
    onSubmitted: leaveTask,
  });

  // A closed task accepts no photos, so completing it would lose these.
  const uploads = usePhotoUploads(lastKnownTask.id);
  const failedPhotoCount = uploads.filter(upload => upload.error).length;
  const uploadReason =
    uploads.length > failedPhotoCount
      ? t('taskDetail.complete.uploading')
      : null;

  return {
    form,
    failedPhotoCount,
    disabledReason: isOffline ? t('taskDetail.complete.offline') : uploadReason,
  };
}
