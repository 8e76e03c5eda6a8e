import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { lifecycle } from './lifecycle';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

describe.each([
  ['onForeground', AppState.addEventListener, 'active', 'background'],
  ['onReconnect', addNetworkStateListener, { isConnected: true }, { isConnected: false }],
])('%s', (method, addListener, matchingEvent, otherEvent) => {
  test('reports only its own event', () => {
    const listener = jest.fn();
    lifecycle[method](listener);
    const emit = addListener.mock.lastCall.at(-1);

    emit(otherEvent);
    expect(listener).not.toHaveBeenCalled();
    emit(matchingEvent);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('returns a function that removes the subscription', () => {
    lifecycle[method](jest.fn())();

    expect(addListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
  });
});
