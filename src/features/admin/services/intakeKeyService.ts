/** Lists, creates and revokes intake keys, and keeps the admin store current. */
import { omit } from 'es-toolkit';

import { apiClient } from '../../../shared/api/apiClient';
import type {
  CreatedIntakeKey,
  IntakeKeyCreate,
  IntakeKeyList,
} from '../../../shared/api/types';
import {
  removeDeletedRow,
  replaceTable,
  storeSavedRow,
} from '../store/adminStore';
import { deleteResource } from './deleteResource';
import { reportMissingKiosk } from './kioskService';

export async function fetchIntakeKeys(): Promise<void> {
  const { data } = await apiClient.get<IntakeKeyList>('/admin/intake-keys');
  replaceTable('intakeKeysById', data.items);
}

export async function createIntakeKey(
  intakeKey: IntakeKeyCreate,
): Promise<CreatedIntakeKey> {
  const { data } = await reportMissingKiosk(
    intakeKey.kioskId,
    apiClient.post<CreatedIntakeKey>('/admin/intake-keys', intakeKey),
  );
  // The store is persisted, so it must never hold the secret.
  storeSavedRow('intakeKeysById', omit(data, ['key']));
  return data;
}

export async function revokeIntakeKey(keyId: string): Promise<void> {
  await deleteResource(`/admin/intake-keys/${keyId}`);
  removeDeletedRow('intakeKeysById', keyId);
}
