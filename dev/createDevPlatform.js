// eslint-disable-next-line no-restricted-imports -- the dev entry persists the fake storage.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakePlatform } from './fakes/createFakePlatform';
import { createSamplePlayer } from './samples/createSamplePlayer';

const SNAPSHOT_KEY = 'dev.storageSnapshot';
const STORE_SHEET_DURATION_MS = 800;

async function restoreSnapshot(entries) {
  const snapshot = JSON.parse(await AsyncStorage.getItem(SNAPSHOT_KEY)) ?? {};
  for (const [databaseName, pairs] of Object.entries(snapshot)) {
    pairs.forEach(([key, value]) => entries[databaseName].set(key, value));
  }
}

function writeSnapshot({ ledger, userData }) {
  const snapshot = { ledger: [...ledger], userData: [...userData] };
  return AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
}

/**
 * Returns the fake `platform` and its `controls`, with permissions granted, sample
 * talks and persistent storage. `eraseData` also detaches this instance's storage.
 */
export async function createDevPlatform() {
  const { platform, controls } = createFakePlatform();
  const { storage } = controls;
  await restoreSnapshot(storage.entries);
  storage.behavior.onWrite = () => writeSnapshot(storage.entries);
  controls.permissions.setStatuses('granted');
  controls.billing.behavior.purchaseDelayMs = STORE_SHEET_DURATION_MS;
  controls.samplePlayer = createSamplePlayer(controls);

  async function eraseData() {
    storage.behavior.onWrite = null;
    await platform.recognizer.stopRecognition();
    await AsyncStorage.removeItem(SNAPSHOT_KEY);
  }

  return { platform, controls, eraseData };
}
