import { randomUUID } from 'node:crypto';
import { PASSWORD, createEmail } from '../sync/createTestAccount';
import { describeBothServers, expectErrorCode } from './describeBothServers';

const NEW_PASSWORD = 'a different password';

const buildOrderMail = () => ({
  id: randomUUID(),
  to: createEmail(),
  shopName: 'Fleurs de Léa',
  subject: 'Order',
  text: '40 roses',
});

describeBothServers((context) => {
  const signIn = (changes) => context.createClient().signIn({ ...context.credentials, ...changes });
  const signUp = (changes) =>
    context.createClient().signUp({ ...context.credentials, language: 'en', ...changes });
  const verifyEmail = async () =>
    context.apiClient.confirmEmailVerification({ code: await context.waitForCode(1) });

  test('health needs no session', async () => {
    const response = await context.httpClient.request({ method: 'GET', url: '/health' });
    expect(response.data).toEqual({ status: 'ok' });
  });

  test('sign-in ignores the case and surrounding spaces of the address', async () => {
    const { account } = await signIn({ email: ` ${context.credentials.email.toUpperCase()} ` });
    expect(account).toEqual(context.session.account);
  });

  test('a wrong password and an unknown address get the same error', async () => {
    await expectErrorCode(signIn({ password: 'wrong password' }), 'invalid_credentials');
    await expectErrorCode(signIn({ email: createEmail() }), 'invalid_credentials');
  });

  test('sign-up refuses an address that has an account', () =>
    expectErrorCode(signUp(), 'email_taken'));

  test.each([
    ['a short password', { password: 'short' }],
    ['a password over 72 bytes', { password: 'é'.repeat(37) }],
    ['a malformed address', { email: 'not an address' }],
  ])('sign-up refuses %s', (description, changes) =>
    expectErrorCode(signUp({ email: createEmail(), ...changes }), 'invalid_request'),
  );

  test('a request without a token is unauthorized', () =>
    expectErrorCode(context.createClient().getAccount(), 'unauthorized'));

  test('sign-out revokes only its own session', async () => {
    const otherClient = context.createClient((await signIn()).token);

    await context.apiClient.signOut();

    await expectErrorCode(context.apiClient.getAccount(), 'unauthorized');
    expect(await otherClient.getAccount()).toEqual(context.session.account);
  });

  test('the language can be changed', async () => {
    await context.apiClient.updateAccount({ language: 'fr' });
    expect(await context.apiClient.getAccount()).toMatchObject({ language: 'fr' });
  });

  test('a password change replaces every earlier session', async () => {
    const passwords = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD };

    const { token, account } = await context.apiClient.changePassword(passwords);

    await expectErrorCode(context.apiClient.getAccount(), 'unauthorized');
    expect(await context.createClient(token).getAccount()).toEqual(account);
  });

  test('a password change needs the current password', async () => {
    const passwords = { currentPassword: 'wrong password', newPassword: NEW_PASSWORD };
    await expectErrorCode(context.apiClient.changePassword(passwords), 'wrong_password');
  });

  test('a mailed code resets the password once', async () => {
    const { email } = context.credentials;
    await context.waitForCode(1);
    await context.createClient().requestPasswordReset({ email });
    const reset = { email, code: await context.waitForCode(2), newPassword: NEW_PASSWORD };

    await context.createClient().confirmPasswordReset(reset);

    expect(await signIn({ password: NEW_PASSWORD })).toMatchObject({ account: { email } });
    await expectErrorCode(context.createClient().confirmPasswordReset(reset), 'invalid_code');
  });

  test('a reset request for an unknown address succeeds', async () => {
    const request = context.createClient().requestPasswordReset({ email: createEmail() });
    await expect(request).resolves.toBe('');
  });

  test('a requested code verifies the address', async () => {
    await context.waitForCode(1);
    await context.apiClient.requestEmailVerification();

    const code = await context.waitForCode(2);

    expect(await context.apiClient.confirmEmailVerification({ code })).toMatchObject({
      isEmailVerified: true,
    });
  });

  test('order mail needs a verified address', () =>
    expectErrorCode(context.apiClient.sendOrderMail(buildOrderMail()), 'email_not_verified'));

  test('order mail is sent once for each id', async () => {
    const orderMail = buildOrderMail();
    await verifyEmail();

    await context.apiClient.sendOrderMail(orderMail);
    await context.apiClient.sendOrderMail(orderMail);

    expect(await context.waitForMails(orderMail.to, 1)).toMatchObject([
      { text: expect.stringContaining(orderMail.text) },
    ]);
  });

  test('deleting the account needs its password', () =>
    expectErrorCode(context.apiClient.deleteAccount({ password: 'wrong' }), 'wrong_password'));

  test('a deleted account cannot sign in', async () => {
    await context.apiClient.deleteAccount({ password: PASSWORD });
    await expectErrorCode(signIn(), 'invalid_credentials');
  });
});
