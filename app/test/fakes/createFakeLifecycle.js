export function createFakeLifecycle() {
  const foregroundListeners = new Set();
  const reconnectListeners = new Set();

  function subscribe(listeners, listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    onForeground: (listener) => subscribe(foregroundListeners, listener),
    onReconnect: (listener) => subscribe(reconnectListeners, listener),
    emitForeground: () => foregroundListeners.forEach((listener) => listener()),
    emitReconnect: () => reconnectListeners.forEach((listener) => listener()),
  };
}
