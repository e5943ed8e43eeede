/** Admin: the set-up guide, the way into each list, task rules and features. */
import {
  ConnectionBanner,
  DetailScaffold,
  RowGroup,
  ScreenContainer,
  ThemedText,
} from '../../../shared/components';
import { t } from '../../../shared/i18n';
import { SectionRow } from '../components/overview/SectionRow';
import { SettingsGroups } from '../components/overview/SettingsGroups';
import { SetupGuide } from '../components/overview/SetupGuide';
import { SECTION_NAMES } from '../utils/sections';
import { useAdminViewModel } from '../viewmodels/useAdminViewModel';

export function AdminScreen() {
  const viewModel = useAdminViewModel();
  return (
    <ScreenContainer>
      <DetailScaffold
        title={t('admin.title')}
        header={
          <ThemedText variant="detailTitle">
            {viewModel.organizationName}
          </ThemedText>
        }
        banner={
          <ConnectionBanner
            offlineMessage={t('admin.offline')}
            error={viewModel.error}
            onRetry={viewModel.refresh}
          />
        }
        isRefreshing={viewModel.isRefreshing}
        onRefresh={viewModel.refresh}
      >
        <SetupGuide
          steps={viewModel.setupSteps}
          isDisabled={viewModel.isOffline}
          onStart={viewModel.openForm}
          onHide={viewModel.hideSetupGuide}
        />
        <RowGroup>
          {SECTION_NAMES.map(section => (
            <SectionRow
              key={section}
              {...viewModel.counts[section]}
              section={section}
              onPress={() => viewModel.openList(section)}
            />
          ))}
        </RowGroup>
        <SettingsGroups />
      </DetailScaffold>
    </ScreenContainer>
  );
}
