import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, runAndSettle } from '../../../test/renderApp';
import { openDialog, pressControl, typeText, waitForRoute } from '../../../test/screenActions';
import {
  addComposition,
  addItem,
  addPurchase,
  addSupplier,
  readItem,
} from '../../../test/shopBuilders';
import { getComposition } from '../../db/compositionRepository';
import { listOrdersByStatus, saveSentOrder } from '../../db/orderRepository';
import { getPurchase } from '../../db/purchaseRepository';
import { listPurchases } from '../../db/purchases/listPurchases';

const ABSENT_IMAGE = {
  scanImagePath: '/media/00000000-0000-4000-8000-000000000000',
  scanPageCount: 1,
};

/** A shop with 50 roses, bought at 25.00 for 25. `seedMore` returns the params of `routeName`. */
async function renderShop(routeName, seedMore) {
  const app = await renderApp({
    async seed(store) {
      const rose = await addItem(store, { unitsPerPack: 25, packPrice: 25, openingStock: 50 });
      const { id: supplierId } = await addSupplier(store);
      return { rose, params: await seedMore?.(store, { rose, supplierId }) };
    },
    route: ({ params }) => ({ name: routeName, params }),
  });
  const readStock = async () => (await readItem(app.store, app.seeded.rose)).stockQty;
  async function readPurchase() {
    const { purchases } = await app.store.read((db) => listPurchases(db, 1));
    return app.store.read((db) => getPurchase(db, purchases[0].id));
  }
  return { ...app, readStock, readPurchase };
}

function seedPurchase(fields) {
  return async (store, { rose, supplierId }) => {
    const lines = [{ itemId: rose.id, unitsPerPack: 25, unitPriceHT: 25 }];
    return { id: (await addPurchase(store, { supplierId, lines, ...fields })).id };
  };
}

async function seedOrder(store, { rose, supplierId }) {
  const lines = [{ itemId: rose.id, qty: 75 }];
  return { orderId: (await store.write((db) => saveSentOrder(db, { supplierId, lines }))).id };
}

async function openNewLine() {
  await pressControl('Add flowers or supplies');
  await fireEvent.press(await screen.findByText('Rose'));
}

async function addLine(label, text) {
  await openNewLine();
  await typeText(label, text);
  await pressControl('Add');
  await pressControl('Done');
}

describe('a new purchase', () => {
  test('shows typed stems as bunches, at the last price', async () => {
    await renderShop('PurchaseForm');
    await openNewLine();
    await typeText('Stems', '75');
    expect(screen.getByLabelText('Bunches')).toHaveDisplayValue('3');
    expect(screen.getByLabelText('Price per bunch')).toHaveDisplayValue('25.00');
  });

  test('75 stems of a 25-stem pack add 75, and no price impact is shown', async () => {
    const app = await renderShop('PurchaseForm');
    await addLine('Stems', '75');
    await pressControl('Confirm purchase');
    await waitForRoute(app, 'Home');
    expect(await app.readStock()).toBe(125);
  });

  test('a surcharge enters the total of a draft, which adds no stock', async () => {
    const { readStock, readPurchase } = await renderShop('PurchaseForm');
    await addLine('Bunches', '2');
    await pressControl('Add delivery or another charge');
    await typeText('Amount', '12,50');
    await pressControl('Add');
    await pressControl('Save as draft');
    expect(await readPurchase()).toMatchObject({ status: 'draft', totalHT: 62.5 });
    expect(await readStock()).toBe(50);
  });

  test('a price that changes more than threefold is not saved until it is confirmed', async () => {
    const { readStock } = await renderShop('PurchaseForm');
    await addLine('Price per stem', '25');
    await openDialog('Confirm purchase');
    await pressControl('Let me check');
    expect(await readStock()).toBe(50);

    await openDialog('Confirm purchase');
    await pressControl('Yes, save');
    expect(await readStock()).toBe(75);
  });

  test('warns that the supplier’s invoice number was already entered', async () => {
    await renderShop('PurchaseForm', async (store, shop) => {
      await seedPurchase({ invoiceNumber: 'FA-12' })(store, shop);
      return seedOrder(store, shop);
    });
    await runAndSettle(() => typeText('Invoice number', 'fa-12'));
    expect(await screen.findByText(/already on a purchase/)).toBeOnTheScreen();
  });

  test('uploads the scan that it attaches', async () => {
    const app = await renderShop('Purchases');
    const scanImage = await app.syncEngine.images.savePages(['file:///invoice.jpg']);
    await app.navigate('PurchaseForm', { scanImage });
    await pressControl('Save as draft');
    await runAndSettle(() => app.syncEngine.syncNow());
    await app.services.imageStore.removeAccountImages(app.sessionManager.getState().account.id);

    const { scanImagePath } = await app.readPurchase();
    await expect(app.syncEngine.images.getPageUri(scanImagePath, 1)).resolves.toMatch(/^data:/);
  });
});

test.each([
  ['Already counted', 50],
  ['Add to stock', 75],
])('a purchase dated before a count, answered "%s", leaves %d', async (answer, expectedQty) => {
  const seedDraft = seedPurchase({ status: 'draft', date: '2027-04-08' });
  const { readStock } = await renderShop('PurchaseForm', seedDraft);
  await openDialog('Confirm purchase');
  await pressControl(new RegExp(answer));
  expect(await readStock()).toBe(expectedQty);
});

describe('a purchase from an order', () => {
  test('has the order’s lines and receives it', async () => {
    const { store, readStock } = await renderShop('PurchaseForm', seedOrder);
    await pressControl('Confirm purchase');
    expect(await readStock()).toBe(125);
    expect(await store.read((db) => listOrdersByStatus(db, 'received'))).toHaveLength(1);
  });

  test('leaves it open when the user says so', async () => {
    const { store } = await renderShop('PurchaseForm', seedOrder);
    await pressControl(/Mark the order received/, 'switch');
    await pressControl('Confirm purchase');
    expect(await store.read((db) => listOrdersByStatus(db, 'sent'))).toHaveLength(1);
  });
});

describe('a saved purchase', () => {
  test('an edited quantity corrects the stock', async () => {
    const { readStock } = await renderShop('PurchaseForm', seedPurchase());
    await pressControl(/Rose/);
    await typeText('Bunches', '2');
    await pressControl('Done');
    await pressControl('Save');
    expect(await readStock()).toBe(100);
  });

  test('its deletion can be undone', async () => {
    const { readStock } = await renderShop('PurchaseDetail', seedPurchase());
    await openDialog('More actions');
    await pressControl('Delete purchase');
    expect(await readStock()).toBe(50);

    await pressControl('Undo');
    expect(await readStock()).toBe(75);
  });

  test('opens each page of its photo', async () => {
    const app = await renderShop('Purchases');
    const scanImage = await app.syncEngine.images.savePages(['file:///1.jpg', 'file:///2.jpg']);
    const { id } = await runAndSettle(() => addPurchase(app.store, { lines: [], ...scanImage }));
    await app.navigate('PurchaseDetail', { id });
    await pressControl(/2 pages/);
    await fireEvent.press(screen.getByText('Page 2'));

    const uri = await app.syncEngine.images.getPageUri(scanImage.scanImagePath, 2);
    expect(screen.getAllByLabelText('Page 2').at(-1)).toHaveProp('source', { uri });
  });

  test('says that its photo is not uploaded yet', async () => {
    await renderShop('PurchaseDetail', seedPurchase(ABSENT_IMAGE));
    expect(await screen.findByText(/hasn’t sent it yet/)).toBeOnTheScreen();
  });
});

test('the price impact offers a rounded price in one tap, with Undo', async () => {
  let bouquet;
  const { store } = await renderShop('PurchaseForm', async (seededStore, { rose }) => {
    const lines = [{ itemId: rose.id, qty: 10 }];
    bouquet = await addComposition(seededStore, { lines, priceOverrideHT: 25 });
  });
  const readOverride = async () =>
    (await store.read((db) => getComposition(db, bouquet.id))).priceOverrideHT;
  await addLine('Price per stem', '1,19');
  await pressControl('Confirm purchase');

  await pressControl('Change Bouquet to €36.00');
  expect(await readOverride()).toBe(30);
  expect(screen.queryByRole('button', { name: /^Change Bouquet/ })).toBeNull();

  await pressControl('Undo');
  expect(await readOverride()).toBe(25);
});
