import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorFallback } from '../components';
import { SettingsProvider } from '../context/SettingsContext';
import { getSettings } from '../db/settingsRepository';
import { useAccountLanguageSync } from '../hooks/useAccountLanguageSync';
import { useStoreQuery } from '../hooks/useStoreQuery';
import { LoadingScreen } from '../screens/auth/LoadingScreen';
import { ReminderScheduler } from '../screens/reminders/ReminderScheduler';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { AppNavigationContainer } from './AppNavigationContainer';
import { stackRoutes } from './stackRoutes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

function ShopTabs() {
  return (
    <>
      <TabNavigator />
      <ReminderScheduler />
    </>
  );
}

export function ShopNavigator({ navigationRef }) {
  useAccountLanguageSync();
  // Every screen reads the settings, so their identity must survive a write to another record.
  const {
    data: settings,
    isError,
    refetch,
  } = useStoreQuery(['shopSettings'], getSettings, {
    structuralSharing: true,
  });

  if (settings === undefined) {
    return isError ? <ErrorFallback resetErrorBoundary={refetch} /> : <LoadingScreen />;
  }

  return (
    <SettingsProvider settings={settings}>
      <AppNavigationContainer ref={navigationRef}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {settings ? (
            <Stack.Screen name="Tabs" component={ShopTabs} />
          ) : (
            <Stack.Screen name="Setup" component={SetupScreen} />
          )}
          <Stack.Group navigationKey={settings ? 'shop' : 'setup'}>
            {stackRoutes.map((route) => (
              <Stack.Screen key={route.name} {...route} />
            ))}
          </Stack.Group>
        </Stack.Navigator>
      </AppNavigationContainer>
    </SettingsProvider>
  );
}
