import { AppState, DeviceEventEmitter } from 'react-native';
import { createNativeModuleMock } from '../../test/contract/createNativeModuleMock';
import { createRouteMonitor } from './createRouteMonitor';

const ROUTE = {
  inputMic: 'phone',
  output: { type: 'bluetooth', name: 'Buds' },
};
const SELECTION = { inputMic: 'phone', outputRoute: 'automatic' };

function createWrapper(methods) {
  return createRouteMonitor(createNativeModuleMock(methods));
}

function emitAppState(appState) {
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  AppState.currentState = appState;
  onChange(appState);
}

it('selects a route with positional arguments', async () => {
  const selectRoute = jest.fn().mockResolvedValue(ROUTE);
  await expect(
    createWrapper({ selectRoute }).selectRoute(SELECTION),
  ).resolves.toEqual(ROUTE);
  expect(selectRoute).toHaveBeenCalledWith('phone', 'automatic');
});

it('keeps the interruption error of a selection during a call', async () => {
  const selectRoute = jest.fn().mockRejectedValue({ code: 'interruption' });
  await expect(
    createWrapper({ selectRoute }).selectRoute(SELECTION),
  ).rejects.toMatchObject({ code: 'interruption' });
});

it.each([
  ['routeChanged', ROUTE],
  ['interruption', undefined],
])('forwards the %s event', (eventName, payload) => {
  const listener = jest.fn();
  createWrapper().addListener(eventName, listener);
  DeviceEventEmitter.emit(`SottoRouteMonitor.${eventName}`, payload);
  expect(listener.mock.calls).toEqual([[payload]]);
});

it.each([
  ['background', ['background']],
  ['active', ['foreground']],
  ['inactive', []],
])('maps the app state %s to the events %j', (appState, expectedEvents) => {
  const routeMonitor = createWrapper();
  const events = [];
  routeMonitor.addListener('background', () => events.push('background'));
  routeMonitor.addListener('foreground', () => events.push('foreground'));
  emitAppState(appState);
  expect(events).toEqual(expectedEvents);
});

it.each([
  ['active', true],
  ['inactive', true],
  ['unknown', true],
  ['background', false],
])('maps the app state %s to isForeground %s', (appState, isForeground) => {
  const routeMonitor = createWrapper();
  emitAppState(appState);
  expect(routeMonitor.isForeground()).toBe(isForeground);
});
