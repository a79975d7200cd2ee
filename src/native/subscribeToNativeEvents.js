import { NativeEventEmitter } from 'react-native';

/**
 * Calls `onEvent(eventName, payload)` for each `<moduleName>.<eventName>` event.
 * The subscriptions last as long as the app.
 */
export function subscribeToNativeEvents({
  nativeModule,
  moduleName,
  eventNames,
  onEvent,
}) {
  const nativeEmitter = new NativeEventEmitter(nativeModule);
  for (const eventName of eventNames) {
    nativeEmitter.addListener(`${moduleName}.${eventName}`, payload =>
      onEvent(eventName, payload),
    );
  }
}
