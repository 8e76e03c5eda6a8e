import { seedDemoShop } from '../dev/demo/seedDemoShop';
import { loadUpcomingEvents } from '../src/db/events/loadEvents';
import { listItems } from '../src/db/itemRepository';
import { getLastSaleDate } from '../src/db/salesTotalsRepository';
import { isLowStock } from '../src/domain/stock';
import { createTestStore } from './createTestStore';

let store;

beforeAll(async () => {
  store = await createTestStore({ settings: null });
  await seedDemoShop(store);
});

test('the demo shop has sales up to today', async () => {
  expect(await store.read(getLastSaleDate)).toBe('2027-04-10');
});

test('the demo shop has items to reorder', async () => {
  const items = await store.read(listItems);
  expect(items.filter(isLowStock)).toHaveLength(3);
});

test('the demo shop has a booked wedding', async () => {
  const { bookedEvents } = await store.read(loadUpcomingEvents);
  expect(bookedEvents).toMatchObject([{ name: 'Camille and Hugo’s wedding', date: '2027-04-24' }]);
});
