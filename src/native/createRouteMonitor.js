import { AppState } from 'react-native';
import { createEmitter } from '../utils/createEmitter';
import { normalizeErrors } from './normalizeErrors';
import { subscribeToNativeEvents } from './subscribeToNativeEvents';

const NATIVE_EVENT_NAMES = ['routeChanged', 'interruption'];

export function createRouteMonitor(nativeModule) {
  const { addListener, emitEvent } = createEmitter([
    ...NATIVE_EVENT_NAMES,
    'background',
    'foreground',
  ]);
  subscribeToNativeEvents({
    nativeModule,
    moduleName: 'SottoRouteMonitor',
    eventNames: NATIVE_EVENT_NAMES,
    onEvent: emitEvent,
  });
  // iOS reports `inactive` under a system dialog or Control Center; a session continues there.
  AppState.addEventListener('change', appState => {
    if (appState === 'background') {
      emitEvent('background');
    } else if (appState === 'active') {
      emitEvent('foreground');
    }
  });

  const methods = normalizeErrors(
    {
      getCurrentRoute: () => nativeModule.getCurrentRoute(),
      getAvailableRoutes: () => nativeModule.getAvailableRoutes(),
      selectRoute: ({ inputMic, outputRoute }) =>
        nativeModule.selectRoute(inputMic, outputRoute),
      releaseRoute: () => nativeModule.releaseRoute(),
      showRoutePicker: () => nativeModule.showRoutePicker(),
    },
    { selectRoute: ['interruption'] },
  );

  return {
    ...methods,
    isForeground: () => AppState.currentState !== 'background',
    addListener,
  };
}
