import { getSettings } from '../src/db/settingsRepository';
import { seedDemoShop } from './demo/seedDemoShop';

export const TEST_LOGIN = { email: 'demo@marguerite.test', password: 'marguerite-demo' };

async function enterAccount(sessionManager, credentials) {
  try {
    await sessionManager.signUp({ ...credentials, language: 'en' });
  } catch (error) {
    if (error.code !== 'email_taken') throw error;
    await sessionManager.signIn(credentials);
  }
}

/** Signs in under `credentials`, and seeds the account unless it already has a shop. */
export async function openDemoShop(sessionManager, credentials = TEST_LOGIN) {
  await enterAccount(sessionManager, credentials);
  const { account, shop } = sessionManager.getState();
  const { store, syncEngine } = shop;
  await syncEngine.syncNow();
  if (!syncEngine.getStatus().hasCompletedFirstPull) {
    throw new Error(`The first pull failed with sync state "${syncEngine.getStatus().state}".`);
  }
  if (!(await store.read(getSettings))) await seedDemoShop(store, account.language);
}

export function openFreshDemoShop({ services, sessionManager }) {
  const email = `demo-${services.createId().slice(0, 8)}@marguerite.test`;
  return openDemoShop(sessionManager, { ...TEST_LOGIN, email });
}
