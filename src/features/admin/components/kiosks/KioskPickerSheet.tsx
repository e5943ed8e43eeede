/** A searchable sheet of the organization's kiosks, which can also add one. */
import type { ManagedKiosk } from '../../../../shared/api/types';
import {
  Button,
  LoadErrorBanner,
  OptionRow,
  PickerSheet,
  RowGroupSkeleton,
  type SheetProps,
  waitForSheetDismissal,
} from '../../../../shared/components';
import { t } from '../../../../shared/i18n';
import { useStackNavigation } from '../../../../shared/navigation/useStackNavigation';
import { searchKiosks } from '../../utils/search';
import { ADMIN_SECTIONS } from '../../utils/sections';
import type { AdminList } from '../../viewmodels/useAdminLists';

type Props = SheetProps & {
  kiosks: AdminList<ManagedKiosk>;
  selectedId: string | null;
  onSelect: (kioskId: string) => void;
};

export function KioskPickerSheet({
  kiosks,
  selectedId,
  onSelect,
  ...sheetProps
}: Props) {
  const navigation = useStackNavigation();

  async function openKioskForm(): Promise<void> {
    sheetProps.onClose();
    await waitForSheetDismissal();
    navigation.navigate('AdminKioskForm');
  }

  const loadPlaceholder = kiosks.isLoading ? (
    <RowGroupSkeleton rowCount={3} />
  ) : (
    <LoadErrorBanner
      title={t('admin.kiosks.loadFailed')}
      error={kiosks.error}
      onRetry={kiosks.refresh}
    />
  );
  return (
    <PickerSheet
      {...sheetProps}
      title={t('admin.kioskPicker.title')}
      items={kiosks.rows}
      searchItems={searchKiosks}
      searchPlaceholder={t('admin.kiosks.search')}
      emptyMessage={t('admin.kioskPicker.empty')}
      placeholder={kiosks.hasContent ? null : loadPlaceholder}
      renderRow={({ id, name, location }) => (
        <OptionRow
          option={{
            value: id,
            label: name,
            description: location,
            icon: ADMIN_SECTIONS.kiosks.icon,
          }}
          isSelected={id === selectedId}
          onPress={() => {
            onSelect(id);
            sheetProps.onClose();
          }}
        />
      )}
      footer={
        <Button
          variant="tonal"
          icon="plus"
          label={t('admin.kiosks.add')}
          onPress={() => void openKioskForm()}
        />
      }
    />
  );
}
