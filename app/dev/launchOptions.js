import Constants from 'expo-constants';
import { Platform } from 'react-native';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '8080';

/**
 * The API runs on the machine that serves the bundle. In the browser, `?apiUrl=` overrides its
 * address, `?devPanel=0` hides the panel and `?demo=1` opens the demo shop in a new account.
 */
export function getLaunchOptions() {
  const isBrowser = Platform.OS === 'web';
  const { hostname, searchParams } = new URL(
    isBrowser ? window.location.href : `http://${Constants.expoConfig.hostUri}`,
  );
  return {
    isBrowser,
    apiUrl: searchParams.get('apiUrl') ?? `http://${hostname}:${API_PORT}`,
    isPanelEnabled: searchParams.get('devPanel') !== '0',
    isDemoRequested: searchParams.get('demo') === '1',
  };
}
