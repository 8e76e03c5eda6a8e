import { createShopActions } from '../support/createShopActions';
import { expect, test } from '../support/fixtures';
import { startTapCounter } from '../support/startTapCounter';

const MAX_TAP_COUNT = 5;
const ROSE = 'Rose Red Naomi';
const SUPPLIER_EMAIL = 'orders@valcourbe.example';

async function countItems({ openTab, press, fill }, t, quantitiesByName) {
  await openTab('Stock');
  await press(t('stock:shortcuts.StockCount'));
  const entries = Object.entries(quantitiesByName);
  for (const [name, qty] of entries) {
    await press(new RegExp(`^${name} Expected`));
    await fill(t('stock:count.input', { name }), String(qty));
  }
  await press(t('stock:count.save', { count: entries.length }));
}

async function expectRoseStock({ openTab, getButton }, qty) {
  await openTab('Stock');
  await expect(getButton(new RegExp(`^${ROSE} .* ${qty} stems`))).toBeVisible();
}

async function readGaugeMargin(page, { openTab }) {
  await openTab('Home');
  const summary = await page.getByText(/margin of .* fixed costs/).innerText();
  return Number(summary.match(/[\d,]+/)[0].replaceAll(',', ''));
}

async function listOrderMails(page, replyTo) {
  const response = await page.request.get(`${process.env.E2E_API_URL}/dev/mail.json`);
  return (await response.json()).filter((mail) => mail.replyTo?.includes(replyTo));
}

test('a florist’s week: buy, sell, discard, count, order, receive and read the gauge', async ({
  openDevice,
  t,
}) => {
  const page = await openDevice({ demo: true });
  const shop = createShopActions(page, t);
  const { openTab, press, fill } = shop;
  const initialMargin = await readGaugeMargin(page, shop);
  await expectRoseStock(shop, 5);

  await test.step('buy 2 bunches of 20 at 20.00', async () => {
    await press(t('stock:shortcuts.Purchases'));
    await press(t('purchases:manual'));
    await press(t('purchases:form.addLine'));
    await page.getByRole('dialog').getByLabel(t('catalogue:search')).fill(ROSE);
    await press(new RegExp(`^${ROSE}`));
    await fill(/^Bunches/, '2');
    await fill(t('purchases:line.packPrice.stem'), '20');
    await press(t('common:actions.add'));
    await press(t('common:actions.done'));
    await press(t('purchases:form.confirm'));
    await expect(page.getByText(t('purchases:impact.title'))).toBeVisible();
    await press(t('common:actions.done'));
    await press(t('common:actions.back'));
    await expectRoseStock(shop, 45);
  });

  await test.step('sell twelve roses', async () => {
    await openTab('Sales');
    await press(/^Sell Twelve red roses/);
    await expectRoseStock(shop, 33);
  });

  await test.step('discard 3', async () => {
    await press(new RegExp(`^${ROSE} .* stems`));
    await press(t('stock:discard.title'));
    await fill(t('stock:discard.quantity'), '3');
    await press(t('stock:discard.submit', { quantity: '3 stems' }));
    await press(t('common:actions.back'));
    await expectRoseStock(shop, 30);
  });

  await test.step('count 18', async () => {
    await countItems(shop, t, { [ROSE]: 18 });
    await expectRoseStock(shop, 18);
  });

  await test.step('order the 42 missing stems, as 3 bunches', async () => {
    await press(t('stock:shortcuts.OrderForm'));
    await expect(page.getByText('60 stems · 18 in stock')).toBeVisible();
    await press(t('orders:form.markSent'));
    await expect(page.getByText(t('orders:empty.coveredMessage'))).toBeVisible();
  });

  await test.step('receive the order', async () => {
    await press(t('orders:receiveLabel', { name: 'Valcourbe Fleurs' }));
    await press(t('purchases:form.confirm'));
    await expect(page.getByText(t('orders:empty.message'))).toBeVisible();
    await press(t('common:actions.back'));
    await expectRoseStock(shop, 78);
  });

  await test.step('read the gauge', async () => {
    // The sale is 50.00 before tax. Its 12 roses cost 13.33, and its foliage and wrap 1 to 3.
    const getMarginGain = async () => (await readGaugeMargin(page, shop)) - initialMargin;
    await expect.poll(getMarginGain).toBeGreaterThanOrEqual(33);
    expect(await getMarginGain()).toBeLessThanOrEqual(36);
  });
});

test('sharing orders for 3 low items with 2 suppliers takes at most 5 taps from Home', async ({
  openDevice,
  t,
}) => {
  const page = await openDevice({ demo: true });
  const shop = createShopActions(page, t);
  await countItems(shop, t, { Tulip: 100, 'Kraft paper, sheet': 10 });
  await shop.openTab('Home');
  await expect(page.getByText(t('dashboard:lowStock.count', { count: 3 }))).toBeVisible();

  const getTapCount = await startTapCounter(page);
  await shop.press(t('dashboard:lowStock.order'));
  const sundriesOrder = await shop.shareOrder(0, 'text');
  const flowerOrder = await shop.shareOrder(1, 'text');

  expect(await getTapCount()).toBeLessThanOrEqual(MAX_TAP_COUNT);
  expect(sundriesOrder).toContain('- Kraft paper, sheet: 2 packs of 100 (200 pieces)');
  expect(flowerOrder).toContain(
    `- Eucalyptus cinerea: 4 bunches of 10 (40 stems)\n- ${ROSE}: 3 bunches of 20 (60 stems)`,
  );
});

test('an e-mailed order reaches the supplier once, with replies going to the florist', async ({
  openDevice,
  t,
}) => {
  const page = await openDevice({ demo: true });
  const { press, openMailSheet, verifyEmail } = createShopActions(page, t);
  await press(t('dashboard:lowStock.order'));
  await openMailSheet();
  const email = await verifyEmail();
  await openMailSheet();

  async function dropResponse(route) {
    await route.fetch();
    await route.abort();
  }
  await page.route('**/mail/order', dropResponse, { times: 1 });
  await press(t('orders:mail.send'));
  await expect(page.getByText(t('orders:errors.network_unreachable'))).toBeVisible();
  await expect.poll(() => listOrderMails(page, email)).toHaveLength(1);

  await press(t('orders:mail.send'));
  await expect(page.getByText(t('orders:empty.coveredMessage'))).toBeVisible();
  // The server delivers its outbox once a second, so a duplicate would have arrived by then.
  await page.waitForTimeout(2000);
  expect(await listOrderMails(page, email)).toMatchObject([
    {
      to: expect.stringContaining(SUPPLIER_EMAIL),
      subject: 'Order from Les Pétales du Marché',
      text: expect.stringContaining(`- ${ROSE}: 3 bunches of 20 (60 stems)`),
    },
  ]);
});
