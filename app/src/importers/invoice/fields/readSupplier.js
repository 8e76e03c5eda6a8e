import { normalizeText } from '../../../domain/searchText';
import { findAdjacentCell, findBest, getMedian } from '../layout/geometry';
import { matchAnyWord, TOTAL_LABEL } from '../vocabulary';

const LEGAL_FORM =
  /\s(gmbh( & co\.? kg)?|sasu?|sarl|eurl|earl|scea|s\.?a\.?|ltd\.?|limited|llc|inc\.?|corp\.?|b\.?v\.?|n\.?v\.?|ag|kg|ohg|e\.k\.|plc)(?=[\s,]|$)/i;
const TRADE = matchAnyWord(`
  grossiste gros wholesale[a-z]* [a-z]*handel [a-z]*export[a-z]* import[a-z]* distribution ets
  etablissements horti[a-z]* pepinieres? nursery nurseries farms? growers gartnerei kwekerij cash
  [a-z]*markt marche market supplies`);
const BUYER_LABEL = matchAnyWord(`
  (?:bill|billed|ship|sold|invoice|deliver)_to (?:facturee?|livree?|vendu)_a client customer
  destinataire adresse kunde firma herrn? frau mme [a-z]+adresse [a-z]+anschrift`);
const OTHER_FIELD = matchAnyWord(`
  facture invoice rechnung[a-z]* factuur[a-z]* ticket receipt bon_de lieferschein date datum page
  tel fax siret iban [a-z]*bank www merci thank description designation quantity rue avenue street
  road`);

function keepLetters(key) {
  return key.replace(/[^a-z]/g, '');
}

/** Cuts a cell's text after its legal form or before its address, and drops the marks of a logo. */
function extractName(text) {
  const legalForm = LEGAL_FORM.exec(text);
  const name = legalForm
    ? text.slice(0, legalForm.index + legalForm[0].length)
    : text.split(/ [-·•] /)[0];
  return name.replace(/^(\S?[^A-Za-zÀ-ÿ\s.'&]\S? |[a-z]{1,2} )+/, '');
}

function createCandidate(rows, rowIndex, cell) {
  const cellAbove = findAdjacentCell(rows, rowIndex, cell, -1);
  const name = extractName(cell.text);
  const isUnderBuyerLabel =
    Boolean(cellAbove) && BUYER_LABEL.test(cellAbove.key) && !/\d/.test(cellAbove.key);
  const continuesName =
    LEGAL_FORM.test(` ${name}`) &&
    name.split(' ').length <= 2 &&
    Boolean(cellAbove) &&
    !isUnderBuyerLabel &&
    !/\d/.test(cellAbove.key) &&
    !OTHER_FIELD.test(cellAbove.key);
  const fullName = continuesName ? `${cellAbove.text} ${name}` : name;
  return { name: fullName, key: normalizeText(fullName), cell, isUnderBuyerLabel };
}

function isPossibleName({ key, isUnderBuyerLabel }) {
  return (
    /[a-z]{4}/.test(key) &&
    !/^\d|\d{3}|[@:]/.test(key) &&
    !isUnderBuyerLabel &&
    ![BUYER_LABEL, OTHER_FIELD, TOTAL_LABEL].some((label) => label.test(key))
  );
}

function listCandidates(rows) {
  return rows
    .flatMap((row, rowIndex) => row.cells.map((cell) => createCandidate(rows, rowIndex, cell)))
    .filter(isPossibleName);
}

function scoreWording({ name, key }) {
  const isSentence = (name.match(/ [a-zà-ÿ]{4,}/g) ?? []).length >= 2;
  return (LEGAL_FORM.test(name) ? 1.5 : 0) + (TRADE.test(key) ? 1.5 : 0) - (isSentence ? 3 : 0);
}

/**
 * Reads the seller's name. It is large and near the top, names a trade or a legal form, and recurs
 * in the footer or a web address. The buyer's name follows a label such as "Bill to".
 *
 * @returns {string | null}
 */
export function readSupplier({ rowsAbove, rowsBelow }, shopName) {
  const cells = rowsAbove.flatMap((row) => row.cells);
  const textHeight = getMedian(cells.map((cell) => cell.height));
  const webCells = cells.filter((cell) => /@|www/.test(cell.key));
  const signature = keepLetters([...webCells, ...rowsBelow].map(({ key }) => key).join(''));
  const shopLetters = keepLetters(normalizeText(shopName));

  const headCandidates = listCandidates(rowsAbove).map((candidate, rank) => {
    const size = Math.min(Math.max(candidate.cell.height / textHeight - 1, 0), 1);
    const letters = keepLetters(normalizeText(candidate.name.replace(LEGAL_FORM, '')));
    const recurs = letters.length > 7 && signature.includes(letters);
    const score = scoreWording(candidate) + 2 * size + 2 / (rank + 1) + (recurs ? 2.5 : 0);
    return { ...candidate, score };
  });
  const footerCandidates = listCandidates(rowsBelow)
    .filter(({ name }) => LEGAL_FORM.test(name))
    .map((candidate) => ({ ...candidate, score: scoreWording(candidate) + 2 }));
  const candidates = [...headCandidates, ...footerCandidates].filter(
    ({ key }) => !shopLetters || !keepLetters(key).includes(shopLetters),
  );
  const best = findBest(candidates, ({ score }) => score);
  // A logo often shows only one word of the name.
  const logoWord = /^[a-z]{5,}(?![^a-z]*[a-z]{2})/.exec(best?.key ?? '')?.[0];
  const fullName =
    logoWord && candidates.find(({ key, name }) => key.includes(logoWord) && LEGAL_FORM.test(name));
  return (fullName ?? best)?.name ?? null;
}
