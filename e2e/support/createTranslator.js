import { createI18n } from '../../app/src/locales/createI18n';

/** Returns the app's `t('namespace:key', values)`, which here throws on an unknown key. */
export function createTranslator(language) {
  const i18n = createI18n(language);
  return (key, values) => {
    if (!i18n.exists(key, values)) throw new Error(`Unknown translation key "${key}"`);
    return i18n.t(key, values);
  };
}
