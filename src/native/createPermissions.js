import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import { normalizeErrors } from './normalizeErrors';

const PERMISSIONS_BY_OS = {
  android: { microphone: PERMISSIONS.ANDROID.RECORD_AUDIO },
  ios: {
    microphone: PERMISSIONS.IOS.MICROPHONE,
    speechRecognition: PERMISSIONS.IOS.SPEECH_RECOGNITION,
  },
};

export function createPermissions() {
  const permissionEntries = Object.entries(PERMISSIONS_BY_OS[Platform.OS]);
  // Android's check cannot tell a refusal from a permission that was never requested.
  const refusedPermissions = new Set();

  async function readPermissionStatus(permission) {
    const result = await check(permission);
    if (result === RESULTS.GRANTED) {
      return 'granted';
    }
    // The library's DENIED means requestable; a refusal on iOS is BLOCKED.
    const isRequestable =
      result === RESULTS.DENIED && !refusedPermissions.has(permission);
    return isRequestable ? 'undetermined' : 'denied';
  }

  async function promptForPermission(permission) {
    if ((await request(permission)) === RESULTS.GRANTED) {
      return 'granted';
    }
    refusedPermissions.add(permission);
    return 'denied';
  }

  // Sequential, because the system shows one dialog at a time.
  async function collectStatuses(getStatus) {
    const statuses = {};
    for (const [name, permission] of permissionEntries) {
      statuses[name] = await getStatus(permission);
    }
    return statuses;
  }

  return normalizeErrors({
    getPermissionStatuses: () => collectStatuses(readPermissionStatus),
    requestPermissions: () => collectStatuses(promptForPermission),
    async openSettings() {
      await openSettings();
      // "Ask every time" in Android's settings makes a permission requestable again.
      refusedPermissions.clear();
    },
  });
}
