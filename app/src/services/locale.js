import { getLocales } from 'expo-localization';

export const locale = {
  /** The user's languages as ISO 639 codes, most preferred first. */
  getLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
  /** The device's region as an ISO 3166 code, or null. */
  getRegionCode: () => getLocales()[0].regionCode,
};
