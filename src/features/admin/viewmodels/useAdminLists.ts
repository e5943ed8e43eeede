/** The sorted rows and the load state of each admin list. */
import { useMemo } from 'react';

import type { LoadState } from '../../../shared/hooks/loadState';
import { useListSync } from '../../../shared/hooks/useListSync';
import { useSortedPrinters } from '../../../shared/hooks/useSortedRows';
import { useRemoteData } from '../../../shared/hooks/useRemoteData';
import { compareNames } from '../../../shared/utils/text';
import { fetchIntakeKeys } from '../services/intakeKeyService';
import { fetchKiosks } from '../services/kioskService';
import { fetchUsers } from '../services/userService';
import { useAdminStore } from '../store/adminStore';

export type AdminList<Row> = LoadState & { rows: readonly Row[] };

const getName = (row: { name: string }) => row.name;
const getDisplayName = (row: { displayName: string }) => row.displayName;

function useSortedRows<Row>(
  rowsById: Record<string, Row> | null,
  getSortName: (row: NoInfer<Row>) => string,
): Row[] {
  return useMemo(
    () =>
      Object.values(rowsById ?? {}).sort((first, second) =>
        compareNames(getSortName(first), getSortName(second)),
      ),
    [rowsById, getSortName],
  );
}

export function usePrinterList() {
  return { ...useListSync(), rows: useSortedPrinters() };
}

export function useKioskList() {
  const kiosksById = useAdminStore(state => state.kiosksById);
  const loadState = useRemoteData(fetchKiosks, kiosksById !== null);
  return { ...loadState, rows: useSortedRows(kiosksById, getName) };
}

export function useUserList() {
  const usersById = useAdminStore(state => state.usersById);
  const loadState = useRemoteData(fetchUsers, usersById !== null);
  return { ...loadState, rows: useSortedRows(usersById, getDisplayName) };
}

export function useIntakeKeyList() {
  const intakeKeysById = useAdminStore(state => state.intakeKeysById);
  const loadState = useRemoteData(fetchIntakeKeys, intakeKeysById !== null);
  return { ...loadState, rows: useSortedRows(intakeKeysById, getName) };
}
