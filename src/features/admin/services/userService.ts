/** Reads and changes users, and keeps the admin store current. */
import { apiClient } from '../../../shared/api/apiClient';
import type {
  ManagedUser,
  ManagedUserList,
  UserCreate,
  UserUpdate,
} from '../../../shared/api/types';
import {
  removeDeletedRow,
  replaceTable,
  storeSavedRow,
} from '../store/adminStore';
import { deleteResource } from './deleteResource';

export async function fetchUsers(): Promise<void> {
  const { data } = await apiClient.get<ManagedUserList>('/admin/users');
  replaceTable('usersById', data.items);
}

export async function createUser(user: UserCreate): Promise<void> {
  const { data } = await apiClient.post<ManagedUser>('/admin/users', user);
  storeSavedRow('usersById', data);
}

export async function updateUser(
  userId: string,
  update: UserUpdate,
): Promise<void> {
  const path = `/admin/users/${userId}`;
  const { data } = await apiClient.patch<ManagedUser>(path, update);
  storeSavedRow('usersById', data);
}

export async function deleteUser(userId: string): Promise<void> {
  await deleteResource(`/admin/users/${userId}`);
  removeDeletedRow('usersById', userId);
}
