import { runWithTimeout } from '../../utils/runWithTimeout';

const FOREGROUND_TIMEOUT_MS = 5000;

export function hasDeniedPermission(statuses) {
  return Object.values(statuses).includes('denied');
}

/** Returns false for empty `statuses`, which have not been read yet. */
export function isEveryPermissionGranted(statuses) {
  const values = Object.values(statuses);
  return values.length > 0 && values.every(status => status === 'granted');
}

/**
 * Resolves once the app is in the foreground, or after a timeout. Android reports
 * `background` while the permission dialog is open and shortly after it closes.
 */
export async function waitForForeground(routeMonitor) {
  if (routeMonitor.isForeground()) {
    return;
  }
  let removeListener;
  const waitForEvent = () =>
    new Promise(resolve => {
      removeListener = routeMonitor.addListener('foreground', resolve);
    });
  await Promise.allSettled([
    runWithTimeout(waitForEvent, FOREGROUND_TIMEOUT_MS),
  ]);
  removeListener();
}
