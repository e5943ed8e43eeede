import type { NotificationSummary } from '../api/types';
import type { PermissionStatus } from './permissionStatus';

/** Push registration, incoming messages and the notification permission. */
export interface PushGateway {
  /** Resolves to this device's push token, or to null without a token source. */
  getToken(): Promise<string | null>;
  register(token: string): Promise<void>;
  unregister(token: string): Promise<void>;
  /** Returns the unsubscribe function. */
  onMessage(handler: (notification: NotificationSummary) => void): () => void;
  permissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}
