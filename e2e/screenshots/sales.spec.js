import { signUp } from '../support/account';
import { expect, test } from '../support/fixtures';
import { completeSetup } from '../support/setup';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const openTab = (page, t, name) => page.getByRole('tab', { name: t(`more:tabs.${name}`) }).click();
const pressRow = (page, name) => page.getByRole('button', { name }).first().click();

test('a shop with sales', async ({ openDevice, t, capture }) => {
  const page = await openDevice({ demo: true });
  const goBack = () => pressButton(page, t('common:actions.back'));
  await openTab(page, t, 'Sales');
  await expect(page.getByText(t('sales:tiles.title'))).toBeVisible();
  await capture('tab');

  await pressButton(page, t('sales:history.open'));
  await page.getByText(t('sales:tags.oneOff'), { exact: true }).scrollIntoViewIfNeeded();
  await capture('history');
  await pressRow(page, t('sales:tags.unlinked'));
  await capture('edit-imported');
  await goBack();
  await pressRow(page, t('sales:tags.refund'));
  await capture('edit-refund');
  await goBack();
  await goBack();

  await pressButton(page, t('sales:tiles.otherSale'));
  await pressButton(page, t('sales:form.recordSale'));
  await capture('entry-errors');
  await pressButton(page, t('sales:form.composition'));
  await capture('picker');
  await page.getByRole('dialog').getByRole('button', { name: /roses/ }).click();
  await capture('entry');
  await pressButton(page, t('sales:form.recordSale'));

  await pressRow(page, t('sales:tiles.sell').split(' ')[0]);
  await capture('sold');
  await page.getByText(t('sales:tiles.title')).hover();
  await page.mouse.wheel(0, 400);
  await capture('today');

  await openTab(page, t, 'More');
  await pressRow(page, t('settings:title'));
  await pressRow(page, t('sales:recalculate.title'));
  await expect(page.getByText(t('sales:materialCost'))).toBeVisible();
  await capture('recalculate');
  await goBack();
  await goBack();
  await pressRow(page, t('fixedCosts:title'));
  await capture('fixed-costs');
  await pressRow(page, t('fixedCosts:presets.insurance.label'));
  await capture('fixed-cost-form');
});

test('a new shop', async ({ openDevice, t, capture }) => {
  const page = await openDevice();
  await signUp(page, t);
  await completeSetup(page, t);
  await openTab(page, t, 'Sales');
  await capture('tab-empty');
  await pressButton(page, t('sales:history.open'));
  await capture('history-empty');
  await pressButton(page, t('common:actions.back'));

  await openTab(page, t, 'More');
  await pressRow(page, t('fixedCosts:title'));
  await capture('fixed-costs-empty');
  await pressButton(page, t('fixedCosts:empty.action'));
  await page.getByRole('textbox', { name: t('fixedCosts:form.amount') }).fill('1400');
  await pressButton(page, t('common:actions.continue'));
  await expect(page.getByText(t('fixedCosts:presets.wages.hint'))).toBeVisible();
  await capture('assistant');
});
