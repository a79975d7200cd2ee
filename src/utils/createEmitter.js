/** Returns the listener registry of one event source with the given `eventNames`. */
export function createEmitter(eventNames) {
  const listenersByEvent = new Map(eventNames.map(name => [name, new Set()]));

  function getListeners(eventName) {
    if (!listenersByEvent.has(eventName)) {
      throw new Error(
        `Unknown eventName "${eventName}"; expected one of ${eventNames.join(', ')}`,
      );
    }
    return listenersByEvent.get(eventName);
  }

  return {
    /** Returns a function that removes `listener`. */
    addListener(eventName, listener) {
      getListeners(eventName).add(listener);
      return () => {
        getListeners(eventName).delete(listener);
      };
    },
    emitEvent(eventName, payload) {
      [...getListeners(eventName)].forEach(listener => listener(payload));
    },
    getListenerCount() {
      return eventNames.reduce((sum, name) => sum + getListeners(name).size, 0);
    },
  };
}
