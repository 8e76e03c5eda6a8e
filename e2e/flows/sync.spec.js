import { signIn, signUp } from '../support/account';
import { expect, test } from '../support/fixtures';
import { completeSetup } from '../support/setup';

async function openCatalogue(page, t) {
  await page.getByRole('tab', { name: t('more:tabs.Stock') }).click();
  await page.getByRole('button', { name: t('stock:shortcuts.Catalogue'), exact: true }).click();
  await expect(page.getByText(t('catalogue:empty.title')).last()).toBeVisible();
}

test('acceptance 11: an item added offline on A appears on B once A reconnects', async ({
  openDevice,
  t,
}) => {
  const phoneA = await openDevice();
  const credentials = await signUp(phoneA, t);
  await completeSetup(phoneA, t);
  await openCatalogue(phoneA, t);
  const phoneB = await openDevice();
  await signIn(phoneB, t, credentials);
  await openCatalogue(phoneB, t);
  const itemOnB = phoneB.getByRole('button', { name: /Peony/ });

  await phoneA.context().setOffline(true);
  await phoneA.getByRole('button', { name: t('catalogue:add') }).click();
  await phoneA.getByRole('textbox', { name: t('catalogue:form.name'), exact: true }).fill('Peony');
  await phoneA.getByRole('button', { name: t('common:actions.save') }).click();
  await expect(phoneA.getByRole('heading', { name: 'Peony' })).toBeVisible();
  await expect(itemOnB).toBeHidden();
  await phoneA.context().setOffline(false);

  await expect(itemOnB).toBeVisible();
});
