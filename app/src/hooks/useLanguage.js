import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { saveLanguage } from '../locales/languagePreference';

/** @returns {{language: 'en' | 'fr', setLanguage: (language: 'en' | 'fr') => Promise<void>}} */
export function useLanguage() {
  const { i18n } = useTranslation();
  const services = useServices();

  async function setLanguage(language) {
    await saveLanguage(services, language);
    await i18n.changeLanguage(language);
  }

  return { language: i18n.language, setLanguage };
}
