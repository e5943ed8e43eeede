/** A push gateway that supplies a token, records calls and emits test messages. */
import {
  registerPushToken,
  unregisterPushToken,
} from '../../src/shared/api/pushTokenApi';
import type { NotificationSummary } from '../../src/shared/api/types';
import type { PushGateway } from '../../src/shared/platform/pushGateway';
import type { FakePermission } from './FakePermission';

type FakePushGateway = PushGateway & {
  token: string;
  calls: { method: 'register' | 'unregister'; token: string }[];
  emitMessage: (notification: NotificationSummary) => void;
};

export function createFakePushGateway(
  deviceToken: string,
  permission: FakePermission,
): FakePushGateway {
  const calls: FakePushGateway['calls'] = [];
  const handlers = new Set<FakePushGateway['emitMessage']>();
  return {
    token: deviceToken,
    calls,
    emitMessage: notification =>
      handlers.forEach(handler => handler(notification)),
    getToken: () => Promise.resolve(deviceToken),
    register(token) {
      calls.push({ method: 'register', token });
      return registerPushToken(token);
    },
    unregister(token) {
      calls.push({ method: 'unregister', token });
      return unregisterPushToken(token);
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    permissionStatus: permission.getStatus,
    requestPermission: permission.request,
  };
}
