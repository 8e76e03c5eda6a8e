import { signUp } from '../support/account';
import { expect, test } from '../support/fixtures';
import { readMailedCode } from '../support/readMailedCode';
import { completeSetup } from '../support/setup';

test('account', async ({ openDevice, t, capture }) => {
  const page = await openDevice();
  const press = (name) => page.getByRole('button', { name }).last().click();
  const fill = (name, text) => page.getByRole('textbox', { name }).fill(text);
  const { email } = await signUp(page, t);
  await completeSetup(page, t);
  await page.getByRole('tab', { name: t('more:tabs.More') }).click();
  await press(email);
  await capture('new');

  await press(email);
  await capture('verify-email');
  await press(t('account:verifyEmail.send'));
  await fill(t('auth:fields.code'), await readMailedCode(page, email));
  await capture('verify-code');
  await press(t('account:verifyEmail.submit'));
  await expect(page.getByText(t('account:verifyEmail.done'))).toBeVisible();
  await capture('verified');
  await press(t('common:actions.done'));

  await press(t('account:changePassword.title'));
  await capture('change-password');
  await press(t('common:actions.back'));

  await press(t('account:deleteAccount.title'));
  await fill(t('account:deleteAccount.password'), 'not-the-password');
  await press(t('account:deleteAccount.submit'));
  await expect(page.getByText(t('common:errors.wrong_password'))).toBeVisible();
  await capture('delete-wrong-password');
  await press(t('common:actions.back'));

  await press(t('account:signOut.action'));
  await capture('sign-out');
  await press(t('common:actions.cancel'));

  await page.context().setOffline(true);
  await press(t('account:contact.title'));
  await fill(t('account:contact.shopName'), 'Au Jardin de Marguerite');
  await fill(t('account:contact.phone'), '04 65 71 20 18');
  await fill(t('account:contact.address'), '12 rue des Lilas\n69004 Lyon');
  await capture('contact-details');
  await press(t('common:actions.save'));

  const download = page.waitForEvent('download');
  await press(t('account:export.title'));
  expect((await download).suggestedFilename()).toMatch(/\.zip$/);
  await capture('export-offline');
  await press(t('account:signOut.action'));
  await capture('sign-out-unsent');
});
