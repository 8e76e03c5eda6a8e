import { screen, within } from '@testing-library/react-native';
import {
  addWedding,
  doubleRosePrice,
  listSavedRecords,
  readEvent,
} from '../../../test/eventBuilders';
import { grantPremium } from '../../../test/grantPremium';
import { renderApp, runAndSettle } from '../../../test/renderApp';
import { openDialog, pressControl, typeText, waitForRoute } from '../../../test/screenActions';
import { updateRecords } from '../../db/recordStore/saveRecords';

function renderWedding(routeName, fields) {
  return renderApp({
    async seed(store) {
      await grantPremium(store);
      return addWedding(store, fields);
    },
    route: routeName && (({ event }) => ({ name: routeName, params: { id: event.id } })),
  });
}

const readWedding = ({ store, seeded }) => readEvent(store, seeded.event);

function receiveChanges({ store, seeded }, changes) {
  return runAndSettle(() =>
    store.write((db) => updateRecords(db, 'event', [seeded.event.id], changes)),
  );
}

describe('the form', () => {
  test('shows the total as fees and a discount are typed', async () => {
    await renderWedding('EventForm');

    await pressControl('Add a fee');
    await typeText('Description', 'Delivery');
    await typeText('Price before VAT', '20');
    await pressControl('Add');
    await typeText('Discount', '10');

    expect(await screen.findAllByText('€216.00')).toHaveLength(2);
    expect(screen.getByText('VAT 20% on €180.00')).toBeOnTheScreen();
  });

  test('refuses a discount above the subtotal', async () => {
    await renderWedding('EventForm', { discountKind: 'amount' });

    await screen.findByText('Add a fee');
    await typeText('Discount before VAT', '500');
    await pressControl('Save');

    expect(await screen.findByText('Enter 180 or less.')).toBeOnTheScreen();
  });

  test('keeps what another phone changed while it was open', async () => {
    const app = await renderWedding('EventForm');
    await screen.findByText('Add a fee');

    await typeText('Venue', 'Orangery');
    await receiveChanges(app, { client: 'Anna' });
    await pressControl('Save');

    expect(await readWedding(app)).toMatchObject({ venue: 'Orangery', client: 'Anna' });
  });
});

describe('the event screen', () => {
  test('sharing the quote of a draft locks its prices first', async () => {
    const app = await renderWedding('EventDetail');

    await openDialog(/Client quote/);
    await pressControl('Lock and share');

    expect(await readWedding(app)).toMatchObject({ status: 'quoted' });
    expect(app.services.printer.printedDocuments[0].html).toContain('Valid until');
  });

  test('a quote is not booked before the florist confirms', async () => {
    const app = await renderWedding('EventDetail', { status: 'quoted' });

    await openDialog('Mark as booked');
    await pressControl('Not now');

    expect(await readWedding(app)).toMatchObject({ status: 'quoted' });
  });

  test('shows the quoted margin beside today’s', async () => {
    const { store, seeded } = await renderWedding('EventDetail', { status: 'quoted' });

    await runAndSettle(() => doubleRosePrice(store, seeded.rose));

    await screen.findByText('Update prices');
    expect(within(screen.getByTestId('quotedMargin')).getByText('€120.00')).toBeOnTheScreen();
    expect(within(screen.getByTestId('currentMargin')).getByText('€60.00')).toBeOnTheScreen();
  });

  test('a duplicate is saved as a new draft', async () => {
    const { store } = await renderWedding('EventDetail', { status: 'done' });

    await openDialog('More actions');
    await pressControl('Duplicate');
    await pressControl('Save');

    expect(await listSavedRecords(store, 'event')).toContainEqual(
      expect.objectContaining({ name: 'Wedding (copy)', status: 'draft' }),
    );
  });

  test('says so when the event was deleted on another phone', async () => {
    const app = await renderWedding('EventDetail');
    await receiveChanges(app, { deleted: true });
    expect(await screen.findByText(/deleted on another phone/)).toBeOnTheScreen();
  });
});

describe('Home', () => {
  test('lists a booked event', async () => {
    await renderWedding(undefined, { status: 'booked' });
    expect(await screen.findByText(/In 14 days/)).toBeOnTheScreen();
  });

  test('leads to the event whose sales contradict its status', async () => {
    const app = await renderWedding(undefined, { status: 'done' });
    await receiveChanges(app, { status: 'booked' });

    await pressControl('Sort it out');
    await waitForRoute(app, 'EventDetail');
    await pressControl('No, remove its sales');

    expect(await listSavedRecords(app.store, 'sale')).toEqual([]);
  });
});

test('without premium, the list gives way to the paywall', async () => {
  await renderApp({ route: { name: 'Events' } });
  expect(await screen.findByText(/14-day/)).toBeOnTheScreen();
  expect(screen.queryByText('New event')).toBeNull();
});
