import { findBest, findOverlapping } from '../layout/geometry';
import { joinTokens } from '../layout/splitIntoCells';
import { findUnit, matchAnyWord, TAX_LABEL } from '../vocabulary';

const MINIMUM_ROLE_COUNT = 2;
// In text heights.
const MAXIMUM_LINE_PITCH = 2.3;

// The first pattern that matches a heading gives its role.
const PATTERN_BY_ROLE = {
  ignored: matchAnyWord(`
    ^code$ ^code_art[a-z]* ^item_(?:code|no|#) ^product_code ^art[a-z]*[.-]+_?nr ^artikelnummer
    ^ref\\.?$ ^sku ^lot origine? provenance pays country land herkunft herkomst producteur grower
    farm kweker erzeuger zuchter`),
  description: matchAnyWord(`
    designation description libelle articles? produits? products? items? details bezeichnung
    beschreibung artikel produkt omschrijving variete variety goods`),
  price: matchAnyWord(`
    prix p\\.?_?u puht price rate cost [a-z-]*preis [a-z]*prijs tarif ^each$ ^per_[a-z]+`),
  packSize: matchAnyWord(`
    cond conditionnement colisage pcb contenu content cont inhalt inhoud ape vpe ^ve$ ^pack$
    (?:pack|bunch|wrap|box)_(?:size|qty) stem_count bottelage bund(?:inhalt|gro[a-z]+)
    (?:tiges?|tg|stems?|stk?|stuck|stiele|pcs|units|qte|qty)\\.?_?(?:/|per|par|pro|je)_?[a-z]+`),
  quantity: matchAnyWord(`
    qte qt quantite nb nombre qty quantity menge anzahl aantal colli colis tiges stems stiele
    bottes bunches wraps packs boxes livre shipped`),
  total: matchAnyWord(`
    montant total amount ext extension value net betrag gesamt summe bedrag totaal`),
  discount: matchAnyWord('rem remise disc discount rab rabatt korting'),
  tax: TAX_LABEL,
  length: matchAnyWord('long longueur lg length lange lengte cm s1'),
};
const TOTAL_PRICE = /\b(ext[a-z]*\.?|total|line) (price|cost)|prix total|ges[a-z]*\W*preis/;
const LINKING_WORD = /^(per|par|pro|je|de|du|of|\/|x|total|net|ext\.?|code|nb|unit)$/;
const ROLES = Object.keys(PATTERN_BY_ROLE);

function findRole(key) {
  if (TOTAL_PRICE.test(key)) return 'total';
  return ROLES.find((role) => PATTERN_BY_ROLE[role].test(key)) ?? null;
}

/** Splits a cell in which OCR ran several headings together, such as "Colisage Qté Montant". */
function splitHeadings({ tokens }) {
  const groups = [[tokens[0]]];
  for (const token of tokens.slice(1)) {
    const group = groups[groups.length - 1];
    const [groupRole, role] = [findRole(joinTokens(group, 'key')), findRole(token.key)];
    const isLinked = LINKING_WORD.test(token.key) || LINKING_WORD.test(token.previous.key);
    if (groupRole && role && role !== groupRole && !isLinked) groups.push([token]);
    else group.push(token);
  }
  return groups;
}

function listHeadings(row) {
  return row.cells.flatMap(splitHeadings).map((tokens) => {
    const key = joinTokens(tokens, 'key');
    return {
      key,
      role: findRole(key),
      left: tokens[0].left,
      right: tokens[tokens.length - 1].right,
    };
  });
}

function countRoles(headings) {
  return new Set(headings.map((heading) => heading.role).filter(Boolean)).size;
}

function isHeadingPart(cell, headings) {
  const heading = findOverlapping(headings, cell);
  // Other text in the first or the description column is a section title or a product's name.
  const canHoldName = heading === headings[0] || heading?.role === 'description';
  return canHoldName
    ? cell.tokens.some(({ key }) => findUnit(key)) || findRole(cell.key) !== null
    : heading !== null;
}

/** Tells whether `row` holds the rest of headings that wrap, such as "Stems per" over "bunch". */
function isHeaderContinuation(row, header) {
  if (!row || /\d/.test(row.key)) return false;
  const isAdjacent = Math.abs(row.y - header.row.y) < MAXIMUM_LINE_PITCH * header.row.height;
  return isAdjacent && row.cells.every((cell) => isHeadingPart(cell, header.headings));
}

function joinWrappedHeadings(rows, header) {
  const [upperParts, lowerParts] = [rows[header.index - 1], rows[header.index + 1]].map((row) =>
    isHeaderContinuation(row, header) ? listHeadings(row) : [],
  );
  const headings = header.headings.map((heading) => {
    const key = [...upperParts, heading, ...lowerParts]
      .filter((part) => part === heading || findOverlapping(header.headings, part) === heading)
      .map((part) => part.key)
      .join(' ');
    return { ...heading, key, role: findRole(key) ?? heading.role };
  });
  return { index: header.index + (lowerParts.length > 0 ? 1 : 0), headings };
}

/**
 * Finds the row that names the table's columns, among the rows above `endIndex`.
 *
 * @returns {{ index: number, headings: { key: string, role: string | null, left: number,
 *   right: number }[] }} The index is −1, with no headings, when that row is absent or unreadable.
 */
export function findHeader(rows, endIndex) {
  const candidates = rows
    .slice(0, endIndex)
    .map((row, index) => ({ row, index, headings: listHeadings(row) }))
    .filter(({ row }) => !row.tokens.some((token) => token.number?.hasDecimals))
    .filter(({ headings }) => countRoles(headings) >= MINIMUM_ROLE_COUNT);
  const header = findBest(candidates, ({ headings }) => countRoles(headings));
  return header ? joinWrappedHeadings(rows, header) : { index: -1, headings: [] };
}
