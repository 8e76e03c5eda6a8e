import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect } from 'react';

/** Holds the function that sets the distance between toasts and the bottom of the window. */
export const ToastOffsetContext = createContext(null);

/** Keeps toasts `offset` points above the bottom of the window while the screen is focused. */
export function useToastOffset(offset) {
  const setOffset = useContext(ToastOffsetContext);
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (!setOffset || !navigation) return undefined;
    if (navigation.isFocused()) setOffset(offset);
    return navigation.addListener('focus', () => setOffset(offset));
  }, [navigation, offset, setOffset]);
}
