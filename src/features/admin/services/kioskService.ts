/** Reads and changes kiosks, and keeps the admin store current. */
import { apiClient } from '../../../shared/api/apiClient';
import { ApiError, toApiError } from '../../../shared/api/apiError';
import type {
  KioskCreate,
  KioskUpdate,
  ManagedKiosk,
  ManagedKioskList,
} from '../../../shared/api/types';
import {
  removeDeletedRow,
  replaceTable,
  storeSavedRow,
} from '../store/adminStore';
import { deleteResource } from './deleteResource';

export async function fetchKiosks(): Promise<void> {
  const { data } = await apiClient.get<ManagedKioskList>('/admin/kiosks');
  replaceTable('kiosksById', data.items);
}

export async function createKiosk(kiosk: KioskCreate): Promise<void> {
  const { data } = await apiClient.post<ManagedKiosk>('/admin/kiosks', kiosk);
  storeSavedRow('kiosksById', data);
}

export async function updateKiosk(
  kioskId: string,
  update: KioskUpdate,
): Promise<void> {
  const path = `/admin/kiosks/${kioskId}`;
  const { data } = await apiClient.patch<ManagedKiosk>(path, update);
  storeSavedRow('kiosksById', data);
}

export async function deleteKiosk(kioskId: string): Promise<void> {
  await deleteResource(`/admin/kiosks/${kioskId}`);
  removeDeletedRow('kiosksById', kioskId);
}

/** Turns the 404 of a request that references `kioskId` into a field error. */
export async function reportMissingKiosk<Response>(
  kioskId: string | null | undefined,
  request: Promise<Response>,
): Promise<Response> {
  try {
    return await request;
  } catch (error) {
    const { code, message, status } = toApiError(error);
    throw kioskId && code === 'not_found'
      ? new ApiError(code, message, status, { kioskId: message })
      : error;
  }
}
