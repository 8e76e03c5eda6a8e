import { closest, distance } from 'fastest-levenshtein';
import { findOverlapping } from '../layout/geometry';
import { findUnit, UNIT_WORDS } from '../vocabulary';
import { isMultiplicationSign } from './listSolutions';

const BUNCH_HEADING = /^(bunches|bu|bottes|btes|bunde?)\b(?! x)/;
const PER_UNIT = /(?:\bper |\bpar |\bpro |\bje |\bla |(?:^|prix|price|preis) ?\/ ?)([a-z]+)/;

/** Reads the word after a number as a unit, allowing one wrong letter when it ends its cell. */
function findUnitAfter(token, tokens) {
  const index = tokens.indexOf(token);
  const [word, next] = tokens.slice(index + 1).filter(({ key }) => !/^(\/|per|par|pro)$/.test(key));
  if (index < 0 || !word) return null;
  const endsCell = !next?.previous || Boolean(next.number) || isMultiplicationSign(next);
  if (!endsCell && !word.previous) return null;
  if (findUnit(word.key) || !endsCell || word.key.length < 4) return findUnit(word.key);
  const nearest = closest(word.key, UNIT_WORDS);
  return distance(word.key, nearest) === 1 ? findUnit(nearest) : null;
}

export function findHeadingUnit(token, headings) {
  const heading = (token && findOverlapping(headings, token)?.key) ?? '';
  const words = heading.split(/[^a-z]+/);
  const unit = words.map(findUnit).find(Boolean);
  // "Unit price" says nothing about what a unit is.
  return unit === 'piece' ? null : unit;
}

/** Returns the unit that the invoice states for an entry's price, by the most direct evidence. */
export function findPrintedUnit({ row, solution }, text, content, headings) {
  const quantityToken = solution.quantity.tokens[solution.quantity.tokens.length - 1];
  const [priceToken] = solution.price.tokens;
  const unitCell = row.cells.find((cell) => findUnit(cell.tokens[0].key) && !cell.tokens[1]);
  const perUnit = PER_UNIT.exec(text);
  // "10 stems per bunch" gives the pack size, not the unit of the price.
  const isPackSize =
    perUnit && /\d+ ?(tiges|stems|stiele|st)? ?$/.test(text.slice(0, perUnit.index));
  // "Pack" or "Colli x content" above the content of a pack does not make it a number of packs.
  const isContent =
    solution.quantity.tokens.length > 1 &&
    !BUNCH_HEADING.test(findOverlapping(headings, quantityToken)?.key ?? '');
  return (
    (perUnit && !isPackSize && findUnit(perUnit[1])) ||
    findHeadingUnit(priceToken, headings) ||
    findUnitAfter(priceToken, row.tokens) ||
    findUnitAfter(quantityToken, row.tokens) ||
    (content === null && unitCell && findUnit(unitCell.key)) ||
    (!isContent && findHeadingUnit(quantityToken, headings)) ||
    null
  );
}
