/** The optional assignee of a new task. */
import { useController } from 'react-hook-form';

import { PickerField, useSheet } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { MemberPickerSheet, useMembers } from '../../team';
import type { TaskFormControl } from '../utils/taskFormSchema';

type Props = { control: TaskFormControl };

export function AssigneeField({ control }: Props) {
  const { field } = useController({ control, name: 'assignee' });
  const sheet = useSheet();
  const members = useMembers(sheet.isVisible);
  return (
    <>
      <PickerField
        isOptional
        label={t('taskForm.assignee.label')}
        placeholder={t('common.unassigned')}
        icon="account-outline"
        valueText={field.value?.displayName}
        onPress={sheet.open}
        onClear={() => field.onChange(null)}
      />
      <MemberPickerSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={t('taskForm.assignee.pickerTitle')}
        members={members}
        selectedId={field.value?.id}
        onSelect={member => {
          field.onChange(member);
          sheet.close();
        }}
      />
    </>
  );
}
