import { sumBy } from '../../../domain/collections';
import { roundMoney } from '../../../domain/rounding';
import { findAdjacentCell } from '../layout/geometry';
import { isSameAmount } from '../table/listSolutions';
import { INCLUDED_TAX_LABEL, matchAnyWord, TAX_LABEL, TOTAL_LABEL } from '../vocabulary';

const WITH_TAX = matchAnyWord(`
  t\\.?t\\.?c totalttc tvac incl? inkl including brutto a_payer a_regler due`);
const BEFORE_TAX = matchAnyWord(`
  h\\.?t htva nett hors excl? exkl excluding before net netto[a-z]* sub-?_?tota+l sous zwischensumme warenwert
  goods merchandise totalht`);
const TAX_BASE = matchAnyWord('base no nr number id reg idnr');

function classifyLabel(key) {
  const isTotal = TOTAL_LABEL.test(key);
  if (isTotal && WITH_TAX.test(key)) return 'gross';
  if (isTotal && BEFORE_TAX.test(key)) return 'net';
  if (TAX_LABEL.test(key) && !TAX_BASE.test(key)) return isTotal ? 'taxTotal' : 'tax';
  return isTotal ? 'gross' : null;
}

/** Finds a label's amount: the last one before the row's next text or else, the one below it. */
function findAmount(rows, rowIndex, cellIndex, hasCents) {
  const [label, ...followingCells] = rows[rowIndex].cells.slice(cellIndex);
  const nextLabelIndex = followingCells.findIndex((cell) => /[a-z]{4}|tva|vat/.test(cell.key));
  const valueCells = nextLabelIndex < 0 ? followingCells : followingCells.slice(0, nextLabelIndex);
  const findLastAmount = (cells) =>
    cells
      .flatMap((cell) => cell?.tokens ?? [])
      .filter(({ number }) => number?.hasDecimals === hasCents && !number.isPercent)
      .pop();
  const cellBelow = findAdjacentCell(rows, rowIndex, label, 1);
  const token =
    findLastAmount([label, ...valueCells]) ??
    (cellBelow?.tokens[0].number ? findLastAmount([cellBelow]) : null);
  return token?.number.value ?? null;
}

function listLabelledAmounts(rows, hasCents) {
  const amounts = { net: [], tax: [], taxTotal: [], gross: [] };
  rows.forEach((row, rowIndex) => {
    row.cells.forEach((cell, cellIndex) => {
      const kind = classifyLabel(cell.key);
      const amount = kind && findAmount(rows, rowIndex, cellIndex, hasCents);
      if (amount !== null) amounts[kind].push(amount);
    });
  });
  return amounts;
}

/** Tells whether a row reads like "of which VAT 20 %". */
export function isIncludedTaxRow({ key }) {
  return TAX_LABEL.test(key) && INCLUDED_TAX_LABEL.test(key) && !TOTAL_LABEL.test(key);
}

/** Computes the tax from its rate, for a receipt whose only tax amount is absent or illegible. */
function deriveIncludedTax(rows, totalTTC) {
  const rates = rows
    .filter(isIncludedTaxRow)
    .flatMap(({ tokens }) => tokens.filter(({ number }) => number?.isPercent));
  if (rates.length !== 1) return 0;
  const rate = rates[0].number.value;
  return (totalTTC * rate) / (100 + rate);
}

/**
 * Reads the printed totals. An invoice can print several subtotals and tax amounts, so the ones
 * that agree with each other, or with the sums of what was read, come first.
 *
 * @param {{ lineSum: number, chargeSum: number, hasCents: boolean }} context
 * @returns {{ totalHT: number | null, taxAmount: number | null, totalTTC: number | null }}
 */
export function readTotals(rows, { lineSum, chargeSum, hasCents }) {
  const { net, tax, taxTotal, gross } = listLabelledAmounts(rows, hasCents);
  const totalTTC = gross.length > 0 ? Math.max(...gross) : null;
  const taxes = [...taxTotal, ...(tax.length > 0 ? [sumBy(tax, Number)] : []), ...tax].filter(
    // A larger amount beside a tax label is the taxed base.
    (amount) => totalTTC === null || amount < totalTTC / 2,
  );
  const nets = [...[...net].reverse(), ...net.map((amount) => roundMoney(amount + chargeSum))];
  const sum = lineSum + chargeSum;

  if (totalTTC === null) {
    const totalHT = nets.find((amount) => isSameAmount(amount, sum)) ?? nets[0] ?? null;
    return { totalHT, taxAmount: taxes.length > 0 ? roundMoney(taxes[0]) : null, totalTTC };
  }
  const derivedNets = (taxes.length > 0 ? taxes : [deriveIncludedTax(rows, totalTTC)]).map(
    (amount) => roundMoney(totalTTC - amount),
  );
  const totalHT =
    derivedNets.find((derived) => nets.some((amount) => isSameAmount(amount, derived))) ??
    [...nets, ...derivedNets].find((amount) => isSameAmount(amount, sum) && amount < totalTTC) ??
    nets.find((amount) => amount < totalTTC && taxes[0] !== 0) ??
    derivedNets[0];
  const taxAmount = roundMoney(totalTTC - totalHT);
  return { totalHT, taxAmount: taxAmount > 0 || taxes.length > 0 ? taxAmount : null, totalTTC };
}
