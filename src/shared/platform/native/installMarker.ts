/** Detects the first launch of an installation by a marker in app storage. */
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const INSTALL_MARKER_KEY = 'installed';

/** Runs `action` on each call until it has succeeded once since installation. */
export async function runOncePerInstallation(
  action: () => Promise<void>,
): Promise<void> {
  // A separate database, so that clearing the app's caches keeps the marker.
  const storage = createAsyncStorage('installation');
  if ((await storage.getItem(INSTALL_MARKER_KEY)) === null) {
    await action();
    await storage.setItem(INSTALL_MARKER_KEY, 'true');
  }
}
