import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../src/api/createApiClient';

export const PASSWORD = 'correct horse battery';

export const createEmail = () => `${randomUUID()}@example.com`;

/** Signs up under a new address. `apiClient` uses the returned session. */
export async function createTestAccount({ httpClient }) {
  const credentials = { email: createEmail(), password: PASSWORD };
  const anonymousClient = createApiClient({ httpClient, getToken: () => null });
  const session = await anonymousClient.signUp({ ...credentials, language: 'en' });
  return {
    credentials,
    session,
    apiClient: createApiClient({ httpClient, getToken: () => session.token }),
    /** Opens another session. */
    signIn: () => anonymousClient.signIn(credentials),
  };
}
