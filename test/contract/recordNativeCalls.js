import { Platform, Share } from 'react-native';
import { createNativePlatform } from '../../src/native/createNativePlatform';

/** Every wrapper method accepts these, whether it takes an object or values. */
const PLACEHOLDER_ARGUMENTS = [{}, '', ''];

/** Returns a `NativeModules` object that passes each method call to `onCall`. */
function createRecordingModules(onCall) {
  function createModule(moduleName) {
    const getMethod =
      (target, methodName) =>
      async (...args) => {
        onCall({ moduleName, methodName, args });
        return [];
      };
    return new Proxy({}, { get: getMethod });
  }
  return new Proxy(
    {},
    { get: (target, moduleName) => createModule(moduleName) },
  );
}

function listWrapperMethods(platform) {
  return Object.values(platform)
    .flatMap(Object.entries)
    .filter(
      ([name, member]) =>
        typeof member === 'function' && name !== 'addListener',
    )
    .map(([, method]) => method);
}

/**
 * Calls every wrapper method as on `os`. Returns the native `methods` that they
 * call, as `{moduleName, methodName, argumentCount, hasPromise}`, and the native
 * `eventNames` that they subscribe to.
 */
export async function recordNativeCalls(os) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const calls = [];
  const platform = createNativePlatform(
    createRecordingModules(call => calls.push(call)),
  );
  // NativeEventEmitter passes each event name to the module's addListener.
  const eventNames = calls.splice(0).map(({ args }) => args[0]);

  const methods = [];
  for (const wrapperMethod of listWrapperMethods(platform)) {
    const result = wrapperMethod(...PLACEHOLDER_ARGUMENTS);
    await result;
    for (const { moduleName, methodName, args } of calls.splice(0)) {
      methods.push({
        moduleName,
        methodName,
        argumentCount: args.length,
        hasPromise: result instanceof Promise,
      });
    }
  }
  return { methods, eventNames };
}
