import { expect, test } from '../support/fixtures';

test('accounting export', async ({ openDevice, t, capture }) => {
  const page = await openDevice({ demo: true });
  const press = (name) => page.getByRole('button', { name }).first().click();

  await page.getByRole('tab', { name: t('more:tabs.More') }).click({ timeout: 90_000 });
  await press(t('more:menu.Exports.title'));
  await expect(page.getByText(t('exports:file'))).toBeVisible();
  await capture('totals');

  await page.getByRole('radio', { name: t('exports:forms.journal.description') }).click();
  await page.getByText(t('exports:dialects.comma')).scrollIntoViewIfNeeded();
  await capture('journal');
  await press(t('exports:codes.open'));
  await capture('account-codes');
});
