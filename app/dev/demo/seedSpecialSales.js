import { createSale } from '../../src/db/saleRepository';
import { parseDate, shiftDate } from '../../src/domain/calendar';

const NAMES = {
  en: { plant: 'Potted orchid', oneOff: 'Counter bouquet', till: 'MISC FLOWERS' },
  fr: { plant: 'Orchidée en pot', oneOff: 'Bouquet sur mesure', till: 'DIVERS FLEURS' },
};

/** Adds a sale of each unusual kind yesterday, before the evening's stock count. */
export async function seedSpecialSales(db, { product, language }) {
  const names = NAMES[language];
  const date = shiftDate(db.today, -1);
  const sales = [
    { rawName: names.plant, totalTTC: 28 },
    { composition: { name: names.oneOff, lines: product.lines }, totalTTC: 48 },
    { compositionId: product.id, qty: -1, totalTTC: -20 },
    { rawName: names.till, totalTTC: 15, source: 'import', importBatchId: db.createId() },
  ];
  for (const [index, sale] of sales.entries()) {
    await createSale(db, { ...sale, date, at: parseDate(date, 18, index * 7).getTime() });
  }
}
