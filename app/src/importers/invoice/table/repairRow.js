import { distance } from 'fastest-levenshtein';
import { roundMoney, roundTo } from '../../../domain/rounding';
import { findBest, findOverlapping, measureOverlap } from '../layout/geometry';
import { isInColumn } from './learnColumns';
import { isCount, isSameAmount } from './listSolutions';

const MAXIMUM_DAMAGED_DIGITS = 2;

function findInColumn(tokens, column) {
  const candidates = tokens.filter((token) => isInColumn(token, column));
  return findBest(candidates, (token) => measureOverlap(token, column));
}

function locateReceiptTokens({ tokens, factorRow }) {
  const factors = factorRow.tokens.filter((token) => token.number);
  const amounts = tokens.filter((token) => token.number?.hasDecimals && !factors.includes(token));
  return { quantityTokens: factors.slice(-2, -1), price: factors.pop(), total: amounts.pop() };
}

function locateTokens(row, { columns, headings }) {
  if (row.factorRow) return locateReceiptTokens(row);
  const tokens = row.tokens.filter((token) => token.number || /\d[.,]|[.,]\d/.test(token.text));
  const amounts = tokens.filter((token) => token.number?.hasDecimals && !token.number.isPercent);
  const columnPrice = findInColumn(tokens, columns.price);
  const total = columns.total
    ? findInColumn(tokens, columns.total)
    : amounts.filter((token) => token !== columnPrice).pop();
  const price = columns.price ? columnPrice : amounts.filter((token) => token !== total).pop();
  const others = tokens.filter((token) => token !== total && token !== price);
  const counts = others.filter(isCount);
  const quantity = columns.quantity
    ? findInColumn(others, columns.quantity)
    : (counts.find((token) => findOverlapping(headings, token)?.role === 'quantity') ??
      counts.find((token) => !token.previous && token.text.length <= 3));
  const packCount = quantity && findInColumn(counts, columns.packCount);
  return {
    quantityTokens: [packCount !== quantity && packCount, quantity].filter(Boolean),
    price,
    total,
    discount: findInColumn(others, columns.discount),
  };
}

function readAmount(token, hasCents) {
  const reading = token?.number?.readings.find(({ hasDecimals }) => hasDecimals === hasCents);
  return reading?.value ?? null;
}

/** Counts the digits by which a printed number differs from `value`; an unread one counts as 0. */
function countDamagedDigits(printed, value) {
  if (printed === null) return 0;
  const [printedText, text] = [printed.toFixed(2), value.toFixed(2)];
  // OCR mistakes a digit more often than it drops or adds one.
  return distance(printedText, text) + (printedText.length === text.length ? 0 : 0.5);
}

/** Derives each number from the other two, and keeps the results that an invoice could print. */
function listRepairs({ quantity, price, total }, multiplier) {
  const repairs = [];
  const addRepair = (repair, damage) => {
    const isExact = isSameAmount(repair.quantity * repair.price * multiplier, repair.total);
    if (isExact && repair.quantity > 0 && damage <= MAXIMUM_DAMAGED_DIGITS) {
      repairs.push({ ...repair, damage });
    }
  };
  if (quantity && price !== null) {
    const derived = roundMoney(quantity * price * multiplier);
    addRepair({ quantity, price, total: derived }, countDamagedDigits(total, derived));
  }
  if (quantity && total) {
    const derived = roundTo(total / quantity / multiplier, price === null ? 4 : 2);
    addRepair({ quantity, price: derived, total }, countDamagedDigits(price, derived));
  }
  if (price && total) {
    const derived = roundTo(total / price / multiplier);
    // Chance seldom divides a total into a whole quantity, so that outweighs one damaged digit.
    const damage = countDamagedDigits(quantity, derived) - 1;
    addRepair({ quantity: derived, price, total }, damage);
  }
  return repairs.sort((a, b) => a.damage - b.damage);
}

/**
 * Reads a row whose numbers do not multiply out, by the columns of the other rows.
 *
 * @returns {object | null} A solution with its `status`, and with the other repairs that the row
 *   allows as `alternatives`. Null when the row holds no amount.
 */
export function repairRow(row, table) {
  const { quantityTokens, price, total, discount } = locateTokens(row, table);
  const printed = {
    quantity: quantityTokens.reduce((product, token) => product * token.number?.value, 1),
    price: readAmount(price, table.hasCents),
    total: readAmount(total, table.hasCents),
  };
  if (quantityTokens.length === 0 || !printed.quantity) printed.quantity = null;
  const hasAmount = [price, total].some((token) => token?.number?.hasDecimals === table.hasCents);
  if (!hasAmount) return null;

  const multiplier = discount?.number?.value < 100 ? 1 - discount.number.value / 100 : 1;
  const [repair, ...alternatives] = listRepairs(printed, multiplier).map((values) => ({
    quantity: values.quantity,
    unitPrice: values.price * multiplier,
    amount: values.total,
  }));
  const quantity = printed.quantity ?? 1;
  const values = repair ?? {
    quantity,
    unitPrice: printed.price === null ? printed.total / quantity : printed.price * multiplier,
    amount: printed.total ?? printed.price,
  };
  // A receipt prints neither quantity nor price for a single article.
  const isSingleArticle = !price && printed.quantity === null && table.isReceipt;
  const unrepairedStatus = isSingleArticle ? 'exact' : 'mismatch';
  return {
    quantity: { value: values.quantity, tokens: quantityTokens },
    price: { tokens: price ? [price] : [] },
    total: { tokens: total ? [total] : [] },
    adjustment: discount,
    unitPrice: values.unitPrice,
    amount: values.amount,
    status: repair ? 'repaired' : unrepairedStatus,
    alternatives,
  };
}
