import { closest, distance } from 'fastest-levenshtein';
import { findOverlapping } from '../layout/geometry';
import { joinTokens } from '../layout/splitIntoCells';
import { findUnit, UNIT_WORDS } from '../vocabulary';
import { isCount, isMultiplicationSign, listCountProducts } from './listSolutions';

const MAXIMUM_PACK_SIZE = 500;
// No pack of flowers costs less, in euros, pounds or dollars.
const MINIMUM_PACK_PRICE = 3;

const PACK_WORD = `(?:${UNIT_WORDS.filter((word) => findUnit(word) === 'pack').join('|')})`;
const COUNT = '(\\d{1,3})(?![.,]?\\d| ?(?:cm|mm|m|g|gr|kg|ml|in|l|%)\\b)';
const PACK_SIZE_PATTERNS = [
  `\\b${PACK_WORD}\\.? ?(?:de|of|a|van|zu|mit|x|/)? ?${COUNT}`,
  `\\b(\\d{1,3}) ?(?:[a-z]+\\.? ?)?(?:/|per |par |pro |la ) ?${PACK_WORD}\\b`,
  `(?:^|[^\\d ] |\\()(?:x ?|par )${COUNT}`,
  '\\b([5-9]|\\d{2,3}) ?(?:tiges|tg|stems?|stiele|stelen|st|pcs|pk|er)\\b',
  '\\((\\d{1,3})\\)',
].map((source) => new RegExp(source));
const BUNCH_HEADING = /^(bunches|bu|bottes|btes|bunde?)\b(?! x)/;
const PER_UNIT = /(?:\bper |\bpar |\bpro |\bje |\bla |(?:^|prix|price|preis) ?\/ ?)([a-z]+)/;

function findPackSize(text) {
  const sizes = PACK_SIZE_PATTERNS.map((pattern) => Number(pattern.exec(text)?.[1]));
  return sizes.find((size) => size > 1) ?? null;
}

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

function findHeadingUnit(token, headings) {
  const heading = (token && findOverlapping(headings, token)?.key) ?? '';
  const words = heading.split(/[^a-z]+/);
  const unit = words.map(findUnit).find(Boolean);
  // "Unit price" says nothing about what a unit is.
  return unit === 'piece' ? null : unit;
}

/** Finds the content of packs × content, whether or not their product is printed too. */
function findContent({ quantity }, spareTokens) {
  if (quantity.tokens.length > 1) return quantity.tokens[1].number?.value ?? null;
  const cellCounts = spareTokens.filter(({ previous }) => !/[a-z]{2}/.test(previous?.key ?? ''));
  const product = listCountProducts(cellCounts).find(({ value }) => value === quantity.value);
  return product?.tokens[1].number.value ?? null;
}

function findColumnPackSize(spareTokens, headings) {
  const token = spareTokens.find(
    (candidate) =>
      isCount(candidate) &&
      candidate.number.value <= MAXIMUM_PACK_SIZE &&
      findOverlapping(headings, candidate)?.role === 'packSize',
  );
  return token?.number.value ?? null;
}

/** Reads the pack size from a total of stems printed beside a number of packs. */
function derivePackSize({ quantity }, spareTokens, headings) {
  const counts = spareTokens.filter(isCount).map((token) => ({ token, ...token.number }));
  const stemTotal = counts.find(
    ({ token, value }) =>
      findHeadingUnit(token, headings) === 'stem' ||
      (quantity.value > 1 &&
        counts.some((size) => size.value > 1 && size.value * quantity.value === value)),
  );
  const size = stemTotal?.value / quantity.value;
  return Number.isInteger(size) && size > 1 ? size : null;
}

function findPrintedUnit({ row, solution }, text, content, headings) {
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

/**
 * Reads what an entry's price is for, and the size of its packs.
 *
 * @returns {{ priceUnit: 'stem' | 'pack' | 'piece' | null, unitsPerPack: number | null }}
 */
export function readPackaging(entry, headings) {
  const { row, solution, description, notes, usedTokens } = entry;
  const spareTokens = row.tokens.filter(
    (token) => !usedTokens.includes(token) && !description.includes(token),
  );
  const text = [joinTokens(description, 'key'), ...notes].join(' ; ');
  const spareText = row.tokens
    .map((token) => (spareTokens.includes(token) ? token.key : ';'))
    .join(' ');
  const content = findContent(solution, spareTokens);
  const unit = findPrintedUnit(entry, text, content, headings);
  const namedSize = findPackSize(text);

  // Under a price per pack, packs × content counts packs in boxes rather than stems in packs.
  if (content !== null) {
    return unit === 'pack'
      ? { priceUnit: unit, unitsPerPack: namedSize }
      : { priceUnit: unit ?? 'stem', unitsPerPack: namedSize ?? content };
  }
  const unitsPerPack =
    namedSize ??
    findColumnPackSize(spareTokens, headings) ??
    derivePackSize(solution, spareTokens, headings) ??
    findPackSize(spareText);
  if (unit === 'stem' || unit === 'pack') return { priceUnit: unit, unitsPerPack };
  if (unitsPerPack > 1) {
    const couldCountStems =
      solution.quantity.value % unitsPerPack === 0 && solution.unitPrice < MINIMUM_PACK_PRICE;
    return { priceUnit: couldCountStems ? unit : 'pack', unitsPerPack };
  }
  const namesPack = description
    .slice(1)
    .some(({ key }) => key.length > 2 && findUnit(key) === 'pack');
  return { priceUnit: unit ?? (namesPack ? 'pack' : null), unitsPerPack };
}
