import { addComposition, addItem, addPurchase, addSale, readItem } from '../shopBuilders';
import { MINUTE_MS, setUpInMemoryShop, skipTime, syncDevice } from '../sync/setUpInMemoryShop';
import { saveSettings } from '../../src/db/settingsRepository';
import { TEST_SETTINGS } from '../createTestStore';

const shop = setUpInMemoryShop();

test('from 50, one device sells 20 while another buys 25: both show 55', async () => {
  const seller = await shop.startDevice();
  await seller.store.write((db) => saveSettings(db, TEST_SETTINGS));
  const rose = await addItem(seller.store, { openingStock: 50 });
  const bouquet = await addComposition(seller.store, { lines: [{ itemId: rose.id, qty: 10 }] });
  await syncDevice(seller);
  const buyer = await shop.startOfflineDevice();
  seller.network.setOnline(false);
  skipTime(MINUTE_MS);

  await addSale(seller.store, { compositionId: bouquet.id, qty: 2 });
  await addPurchase(buyer.store, { lines: [{ itemId: rose.id, unitsPerPack: 25 }] });
  for (const device of [seller, buyer, seller]) await syncDevice(device);

  expect((await readItem(seller.store, rose)).stockQty).toBe(55);
  expect((await readItem(buyer.store, rose)).stockQty).toBe(55);
});
