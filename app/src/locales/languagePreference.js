import { SUPPORTED_LANGUAGES } from './createI18n';

const LANGUAGE_KEY = 'language';

export function getDeviceLanguage({ locale }) {
  return locale.getLanguageCodes().find((code) => SUPPORTED_LANGUAGES.includes(code)) ?? 'en';
}

/** Returns the language that the user chose in the app, or else the device's. */
export async function loadLanguage(services) {
  return (await services.preferences.getItem(LANGUAGE_KEY)) ?? getDeviceLanguage(services);
}

export function saveLanguage({ preferences }, language) {
  return preferences.setItem(LANGUAGE_KEY, language);
}
