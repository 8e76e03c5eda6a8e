import { roundMoney } from '../../../domain/rounding';
import { MULTIPLICATION_SIGN } from '../vocabulary';

const ROUNDING_TOLERANCE = 0.0101;
// Bounds the search on a row of many numbers, such as a line of bank details.
const MAXIMUM_NUMBER_COUNT = 12;

/**
 * @typedef {object} Solution A way in which a row's numbers multiply out. Values are absolute.
 * @property {Factor} quantity One token, or two for packs × content.
 * @property {Factor} price
 * @property {Factor} total
 * @property {object | null} adjustment The token of a discount or tax that the product needs.
 * @property {number} unitPrice Net of discount.
 * @property {number} amount The line total, net of discount and of tax added on the row.
 *
 * @typedef {import('../layout/readNumber').Reading & { tokens: object[] }} Factor
 */

export function isSameAmount(first, second) {
  return Math.abs(first - second) < ROUNDING_TOLERANCE;
}

export function isMultiplicationSign(token) {
  return Boolean(token) && MULTIPLICATION_SIGN.test(token.key);
}

export function isCount({ number }) {
  return Boolean(number) && !number.isPercent && Number.isInteger(number.value) && number.value > 0;
}

function listFactors(tokens) {
  return tokens
    .filter((token) => !token.number.isPercent)
    .flatMap((token) => token.number.readings.map((reading) => ({ ...reading, tokens: [token] })))
    .filter((factor) => factor.value > 0);
}

/** Lists packs × content for every two counts of a row. */
export function listCountProducts(tokens) {
  const counts = tokens.filter(isCount);
  return counts.flatMap((first, index) =>
    counts.slice(index + 1).map((second) => ({
      value: first.number.value * second.number.value,
      hasDecimals: false,
      isRepaired: false,
      tokens: [first, second],
    })),
  );
}

/** Lists how a total can follow from a gross amount: (gross × multiplier) + addend. */
function listAdjustments(tokens, priceToken, totalToken) {
  const adjustments = [{ token: null, multiplier: 1, addend: 0, isTax: false }];
  for (const token of tokens) {
    const { value, isPercent, hasDecimals } = token.number;
    const isBetween = token.left > priceToken.left && token.left < totalToken.left;
    if (value === 0 || !(isBetween || isPercent)) continue;
    if (value < 100) {
      adjustments.push({ token, multiplier: 1 - value / 100, addend: 0, isTax: false });
    }
    if (token.text === '100' || token.text === '1000') {
      // The price is per hundred or per thousand.
      adjustments.push({ token, multiplier: 1 / value, addend: 0, isTax: false });
    } else if (isPercent) {
      adjustments.push({ token, multiplier: 1 + value / 100, addend: 0, isTax: true });
    } else if (hasDecimals) {
      adjustments.push({ token, multiplier: 1, addend: -value, isTax: false });
      adjustments.push({ token, multiplier: 1, addend: value, isTax: true });
    }
  }
  return adjustments;
}

function createSolution(quantity, price, total, { token, multiplier, addend, isTax }) {
  const netPrice = price.value * multiplier + addend / quantity.value;
  return {
    quantity,
    price,
    total,
    adjustment: token,
    unitPrice: isTax ? price.value : netPrice,
    amount: isTax ? roundMoney(quantity.value * price.value) : total.value,
  };
}

function solveForQuantity(quantities, price, total, adjustment) {
  const unitPrice = price.value * adjustment.multiplier;
  // Some invoices round the discounted price before they multiply it.
  const roundedPrice = adjustment.token ? roundMoney(unitPrice) : unitPrice;
  const product = total.value - adjustment.addend;
  const usedTokens = [price.tokens[0], total.tokens[0], adjustment.token];
  return quantities
    .filter(
      ({ value }) =>
        isSameAmount(value * unitPrice, product) || isSameAmount(value * roundedPrice, product),
    )
    .filter(({ tokens }) => !tokens.some((token) => usedTokens.includes(token)))
    .map((quantity) => createSolution(quantity, price, total, adjustment));
}

/**
 * Lists every choice of a row's numbers for which quantity × price = total.
 *
 * @param {boolean} hasCents Whether the page prints amounts with decimals.
 * @returns {Solution[]}
 */
export function listSolutions(row, hasCents) {
  const tokens = row.tokens.filter((token) => token.number).slice(-MAXIMUM_NUMBER_COUNT);
  if (tokens.length < 3) return [];
  const factors = listFactors(tokens).filter((factor) => hasCents || !factor.isRepaired);
  const amounts = factors.filter((factor) => factor.hasDecimals === hasCents);
  // From right to left: of "1 box of 50, 50 stems", the last number is the quantity.
  const quantities = [
    ...factors.filter((factor) => !factor.isRepaired || Number.isInteger(factor.value)).reverse(),
    ...listCountProducts(tokens),
  ];
  return amounts.flatMap((total) =>
    amounts
      .filter((price) => price.tokens[0].left < total.tokens[0].left)
      .flatMap((price) =>
        listAdjustments(tokens, price.tokens[0], total.tokens[0]).flatMap((adjustment) =>
          solveForQuantity(quantities, price, total, adjustment),
        ),
      ),
  );
}
