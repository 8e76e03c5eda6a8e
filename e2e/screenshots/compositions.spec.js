import { DEMO_COMPOSITIONS } from '../../app/dev/demo/demoData';
import { signUp } from '../support/account';
import { test } from '../support/fixtures';
import { completeSetup } from '../support/setup';

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

function scrollTo(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function openCompositions(openDevice, t) {
  const page = await openDevice({ demo: true });
  await page.getByRole('tab', { name: t('more:tabs.Compositions') }).click();
  await page.getByText(t('compositions:list.sections.product'), { exact: true }).waitFor();
  return page;
}

test('list and saved compositions', async ({ openDevice, t, language, capture }) => {
  const getName = (key) => DEMO_COMPOSITIONS[key].names[language];
  const page = await openCompositions(openDevice, t);
  await capture('list');

  await pressButton(page, getName('winterBlush'));
  await page.getByTestId('price-figures').waitFor();
  await capture('editor');
  await page.getByRole('switch', { name: t('compositions:ownPrice.title') }).click();
  await scrollTo(page.getByText(t('compositions:figures.labour'), { exact: true }));
  await capture('own-price');
  await scrollTo(page.getByText(t('compositions:editor.kind'), { exact: true }));
  await capture('breakdown');
  await pressButton(page, t('common:actions.more'));
  await capture('menu');
  await pressButton(page, t('common:actions.exportPdf'));
  await capture('export');
  await pressButton(page, t('common:actions.close'));

  await pressButton(page, t('compositions:editor.addLines'));
  await page.getByRole('dialog').getByRole('searchbox').fill(getName('winterBlush'));
  await pressButton(page, getName('winterBlush'));
  await pressButton(page, t('common:actions.done'));
  await scrollTo(page.getByText(getName('wrap')).last());
  await capture('cycle');
  await pressButton(page, t('common:actions.back'));
  await pressButton(page, t('common:unsavedChanges.discard'));

  await page.getByRole('searchbox').fill(getName('wrap'));
  await pressButton(page, getName('wrap'));
  await scrollTo(page.getByRole('heading', { name: t('compositions:editor.usedIn') }));
  await capture('base');
  await pressButton(page, t('common:actions.more'));
  await pressButton(page, t('common:actions.delete'));
  await page.getByRole('searchbox').fill('cactus');
  await capture('deleted-and-no-results');
});

test('a counter bouquet', async ({ openDevice, t, capture }) => {
  const page = await openCompositions(openDevice, t);
  await pressButton(page, t('compositions:list.add'));
  await capture('new');

  await page.getByRole('switch', { name: t('compositions:budget.title') }).click();
  await page.getByLabel(t('compositions:budget.amount')).fill('45');
  await pressButton(page, t('compositions:editor.addLines'));
  for (const name of [/^An[eé]mone/, /^Eucalyptus/]) {
    await page.getByRole('dialog').getByRole('button', { name }).first().click();
    await page.locator('input:focus').fill('5');
  }
  await capture('picker');
  await pressButton(page, t('common:actions.done'));
  await scrollTo(page.getByText(t('compositions:editor.name'), { exact: true }));
  await capture('budget');
  await pressButton(page, t('compositions:sale.sellNow'));
  await capture('sell-now');
});

test('a new shop', async ({ openDevice, t, capture }) => {
  const page = await openDevice();
  await signUp(page, t);
  await completeSetup(page, t);
  await page.getByRole('tab', { name: t('more:tabs.Compositions') }).click();
  await page.getByText(t('compositions:list.emptyTitle')).waitFor();
  await capture('empty');

  await pressButton(page, t('compositions:list.add'));
  await pressButton(page, t('compositions:editor.addLines'));
  await pressButton(page, t('catalogue:starter.addWhole'));
  await pressButton(page, /^Alstroemeria/);
  await pressButton(page, /^Amaryllis/);
  await pressButton(page, t('common:actions.done'));
  await capture('estimates');
  await pressButton(page, t('compositions:prices.set', { count: 2 }));
  await capture('set-prices');
});
