import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from './useKeyboardHeight';

/** Returns the height of the home bar, or 0 while the keyboard covers it. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  return useKeyboardHeight() > 0 ? 0 : insets.bottom;
}
