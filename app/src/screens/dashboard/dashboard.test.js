import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_TIME } from '../../../test/createTestStore';
import { grantPremium } from '../../../test/grantPremium';
import { renderApp, runAndSettle } from '../../../test/renderApp';
import { waitForRoute } from '../../../test/screenActions';
import { addComposition, addFixedCost, addItem, addSale } from '../../../test/shopBuilders';
import { saveSentOrder } from '../../db/orderRepository';

/** Sells 1,500 HT with a material cost of 500, against 3,000 of monthly fixed costs. */
async function seedFreeShop(store, saleFields) {
  const rose = await addItem(store, { seasonMonths: [4], threshold: 20 });
  const bouquet = await addComposition(store, { lines: [{ itemId: rose.id, qty: 10 }] });
  await addFixedCost(store, { amount: 3000 });
  await addSale(store, { compositionId: bouquet.id, qty: 50, totalTTC: 1800, ...saleFields });
}

function renderPremiumShop(saleFields, options) {
  async function seed(store) {
    await grantPremium(store);
    await seedFreeShop(store, saleFields);
  }
  return renderApp({ seed, ...options });
}

async function pressText(text) {
  await fireEvent.press(await screen.findByText(text));
  await runAndSettle(() => {});
}

async function findGauge() {
  return screen.findByRole('button', { name: /covered/ });
}

test('acceptance 7: a margin of 1,000 on day 10 covers 33 %, projects 3,000 and breaks even on day 30', async () => {
  await renderPremiumShop();

  expect(await findGauge()).toHaveTextContent('33%coveredBreak-even30 AprAt this pace€3,000');
  expect(screen.getByText('€1,000 margin of €3,000 fixed costs')).toBeOnTheScreen();
});

test('acceptance 10: a tap on the gauge opens the Paywall once the trial has ended', async () => {
  async function seed(store) {
    await grantPremium(store, { trialEndsAt: TEST_TIME - 1, expiresAt: null });
    await seedFreeShop(store);
  }
  const { navigation } = await renderApp({ seed });

  await pressText('When do you break even?');

  expect(navigation.getCurrentRoute().name).toBe('Paywall');
  expect(screen.getByText(/^Your free trial has ended/)).toBeOnTheScreen();
});

test('starting the trial from the locked gauge returns to the running gauge', async () => {
  await renderApp({ seed: seedFreeShop });

  await pressText('When do you break even?');
  await pressText('Start my 14-day free trial');

  expect(await findGauge()).toHaveTextContent(/33%/);
});

test('a free user with no fixed costs sees both the lock and the link to add them', async () => {
  await renderApp();

  expect(await screen.findByText('When do you break even?')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add your fixed costs' })).toBeOnTheScreen();
});

test.each([
  ['out of reach', { totalTTC: 1200 }, /Break-evenNot reached this period/],
  ['reached', { totalTTC: 6000, date: '2027-04-06' }, /Broke even on6 Apr/],
  ['without sales', { date: '2027-03-06' }, /Break-even—/],
])('the gauge shows a break-even %s', async (_name, saleFields, expectedText) => {
  await renderPremiumShop(saleFields);

  expect(await findGauge()).toHaveTextContent(expectedText);
});

test('the gauge says up to which date sales are recorded', async () => {
  await renderPremiumShop({ date: '2027-04-04' });

  expect(await screen.findByText('Sales recorded up to 4 Apr')).toBeOnTheScreen();
});

test('the week takes its share of the fixed costs', async () => {
  await renderPremiumShop();

  await pressText('Week');

  expect(await screen.findByText('€1,000 margin of €692 fixed costs')).toBeOnTheScreen();
});

test('an earlier month shows its outcome instead of a projection', async () => {
  await renderPremiumShop({ date: '2027-03-06' });

  await pressText('April');
  await pressText('March');

  expect(await findGauge()).toHaveTextContent(/33%.*Short by€2,000/);
});

test('Home moves to the new month on return to the foreground', async () => {
  const { services } = await renderPremiumShop();

  services.clock.setTime(new Date(2027, 4, 1, 8).getTime());
  await runAndSettle(() => services.lifecycle.emitForeground());

  expect(await screen.findByText('May')).toBeOnTheScreen();
  expect(await screen.findByText('No sales recorded in this period')).toBeOnTheScreen();
});

test('Home names the share of sales whose cost is estimated', async () => {
  const { store } = await renderPremiumShop();

  await runAndSettle(() => addSale(store, { rawName: 'Plant', totalTTC: 600 }));

  expect(await screen.findByText('Cost estimated on 25% of sales: link them')).toBeOnTheScreen();
});

test('a free user opens the net in pocket line by line', async () => {
  await renderApp({ seed: seedFreeShop });

  await pressText('Net in pocket');

  for (const amount of ['€1,500.00', '−€500.00', '€1,000.00', '−€3,000.00']) {
    expect(await screen.findByText(amount)).toBeOnTheScreen();
  }
});

test('Home shows low stock and the composition to promote', async () => {
  await renderApp({ seed: seedFreeShop });

  expect(await screen.findByText('1 item')).toBeOnTheScreen();
  expect(screen.getByText('Uses Rose · earns €20.00')).toBeOnTheScreen();
});

test.each([
  ['manual', 'SalesHistory'],
  ['import', 'TillLinking'],
])('the estimated share of a %s sale opens %s', async (source, routeName) => {
  const app = await renderPremiumShop({ compositionId: null, rawName: 'Orchid', source });
  await screen.findByText(/link them/);
  await runAndSettle(() => {});

  await pressText(/link them/);

  await waitForRoute(app, routeName);
});

test('low stock that is on the way opens the orders, without premium', async () => {
  async function seed(store) {
    const { id: itemId } = await addItem(store, { threshold: 5, targetLevel: 20 });
    await store.write((db) => saveSentOrder(db, { lines: [{ itemId, qty: 20 }] }));
  }
  const app = await renderApp({ seed });

  await pressText('On the way');

  await waitForRoute(app, 'OrderHistory');
});

test('the first steps can be hidden', async () => {
  await renderApp({ seed: addItem });
  await screen.findByText('1 of 4');

  await pressText('Hide');

  expect(screen.queryByText('First steps')).toBeNull();
});
