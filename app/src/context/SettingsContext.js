import { createContext, useContext } from 'react';

const SettingsContext = createContext(null);

export function SettingsProvider({ settings, children }) {
  return <SettingsContext value={settings}>{children}</SettingsContext>;
}

/**
 * @returns {import('../api/schema').components['schemas']['Settings'] | null} null before sign-in
 * and before Setup.
 */
export function useSettings() {
  return useContext(SettingsContext);
}
