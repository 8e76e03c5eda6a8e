import { getRetryDelay } from './backoff';

const MAX_RECONNECT_DELAY_MS = 30_000;
const SESSION_ENDED_CLOSE_CODE = 4401;

/**
 * Keeps a WebSocket open until `signal` aborts.
 * @param {object} options
 * @param {(token: string) => WebSocket} options.openSocket
 * @param {() => string | null} options.getToken
 * @param {() => void} options.requestSync Called whenever the server may hold something new.
 * @param {AbortSignal} options.signal
 */
export function openLiveUpdates({ openSocket, getToken, requestSync, signal }) {
  let socket = null;
  let reconnectTimer = null;
  let failureCount = 0;

  function disconnect() {
    clearTimeout(reconnectTimer);
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  function handleOpen() {
    failureCount = 0;
    // Changes made while no socket was open were not announced.
    requestSync();
  }

  function handleClose({ code }) {
    socket = null;
    failureCount += 1;
    reconnectTimer = setTimeout(
      () => {
        // A password change on this device also ends its session. By now it has the new token,
        // so only a session that really ended gets a 401.
        if (code === SESSION_ENDED_CLOSE_CODE) requestSync();
        reconnect();
      },
      getRetryDelay(failureCount, MAX_RECONNECT_DELAY_MS),
    );
  }

  function reconnect() {
    disconnect();
    if (signal.aborted) return;
    socket = openSocket(getToken());
    socket.onopen = handleOpen;
    socket.onmessage = () => requestSync();
    socket.onclose = handleClose;
  }

  signal.addEventListener('abort', disconnect);
  reconnect();

  return {
    /** Replaces the socket, which can die without a close event when the network changes. */
    reconnect,
  };
}
