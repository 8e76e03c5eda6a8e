import { screen } from '@testing-library/react-native';
import { createFakePreferences } from '../test/fakes/createFakeStorage';
import { renderApp, runAndSettle } from '../test/renderApp';
import { TEST_SETTINGS } from '../test/createTestStore';
import { saveSettings } from './db/settingsRepository';
import { saveLanguage } from './locales/languagePreference';

test('follows the device language', async () => {
  await renderApp({ isSignedIn: false, language: 'fr' });

  expect(screen.getByRole('button', { name: 'Se connecter' })).toBeVisible();
});

test('sends the chosen language to the account', async () => {
  const preferences = createFakePreferences();
  await saveLanguage({ preferences }, 'fr');

  const { sessionManager } = await renderApp({ language: 'en', services: { preferences } });

  const account = await sessionManager.getState().shop.apiClient.getAccount();
  expect(account.language).toBe('fr');
});

test('replaces Setup with the tabs once the settings are saved', async () => {
  const { store, navigation } = await renderApp({ settings: null });
  expect(navigation.getCurrentRoute().name).toBe('Setup');

  await runAndSettle(() => store.write((db) => saveSettings(db, TEST_SETTINGS)));

  expect(navigation.getCurrentRoute().name).toBe('Home');
});
