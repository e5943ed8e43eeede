/** The organization's task rules and feature toggles. */
import type { Feature } from '../../../../shared/api/types';
import {
  ListRow,
  RowGroup,
  SectionHeading,
  SwitchRow,
} from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { useOrganizationSettingsViewModel } from '../../viewmodels/useOrganizationSettingsViewModel';
import { TaskLimitStepper } from './TaskLimitStepper';

const FEATURES: readonly Feature[] = [
  'team_visibility',
  'issue_reporting',
  'photos',
  'scanner',
  'email_alerts',
];

export function SettingsGroups() {
  const viewModel = useOrganizationSettingsViewModel();
  return (
    <>
      <SectionHeading title={t('admin.settings.taskRules')} />
      <RowGroup>
        <SwitchRow
          title={t('admin.settings.selfClaim.title')}
          subtitle={t('admin.settings.selfClaim.description')}
          value={viewModel.selfClaim}
          isDisabled={viewModel.isOffline}
          onValueChange={viewModel.toggleSelfClaim}
        />
        <ListRow
          title={t('admin.settings.limit.title')}
          subtitle={t('admin.settings.limit.description')}
          trailing={
            <TaskLimitStepper
              value={viewModel.maxActivePerTech}
              canDecrease={viewModel.canDecreaseLimit}
              canIncrease={viewModel.canIncreaseLimit}
              onStep={viewModel.changeLimit}
            />
          }
        />
      </RowGroup>
      <SectionHeading title={t('admin.settings.features')} />
      <RowGroup>
        {FEATURES.map(feature => (
          <SwitchRow
            key={feature}
            title={t(`admin.features.${feature}.title`)}
            subtitle={t(`admin.features.${feature}.description`)}
            value={viewModel.features.includes(feature)}
            isDisabled={viewModel.isOffline}
            onValueChange={() => viewModel.toggleFeature(feature)}
          />
        ))}
      </RowGroup>
    </>
  );
}
