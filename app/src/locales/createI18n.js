// Hermes has no Intl.PluralRules, without which French plurals are silently wrong.
import 'intl-pluralrules';
import { createInstance } from 'i18next';

import { en } from './en';
import { fr } from './fr';

export const SUPPORTED_LANGUAGES = ['en', 'fr'];

/**
 * Creates an initialised i18next instance for react-i18next's `I18nextProvider`.
 * A key that its namespace lacks is looked up in `common`.
 *
 * @param {string} language A language code; an unsupported one gives English.
 */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    supportedLngs: SUPPORTED_LANGUAGES,
    fallbackLng: 'en',
    resources: { en, fr },
    ns: Object.keys(en),
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
