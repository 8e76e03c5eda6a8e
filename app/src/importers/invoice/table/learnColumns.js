import { getMedian, measureOverlap } from '../layout/geometry';

const MINIMUM_AGREEMENT = 0.6;

export function isInColumn(token, column) {
  return Boolean(column) && measureOverlap(token, column) > -column.margin;
}

function locateColumn(tokens, minimumCount) {
  if (tokens.length === 0) return null;
  const column = {
    left: getMedian(tokens.map((token) => token.left)),
    right: getMedian(tokens.map((token) => token.right)),
    margin: getMedian(tokens.map((token) => (token.right - token.left) / token.text.length)),
  };
  return tokens.filter((token) => isInColumn(token, column)).length >= minimumCount ? column : null;
}

function readHeadingColumns(headings) {
  const locate = (role) => {
    const heading = headings.find((candidate) => candidate.role === role);
    return heading ? { left: heading.left, right: heading.right, margin: 0 } : null;
  };
  return { quantity: locate('quantity'), price: locate('price'), total: locate('total') };
}

/**
 * Locates the columns in which the solved rows of a page hold their numbers. A column is null when
 * the rows disagree, as when the price follows a description of any length.
 *
 * @param {import('./listSolutions').Solution[]} solutions
 */
export function learnColumns(solutions, headings) {
  if (solutions.length === 0) return readHeadingColumns(headings);
  // 1 × price = price holds for any two equal numbers, so it says little about the columns.
  const informative = solutions.filter((solution) => solution.quantity.value !== 1);
  const samples = informative.length > 0 ? informative : solutions;
  const locate = (getToken, agreement = MINIMUM_AGREEMENT) =>
    locateColumn(samples.map(getToken).filter(Boolean), agreement * samples.length);
  return {
    packCount: locate(({ quantity }) => quantity.tokens.length > 1 && quantity.tokens[0], 0.5),
    quantity: locate(({ quantity }) => quantity.tokens[quantity.tokens.length - 1]),
    price: locate(({ price }) => price.tokens[0]),
    discount: locate(
      ({ adjustment, price, unitPrice }) => unitPrice < price.value && adjustment,
      0,
    ),
    total: locate(({ total }) => total.tokens[0]),
    priceDecimalCount: getMedian(samples.map(({ price }) => price.decimalCount ?? 0)),
    // Above 1 where the total column adds tax to prices that exclude it.
    taxMultiplier: getMedian(
      samples.map(({ total, amount }) => (amount ? total.value / amount : 1)),
    ),
  };
}
