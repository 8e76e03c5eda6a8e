import { findBest } from '../layout/geometry';
import { joinTokens } from '../layout/splitIntoCells';
import { matchAnyWord, TAX_LABEL } from '../vocabulary';

const MINIMUM_ROLE_COUNT = 2;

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
    cond conditionnement colisage pcb contenu content cont inhalt inhoud ape vpe ^ve$ pack_size
    ^pack$ (?:tiges|stems|st|stiele|units|qte|qty)_?(?:/|per|par|pro)_?[a-z]+`),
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
const LINKING_WORD = /^(per|par|pro|de|du|of|\/|x|total|net|ext\.?|code|nb|unit)$/;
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
  return (
    findBest(candidates, ({ headings }) => countRoles(headings)) ?? { index: -1, headings: [] }
  );
}
