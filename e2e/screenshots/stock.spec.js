import { createCredentials, signUp } from '../support/account';
import { expect, test } from '../support/fixtures';
import { completeSetup } from '../support/setup';

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();
const openStock = (page, t) => page.getByRole('tab', { name: t('more:tabs.Stock') }).click();

test('levels, history and count', async ({ openDevice, t, capture }) => {
  const page = await openDevice({ demo: true });
  const goBack = () => pressButton(page, t('common:actions.back'));
  await openStock(page, t);
  await expect(page.getByText(t('stock:levels.negative'))).toBeVisible();
  await capture('levels');

  await pressButton(page, t('stock:search'));
  await page.getByRole('searchbox').fill('zzz');
  await capture('no-results');
  await pressButton(page, t('stock:closeSearch'));

  await pressButton(page, /Red Naomi/);
  await pressButton(page, t('stock:discard.title'));
  await capture('discard');
  await pressButton(page, t('stock:discard.submit', { quantity: '1' }));
  await pressButton(page, t('stock:history.title'));
  await expect(page.getByText(t('stock:history.current'))).toBeVisible();
  await capture('history');
  await pressButton(page, t('stock:adjust.open'));
  await page.getByLabel(t('stock:adjust.quantity.remove')).fill('2');
  await capture('adjust');
  await pressButton(page, t('common:actions.save'));
  await goBack();
  await goBack();

  await page.getByRole('button', { name: t('stock:shortcuts.StockCount'), exact: true }).click();
  const input = page.getByLabel(t('stock:count.input', { name: '' }).trim());
  await expect(input).toBeFocused();
  for (const text of ['28', '52', '7']) {
    await page.keyboard.type(text);
    await expect(input).toHaveValue(text);
    await pressButton(page, t('common:actions.next'));
  }
  await capture('count');
  await goBack();
  await expect(page.getByText(t('stock:count.unfinished', { count: 3 }))).toBeVisible();
  await capture('unfinished-count');
});

test('a new shop', async ({ openDevice, t, capture }) => {
  const page = await openDevice();
  await signUp(page, t, createCredentials());
  await completeSetup(page, t);
  await openStock(page, t);
  await capture('empty');
  await pressButton(page, t('stock:shortcuts.Purchases'));
  await capture('no-purchases');
});
