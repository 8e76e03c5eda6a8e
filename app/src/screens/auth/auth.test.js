import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_TIME } from '../../../test/createTestStore';
import { createInMemoryServer } from '../../../test/inMemoryServer/createInMemoryServer';
import { renderApp, runAndSettle, TEST_CREDENTIALS } from '../../../test/renderApp';
import { signIn, typeText, waitForRoute } from '../../../test/screenActions';

const { email, password } = TEST_CREDENTIALS;

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

/** A server that holds a shop which has finished Setup on another phone. */
async function createServerWithShop() {
  const { server } = await renderApp();
  await screen.unmount();
  return server;
}

async function renderSecondPhone() {
  return renderApp({ isSignedIn: false, server: await createServerWithShop() });
}

describe('signing in', () => {
  test('opens Home on a second phone', async () => {
    const app = await renderSecondPhone();

    await signIn({ email: ` ${email} `, password });

    await waitForRoute(app, 'Home');
  });

  test('reports wrong credentials and keeps the address', async () => {
    await renderSecondPhone();

    await signIn({ email, password: 'not-the-password' });

    expect(await screen.findByText('Wrong e-mail or password.')).toBeVisible();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
  });

  test('reports an unreachable server', async () => {
    const { services } = await renderApp({ isSignedIn: false });
    services.setOnline(false);

    await signIn();

    expect(await screen.findByText(/Can’t reach Marguerite/)).toBeVisible();
  });

  test('says why after the server ends the session', async () => {
    const { server, services } = await renderApp();
    server.revokeSessions(email);

    await runAndSettle(services.lifecycle.emitForeground);

    expect(await screen.findByText(/Your session has ended/)).toBeVisible();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
  });
});

describe('the first download', () => {
  /** Renders Welcome on a phone whose sync requests fail until `allowSync` is called. */
  async function renderWithoutSync(server) {
    const { httpClient } = server.connectDevice();
    let isSyncAllowed = false;
    const request = (config) =>
      isSyncAllowed || !config.url.startsWith('/sync')
        ? httpClient.request(config)
        : Promise.reject(new Error('Network Error'));
    const app = await renderApp({
      isSignedIn: false,
      server,
      services: { httpClient: { request } },
    });
    return { ...app, allowSync: () => (isSyncAllowed = true) };
  }

  test('withholds Setup until a retry succeeds', async () => {
    const app = await renderWithoutSync(await createServerWithShop());
    await signIn();
    await screen.findByText('You’re offline');

    app.allowSync();
    await press('Try again');

    await waitForRoute(app, 'Home');
  });

  test('offers to sign out while offline', async () => {
    const app = await renderWithoutSync(await createServerWithShop());
    await signIn();
    await screen.findByText('You’re offline');

    await press('Sign out');

    await waitForRoute(app, 'Welcome');
  });

  test('is not needed by an account that was just created', async () => {
    const app = await renderWithoutSync(createInMemoryServer({ getTime: () => TEST_TIME }));

    await createAccount(password);

    await waitForRoute(app, 'Setup');
  });
});

async function createAccount(newPassword) {
  await typeText('E-mail', email);
  await press('Create an account');
  await typeText('Password', newPassword);
  await press('Create my account');
}

describe('creating an account', () => {
  test('refuses an address that has an account', async () => {
    await renderSecondPhone();

    await createAccount(password);

    expect(await screen.findByText(/already has an account/)).toBeVisible();
  });

  test.each([
    ['under 8 characters', 'short', 'Use at least 8 characters.'],
    ['over 72 bytes', 'é'.repeat(37), /password is too long/],
  ])('refuses a password %s', async (_description, newPassword, expectedMessage) => {
    await renderApp({ isSignedIn: false });

    await createAccount(newPassword);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });
});

describe('resetting the password', () => {
  async function requestCode() {
    const app = await renderSecondPhone();
    await typeText('E-mail', email);
    await press('Forgot password?');
    await press('Send me a code');
    await waitForRoute(app, 'ResetPassword');
    return { app, code: app.server.mails.at(-1).code };
  }

  async function submitCode(code) {
    await typeText('Code', code);
    await typeText('New password', 'dahlias-in-august');
    await press('Save and sign in');
  }

  test('signs in with a code pasted with spaces', async () => {
    const { app, code } = await requestCode();

    await submitCode(` ${code.slice(0, 4)} ${code.slice(4)}`);

    await waitForRoute(app, 'Home');
  });

  test('reports a wrong code', async () => {
    const { code } = await requestCode();

    await submitCode(code === '00000000' ? '11111111' : '00000000');

    expect(await screen.findByText(/code is wrong or has expired/)).toBeVisible();
  });
});
