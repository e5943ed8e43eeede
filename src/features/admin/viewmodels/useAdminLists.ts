/** The sorted rows and the load state of each admin list. */
import { useMemo } from 'react';

import type { LoadState } from '../../../shared/hooks/loadState';
import { useListSync } from '../../../shared/hooks/useListSync';
import { useRemoteData } from '../../../shared/hooks/useRemoteData';
import { usePrinterStore } from '../../../shared/store/printerStore';
import { compareNames } from '../../../shared/utils/text';
import { fetchIntakeKeys } from '../services/intakeKeyService';
import { fetchKiosks } from '../services/kioskService';
import { fetchUsers } from '../services/userService';
import { useAdminStore } from '../store/adminStore';

export type AdminList<Row> = LoadState & { rows: readonly Row[] };

const getName = (row: { name: string }) => row.name;
const getDisplayName = (row: { displayName: string }) => row.displayName;

function useCachedList<Row>(
  rowsById: Record<string, Row> | null,
  fetchRows: () => Promise<void>,
  getSortName: (row: NoInfer<Row>) => string,
) {
  const loadState = useRemoteData(fetchRows, rowsById !== null);
  const rows = useMemo(
    () =>
      Object.values(rowsById ?? {}).sort((first, second) =>
        compareNames(getSortName(first), getSortName(second)),
      ),
    [rowsById, getSortName],
  );
  return { ...loadState, rows };
}

export function usePrinterList() {
  const printersById = usePrinterStore(table => table.rowsById);
  const rows = useMemo(
    () =>
      Object.values(printersById).sort((a, b) => compareNames(a.name, b.name)),
    [printersById],
  );
  return { ...useListSync(), rows };
}

export function useKioskList() {
  const kiosksById = useAdminStore(state => state.kiosksById);
  return useCachedList(kiosksById, fetchKiosks, getName);
}

export function useUserList() {
  const usersById = useAdminStore(state => state.usersById);
  return useCachedList(usersById, fetchUsers, getDisplayName);
}

export function useIntakeKeyList() {
  const intakeKeysById = useAdminStore(state => state.intakeKeysById);
  return useCachedList(intakeKeysById, fetchIntakeKeys, getName);
}
