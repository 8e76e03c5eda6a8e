import { sumBy } from '../../domain/collections';
import { findPurchaseVatRate } from '../../domain/findPurchaseVatRate';
import { roundMoney } from '../../domain/rounding';
import { splitTax, sumAmounts } from '../../domain/splitTax';
import { getSettings } from '../settingsRepository';

const SALES_IN_RANGE = 'sales.deleted = 0 AND is_excluded = 0 AND sales.date BETWEEN ? AND ?';

/** Returns every sale of the range, by rate and then date. */
async function listSaleEntries(db, { start, end }) {
  const sales = await db.getAll(
    `SELECT sales.id, sales.date, raw_name AS label, qty, vat_rate AS vatRate,
       total_ttc AS totalTTC, events.client AS counterparty
     FROM sales LEFT JOIN events ON events.id = event_id
     WHERE ${SALES_IN_RANGE} ORDER BY vat_rate, sales.date, at, sales.id`,
    [start, end],
  );
  return splitTax(sales);
}

/** Returns one entry for each rate and day that has sales, in that order. */
async function listDailySaleEntries(db, { start, end }) {
  const days = await db.getAll(
    `SELECT date, vat_rate AS vatRate, total(total_ttc) AS totalTTC, count(*) AS saleCount
     FROM sales WHERE ${SALES_IN_RANGE} GROUP BY vat_rate, date ORDER BY vat_rate, date`,
    [start, end],
  );
  return splitTax(days);
}

/** Returns the confirmed purchases of the range. `tax` is null where the user entered none. */
async function listPurchaseEntries(db, { start, end }) {
  const settings = await getSettings(db);
  const purchases = await db.getAll(
    `SELECT purchases.id, date, invoice_number AS invoiceNumber, suppliers.name AS counterparty,
       total_ht AS totalHT, tax_amount AS taxAmount
     FROM purchases LEFT JOIN suppliers ON suppliers.id = supplier_id
     WHERE purchases.deleted = 0 AND status = 'confirmed' AND date BETWEEN ? AND ?
     ORDER BY date, purchases.id`,
    [start, end],
  );
  // A shop that is not registered enters prices as paid and reclaims no tax.
  const missingTax = settings.isVatRegistered ? null : 0;
  return purchases.map(({ totalHT, taxAmount, ...purchase }) => {
    const amountHT = roundMoney(totalHT);
    const tax = taxAmount === null ? missingTax : roundMoney(taxAmount);
    const vatRate = findPurchaseVatRate({ amountHT, tax }, settings);
    return { ...purchase, amountHT, tax, amountTTC: roundMoney(amountHT + (tax ?? 0)), vatRate };
  });
}

export async function loadExportPreview(db, range) {
  const days = await listDailySaleEntries(db, range);
  const purchases = await listPurchaseEntries(db, range);
  const rates = [...new Set(days.map((day) => day.vatRate))];
  return {
    sales: { ...sumAmounts(days), count: sumBy(days, (day) => day.saleCount) },
    salesByRate: rates.map((vatRate) => ({
      vatRate,
      ...sumAmounts(days.filter((day) => day.vatRate === vatRate)),
    })),
    purchases: { ...sumAmounts(purchases), count: purchases.length },
    missingTaxCount: purchases.filter((purchase) => purchase.tax === null).length,
  };
}

/** @param {'list' | 'journal'} form */
export async function loadAccountingEntries(db, range, form) {
  const listSales = form === 'journal' ? listDailySaleEntries : listSaleEntries;
  return { sales: await listSales(db, range), purchases: await listPurchaseEntries(db, range) };
}
