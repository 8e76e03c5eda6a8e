import { screen, userEvent } from '@testing-library/react-native';
import { renderApp, runAndSettle, TEST_CREDENTIALS } from '../../../test/renderApp';
import { pressControl, signIn, typeText, waitForRoute } from '../../../test/screenActions';
import { addFixedCost, addItem } from '../../../test/shopBuilders';
import { listFixedCosts } from '../../db/fixedCostRepository';
import { listItems } from '../../db/itemRepository';

const { email } = TEST_CREDENTIALS;
const OTHER_CREDENTIALS = { email: 'iris@example.com', password: 'irises-in-april' };

const renderSyncStatus = (options) => renderApp({ route: { name: 'SyncStatus' }, ...options });
const renderWithRejectedRent = () =>
  renderSyncStatus({ seed: (store) => addFixedCost(store, { label: 'Rent', amount: -1 }) });

function listServerItemNames(server, accountEmail) {
  const records = server.listRecords(accountEmail).filter((record) => record.type === 'item');
  return records.map((record) => record.data.name);
}

async function addItemOffline({ services, store, syncEngine }) {
  await runAndSettle(async () => {
    services.setOnline(false);
    await addItem(store, { name: 'Peony' });
    await syncEngine.syncNow();
  });
}

test('acceptance 11: an item added offline on A appears on B once A reconnects', async () => {
  const phoneA = await renderApp({ route: { name: 'Catalogue' } });
  await runAndSettle(() => phoneA.services.setOnline(false));
  await phoneA.navigate('ItemForm');
  await typeText('Name', 'Peony');
  await pressControl('Save');
  await screen.unmount();
  await renderApp({ server: phoneA.server, route: { name: 'Catalogue' } });
  expect(screen.queryByText('Peony')).toBeNull();

  await runAndSettle(() => phoneA.services.setOnline(true));

  expect(await screen.findByText('Peony')).toBeVisible();
});

describe('the sync status', () => {
  test('counts the changes that wait while offline', async () => {
    await addItemOffline(await renderSyncStatus());

    expect(screen.getByText(/^2 changes are safe on this phone/)).toBeVisible();
  });

  test('is up to date after a reconnection', async () => {
    const app = await renderSyncStatus();
    await addItemOffline(app);

    await runAndSettle(() => app.services.setOnline(true));

    expect(await screen.findByText('Everything is backed up')).toBeVisible();
  });

  test('asks for an update when the account has a newer schema', async () => {
    const { server } = await renderSyncStatus();
    server.raiseSchemaVersion(email);

    await pressControl(/Sync now/);

    expect(await screen.findByText('Update Marguerite')).toBeVisible();
  });

  test('says that a rejected record was rejected again on retry', async () => {
    await renderWithRejectedRent();

    await pressControl(/Rent/);
    await pressControl(/Send again/);

    expect(await screen.findByText(/It was refused again/)).toBeOnTheScreen();
  });

  test('discards a rejected record after a confirmation', async () => {
    const { store } = await renderWithRejectedRent();

    await pressControl(/Rent/);
    await pressControl(/Discard this change/);
    await pressControl('Discard');

    expect(await screen.findByText('Everything is backed up')).toBeVisible();
    expect(await store.read(listFixedCosts)).toEqual([]);
  });
});

describe('the banner on Home', () => {
  test('opens the sync status while changes wait offline', async () => {
    const app = await renderApp();
    await addItemOffline(app);

    await pressControl(/Offline · 2 changes waiting/);

    await waitForRoute(app, 'SyncStatus');
  });

  test('stays hidden while offline with nothing to send', async () => {
    const { services, syncEngine } = await renderApp();

    await runAndSettle(() => services.setOnline(false));
    await runAndSettle(syncEngine.syncNow);

    expect(syncEngine.getStatus().state).toBe('offline');
    expect(screen.queryByText(/Offline/)).toBeNull();
  });
});

describe('a 401 with a queue', () => {
  async function expireSessionWithQueue() {
    const app = await renderApp();
    await addItemOffline(app);
    app.server.revokeSessions(email);
    await runAndSettle(() => app.services.setOnline(true));
    await waitForRoute(app, 'Welcome');
    return app;
  }

  async function signInAndSync({ sessionManager }, credentials) {
    await signIn(credentials);
    await runAndSettle(() => {});
    const { shop } = sessionManager.getState();
    await runAndSettle(shop.syncEngine.syncNow);
    return shop;
  }

  const createOtherAccount = ({ sessionManager }) =>
    sessionManager.anonymousClient.signUp({ ...OTHER_CREDENTIALS, language: 'en' });

  test('sends the queue once the same account signs in again', async () => {
    const app = await expireSessionWithQueue();

    await signInAndSync(app, TEST_CREDENTIALS);

    expect(listServerItemNames(app.server, email)).toEqual(['Peony']);
  });

  test('neither shows nor uploads the queue under another account', async () => {
    const app = await expireSessionWithQueue();
    await createOtherAccount(app);

    const { store } = await signInAndSync(app, OTHER_CREDENTIALS);

    await waitForRoute(app, 'Setup');
    expect(await store.read(listItems)).toEqual([]);
    expect(app.server.listRecords(OTHER_CREDENTIALS.email)).toEqual([]);
  });

  test('keeps the queue while another account signs in and out', async () => {
    const app = await expireSessionWithQueue();
    await createOtherAccount(app);
    await signInAndSync(app, OTHER_CREDENTIALS);
    await userEvent.press(screen.getByRole('button', { name: 'More actions' }));
    await pressControl(/Sign out/);
    await pressControl('Sign out');
    await waitForRoute(app, 'Welcome');

    await signInAndSync(app, TEST_CREDENTIALS);

    expect(listServerItemNames(app.server, email)).toEqual(['Peony']);
  });
});
