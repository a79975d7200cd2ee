import {
  getRequiredModels,
  summarizeModels,
} from '../services/languages/requiredModels';
import { getStartBlocker } from '../services/session/getStartBlocker';
import { selectActiveMode } from './sessionSelectors';

export function readRequiredModels(stores, mode) {
  return getRequiredModels({ ...stores.preferences.getState()[mode], mode });
}

export function readPairSummary(stores, mode) {
  const { stateByModelKey } = stores.languages.getState();
  return summarizeModels(readRequiredModels(stores, mode), stateByModelKey);
}

/** Returns the code of what prevents Start in `mode`, or null. */
export function readStartBlocker(stores, mode) {
  const preferences = stores.preferences.getState();
  const { route, permissions, isNetworkAvailable } = stores.device.getState();
  return getStartBlocker({
    mode,
    settings: preferences[mode],
    activeMode: selectActiveMode(stores.session.getState()),
    route,
    minutes: stores.minutes.getState(),
    pairSummary: readPairSummary(stores, mode),
    permissions,
    allowOnlineRecognition: preferences.allowOnlineRecognition,
    isNetworkAvailable,
  });
}
