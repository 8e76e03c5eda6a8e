import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Each method returns the function that unsubscribes `listener`. */
export const lifecycle = {
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },

  /** Also fires on a change of network, which breaks open connections. */
  onReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
