import { createNavigationContainerRef } from '@react-navigation/native';
import { act, cleanup, render, waitFor } from '@testing-library/react-native';
import { App } from '../src/App';
import { getSettings, saveSettings } from '../src/db/settingsRepository';
import { TABS } from '../src/navigation/TabNavigator';
import { createSessionManager } from '../src/session/createSessionManager';
import { createTestServices } from './createTestServices';
import { TEST_SETTINGS, TEST_TIME } from './createTestStore';
import { createFakeClock } from './fakes/createFakeClock';
import { createInMemoryServer } from './inMemoryServer/createInMemoryServer';
import { TEST_CREDENTIALS } from './testAccount';

export { TEST_CREDENTIALS };

// The tab navigator sets state in a 32 ms timer after each change of tab.
const TAB_TRANSITION_MS = 40;

const openSessionManagers = [];

afterEach(async () => {
  await cleanup();
  await Promise.all(openSessionManagers.splice(0).map((manager) => manager.close()));
});

async function prepareShop(sessionManager, { language, settings, seed }) {
  await sessionManager.signUp({ ...TEST_CREDENTIALS, language }).catch((error) => {
    if (error.code !== 'email_taken') throw error;
    return sessionManager.signIn(TEST_CREDENTIALS);
  });
  const { store, syncEngine } = sessionManager.getState().shop;
  await syncEngine.syncNow();
  if (settings && !(await store.read(getSettings))) {
    await store.write((db) => saveSettings(db, { ...TEST_SETTINGS, ...settings }));
  }
  const seeded = await seed?.(store);
  await syncEngine.syncNow();
  return seeded;
}

function waitInAct(durationMs) {
  return act(() => new Promise((resolve) => setTimeout(resolve, durationMs)));
}

/** Runs `operation` in `act`, and waits for the queries that it invalidates to render. */
export async function runAndSettle(operation) {
  const result = await act(async () => operation());
  // react-query delivers results in a zero-delay timer, and a result can start a dependent query.
  await waitInAct(0);
  await waitInAct(0);
  return result;
}

/**
 * Renders the whole app on one phone, signed in under TEST_CREDENTIALS with TEST_SETTINGS.
 * After it returns, wrap a direct write or a network change in `runAndSettle`.
 *
 * @param {object} [options]
 * @param {(store: object) => Promise<unknown>} [options.seed] Its result is returned as `seeded`.
 * @param {object | ((seeded: any) => object)} [options.route] `{name, params}` of a screen or tab.
 * @param {object | null} [options.settings] Changes to TEST_SETTINGS, or null to open on Setup.
 * @param {number | Date} [options.now] `services.clock.setTime` moves it.
 * @param {'en' | 'fr'} [options.language] The device's language.
 * @param {boolean} [options.isSignedIn]
 * @param {object} [options.services] Replace the fakes of the same names.
 * @param {object} [options.server] An in-memory server to share with another phone.
 */
export async function renderApp({
  seed,
  route,
  settings = {},
  now = TEST_TIME,
  language = 'en',
  isSignedIn = true,
  services: serviceOverrides = {},
  server: sharedServer,
} = {}) {
  const clock = serviceOverrides.clock ?? createFakeClock(now);
  const server = sharedServer ?? createInMemoryServer({ getTime: clock.now });
  const services = { ...createTestServices({ server, clock, language }), ...serviceOverrides };
  const sessionManager = createSessionManager(services);
  openSessionManagers.push(sessionManager);
  const seeded = isSignedIn && (await prepareShop(sessionManager, { language, settings, seed }));

  const navigation = createNavigationContainerRef();
  await render(
    <App services={services} sessionManager={sessionManager} navigationRef={navigation} />,
  );
  await waitFor(() => expect(navigation.isReady()).toBe(true), { interval: 5, timeout: 20_000 });
  await waitInAct(TAB_TRANSITION_MS);

  async function navigate(name, params) {
    const isTab = TABS.some((tab) => tab.name === name);
    await runAndSettle(() =>
      isTab
        ? navigation.navigate('Tabs', { screen: name, params }, { pop: true })
        : navigation.navigate(name, params),
    );
    if (isTab) await waitInAct(TAB_TRANSITION_MS);
  }

  const firstRoute = typeof route === 'function' ? route(seeded) : route;
  if (firstRoute) await navigate(firstRoute.name, firstRoute.params);

  const { store, syncEngine } = sessionManager.getState().shop ?? {};
  return { store, syncEngine, services, server, seeded, sessionManager, navigation, navigate };
}
