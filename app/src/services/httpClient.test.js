import { createHttpClient } from './httpClient';

test('sends requests to the API URL with a timeout', () => {
  expect(createHttpClient('https://api.example.com').defaults).toMatchObject({
    baseURL: 'https://api.example.com',
    timeout: 20_000,
  });
});
