import { getSettings } from '../src/db/settingsRepository';
import { loadLanguage } from '../src/locales/languagePreference';
import { seedDemoShop } from './demo/seedDemoShop';

export const TEST_LOGIN = { email: 'demo@marguerite.test', password: 'marguerite-demo' };

async function enterAccount(sessionManager, credentials, language) {
  try {
    await sessionManager.signUp({ ...credentials, language });
  } catch (error) {
    if (error.code !== 'email_taken') throw error;
    await sessionManager.signIn(credentials);
  }
}

/** Signs in under `credentials`, and seeds the account unless it already has a shop. */
export async function openDemoShop({ services, sessionManager }, credentials = TEST_LOGIN) {
  const language = await loadLanguage(services);
  await enterAccount(sessionManager, credentials, language);
  const { store, syncEngine } = sessionManager.getState().shop;
  await syncEngine.syncNow();
  if (!syncEngine.getStatus().hasCompletedFirstPull) {
    throw new Error(`The first pull failed with sync state "${syncEngine.getStatus().state}".`);
  }
  if (!(await store.read(getSettings))) await seedDemoShop(store, language);
}

export function openFreshDemoShop({ services, sessionManager }) {
  const email = `demo-${services.createId().slice(0, 8)}@marguerite.test`;
  return openDemoShop({ services, sessionManager }, { ...TEST_LOGIN, email });
}
