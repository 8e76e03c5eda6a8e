import { ACCOUNT_KEYS, postPurchase, postSales } from '../domain/journal';
import { capitalize } from '../formatting/capitalize';
import { renderCsv, toMoneyCell, toNumberCell } from './csv';

const LIST_COLUMNS = 'date type reference counterparty label amountHT rate tax amountTTC';
const JOURNAL_COLUMNS = 'date journal reference account accountName label debit credit';

// The prefix stops a spreadsheet from reading an id such as 12e45678 as a number.
const buildReference = (prefix, id) => `${prefix}-${id.slice(0, 8).toUpperCase()}`;

/** Translates once for the file, rather than once for each of its rows. */
function translateEntryTexts(t) {
  return {
    sale: t('entries.sale'),
    refund: t('entries.refund'),
    purchase: t('entries.purchase'),
    purchaseLabel: t('entries.purchaseLabel'),
    dailySales: t('entries.dailySales'),
    salesJournal: t('entries.salesJournal'),
    purchasesJournal: t('entries.purchasesJournal'),
  };
}

/** Dates are `YYYY-MM-DD`, which Excel reads under every regional setting. */
function renderRowsByDate(columnNames, rows, { t, format, dialect }) {
  const header = columnNames
    .split(' ')
    .map((name) => capitalize(t(`columns.${name}`, format.taxTerms)));
  rows.sort(
    ([leftDate], [rightDate]) => Number(leftDate > rightDate) - Number(leftDate < rightDate),
  );
  return renderCsv([header, ...rows], dialect);
}

function listAmountCells({ amountHT, vatRate, tax, amountTTC }) {
  return [toMoneyCell(amountHT), toNumberCell(vatRate), toMoneyCell(tax), toMoneyCell(amountTTC)];
}

function renderList({ sales, purchases }, context) {
  const texts = translateEntryTexts(context.t);
  const saleRows = sales.map((sale) => [
    sale.date,
    sale.amountTTC < 0 ? texts.refund : texts.sale,
    buildReference(texts.salesJournal, sale.id),
    sale.counterparty,
    Math.abs(sale.qty) === 1 ? sale.label : `${sale.label} × ${Math.abs(sale.qty)}`,
    ...listAmountCells(sale),
  ]);
  const purchaseRows = purchases.map((purchase) => [
    purchase.date,
    texts.purchase,
    purchase.invoiceNumber ?? buildReference(texts.purchasesJournal, purchase.id),
    purchase.counterparty,
    texts.purchaseLabel,
    ...listAmountCells(purchase),
  ]);
  return renderRowsByDate(LIST_COLUMNS, [...saleRows, ...purchaseRows], context);
}

function renderJournal({ sales, purchases }, context) {
  const { t, format, accountCodes } = context;
  const texts = translateEntryTexts(t);
  const accountNames = Object.fromEntries(
    ACCOUNT_KEYS.map((key) => [key, t(`accounts.${key}`, format.taxTerms)]),
  );
  const listRows = (postings, { date, journal, reference, label }) =>
    postings.map(({ account, debit, credit }) => [
      date,
      journal,
      reference,
      accountCodes[account],
      accountNames[account],
      label,
      toMoneyCell(debit),
      toMoneyCell(credit),
    ]);

  const saleRows = sales.flatMap((day) =>
    listRows(postSales(day), {
      date: day.date,
      journal: texts.salesJournal,
      reference: `${texts.salesJournal}-${day.date}`,
      label: `${texts.dailySales} ${format.percent(day.vatRate, 3)}`,
    }),
  );
  const purchaseRows = purchases.flatMap((purchase) =>
    listRows(postPurchase(purchase), {
      date: purchase.date,
      journal: texts.purchasesJournal,
      reference: purchase.invoiceNumber ?? buildReference(texts.purchasesJournal, purchase.id),
      label: purchase.counterparty ?? texts.purchaseLabel,
    }),
  );
  return renderRowsByDate(JOURNAL_COLUMNS, [...saleRows, ...purchaseRows], context);
}

/**
 * @param {'list' | 'journal'} form
 * @param {{sales: object[], purchases: object[]}} entries From `loadAccountingEntries`.
 * @param {{t: Function, format: object, dialect: string, accountCodes: object}} context `t` reads
 *   the `exports` namespace.
 */
export function renderAccountingCsv(form, entries, context) {
  return form === 'journal' ? renderJournal(entries, context) : renderList(entries, context);
}
