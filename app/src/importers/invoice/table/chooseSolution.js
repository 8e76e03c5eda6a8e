import { findBest, findOverlapping } from '../layout/geometry';
import { isInColumn } from './learnColumns';
import { isMultiplicationSign } from './listSolutions';

// A solution that scores less is a coincidence, such as an article code times a length.
const MINIMUM_SCORE = -2.5;

function isInsideText({ previous }) {
  return Boolean(previous) && /[a-z]{2}/.test(previous.key);
}

function scoreShape({ quantity, price, total, adjustment }) {
  const [first, second] = quantity.tokens;
  const evidence = [
    [!Number.isInteger(quantity.value), -1.5],
    [quantity.hasDecimals, -0.2],
    [quantity.isRepaired, -1.2],
    [price.isRepaired, -1],
    [total.isRepaired, -1],
    [first.left > price.tokens[0].left, -0.5],
    [first.left > total.tokens[0].left, -2.5],
    [isInsideText(first), -0.6],
    [Boolean(second), isMultiplicationSign(second?.previous) ? 0.5 : -0.7],
    [Boolean(adjustment), -0.4],
  ];
  return evidence.reduce((score, [isPresent, weight]) => (isPresent ? score + weight : score), 0);
}

function scoreColumn(token, column) {
  if (!column) return 0;
  return isInColumn(token, column) ? 1 : -1;
}

function scorePosition({ quantity, price, total }, { columns, headings }) {
  const quantityToken = quantity.tokens[quantity.tokens.length - 1];
  const quantityRole = findOverlapping(headings, quantityToken)?.role;
  return (
    scoreColumn(quantityToken, columns.quantity) +
    scoreColumn(price.tokens[0], columns.price) +
    scoreColumn(total.tokens[0], columns.total) +
    (quantityRole === 'quantity' ? 0.3 : 0) +
    (quantityRole === 'price' ? -1 : 0)
  );
}

/**
 * Chooses the likeliest of a row's solutions, from the shape of its numbers and their columns. A
 * tie goes to the leftmost total, since the amount before tax precedes the amount with tax.
 *
 * @returns {import('./listSolutions').Solution | null}
 */
export function chooseSolution(solutions, table) {
  const getScore = (solution) => scoreShape(solution) + scorePosition(solution, table);
  const best = findBest(solutions, getScore);
  return best && getScore(best) >= MINIMUM_SCORE ? best : null;
}
