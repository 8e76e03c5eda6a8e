import { readRecords } from '../../src/db/recordStore/readRecords';
import { updateSale } from '../../src/db/saleRepository';
import { saveSettings } from '../../src/db/settingsRepository';
import { undoImport } from '../../src/db/till/importBatches';
import { startAutomaticLinking } from '../../src/session/startAutomaticLinking';
import { TEST_SETTINGS } from '../createTestStore';
import { addComposition, readItem } from '../shopBuilders';
import { addRoseBouquet, importTillRows, linkToComposition, readSales } from '../tillImports';
import {
  advanceTime,
  MINUTE_MS,
  setUpInMemoryShop,
  skipTime,
  syncDevice,
} from './setUpInMemoryShop';

const shop = setUpInMemoryShop();

let owner, staff, rose, bouquet;
beforeEach(async () => {
  owner = await shop.startDevice();
  await owner.store.write((db) => saveSettings(db, TEST_SETTINGS));
  ({ rose, bouquet } = await addRoseBouquet(owner.store));
  await syncDevice(owner);
  staff = await shop.startOfflineDevice();
  for (const { store, engine } of [owner, staff]) {
    startAutomaticLinking({ store, syncEngine: engine });
  }
  skipTime(MINUTE_MS);
});

async function syncInOrder(...devices) {
  for (const device of devices) {
    await syncDevice(device);
    await advanceTime();
    device.network.setOnline(false);
  }
}

async function readOnlySaleRecord({ store }) {
  const [{ id }] = await readSales(store);
  const [record] = await store.read((db) => readRecords(db, 'sale', [id]));
  return record;
}

test('two devices that import the same two rows offline end with two sales', async () => {
  owner.network.setOnline(false);
  const row = { name: bouquet.name };
  await importTillRows(owner.store, row, row);
  skipTime(MINUTE_MS);
  await importTillRows(staff.store, row, row);

  await syncInOrder(owner, staff, owner);

  for (const { store } of [owner, staff]) {
    expect(await readSales(store)).toHaveLength(2);
    expect((await readItem(store, rose)).stockQty).toBe(-20);
  }
});

test('a sale that arrives unlinked is linked once, 1 ms after its previous timestamp', async () => {
  await linkToComposition(owner.store, bouquet);
  await importTillRows(staff.store, {});
  const { updatedAt } = await readOnlySaleRecord(staff);

  await syncInOrder(staff, owner, staff, owner, staff);

  for (const device of [owner, staff]) {
    expect(await readOnlySaleRecord(device)).toMatchObject({
      updatedAt: updatedAt + 1,
      data: { compositionId: bouquet.id, materialCostHT: 10 },
    });
  }
});

test("a link never beats another device's earlier edit of the sale", async () => {
  const posy = await addComposition(staff.store, { name: 'Posy' });
  await importTillRows(staff.store, {});
  await syncInOrder(staff, owner);
  skipTime(MINUTE_MS);
  const [{ id }] = await readSales(staff.store);
  await staff.store.write((db) => updateSale(db, { id, compositionId: posy.id }));
  skipTime(MINUTE_MS);
  await linkToComposition(owner.store, bouquet);

  await syncInOrder(owner, staff, owner);

  expect(await readSales(owner.store)).toMatchObject([{ compositionId: posy.id }]);
});

test('a link never restores an import that another device undid', async () => {
  const { batchId } = await importTillRows(staff.store, {});
  await syncInOrder(staff, owner);
  skipTime(MINUTE_MS);
  await staff.store.write((db) => undoImport(db, batchId));
  skipTime(MINUTE_MS);
  await linkToComposition(owner.store, bouquet);

  await syncInOrder(owner, staff, owner);

  expect(await readSales(owner.store)).toEqual([]);
});

test('a new product links the sales that bear its name', async () => {
  await importTillRows(owner.store, { name: 'POSY' });

  const posy = await addComposition(owner.store, { name: 'Posy' });
  await advanceTime();

  expect(await readSales(owner.store)).toMatchObject([{ compositionId: posy.id }]);
});
