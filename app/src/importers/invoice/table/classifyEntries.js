import { sumBy } from '../../../domain/collections';
import { roundMoney, roundTo } from '../../../domain/rounding';
import { isPlantName } from '../../matching/dictionary';
import { joinTokens } from '../layout/splitIntoCells';
import { CHARGE_LABEL, DISCOUNT_LABEL } from '../vocabulary';
import { isSameAmount } from './listSolutions';
import { readPackaging } from './readPackaging';

/** Returns what a row says about its tax: a rate, or a code that the tax summary explains. */
function readTaxMark({ row, usedTokens, solution }) {
  const spareTokens = row.tokens.filter((token) => !usedTokens.includes(token));
  const [total] = solution.total.tokens;
  return {
    rate: spareTokens.find((token) => token.number?.isPercent)?.number.value ?? null,
    code: spareTokens.find((token) => token.left > total?.left && token.key.length === 1)?.key,
  };
}

function createLine(entry, headings) {
  const { quantity, unitPrice, amount, status, alternatives } = entry.solution;
  return {
    description: joinTokens(entry.description),
    quantity: quantity.value,
    unitPriceHT: roundTo(unitPrice, 4),
    ...readPackaging(entry, headings),
    totalHT: amount,
    status,
    alternatives,
    taxMark: readTaxMark(entry),
  };
}

/** A discount is a line's own when its rate fits that line, or when more products follow it. */
function isLineDiscount({ row, solution }, line, isFollowedByProduct) {
  const rate = row.tokens.find((token) => token.number?.isPercent)?.number.value;
  const fitsRate = isSameAmount((line.totalHT * rate) / 100, solution.amount);
  return solution.amount < line.totalHT && (fitsRate || isFollowedByProduct);
}

function applyDiscount(line, amount) {
  line.totalHT = roundMoney(line.totalHT - amount);
  line.unitPriceHT = roundTo(line.totalHT / line.quantity, 4);
}

function findKind({ description, solution }) {
  const key = joinTokens(description, 'key');
  if (DISCOUNT_LABEL.test(key) && solution.quantity.value === 1) return 'discount';
  // Returned goods are a credit: they add no stock and set no price.
  if (
    [...solution.quantity.tokens, ...solution.total.tokens].some(({ number }) => number?.isNegative)
  ) {
    return 'credit';
  }
  return CHARGE_LABEL.test(key) && !isPlantName(description[0]?.key) ? 'charge' : 'product';
}

/** Recognises a subtotal by its amount, whatever its label. */
function isSubtotal({ solution }, earlierEntries) {
  const isAmountOnly = solution.price.tokens.length + solution.quantity.tokens.length === 0;
  const sum = sumBy(earlierEntries, (entry) => entry.totalHT);
  return isAmountOnly && earlierEntries.length > 2 && isSameAmount(solution.amount, sum);
}

/** Separates a table's products from its freight, deposits, credits and discounts. */
export function classifyEntries({ entries, headings }) {
  const kinds = entries.map(findKind);
  const lines = [];
  const charges = [];
  entries.forEach((entry, index) => {
    if (isSubtotal(entry, [...lines, ...charges])) return;
    const { amount } = entry.solution;
    const lastLine = kinds[index - 1] === 'product' ? lines[lines.length - 1] : null;
    const isFollowedByProduct = kinds[index + 1] === 'product';
    if (kinds[index] === 'product') {
      lines.push(createLine(entry, headings));
    } else if (
      kinds[index] === 'discount' &&
      lastLine &&
      isLineDiscount(entry, lastLine, isFollowedByProduct)
    ) {
      applyDiscount(lastLine, amount);
    } else if (amount > 0) {
      charges.push({
        description: joinTokens(entry.description),
        totalHT: kinds[index] === 'charge' ? amount : -amount,
        taxMark: readTaxMark(entry),
      });
    }
  });
  return { lines, charges };
}
