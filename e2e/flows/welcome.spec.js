import { signIn, signUp } from '../support/account';
import { expect, test } from '../support/fixtures';

test('an account created on one device signs in on another', async ({ openDevice, t }) => {
  const credentials = await signUp(await openDevice(), t);
  const secondDevice = await openDevice();

  await signIn(secondDevice, t, { ...credentials, email: credentials.email.toUpperCase() });

  await expect(secondDevice.getByRole('button', { name: t('auth:welcome.signIn') })).toBeHidden();
});
