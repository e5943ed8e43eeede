/** The admin's list of printers, including retired ones. */
import { searchPrinters } from '../../../shared/utils/printers';
import { AdminListScaffold } from '../components/AdminListScaffold';
import { AdminPrinterRow } from '../components/printers/AdminPrinterRow';
import { usePrinterList } from '../viewmodels/useAdminLists';

export function AdminPrintersScreen() {
  return (
    <AdminListScaffold
      section="printers"
      list={usePrinterList()}
      searchRows={searchPrinters}
      renderRow={printer => <AdminPrinterRow printer={printer} />}
    />
  );
}
