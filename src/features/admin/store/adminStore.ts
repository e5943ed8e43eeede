/** The kiosks, users and intake keys that an admin manages, cached for offline use. */
import { keyBy, omit } from 'es-toolkit';

import { restartPendingReads } from '../../../shared/api/pendingRequests';
import type {
  IntakeKeySummary,
  ManagedKiosk,
  ManagedUser,
} from '../../../shared/api/types';
import {
  limitRecords,
  MAX_ROW_CACHE_BYTES,
} from '../../../shared/store/cacheLimit';
import { useSessionStore } from '../../../shared/store/sessionStore';
import {
  CACHE_WRITE_INTERVAL_MS,
  createUserStore,
} from '../../../shared/store/userStore';

/** Each table is null until it has been loaded. */
type Tables = {
  kiosksById: Record<string, ManagedKiosk> | null;
  usersById: Record<string, ManagedUser> | null;
  intakeKeysById: Record<string, IntakeKeySummary> | null;
};
type TableRow<Name extends keyof Tables> = NonNullable<Tables[Name]>[string];
type AdminState = Tables & { isSetupGuideHidden: boolean };

const INITIAL_STATE: AdminState = {
  kiosksById: null,
  usersById: null,
  intakeKeysById: null,
  isSetupGuideHidden: false,
};

// The three tables share one storage entry.
const MAX_TABLE_BYTES = MAX_ROW_CACHE_BYTES / 3;

function limitTable<Row extends { id: string }>(
  rowsById: Record<string, Row> | null,
): Record<string, Row> | null {
  return rowsById && limitRecords(rowsById, MAX_TABLE_BYTES, () => false);
}

export const [useAdminStore, adminCache] = createUserStore<AdminState>({
  name: 'admin',
  version: 1,
  initialState: INITIAL_STATE,
  writeIntervalMs: CACHE_WRITE_INTERVAL_MS,
  limitState: state => ({
    ...state,
    kiosksById: limitTable(state.kiosksById),
    usersById: limitTable(state.usersById),
    intakeKeysById: limitTable(state.intakeKeysById),
  }),
});

// The tables leave memory and storage as soon as the permission is revoked.
useSessionStore.subscribe(({ profile }) => {
  if (
    profile?.permissions.includes('manage_organization') === false &&
    useAdminStore.getState() !== INITIAL_STATE
  ) {
    useAdminStore.setState(INITIAL_STATE, true);
  }
});

export function replaceTable<Name extends keyof Tables>(
  tableName: Name,
  rows: TableRow<Name>[],
): void {
  useAdminStore.setState({ [tableName]: keyBy(rows, row => row.id) });
}

function applyWrite(
  tableName: keyof Tables,
  changeTable: (rowsById: Record<string, unknown>) => object,
): void {
  // A read that began before the write would restore the previous rows.
  restartPendingReads();
  const rowsById = useAdminStore.getState()[tableName];
  if (rowsById) {
    useAdminStore.setState({ [tableName]: changeTable(rowsById) });
  }
}

export function storeSavedRow<Name extends keyof Tables>(
  tableName: Name,
  row: TableRow<Name>,
): void {
  applyWrite(tableName, rowsById => ({ ...rowsById, [row.id]: row }));
}

export function removeDeletedRow(tableName: keyof Tables, rowId: string): void {
  applyWrite(tableName, rowsById => omit(rowsById, [rowId]));
}

export function hideSetupGuide(): void {
  useAdminStore.setState({ isSetupGuideHidden: true });
}
