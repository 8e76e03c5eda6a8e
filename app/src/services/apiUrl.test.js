import { parseReleaseApiUrl } from './apiUrl';

test('accepts an HTTPS URL and drops its trailing slash', () => {
  expect(parseReleaseApiUrl('https://api.example.com/v1/')).toBe('https://api.example.com/v1');
});

test.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
  'rejects %p and names the variable',
  (value) => {
    expect(() => parseReleaseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
