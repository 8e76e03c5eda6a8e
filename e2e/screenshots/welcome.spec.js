import { createCredentials, submitCredentials } from '../support/account';
import { expect, test } from '../support/fixtures';

test('sign in', async ({ openDevice, t, capture }) => {
  const page = await openDevice();
  await expect(page.getByText(t('auth:tagline'))).toBeVisible();
  await capture('empty');

  await submitCredentials(page, t, createCredentials(), t('auth:welcome.signIn'));
  await expect(page.getByText(t('common:errors.invalid_credentials'))).toBeVisible();
  await capture('wrong-credentials');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: t('auth:welcome.signIn') }).click();
  await expect(page.getByText(t('common:errors.network_unreachable'))).toBeVisible();
  await capture('unreachable');
});

test('create an account', async ({ openDevice, t, capture }) => {
  const page = await openDevice();
  await page.getByRole('button', { name: t('auth:welcome.createAccount') }).click();
  await expect(page.getByText(t('auth:createAccount.heading'))).toBeVisible();
  await capture('create-account');
});

test('reset the password', async ({ openDevice, t, capture }) => {
  const page = await openDevice();
  await page.getByText(t('auth:welcome.forgotPassword')).click();
  await expect(page.getByRole('heading', { name: t('auth:forgotPassword.heading') })).toBeVisible();
  await capture('forgot-password');

  await page.getByRole('textbox', { name: t('auth:fields.email') }).fill('camille@example.com');
  await page.getByRole('button', { name: t('auth:forgotPassword.submit') }).click();
  await expect(page.getByText(t('auth:resetPassword.heading'))).toBeVisible();
  await capture('reset-password');
});
