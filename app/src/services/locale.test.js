import { locale } from './locale';

jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageCode: 'nl', regionCode: 'BE' },
    { languageCode: 'fr', regionCode: 'FR' },
  ],
}));

test('lists the languages in order of preference', () => {
  expect(locale.getLanguageCodes()).toEqual(['nl', 'fr']);
});

test('takes the region from the first locale', () => {
  expect(locale.getRegionCode()).toBe('BE');
});
