const ABNORMAL_CLOSE_CODE = 1006;

/**
 * Returns the part of a WebSocket that the app uses. Events are microtasks, so they also fire
 * under fake timers.
 * @param {Set<object>[] | null} registries The sets that hold the server's end while it is open,
 *   or null to fail the handshake.
 */
export function openInMemorySocket(registries) {
  const emit = (handlerName, event) => Promise.resolve().then(() => socket[handlerName]?.(event));

  const serverEnd = {
    deliver: (data) => emit('onmessage', { data }),
    disconnect(code = ABNORMAL_CLOSE_CODE) {
      registries?.forEach((registry) => registry.delete(serverEnd));
      emit('onclose', { code });
    },
  };
  const socket = { close: () => serverEnd.disconnect(1000) };

  if (registries) {
    registries.forEach((registry) => registry.add(serverEnd));
    emit('onopen', {});
  } else {
    serverEnd.disconnect();
  }
  return socket;
}
