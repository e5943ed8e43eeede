/** Registers this device for push messages, where the gateway has a token. */
import { getPlatformAdapters } from '../../../shared/platform/platformAdapters';

export async function registerDevice(): Promise<void> {
  const { pushGateway } = getPlatformAdapters();
  const token = await pushGateway.getToken();
  if (token !== null && (await pushGateway.permissionStatus()) === 'granted') {
    await pushGateway.register(token);
  }
}

export async function unregisterDevice(): Promise<void> {
  const { pushGateway } = getPlatformAdapters();
  const token = await pushGateway.getToken();
  if (token !== null) {
    await pushGateway.unregister(token);
  }
}
