import { LOW_BALANCE_SECONDS } from '../constants/minutes';
import { selectActiveMode } from './sessionSelectors';

function handlePreferencesChange(stores, preferences, previous) {
  const session = stores.session.getState();
  if (!preferences.allowOnlineRecognition) {
    session.stopOnlineSession();
  }
  const mode = selectActiveMode(session);
  const isSettingChanged = key =>
    preferences[mode][key] !== previous[mode][key];
  if (mode && ['inputMic', 'outputRoute'].some(isSettingChanged)) {
    session.applyRouteSettings();
  }
}

function isLowBalanceReached(minutes, previous) {
  return (
    minutes.balanceSeconds < LOW_BALANCE_SECONDS &&
    previous.balanceSeconds >= LOW_BALANCE_SECONDS
  );
}

function isTurnChanged(session, previous) {
  return (
    session.turnLang !== previous.turnLang &&
    ['listening', 'speaking'].includes(session.state)
  );
}

/** Subscribes the stores to the phone and to each other. Returns the unsubscribe function. */
export function connectStores(platform, stores, playbackQueue) {
  const { routeMonitor, device } = platform;
  const removeListeners = [
    routeMonitor.addListener('routeChanged', route =>
      stores.device.getState().handleRouteChanged(route),
    ),
    routeMonitor.addListener('background', playbackQueue.clearQueue),
    routeMonitor.addListener('interruption', playbackQueue.clearQueue),
    routeMonitor.addListener('foreground', () => {
      // Permissions, models, voices and purchases can all change outside the app.
      stores.device.getState().refreshDevice();
      stores.languages.getState().refreshLanguages();
      stores.data.getState().refreshPurchases();
    }),
    stores.preferences.subscribe((preferences, previous) =>
      handlePreferencesChange(stores, preferences, previous),
    ),
    stores.minutes.subscribe((minutes, previous) => {
      if (minutes.balanceSeconds !== previous.balanceSeconds) {
        stores.session.getState().handleBalanceChange();
      }
      if (isLowBalanceReached(minutes, previous)) {
        device.triggerHaptic('warning');
      }
    }),
    stores.session.subscribe((session, previous) => {
      // Nothing is announced into the microphone, so a screen reader user feels it open.
      const needsMicrophoneHaptic =
        session.isMicrophoneOpen &&
        !previous.isMicrophoneOpen &&
        stores.device.getState().isScreenReaderEnabled;
      if (isTurnChanged(session, previous) || needsMicrophoneHaptic) {
        device.triggerHaptic('light');
      }
    }),
  ];
  return () => removeListeners.forEach(removeListener => removeListener());
}
