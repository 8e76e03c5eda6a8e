import { useEffect } from 'react';
import { useAuth } from '../../context/AuthContext';

/** Returns the stored account and fetches it again, since another device may have verified it. */
export function useRefreshedAccount() {
  const { account, apiClient, updateAccount } = useAuth();
  const { isEmailVerified } = account;

  useEffect(() => {
    if (isEmailVerified) return;
    apiClient
      .getAccount()
      .then((fetchedAccount) => fetchedAccount.isEmailVerified && updateAccount(fetchedAccount))
      // Offline, the stored account is the best available.
      .catch(() => {});
  }, [apiClient, updateAccount, isEmailVerified]);

  return account;
}
