/** Creates an intake key for one kiosk or the organization, then shows it. */
import { FormScaffold, TextField } from '../../../shared/components';
import { t } from '../../../shared/i18n';
import type { StackScreenProps } from '../../../shared/navigation/routes';
import { CreatedKeyView } from '../components/intake-keys/CreatedKeyView';
import { KioskPickerField } from '../components/kiosks/KioskPickerField';
import { RadioGroupField } from '../components/RadioGroupField';
import { KEY_SCOPES } from '../utils/formSchemas';
import { ADMIN_SECTIONS } from '../utils/sections';
import { useIntakeKeyFormViewModel } from '../viewmodels/useIntakeKeyFormViewModel';

const SCOPE_ICONS = {
  kiosk: ADMIN_SECTIONS.kiosks.icon,
  organization: 'domain',
} as const;

const SCOPE_OPTIONS = KEY_SCOPES.map(scope => ({
  value: scope,
  label: t(`admin.intakeKeys.scope.${scope}.label`),
  description: t(`admin.intakeKeys.scope.${scope}.description`),
  icon: SCOPE_ICONS[scope],
}));

export function AdminIntakeKeyFormScreen({
  navigation,
}: StackScreenProps<'AdminIntakeKeyForm'>) {
  const { control, createdKey, ...viewModel } = useIntakeKeyFormViewModel();
  if (createdKey) {
    return (
      <CreatedKeyView
        intakeKey={createdKey}
        serverUrl={viewModel.serverUrl}
        onShare={viewModel.shareKey}
        onDone={() => navigation.goBack()}
      />
    );
  }
  return (
    <FormScaffold
      title={t('admin.intakeKeys.new')}
      submitLabel={t('admin.intakeKeys.create')}
      submission={viewModel.submission}
    >
      <TextField
        control={control}
        name="name"
        label={t('admin.name.label')}
        placeholder={t('admin.intakeKeys.namePlaceholder')}
        enterKeyHint="done"
      />
      <RadioGroupField
        control={control}
        name="scope"
        label={t('admin.intakeKeys.scope.label')}
        options={SCOPE_OPTIONS}
      />
      {viewModel.needsKiosk && (
        <KioskPickerField control={control} name="kioskId" />
      )}
    </FormScaffold>
  );
}
