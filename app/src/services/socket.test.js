import { openSocket } from './socket';

test('opens a TLS socket with the token in a header and not in the URL', () => {
  global.WebSocket = jest.fn();

  openSocket('https://api.example.com', 'secret');

  expect(WebSocket).toHaveBeenCalledWith('wss://api.example.com/sync/live', null, {
    headers: { Authorization: 'Bearer secret' },
  });
});
