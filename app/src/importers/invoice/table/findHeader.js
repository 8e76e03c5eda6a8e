import { findBest } from '../layout/geometry';
import { matchAnyWord } from '../vocabulary';

const MINIMUM_ROLE_COUNT = 2;

// The first pattern that matches a heading gives its role.
const PATTERN_BY_ROLE = {
  ignored: matchAnyWord(`
    ^code$ ^code_art[a-z]* ^item_(?:code|no|#) ^product_code ^art[a-z]*[.-]+_?nr ^artikelnummer
    ^ref\\.?$ ^sku ^lot origine? provenance pays country land herkunft herkomst producteur grower
    farm kweker erzeuger zuchter`),
  description: matchAnyWord(`
    designation description libelle articles? produits? products? items? details bezeichnung
    beschreibung artikel produkt omschrijving variete variety`),
  price: matchAnyWord(`
    prix p\\.?_?u puht price rate cost [a-z-]*preis prijs tarif`),
  packSize: matchAnyWord(`
    cond conditionnement colisage pcb contenu content cont inhalt inhoud ape vpe ^ve$ pack_size
    ^pack$ (?:tiges|stems|st|stiele|units|qte|qty)_?(?:/|per|par|pro)_?[a-z]+`),
  quantity: matchAnyWord(`
    qte qt quantite nb nombre qty quantity menge anzahl aantal colli colis tiges stems stiele
    bottes bunches boxes livre shipped`),
  total: matchAnyWord(`
    montant total amount ext extension value net betrag gesamt summe bedrag totaal`),
  discount: matchAnyWord('rem remise disc discount rabatt korting'),
  length: matchAnyWord('long longueur lg length lange lengte cm s1'),
};
const TOTAL_PRICE = /\b(ext[a-z]*\.?|total|line) (price|cost)|prix total|ges[a-z]*\W*preis/;
const ROLES = Object.keys(PATTERN_BY_ROLE);

function listHeadings(row) {
  return row.cells.map(({ key, left, right }) => {
    const role = ROLES.find((candidate) => PATTERN_BY_ROLE[candidate].test(key)) ?? null;
    return { key, left, right, role: TOTAL_PRICE.test(key) ? 'total' : role };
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
