import { expect, test } from '../support/fixtures';

test('a lapsed subscription locks the gauge until a plan is bought', async ({ openDevice, t }) => {
  const page = await openDevice({ demo: true, query: { devPanel: '1' } });
  const gauge = page.getByRole('button', { name: t('dashboard:gauge.covered') });
  await expect(gauge).toBeVisible();

  await page.getByRole('button', { name: 'Developer panel' }).click();
  await page.getByRole('button', { name: 'Subscription expired' }).click();
  await page.getByRole('button', { name: t('dashboard:gauge.locked.title') }).click();
  await expect(page.getByText(t('premium:status.expired'))).toBeVisible();
  await page.getByRole('button', { name: /^Subscribe for/ }).click();

  await expect(gauge).toBeVisible();
});
