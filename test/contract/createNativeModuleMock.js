/** Returns a native module with the two methods that NativeEventEmitter requires. */
export function createNativeModuleMock(methods = {}) {
  return { addListener: jest.fn(), removeListeners: jest.fn(), ...methods };
}
