import { AppError } from '../domain/AppError';

// For a response whose body holds no code: it came from a proxy, or was read as bytes.
const CODES_BY_STATUS = { 401: 'unauthorized', 404: 'not_found', 413: 'payload_too_large' };

/** Converts an axios failure. The result keeps no request data, which can hold a password. */
export function toApiError(error, route) {
  if (!error.response) {
    return new AppError('network_unreachable', `${route} got no response: ${error.message}`);
  }
  const { status, data } = error.response;
  const code = data?.code ?? CODES_BY_STATUS[status] ?? 'unavailable';
  return new AppError(code, `${route} returned status ${status}: ${data?.message ?? code}`);
}
