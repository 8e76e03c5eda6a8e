import { getTaxName } from '../../app/src/constants/countries';
import { expect, test } from '../support/fixtures';

test('More and Settings', async ({ openDevice, t, capture, language }) => {
  const page = await openDevice({ demo: true });
  const press = (name) => page.getByRole('button', { name }).first().click();
  const openSection = (name) =>
    press(t(`settings:sections.${name}.title`, { tax: getTaxName('FR', language) }));

  await page.getByRole('tab', { name: t('more:tabs.More') }).click({ timeout: 90_000 });
  await expect(page.getByText(t('more:sync.upToDate'))).toBeVisible();
  await capture('more');
  await press(t('more:menu.Settings.title'));
  await capture('list');
  await press(t('settings:language'));
  await capture('language');
  await press(t('common:actions.close'));
  await page.getByText(/^Marguerite \d/).scrollIntoViewIfNeeded();
  await capture('list-end');

  for (const name of ['pricing', 'labour', 'contributions', 'gauge']) {
    await openSection(name);
    await capture(name);
    await press(t('common:actions.back'));
  }

  await openSection('categoryPricing');
  await page.getByRole('switch').click();
  await page.getByRole('textbox', { name: t('common:categories.flower') }).fill('3.5');
  await page.getByRole('textbox', { name: t('settings:categoryPricing.designFee') }).fill('25');
  await capture('category-pricing');
  await press(t('common:actions.save'));

  await openSection('tax');
  await press(t('setup:country.currency'));
  await page.getByLabel(t('common:actions.search')).fill('CHF');
  await press(/^CHF · /);
  await capture('tax-new-currency');
});
