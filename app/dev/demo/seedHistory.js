import { loadCosting } from '../../src/db/compositionRepository';
import { listItems } from '../../src/db/itemRepository';
import { saveSentOrder } from '../../src/db/orderRepository';
import { savePurchase } from '../../src/db/purchaseRepository';
import { saveRecords } from '../../src/db/recordStore/saveRecords';
import { loadSaleCosting } from '../../src/db/saleCosting';
import { buildUnlinkedSale } from '../../src/db/saleRepository';
import { saveAdjustment, saveCounts } from '../../src/db/stockRepository';
import { parseDate, shiftDate } from '../../src/domain/calendar';
import { addToTotal } from '../../src/domain/collections';
import { countWholePacks } from '../../src/domain/ordering';
import { getLineUnitCount } from '../../src/domain/purchases';
import { roundDown, roundMoney, roundUp } from '../../src/domain/rounding';
import { DEMO_COMPOSITIONS, DEMO_ITEMS } from './demoData';

const WEEK_COUNT = 16;
const MINUTE_MS = 60_000;
const DISCARDED_SHARES = { tulip: 0.18, ranunculus: 0.07, roseRedNaomi: 0.1, anemone: 0.2 };

const isFresh = (item) => item.category === 'flower' || item.category === 'foliage';

/** Returns `db` as it was at `hour` on the day `dayCount` days ago. */
function backdate(db, dayCount, hour) {
  const today = shiftDate(db.today, -dayCount);
  return { ...db, today, now: parseDate(today, hour).getTime() };
}

async function getWeeklyUsage(db, products) {
  const costing = await loadCosting(db);
  const usage = new Map();
  for (const product of products) {
    for (const { item, qty } of costing.priceComposition(product).ingredients) {
      addToTotal(usage, item.id, qty * product.salesPerDay * 7);
    }
  }
  return usage;
}

function buildPurchaseLine(item, weeklyQty, weeksAgo) {
  const { priceTrend } = DEMO_ITEMS[item.catalogueKey];
  const variation = priceTrend === 0 ? 0 : 0.02 * Math.sin(weeksAgo * 2);
  return {
    itemId: item.id,
    qty: countWholePacks(weeklyQty, item.unitsPerPack),
    unitPriceHT: roundMoney(
      (item.price.packPrice / (1 + (priceTrend * weeksAgo) / WEEK_COUNT)) * (1 + variation),
    ),
    unitsPerPack: item.unitsPerPack,
  };
}

async function seedDelivery(db, { supplier, lines, invoiceNumber }) {
  // The purchase receives this order, since it is the supplier's open one.
  await saveSentOrder(db, {
    supplierId: supplier.id,
    lines: lines.map((line) => ({ itemId: line.itemId, qty: getLineUnitCount(line) })),
  });
  const purchase = await savePurchase(db, {
    supplierId: supplier.id,
    status: 'confirmed',
    invoiceNumber,
    surcharges: [{ label: 'Transport', amount: 12 }],
    lines,
  });
  await savePurchase(db, { id: purchase.id, taxAmount: roundMoney(purchase.totalHT * 0.1) });
}

async function seedPurchases(db, { items, usage, suppliers }) {
  for (let weeksAgo = WEEK_COUNT; weeksAgo >= 0; weeksAgo -= 1) {
    const morning = backdate(db, weeksAgo * 7 + 3, 7);
    const buildLines = (entries, weekCount) =>
      entries.map((item) => buildPurchaseLine(item, usage.get(item.id) * weekCount, weeksAgo));
    await seedDelivery(morning, {
      supplier: suppliers.flowers,
      lines: buildLines(items.filter(isFresh), 1.05),
      invoiceNumber: `FA-${412 - weeksAgo}`,
    });
    if (weeksAgo % 4 !== 0) continue;
    await seedDelivery(morning, {
      supplier: suppliers.sundries,
      lines: buildLines(
        items.filter((item) => !isFresh(item)),
        4,
      ),
      invoiceNumber: `D${2080 - weeksAgo}`,
    });
  }
}

async function seedDiscards(db, { items, usage }) {
  for (const item of items.filter((entry) => entry.catalogueKey in DISCARDED_SHARES)) {
    const delta = -roundUp(usage.get(item.id) * DISCARDED_SHARES[item.catalogueKey]);
    for (let weeksAgo = 0; weeksAgo < WEEK_COUNT; weeksAgo += 1) {
      const evening = backdate(db, weeksAgo * 7 + 2, 19);
      await saveAdjustment(evening, { itemId: item.id, delta, cause: 'discarded' });
    }
  }
}

/** Varies from day to day around `salesPerDay`, in the same way on every run. */
function countSales(salesPerDay, daysAgo, productIndex) {
  return roundDown(salesPerDay + ((daysAgo * 7 + productIndex * 3) % 10) / 10);
}

async function seedSales(db, products) {
  const costing = await loadCosting(db);
  const { linkSale } = await loadSaleCosting(db, products);
  const sales = [];
  for (let daysAgo = WEEK_COUNT * 7; daysAgo >= 0; daysAgo -= 1) {
    const { today: date, now: closingTime } = backdate(db, daysAgo, 18);
    const soldProducts = products.flatMap((product, index) =>
      Array(countSales(product.salesPerDay, daysAgo, index)).fill(product),
    );
    soldProducts.forEach((product, index) => {
      const at = Math.max(
        Math.min(closingTime, db.now) - (index + 1) * 23 * MINUTE_MS,
        parseDate(date).getTime(),
      );
      const totalTTC = roundMoney(costing.priceComposition(product).priceTTC);
      const fields = { id: db.createId(), rawName: product.name, date, at, totalTTC };
      sales.push(linkSale(buildUnlinkedSale(db, costing.settings, fields), product));
    });
  }
  await saveRecords(db, 'sale', sales);
  return sales;
}

/** Counts the shop last night, so that today's sales leave each item at its `stockQty`. */
async function seedCount(db, { items, sales }) {
  const soldToday = new Map();
  const moves = sales.filter((sale) => sale.date === db.today).flatMap((sale) => sale.stockMoves);
  for (const move of moves) addToTotal(soldToday, move.itemId, -move.delta);
  const levels = items.map(({ id, catalogueKey }) => ({
    itemId: id,
    qty: DEMO_ITEMS[catalogueKey].stockQty + (soldToday.get(id) ?? 0),
  }));
  const counts = levels.map(({ itemId, qty }) => ({ itemId, countedQty: Math.max(0, qty) }));
  await saveCounts(backdate(db, 1, 20), counts);
  // A count cannot be negative, so an adjustment takes such an item below zero.
  for (const { itemId, qty } of levels.filter((level) => level.qty < 0)) {
    await saveAdjustment(backdate(db, 1, 21), { itemId, delta: qty, cause: 'ownUse' });
  }
}

/** Writes 16 weeks of deliveries, sales and discards, up to today. */
export async function seedHistory(db, { compositions, suppliers }) {
  const products = Object.keys(DEMO_COMPOSITIONS)
    .map((key) => compositions[key])
    .filter((composition) => composition.kind === 'product');
  const items = await listItems(db);
  const usage = await getWeeklyUsage(db, products);
  await seedPurchases(db, { items, usage, suppliers });
  await seedDiscards(db, { items, usage });
  const sales = await seedSales(db, products);
  await seedCount(db, { items, sales });
}
