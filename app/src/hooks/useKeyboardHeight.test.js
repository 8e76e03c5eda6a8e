import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useKeyboardHeight } from './useKeyboardHeight';

const INSETS = { top: 24, right: 0, bottom: 48, left: 0 };

function InsetsProvider({ children }) {
  return <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>;
}

test('is 0 while the keyboard is closed', async () => {
  const { result } = await renderHook(useKeyboardHeight, { wrapper: InsetsProvider });

  expect(result.current).toBe(0);
});

test('measures an open keyboard from the bottom of the window', async () => {
  const { result } = await renderHook(useKeyboardHeight, { wrapper: InsetsProvider });
  const [eventName, height] = Platform.select({
    ios: ['keyboardWillShow', 300],
    android: ['keyboardDidShow', 300 - INSETS.bottom],
  });

  await act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height } }));

  expect(result.current).toBe(300);
});
