import axios from 'axios';

/** Returns a device's network services for the Go server at `url`. */
export function connectToServer(url) {
  return {
    httpClient: axios.create({ baseURL: url, proxy: false, maxRedirects: 0 }),
    openSocket: (token) =>
      new WebSocket(`${url.replace('http', 'ws')}/sync/live`, {
        headers: { Authorization: `Bearer ${token}` },
      }),
  };
}
