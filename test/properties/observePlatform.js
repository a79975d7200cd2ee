import { createEmitter } from '../../src/utils/createEmitter';

const OBSERVED_MEMBERS = [
  'recognizer',
  'translationEngine',
  'voiceEngine',
  'routeMonitor',
  'billing',
  'permissions',
];

/**
 * Returns one app process's view of `platform`. It emits `call` with
 * `{methodName, args, result}` after each call, and can end as a process does.
 */
export function observePlatform(platform) {
  const emitter = createEmitter(['call']);
  const listenerRemovers = new Set();
  let pendingCallCount = 0;

  function observeMethod(methodName, method) {
    return (...args) => {
      const result = method(...args);
      if (result instanceof Promise) {
        const handleSettled = () => (pendingCallCount -= 1);
        pendingCallCount += 1;
        result.then(handleSettled, handleSettled);
      }
      emitter.emitEvent('call', { methodName, args, result });
      return result;
    };
  }

  function observeListeners(addListener) {
    return (eventName, listener) => {
      const removeListener = addListener(eventName, listener);
      listenerRemovers.add(removeListener);
      return () => {
        listenerRemovers.delete(removeListener);
        removeListener();
      };
    };
  }

  function observeMember(member) {
    return Object.fromEntries(
      Object.entries(member).map(([name, method]) => [
        name,
        name === 'addListener'
          ? observeListeners(method)
          : observeMethod(name, method),
      ]),
    );
  }

  return {
    platform: {
      ...platform,
      ...Object.fromEntries(
        OBSERVED_MEMBERS.map(name => [name, observeMember(platform[name])]),
      ),
      storage: {
        ledger: observeMember(platform.storage.ledger),
        userData: observeMember(platform.storage.userData),
      },
    },
    getListenerCount: () => listenerRemovers.size,
    hasPendingCalls: () => pendingCallCount > 0,

    addCallListener(methodName, listener) {
      emitter.addListener('call', call => {
        if (call.methodName === methodName) {
          listener(call);
        }
      });
    },

    /** Drops the app's listeners and timers, and frees what the system frees. */
    async killProcess() {
      listenerRemovers.forEach(removeListener => removeListener());
      platform.recognizer.stopRecognition();
      platform.device.setKeepAwake(false);
      await platform.voiceEngine.cancelSpeech();
      await platform.routeMonitor.releaseRoute();
      jest.clearAllTimers();
    },
  };
}
