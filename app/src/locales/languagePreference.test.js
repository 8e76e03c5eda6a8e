import { createFakePreferences } from '../../test/fakes/createFakeStorage';
import { loadLanguage, saveLanguage } from './languagePreference';

function createServices(languageCodes) {
  return {
    preferences: createFakePreferences(),
    locale: { getLanguageCodes: () => languageCodes },
  };
}

test('takes the first device language that the app supports', async () => {
  expect(await loadLanguage(createServices(['nl', 'fr', 'en']))).toBe('fr');
});

test('falls back to English', async () => {
  expect(await loadLanguage(createServices(['de']))).toBe('en');
});

test('prefers the language that the user chose', async () => {
  const services = createServices(['en']);
  await saveLanguage(services, 'fr');

  expect(await loadLanguage(services)).toBe('fr');
});
