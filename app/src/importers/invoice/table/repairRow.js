import { roundMoney } from '../../../domain/rounding';
import { findBest, findOverlapping, measureOverlap } from '../layout/geometry';
import { isInColumn } from './learnColumns';
import { listRepairs } from './listRepairs';
import { isCount } from './listSolutions';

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
  const amounts = tokens
    .filter((token) => token.number?.hasDecimals && !token.number.isPercent)
    .filter((token) => findOverlapping(headings, token)?.role !== 'tax');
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
      counts.find((token) => headings.length === 0 && !token.previous && token.text.length <= 3));
  const packCount = quantity && findInColumn(counts, columns.packCount);
  return {
    quantityTokens: [packCount !== quantity && packCount, quantity].filter(Boolean),
    price,
    total,
    discount:
      findInColumn(others, columns.discount) ??
      others.find((token) => findOverlapping(headings, token)?.role === 'discount'),
  };
}

/** An amount that lost its decimal separator takes the number of decimals of its column. */
function readAmount(token, hasCents, decimalCount) {
  const readings = (token?.number?.readings ?? []).filter(
    ({ hasDecimals }) => hasDecimals === hasCents,
  );
  const reading =
    readings.find((candidate) => candidate.isRepaired && candidate.decimalCount === decimalCount) ??
    readings[0];
  return reading?.value ?? null;
}

function readPrintedValues({ quantityTokens, price, total, discount }, { hasCents, columns }) {
  const quantity = quantityTokens.reduce((product, token) => product * token.number?.value, 1);
  const amount = readAmount(total, hasCents, 2);
  return {
    quantity: quantityTokens.length > 0 && quantity > 0 ? quantity : null,
    price: readAmount(price, hasCents, columns.priceDecimalCount),
    total: amount === null ? null : roundMoney(amount / (columns.taxMultiplier ?? 1)),
    discountRate: discount?.number?.value < 100 ? discount.number.value : null,
  };
}

function keepPrintedValues({ quantity, price, total, discountRate }) {
  const count = quantity ?? 1;
  return {
    quantity: count,
    unitPrice: price === null ? total / count : price * (1 - (discountRate ?? 0) / 100),
    amount: total ?? price,
  };
}

/**
 * Reads a row whose numbers do not multiply out, by the columns of the other rows.
 *
 * @returns {object | null} A solution with its `status`, and with the other repairs that the row
 *   allows as `alternatives`. Null when the row holds no amount.
 */
export function repairRow(row, table) {
  const tokens = locateTokens(row, table);
  const { quantityTokens, price, total, discount } = tokens;
  const printed = readPrintedValues(tokens, table);
  const hasAmount = [price, total].some((token) => token?.number?.hasDecimals === table.hasCents);
  // A lone amount without decimals may be a code, but two numbers in their columns make a line.
  const valueCount = [printed.quantity, printed.price, printed.total].filter(Boolean).length;
  if (!hasAmount && !(table.columns.price && valueCount >= 2)) return null;

  const [repair, ...alternatives] = listRepairs(printed, Boolean(table.columns.discount));
  const { quantity, unitPrice, amount } = repair ?? keepPrintedValues(printed);
  // A receipt prints neither quantity nor price for a single article.
  const amountCount = row.tokens.filter((token) => token.number?.hasDecimals).length;
  const isSingleArticle =
    table.isReceipt && amountCount === 1 && !price && printed.quantity === null;
  const unrepairedStatus = isSingleArticle ? 'exact' : 'mismatch';
  return {
    quantity: { value: quantity, tokens: quantityTokens },
    price: { tokens: price ? [price] : [] },
    total: { tokens: total ? [total] : [] },
    adjustment: discount,
    unitPrice,
    amount,
    status: repair ? 'repaired' : unrepairedStatus,
    alternatives,
  };
}
