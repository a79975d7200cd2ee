import { Platform, Share } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { normalizeErrors } from './normalizeErrors';

const EXPORT_DIRECTORY = `${Dirs.CacheDir}/exports`;
const SHARE_SHEET_OPEN_DELAY_MS = 1000;

/**
 * Resolves once the sheet is open, as on Android. `Share.share` stays pending when
 * the user cancels inside a chosen activity, such as Mail.
 */
function openIosShareSheet(filePath) {
  return Promise.race([
    Share.share({ url: encodeURI(`file://${filePath}`) }),
    new Promise(resolve => setTimeout(resolve, SHARE_SHEET_OPEN_DELAY_MS)),
  ]);
}

/** `nativeModule` exists on Android only, where `Share` cannot send a file. */
export function createFileSharing(nativeModule) {
  return normalizeErrors({
    async shareFile({ fileName, mimeType, content }) {
      // On Android, mkdir rejects when the directory exists.
      if (!(await FileSystem.exists(EXPORT_DIRECTORY))) {
        await FileSystem.mkdir(EXPORT_DIRECTORY);
      }
      const filePath = `${EXPORT_DIRECTORY}/${fileName}`;
      await FileSystem.writeFile(filePath, content);
      if (Platform.OS === 'android') {
        await nativeModule.shareFile(filePath, mimeType);
      } else {
        await openIosShareSheet(filePath);
      }
    },
    async removeSharedFiles() {
      // On both platforms, unlink is recursive and rejects when the path is missing.
      if (await FileSystem.exists(EXPORT_DIRECTORY)) {
        await FileSystem.unlink(EXPORT_DIRECTORY);
      }
    },
  });
}
