import { createTestStore } from '../../../test/createTestStore';
import { addComposition, addSale } from '../../../test/shopBuilders';
import { deleteSale, saveSaleEntry } from './saveSaleEntry';

let store;
let bouquet;

beforeEach(async () => {
  store = await createTestStore();
  bouquet = await addComposition(store, { vatRate: 10 });
});

const saveEntry = (fields) => store.write((db) => saveSaleEntry(db, fields));

test('a manual sale takes the name and rate of its new composition', async () => {
  const { id } = await saveEntry({ rawName: 'Orchid', vatRate: 5.5, totalTTC: 30 });
  const sale = await saveEntry({ id, compositionId: bouquet.id });
  expect(sale).toMatchObject({ rawName: 'Bouquet', vatRate: 10 });
});

test("an imported sale keeps its till's name and rate when it is linked", async () => {
  const tillFields = { source: 'import', rawName: 'BQT', vatRate: 5.5, hasOwnVatRate: true };
  const { id } = await addSale(store, tillFields);
  expect(await saveEntry({ id, compositionId: bouquet.id })).toMatchObject(tillFields);
});

test("an event's sale cannot be edited", async () => {
  const { id } = await addSale(store, { source: 'event' });
  await expect(saveEntry({ id, qty: 2 })).rejects.toMatchObject({ code: 'event_sale' });
});

test("an event's sale cannot be deleted", async () => {
  const { id } = await addSale(store, { source: 'event' });
  await expect(store.write((db) => deleteSale(db, id))).rejects.toMatchObject({
    code: 'event_sale',
  });
});

test('an edit of a deleted sale is refused', async () => {
  const { id } = await addSale(store, { deleted: true });
  await expect(saveEntry({ id, qty: 2 })).rejects.toMatchObject({ code: 'not_found' });
});
