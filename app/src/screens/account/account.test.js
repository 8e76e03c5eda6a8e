import { screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { renderApp, runAndSettle, TEST_CREDENTIALS } from '../../../test/renderApp';
import { pressControl, signIn, typeText, waitForRoute } from '../../../test/screenActions';
import { addFixedCost, addItem, addPurchase, addSupplier } from '../../../test/shopBuilders';
import { enqueueImageUpload } from '../../db/imageUploadRepository';
import { getContactDetails } from '../../db/settingsRepository';

const { email, password } = TEST_CREDENTIALS;

const renderAccount = (options) => renderApp({ route: { name: 'Account' }, ...options });
const listServerTypes = ({ server }) => server.listRecords(email).map((record) => record.type);

async function renderWithUnsentSupplier() {
  const app = await renderAccount();
  await runAndSettle(() => app.services.setOnline(false));
  await runAndSettle(() => addSupplier(app.store));
  return app;
}

async function addScannedPurchase(store, scanImage) {
  const item = await addItem(store);
  await addPurchase(store, { lines: [{ itemId: item.id }], ...scanImage });
}

test('saves the contact details without surrounding spaces', async () => {
  const app = await renderAccount();
  await pressControl(/Contact details/);

  await typeText('Shop name', ' Pétale ');
  await typeText('Address', '4 rue des Lilas\nLyon');
  await pressControl('Save');

  await waitForRoute(app, 'Account');
  expect(await app.store.read(getContactDetails)).toMatchObject({
    shopName: 'Pétale',
    address: '4 rue des Lilas\nLyon',
  });
});

describe('verifying the e-mail address', () => {
  async function requestCode() {
    const app = await renderApp({ route: { name: 'VerifyEmail' } });
    await pressControl('Send me a code');
    await screen.findByLabelText('Code');
    return app;
  }

  test('accepts the mailed code', async () => {
    const { server, sessionManager } = await requestCode();

    await typeText('Code', server.mails.at(-1).code);
    await pressControl('Confirm my e-mail');

    expect(await screen.findByText('E-mail confirmed')).toBeVisible();
    expect(sessionManager.getState().account.isEmailVerified).toBe(true);
  });

  test('reports a wrong code', async () => {
    await requestCode();

    await typeText('Code', '99999999');
    await pressControl('Confirm my e-mail');

    expect(await screen.findByText(/That code is wrong/)).toBeVisible();
  });
});

test('changes the password and keeps syncing', async () => {
  const app = await renderAccount();
  await pressControl(/Change password/);

  await typeText('Current password', password);
  await typeText('New password', 'dahlias-in-autumn');
  await pressControl('Change my password');
  await waitForRoute(app, 'Account');
  await runAndSettle(() => addSupplier(app.store).then(app.syncEngine.syncNow));

  expect(screen.getByText('Password changed')).toBeOnTheScreen();
  expect(listServerTypes(app)).toContain('supplier');
});

describe('exporting the data', () => {
  test('shares one zip with the records and the invoice images', async () => {
    const { store, syncEngine, services } = await renderAccount();
    await runAndSettle(async () => {
      const scanImage = await syncEngine.images.savePages(['file:///invoice.jpg']);
      await store.write((db) => enqueueImageUpload(db, scanImage));
      await addScannedPurchase(store, scanImage);
    });

    await pressControl(/Export all my data/);
    await screen.findByText('One zip file, with invoice photos');

    const [file] = services.sharing.sharedFiles;
    expect(file.name).toBe('Marguerite data 2027-04-10.zip');
    expect(Object.keys(unzipSync(file.content))).toEqual(
      expect.arrayContaining(['records/purchase.json', expect.stringMatching(/_1\.jpg$/)]),
    );
  });

  test('says how many images are missing', async () => {
    const scanImagePath = '/media/6f1d5c1e-58a4-4f0b-9d55-0d6d3f1f7a10';
    await renderAccount({
      seed: (store) => addScannedPurchase(store, { scanImagePath, scanPageCount: 2 }),
    });

    await pressControl(/Export all my data/);

    expect(await screen.findByText(/2 invoice photos aren’t in the file/)).toBeVisible();
  });
});

describe('signing out', () => {
  test('warns about pending and rejected changes together', async () => {
    const app = await renderAccount({ seed: (store) => addFixedCost(store, { amount: -1 }) });
    await runAndSettle(() => app.services.setOnline(false));
    await runAndSettle(() => addSupplier(app.store));

    await pressControl(/Sign out/);

    expect(await screen.findByText('2 changes aren’t backed up')).toBeVisible();
  });

  test('sends the unsent changes first when asked to', async () => {
    const app = await renderWithUnsentSupplier();
    await pressControl(/Sign out/);
    await runAndSettle(() => app.services.setOnline(true));

    await pressControl(/Sync, then sign out/);

    await waitForRoute(app, 'Welcome');
    expect(listServerTypes(app)).toContain('supplier');
  });

  test('is cancelled when the changes cannot be sent', async () => {
    const app = await renderWithUnsentSupplier();
    await pressControl(/Sign out/);

    await pressControl(/Sync, then sign out/);

    expect(await screen.findByText(/you’re still signed in/)).toBeOnTheScreen();
    expect(app.syncEngine.getStatus().pendingCount).toBe(1);
  });

  test('erases the unsent changes when asked to', async () => {
    const app = await renderWithUnsentSupplier();
    await pressControl(/Sign out/);

    await pressControl(/Erase and sign out/);
    await waitForRoute(app, 'Welcome');
    app.services.setOnline(true);
    await signIn();

    await waitForRoute(app, 'Home');
    expect(listServerTypes(app)).not.toContain('supplier');
  });
});

describe('deleting the account', () => {
  async function submitDeletion(typedPassword) {
    const app = await renderApp({ route: { name: 'DeleteAccount' } });
    await typeText('Your password', typedPassword);
    await pressControl('Delete everything');
    return app;
  }

  test('refuses a wrong password', async () => {
    const app = await submitDeletion('not-the-password');

    expect(await screen.findByText('That password isn’t right.')).toBeVisible();
    expect(listServerTypes(app)).toEqual(['settings']);
  });

  test('opens Welcome, where the account no longer signs in', async () => {
    await waitForRoute(await submitDeletion(password), 'Welcome');

    await signIn();

    expect(await screen.findByText('Wrong e-mail or password.')).toBeVisible();
  });
});
