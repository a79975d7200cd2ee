import { createFakeBilling } from './createFakeBilling';
import { createFakeDevice } from './createFakeDevice';
import { createFakeFileSharing } from './createFakeFileSharing';
import { createFakePermissions } from './createFakePermissions';
import { createFakeRecognizer } from './createFakeRecognizer';
import { createFakeRouteMonitor } from './createFakeRouteMonitor';
import { createFakeStorage } from './createFakeStorage';
import { createFakeTranslationEngine } from './createFakeTranslationEngine';
import { createFakeVoiceEngine } from './createFakeVoiceEngine';

/**
 * Returns the `platform` object for `App`, and `controls` that drive and inspect
 * each fake under the same key. Handing one `platform` to a second `App`
 * simulates a relaunch.
 */
export function createFakePlatform() {
  const network = { isAvailable: true };
  const route = createFakeRouteMonitor();
  const dependencies = { network, routeControls: route.controls };
  const fakes = {
    routeMonitor: route,
    recognizer: createFakeRecognizer(dependencies),
    translationEngine: createFakeTranslationEngine(dependencies),
    voiceEngine: createFakeVoiceEngine(dependencies),
    billing: createFakeBilling(dependencies),
    permissions: createFakePermissions(dependencies),
    device: createFakeDevice(dependencies),
    fileSharing: createFakeFileSharing(),
    storage: createFakeStorage(),
  };

  const platform = {};
  const controls = { network };
  for (const [name, fake] of Object.entries(fakes)) {
    platform[name] = fake[name];
    controls[name] = fake.controls;
  }
  return { platform, controls };
}
