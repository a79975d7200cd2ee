import {
  isEveryPermissionGranted,
  waitForForeground,
} from '../services/session/permissions';
import { readRequiredModels, readStartBlocker } from './readStartBlocker';

/**
 * Refreshes what Start depends on, and requests the permissions when nothing
 * else blocks it. Afterwards `readStartBlocker` is current.
 */
export async function prepareSessionStart(
  platform,
  stores,
  { mode, isCancelled },
) {
  await Promise.all([
    stores.device.getState().refreshDevice(),
    stores.languages.getState().checkModels(readRequiredModels(stores, mode)),
  ]);
  const { permissions, requestPermissions } = stores.device.getState();
  const canStart = !isCancelled() && !readStartBlocker(stores, mode);
  if (canStart && !isEveryPermissionGranted(permissions)) {
    await requestPermissions();
    await waitForForeground(platform.routeMonitor);
  }
}
