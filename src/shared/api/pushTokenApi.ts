/** Links this device's push token to the signed-in user. */
import { apiClient } from './apiClient';

function getPushTokenPath(token: string): string {
  return `/me/push-tokens/${encodeURIComponent(token)}`;
}

export async function registerPushToken(token: string): Promise<void> {
  await apiClient.put(getPushTokenPath(token));
}

export async function unregisterPushToken(token: string): Promise<void> {
  await apiClient.delete(getPushTokenPath(token));
}
