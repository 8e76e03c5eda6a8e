import { signUp } from '../support/account';
import { expect, test } from '../support/fixtures';
import { completeSetup } from '../support/setup';

test('reminders', async ({ openDevice, t, capture }) => {
  const page = await openDevice({ query: { notifications: 'denied' } });
  await signUp(page, t);
  await completeSetup(page, t);
  await page.getByRole('tab', { name: t('more:tabs.More') }).click();
  await page.getByRole('button', { name: t('more:menu.Reminders.title') }).click();
  await capture('off');

  await page.getByRole('switch', { name: t('reminders:lowStock.title') }).click();
  await page.getByRole('switch', { name: t('reminders:mondayImport.title') }).click();
  await expect(page.getByText(t('reminders:blocked.title'))).toBeVisible();
  await capture('denied');
});
