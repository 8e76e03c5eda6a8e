import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { fontAssets } from '../constants/fonts';
import { createI18n } from '../locales/createI18n';
import { getDeviceLanguage, loadLanguage } from '../locales/languagePreference';

/**
 * Loads the fonts, the language and the saved session behind the splash screen. A failure does not
 * block the launch: fonts and language have defaults, and the session reports it in its status.
 */
export function useStartup({ services, sessionManager }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [i18n, setI18n] = useState(null);
  const isReady = i18n !== null && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    Promise.all([
      loadLanguage(services).catch(() => getDeviceLanguage(services)),
      sessionManager.restore(),
    ]).then(([language]) => setI18n(createI18n(language)));
  }, [services, sessionManager]);

  useEffect(() => {
    if (isReady) hideAsync();
  }, [isReady]);

  return { i18n, isReady };
}
