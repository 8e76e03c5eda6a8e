import { createTestStore } from '../../../test/createTestStore';
import {
  addWedding,
  buildCompositionLine,
  buildFeeLine,
  changeStatus,
  doubleRosePrice,
  editEvent,
  listSavedRecords,
} from '../../../test/eventBuilders';
import { addComposition, readItem } from '../../../test/shopBuilders';
import { parseDate } from '../../domain/calendar';
import { buildQuote } from '../../domain/quote';
import { updateEventPrices } from './eventRepository';
import { loadEventDetail, loadEventList, loadUpcomingEvents } from './loadEvents';

let store;

beforeEach(async () => {
  store = await createTestStore();
});

async function readQuote({ id }) {
  const { event, costing } = await store.read((db) => loadEventDetail(db, id));
  return buildQuote(costing, event);
}

async function addWeddingAndDoublePrice(status) {
  const wedding = await addWedding(store, { status });
  await doubleRosePrice(store, wedding.rose);
  return wedding;
}

const listSales = () => listSavedRecords(store, 'sale');

describe('prices', () => {
  test('a draft follows the catalogue', async () => {
    const { event } = await addWeddingAndDoublePrice('draft');
    expect((await readQuote(event)).totalHT).toBe(360);
  });

  test('a quote keeps its total while today’s margin falls', async () => {
    const { event } = await addWeddingAndDoublePrice('quoted');
    expect(await readQuote(event)).toMatchObject({
      totalHT: 180,
      quotedMargin: { amount: 120 },
      currentMargin: { amount: 60 },
    });
  });

  test('a line added to a quote locks at today’s price', async () => {
    const { event, rose } = await addWeddingAndDoublePrice('quoted');
    const buttonhole = await addComposition(store, { lines: [{ itemId: rose.id, qty: 1 }] });
    const lines = [...event.lines, buildCompositionLine(buttonhole, 1)];

    const savedEvent = await editEvent(store, event, { lines });

    expect(savedEvent.lines.map((line) => line.unitPriceHT)).toEqual([15, 6]);
  });

  test('a form opened before the quote does not undo its locks', async () => {
    const { event: draft, rose } = await addWedding(store);
    await changeStatus(store, draft, 'quoted');
    await doubleRosePrice(store, rose);

    const savedEvent = await editEvent(store, draft, { lines: [{ ...draft.lines[0], qty: 14 }] });

    expect(savedEvent.lines).toMatchObject([{ qty: 14, unitPriceHT: 15 }]);
  });

  test('updating prices locks today’s', async () => {
    const { event } = await addWeddingAndDoublePrice('quoted');
    const savedEvent = await store.write((db) => updateEventPrices(db, event.id));
    expect(savedEvent.lines).toMatchObject([{ unitPriceHT: 30, quotedUnitCostHT: 10 }]);
  });

  test('going back to draft unlocks the prices', async () => {
    const { event } = await addWeddingAndDoublePrice('quoted');
    await changeStatus(store, event, 'draft');
    expect((await readQuote(event)).totalHT).toBe(360);
  });

  test.each([
    [null, '2027-05-10'],
    ['2027-04-01', '2027-05-10'],
    ['2027-04-15', '2027-04-15'],
  ])('a draft valid until %s is quoted until %s', async (validUntil, expectedDate) => {
    const { event } = await addWedding(store, { status: 'quoted', date: '2027-06-12', validUntil });
    expect(event.validUntil).toBe(expectedDate);
  });

  test('by default, a quote is not valid beyond its event', async () => {
    const { event } = await addWedding(store, { status: 'quoted', date: '2027-04-24' });
    expect(event.validUntil).toBe('2027-04-24');
  });

  test('an event with no lines cannot be quoted', async () => {
    await expect(addWedding(store, { status: 'quoted', lines: [] })).rejects.toMatchObject({
      code: 'event_empty',
    });
  });
});

describe('marking an event done', () => {
  test('records a sale at the quoted price', async () => {
    const { event, tableCentre } = await addWeddingAndDoublePrice('booked');
    await changeStatus(store, event, 'done');
    expect(await listSales()).toMatchObject([
      {
        source: 'event',
        eventId: event.id,
        compositionId: tableCentre.id,
        qty: 12,
        totalTTC: 216,
        hasOwnVatRate: true,
        materialCostHT: 120,
      },
    ]);
  });

  test('records a fee after discount, at its own rate and with no material cost', async () => {
    const extraLines = [buildFeeLine({ vatRate: 10 })];
    await addWedding(store, { status: 'done', extraLines, discountValue: 10 });
    expect(await listSales()).toContainEqual(
      expect.objectContaining({
        rawName: 'Delivery',
        totalTTC: 49.5,
        vatRate: 10,
        materialCostHT: 0,
      }),
    );
  });

  test.each([
    ['2027-04-03', '2027-04-03'],
    ['2027-04-24', '2027-04-10'],
  ])('dates the sales of an event of %s on %s', async (date, expectedDate) => {
    await addWedding(store, { status: 'done', date });
    expect(await listSales()).toMatchObject([{ date: expectedDate }]);
  });

  test('deducts the recipes from stock, once', async () => {
    const { event, rose } = await addWedding(store, { status: 'done' });
    await changeStatus(store, event, 'done');
    expect((await readItem(store, rose)).stockQty).toBe(40);
  });

  test('leaves a count that was taken after the event', async () => {
    store.setDeviceTime(parseDate('2027-04-26').getTime());
    const { rose } = await addWedding(store, { status: 'done' });
    expect((await readItem(store, rose)).stockQty).toBe(100);
  });

  test('is reversed by reopening', async () => {
    const { event, rose } = await addWedding(store, { status: 'done' });
    await changeStatus(store, event, 'booked');
    expect(await listSales()).toEqual([]);
    expect((await readItem(store, rose)).stockQty).toBe(100);
  });

  test('follows a later edit of the lines', async () => {
    const { event } = await addWedding(store, { status: 'done', extraLines: [buildFeeLine()] });
    await editEvent(store, event, { lines: [{ ...event.lines[0], qty: 10 }] });
    expect(await listSales()).toMatchObject([{ qty: 10, totalTTC: 180 }]);
  });
});

describe('lists', () => {
  test('only booked events are upcoming, and they have no sales', async () => {
    await addWedding(store, { status: 'quoted' });
    const { event } = await addWedding(store, { status: 'booked' });

    const { bookedEvents } = await store.read(loadUpcomingEvents);

    expect(bookedEvents).toMatchObject([{ id: event.id, totalTTC: 216 }]);
    expect(await listSales()).toEqual([]);
  });

  test('open events come earliest first, and closed ones latest first', async () => {
    await addWedding(store, { date: '2027-06-01' });
    await addWedding(store, { date: '2027-05-01', status: 'booked' });
    await addWedding(store, { date: '2027-01-01', status: 'done' });
    await addWedding(store, { date: '2027-02-01', status: 'cancelled' });

    expect(await store.read(loadEventList)).toMatchObject({
      openEvents: [{ date: '2027-05-01' }, { date: '2027-06-01' }],
      closedEvents: [{ date: '2027-02-01' }, { date: '2027-01-01' }],
    });
  });
});

test('in a currency without cents, the sales of a done event match its quote', async () => {
  store = await createTestStore({ settings: { currency: 'JPY' } });
  await addWedding(store, { status: 'done', discountValue: 7 });

  expect(await listSales()).toMatchObject([{ totalTTC: 200 }]);
  expect((await store.read(loadUpcomingEvents)).conflictingEvents).toEqual([]);
});
