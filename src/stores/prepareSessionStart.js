import {
  hasAllPermissions,
  waitForForeground,
} from '../services/session/permissions';
import { readRequiredModels, readStartBlocker } from './readStartBlocker';

/**
 * Refreshes what Start depends on, and requests the permissions when nothing
 * else blocks it. Afterwards `readStartBlocker` is current.
 */
export async function prepareSessionStart(platform, stores, mode) {
  await Promise.all([
    stores.device.getState().refreshDevice(),
    stores.languages.getState().checkModels(readRequiredModels(stores, mode)),
  ]);
  const { permissions, requestPermissions } = stores.device.getState();
  if (!readStartBlocker(stores, mode) && !hasAllPermissions(permissions)) {
    await requestPermissions();
    await waitForForeground(platform.routeMonitor);
  }
}
