/** The frame of an edit form, or an explanation once its record is deleted. */
import type { ReactNode } from 'react';

import { FormScaffold, type FormSubmission } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import type { EditableSectionName } from '../utils/sections';
import { RemovedRecord } from './RemovedRecord';

type Props = {
  section: EditableSectionName;
  submission: FormSubmission;
  isRemoved: boolean;
  children: ReactNode;
};

export function EditFormScaffold({ section, isRemoved, ...formProps }: Props) {
  return isRemoved ? (
    <RemovedRecord section={section} />
  ) : (
    <FormScaffold
      {...formProps}
      title={t(`admin.${section}.edit`)}
      submitLabel={t('admin.save')}
    />
  );
}
