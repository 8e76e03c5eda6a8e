import { once } from 'node:events';
import { createServer } from 'node:http';
import { connectToServer } from '../../test/sync/connectToServer';
import { createApiClient } from './createApiClient';

// What a proxy or a broken network does. test/contract covers the server's own responses.
let server, apiClient, handleRequest;

beforeEach(async () => {
  server = createServer((request, response) => handleRequest(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { httpClient } = connectToServer(`http://127.0.0.1:${server.address().port}`);
  apiClient = createApiClient({ httpClient, getToken: () => 'secret-token' });
});

afterEach(() => server.close().closeAllConnections());

test.each([
  [502, 'unavailable'],
  [413, 'payload_too_large'],
  [200, 'unavailable'],
])('an HTML page with status %d is the error %s', async (status, code) => {
  handleRequest = (response) => response.writeHead(status).end('<html></html>');

  await expect(apiClient.pullRecords(0)).rejects.toMatchObject({ name: 'AppError', code });
});

test('a dropped connection is network_unreachable', async () => {
  handleRequest = (response) => response.destroy();

  await expect(apiClient.getAccount()).rejects.toMatchObject({ code: 'network_unreachable' });
});

test('an error holds neither the password nor the token', async () => {
  handleRequest = (response) => response.writeHead(500).end();

  const error = await apiClient.deleteAccount({ password: 'secret-password' }).catch((e) => e);

  expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toContain('secret');
});
