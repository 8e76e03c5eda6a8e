import { DEMO_COMPOSITIONS } from '../../app/dev/demo/demoData';
import { signUp } from '../support/account';
import { pressLastButton } from '../support/controls';
import { test } from '../support/fixtures';
import { completeSetup } from '../support/setup';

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

  await pressLastButton(page, getName('winterBlush'));
  await page.getByTestId('price-figures').waitFor();
  await capture('editor');
  await page.getByRole('switch', { name: t('compositions:ownPrice.title') }).click();
  await scrollTo(page.getByText(t('compositions:figures.labour'), { exact: true }));
  await capture('own-price');
  await scrollTo(page.getByText(t('compositions:editor.kind'), { exact: true }));
  await capture('breakdown');
  await pressLastButton(page, t('common:actions.more'));
  await capture('menu');
  await pressLastButton(page, t('common:actions.exportPdf'));
  await capture('export');
  await pressLastButton(page, t('common:actions.close'));

  await pressLastButton(page, t('compositions:editor.addLines'));
  await page.getByRole('dialog').getByRole('searchbox').fill(getName('winterBlush'));
  await pressLastButton(page, getName('winterBlush'));
  await pressLastButton(page, t('common:actions.done'));
  await scrollTo(page.getByText(getName('wrap')).last());
  await capture('cycle');
  await pressLastButton(page, t('common:actions.back'));
  await pressLastButton(page, t('common:unsavedChanges.discard'));

  await page.getByRole('searchbox').fill(getName('wrap'));
  await pressLastButton(page, getName('wrap'));
  await scrollTo(page.getByRole('heading', { name: t('compositions:editor.usedIn') }));
  await capture('base');
  await pressLastButton(page, t('common:actions.more'));
  await pressLastButton(page, t('common:actions.delete'));
  await page.getByRole('searchbox').fill('cactus');
  await capture('deleted-and-no-results');
});

test('a counter bouquet', async ({ openDevice, t, capture }) => {
  const page = await openCompositions(openDevice, t);
  await pressLastButton(page, t('compositions:list.add'));
  await capture('new');

  await page.getByRole('switch', { name: t('compositions:budget.title') }).click();
  await page.getByLabel(t('compositions:budget.amount')).fill('45');
  await pressLastButton(page, t('compositions:editor.addLines'));
  for (const name of [/^An[eé]mone/, /^Eucalyptus/]) {
    await page.getByRole('dialog').getByRole('button', { name }).first().click();
    await page.locator('input:focus').fill('5');
  }
  await capture('picker');
  await pressLastButton(page, t('common:actions.done'));
  await scrollTo(page.getByText(t('compositions:editor.name'), { exact: true }));
  await capture('budget');
  await pressLastButton(page, t('compositions:sale.sellNow'));
  await capture('sell-now');
});

test('a new shop', async ({ openDevice, t, capture }) => {
  const page = await openDevice();
  await signUp(page, t);
  await completeSetup(page, t);
  await page.getByRole('tab', { name: t('more:tabs.Compositions') }).click();
  await page.getByText(t('compositions:list.emptyTitle')).waitFor();
  await capture('empty');

  await pressLastButton(page, t('compositions:list.add'));
  await pressLastButton(page, t('compositions:editor.addLines'));
  await pressLastButton(page, t('catalogue:starter.addWhole'));
  await pressLastButton(page, /^Alstroemeria/);
  await pressLastButton(page, /^Amaryllis/);
  await pressLastButton(page, t('common:actions.done'));
  await capture('estimates');
  await pressLastButton(page, t('compositions:prices.set', { count: 2 }));
  await capture('set-prices');
});
