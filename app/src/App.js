import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorFallback, ToastHost } from './components';
import { AuthProvider } from './context/AuthContext';
import { ServicesProvider } from './context/ServicesContext';
import { useStartup } from './hooks/useStartup';
import { RootNavigator } from './navigation/RootNavigator';

/**
 * @param {object} props
 * @param {ReturnType<import('./services/createDeviceServices').createDeviceServices>} props.services
 * @param {ReturnType<import('./session/createSessionManager').createSessionManager>} props.sessionManager
 * @param {import('react').Ref<object>} [props.navigationRef] Receives the navigation container.
 */
export function App({ services, sessionManager, navigationRef }) {
  const { i18n, isReady } = useStartup({ services, sessionManager });
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <I18nextProvider i18n={i18n}>
          <ErrorBoundary FallbackComponent={ErrorFallback}>
            <ServicesProvider services={services}>
              <AuthProvider sessionManager={sessionManager}>
                <ToastHost>
                  <RootNavigator navigationRef={navigationRef} />
                </ToastHost>
              </AuthProvider>
            </ServicesProvider>
          </ErrorBoundary>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
