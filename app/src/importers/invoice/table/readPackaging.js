import { findOverlapping } from '../layout/geometry';
import { joinTokens } from '../layout/splitIntoCells';
import { findUnit, UNIT_WORDS } from '../vocabulary';
import { findHeadingUnit, findPrintedUnit } from './findPrintedUnit';
import { isCount, listCountProducts } from './listSolutions';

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

function findPackSize(text) {
  const sizes = PACK_SIZE_PATTERNS.map((pattern) => Number(pattern.exec(text)?.[1]));
  return sizes.find((size) => size > 1) ?? null;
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
