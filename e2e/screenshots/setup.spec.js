import { signUp } from '../support/account';
import { expect, test } from '../support/fixtures';

test('every step', async ({ openDevice, t, capture }) => {
  const page = await openDevice();
  const continueButton = page.getByRole('button', { name: t('common:actions.continue') });
  await signUp(page, t);
  await expect(continueButton).toBeVisible();
  await capture('1-shop');

  await page.getByRole('button', { name: t('setup:country.label') }).click();
  await capture('1-countries');
  await page.getByLabel(t('common:actions.search')).fill('France');
  await page.getByRole('button', { name: 'France', exact: true }).last().click();

  await continueButton.click();
  await capture('2-tax');
  await continueButton.click();
  await capture('3-pricing');
  await page.getByLabel(t('setup:pricing.coefficient.label')).fill('0.5');
  await continueButton.click();
  await capture('3-pricing-invalid');
  await page.getByLabel(t('setup:pricing.coefficient.label')).fill('3');
  await continueButton.click();
  await page.getByLabel(t('setup:labour.label')).fill('18');
  await capture('4-labour');
  await continueButton.click();
  await capture('5-contributions');
  await continueButton.click();
  await capture('6-gauge');
});
