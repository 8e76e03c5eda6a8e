import { toApiError } from './toApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** Increment when a record type or field is added: the server then refuses older apps. */
export const SCHEMA_VERSION = 1;

const DEFAULT_TIMEOUT_MS = 20_000;
const SYNC_OPTIONS = { timeout: 60_000, headers: { 'X-Schema-Version': String(SCHEMA_VERSION) } };
const MEDIA_TIMEOUT_MS = 120_000;

/**
 * One method for each operation of server/api/openapi.yaml. A method takes the request body,
 * returns the response body, and rejects with an AppError.
 * @param {object} dependencies
 * @param {Pick<import('axios').AxiosInstance, 'request'>} dependencies.httpClient
 * @param {() => string | null | Promise<string | null>} dependencies.getToken
 */
export function createApiClient({ httpClient, getToken }) {
  async function sendRequest(method, url, { headers, ...options } = {}) {
    const token = await getToken();
    try {
      const response = await httpClient.request({
        method,
        url,
        headers: token ? { ...headers, Authorization: `Bearer ${token}` } : { ...headers },
        timeout: DEFAULT_TIMEOUT_MS,
        responseType: 'json',
        // A body that is not JSON, such as a proxy's HTML page, must fail the request.
        transitional: { silentJSONParsing: false },
        ...options,
      });
      return response.data;
    } catch (error) {
      throw toApiError(error, `${method} ${url}`);
    }
  }

  const post = (url, data) => sendRequest('POST', url, { data });

  return {
    /** @type {(body: Schemas['SignUpRequest']) => Promise<Schemas['Session']>} */
    signUp: (body) => post('/auth/signup', body),
    /** @type {(body: Schemas['SignInRequest']) => Promise<Schemas['Session']>} */
    signIn: (body) => post('/auth/signin', body),
    signOut: () => post('/auth/signout'),
    /** @type {(body: Schemas['PasswordResetRequest']) => Promise<void>} */
    requestPasswordReset: (body) => post('/auth/password-reset', body),
    /** @type {(body: Schemas['ConfirmPasswordResetRequest']) => Promise<Schemas['Session']>} */
    confirmPasswordReset: (body) => post('/auth/password-reset/confirm', body),

    /** @type {() => Promise<Schemas['Account']>} */
    getAccount: () => sendRequest('GET', '/account'),
    /** @type {(body: Schemas['UpdateAccountRequest']) => Promise<Schemas['Account']>} */
    updateAccount: (body) => sendRequest('PATCH', '/account', { data: body }),
    /** @type {(body: Schemas['DeleteAccountRequest']) => Promise<void>} */
    deleteAccount: (body) => sendRequest('DELETE', '/account', { data: body }),
    /** @type {(body: Schemas['ChangePasswordRequest']) => Promise<Schemas['Session']>} */
    changePassword: (body) => post('/account/password', body),
    requestEmailVerification: () => post('/account/email-verification'),
    /** @type {(body: Schemas['ConfirmEmailRequest']) => Promise<Schemas['Account']>} */
    confirmEmailVerification: (body) => post('/account/email-verification/confirm', body),

    /** @type {(body: Schemas['OrderMailRequest']) => Promise<void>} */
    sendOrderMail: (body) => post('/mail/order', body),

    /** @returns {Promise<Schemas['PushResponse']>} */
    pushRecords: (records, signal) =>
      sendRequest('POST', '/sync/push', { ...SYNC_OPTIONS, data: { records }, signal }),
    /** @returns {Promise<Schemas['PullResponse']>} */
    pullRecords: (since, signal) =>
      sendRequest('GET', '/sync/pull', { ...SYNC_OPTIONS, params: { since }, signal }),

    /**
     * `file` is a FormData part. On a phone axios sends through XMLHttpRequest, which streams a
     * `{uri, name, type}` part from disk; Expo's fetch would refuse that part.
     * @returns {Promise<Schemas['Media']>}
     */
    uploadMedia({ id, page, file }, signal) {
      const data = new FormData();
      data.append('id', id);
      data.append('page', String(page));
      data.append('file', file);
      return sendRequest('POST', '/media', { data, timeout: MEDIA_TIMEOUT_MS, signal });
    },
    /** @returns {Promise<Uint8Array>} */
    async downloadMedia({ id, page }, signal) {
      const options = { params: { page }, responseType: 'arraybuffer', timeout: MEDIA_TIMEOUT_MS };
      return new Uint8Array(await sendRequest('GET', `/media/${id}`, { ...options, signal }));
    },
  };
}
