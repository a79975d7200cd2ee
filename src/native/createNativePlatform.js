import { NativeModules } from 'react-native';
import { createBilling } from './createBilling';
import { createDevice } from './createDevice';
import { createFileSharing } from './createFileSharing';
import { createPermissions } from './createPermissions';
import { createRecognizer } from './createRecognizer';
import { createRouteMonitor } from './createRouteMonitor';
import { createStorage } from './createStorage';
import { createTranslationEngine } from './createTranslationEngine';
import { createVoiceEngine } from './createVoiceEngine';

/** Returns the `platform` object that docs/platform.md describes. */
export function createNativePlatform(nativeModules = NativeModules) {
  return {
    recognizer: createRecognizer(nativeModules.SottoRecognizer),
    translationEngine: createTranslationEngine(
      nativeModules.SottoTranslationEngine,
    ),
    voiceEngine: createVoiceEngine(nativeModules.SottoVoiceEngine),
    routeMonitor: createRouteMonitor(nativeModules.SottoRouteMonitor),
    billing: createBilling(nativeModules.SottoBilling),
    device: createDevice(nativeModules.SottoDevice),
    fileSharing: createFileSharing(nativeModules.SottoFileSharing),
    permissions: createPermissions(),
    storage: createStorage(),
  };
}
