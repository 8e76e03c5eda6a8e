import { pressLastButton } from '../support/controls';
import {
  doubleRosePrice,
  fillEventDetails,
  fillField,
  findWhiteRoseRow,
  openEvents,
} from '../support/events';
import { expect, test } from '../support/fixtures';

const WEDDING = { name: 'Anna and Tom', client: 'Anna Reed', date: '2099-06-13' };
const TABLE_CENTRE = 'White table centre';

const openTab = (page, t, name) => page.getByRole('tab', { name: t(`more:tabs.${name}`) }).click();

async function readAmount(locator) {
  const [amount] = (await locator.innerText()).match(/\d[\d,]*\.\d\d/);
  return Number(amount.replaceAll(',', ''));
}

function readTotal(page) {
  return readAmount(page.getByTestId('event-hero'));
}

async function readCoveredPct(page, t) {
  const gauge = page.getByRole('button', { name: t('dashboard:gauge.covered') });
  return parseInt(await gauge.innerText(), 10);
}

async function goBack(page, t, screenCount) {
  for (let index = 0; index < screenCount; index += 1)
    await pressLastButton(page, t('common:actions.back'));
}

async function quoteWedding(page, t) {
  await openEvents(page, t);
  await pressLastButton(page, t('events:list.add'));
  await fillEventDetails(page, t, WEDDING);
  await pressLastButton(page, t('events:form.addCompositions'));
  await pressLastButton(page, new RegExp(`^${TABLE_CENTRE}`));
  await fillField(page, t('events:line.quantity', { name: TABLE_CENTRE }), '12');
  await pressLastButton(page, t('common:actions.done'));
  await pressLastButton(page, t('common:actions.save'));
  await pressLastButton(page, t('events:transitions.quote.action'));
  await expect(page.getByTestId('quotedMargin')).toBeVisible();
}

async function orderFlowers(page, t) {
  await pressLastButton(page, t('events:shopping.title'));
  await pressLastButton(page, t('events:order.notAdded.action'));
  await pressLastButton(page, t('events:order.added.action'));
  const name = t('orders:line.eventQuantity', { name: 'Rose Avalanche', eventName: WEDDING.name });
  await expect(page.getByRole('textbox', { name })).toHaveValue('4');
}

test('a florist quotes a wedding, orders its flowers and marks it done', async ({
  openDevice,
  t,
}) => {
  const page = await openDevice({ demo: true, viewport: { width: 390, height: 1400 } });
  const initialCoveredPct = await readCoveredPct(page, t);

  await quoteWedding(page, t);
  const quotedTotal = await readTotal(page);
  const quotedMargin = await readAmount(page.getByTestId('quotedMargin'));
  await goBack(page, t, 2);

  await doubleRosePrice(page, t);
  await expect(await findWhiteRoseRow(page)).toContainText('48');
  await openEvents(page, t);
  await pressLastButton(page, WEDDING.name);
  await expect(page.getByRole('button', { name: t('events:updatePrices.action') })).toBeVisible();
  expect(await readTotal(page)).toBe(quotedTotal);
  expect(await readAmount(page.getByTestId('quotedMargin'))).toBe(quotedMargin);
  expect(await readAmount(page.getByTestId('currentMargin'))).toBeLessThan(quotedMargin);

  await pressLastButton(page, t('events:transitions.book.action'));
  await pressLastButton(page, t('events:transitions.book.confirm'));
  await orderFlowers(page, t);
  await goBack(page, t, 4);
  await openTab(page, t, 'Home');
  await expect(page.getByRole('button', { name: WEDDING.name })).toBeVisible();
  expect(await readCoveredPct(page, t)).toBe(initialCoveredPct);

  await pressLastButton(page, WEDDING.name);
  await pressLastButton(page, t('events:transitions.complete.action'));
  await pressLastButton(page, t('events:transitions.complete.confirm'));
  await expect(page.getByText(t('events:detail.recorded'))).toBeVisible();
  await goBack(page, t, 1);
  await expect.poll(() => readCoveredPct(page, t)).toBeGreaterThan(initialCoveredPct);
  await openTab(page, t, 'Stock');
  await expect(await findWhiteRoseRow(page)).toContainText(/[-−]12/);
});
