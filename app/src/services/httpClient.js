import { create } from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;

export function createHttpClient(apiUrl) {
  return create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
}
