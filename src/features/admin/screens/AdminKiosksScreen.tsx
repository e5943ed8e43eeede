/** The admin's list of kiosks. */
import type { StackScreenProps } from '../../../shared/navigation/routes';
import { AdminListScaffold } from '../components/AdminListScaffold';
import { KioskRow } from '../components/kiosks/KioskRow';
import { searchKiosks } from '../utils/search';
import { useKioskList } from '../viewmodels/useAdminLists';

export function AdminKiosksScreen({
  navigation,
}: StackScreenProps<'AdminKiosks'>) {
  return (
    <AdminListScaffold
      section="kiosks"
      list={useKioskList()}
      searchRows={searchKiosks}
      renderRow={kiosk => (
        <KioskRow
          kiosk={kiosk}
          onPress={() => navigation.navigate('AdminKioskForm', { kiosk })}
        />
      )}
    />
  );
}
