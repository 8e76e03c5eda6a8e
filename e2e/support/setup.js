import { expect } from '@playwright/test';

const STEP_COUNT = 6;

/** Accepts every suggestion of Setup (the device's region, coefficient 2.5), and waits for Home. */
export async function completeSetup(page, t) {
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await expect(page.getByText(t('setup:progress', { step, total: STEP_COUNT }))).toBeVisible();
    const name = t(step < STEP_COUNT ? 'common:actions.continue' : 'setup:finish');
    await page.getByRole('button', { name }).click();
  }
  await expect(page.getByRole('tab', { name: t('more:tabs.Home') })).toBeVisible();
}
