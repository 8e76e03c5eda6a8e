import { useEffect } from 'react';
import { useAuth } from '../context/AuthContext';
import { useLanguage } from './useLanguage';

/** Tells the server which language to write e-mails in. A failure is retried at the next launch. */
export function useAccountLanguageSync() {
  const { account, apiClient, updateAccount } = useAuth();
  const { language } = useLanguage();
  const accountLanguage = account.language;

  useEffect(() => {
    if (language === accountLanguage) return;
    apiClient
      .updateAccount({ language })
      .then(updateAccount)
      .catch(() => {});
  }, [language, accountLanguage, apiClient, updateAccount]);
}
