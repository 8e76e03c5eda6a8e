/** @param {string} apiUrl An http(s) URL with no trailing slash. */
export function getSocketUrl(apiUrl) {
  return `${apiUrl.replace(/^http/, 'ws')}/sync/live`;
}

/** The third argument is React Native's extension of the WebSocket constructor. */
export function openSocket(apiUrl, token) {
  return new WebSocket(getSocketUrl(apiUrl), null, {
    headers: { Authorization: `Bearer ${token}` },
  });
}
