import { findBest, findOverlapping } from '../layout/geometry';
import { findUnit } from '../vocabulary';
import { isMultiplicationSign } from './listSolutions';

const CONNECTING_WORD = /^(per|par|pro|eur|[/-])$/;
const MEASURE_CELL = /^\d+ ?(cm|g|gr|kg)$/;

/** Tells whether a token can be part of a product's name, unlike a code, a unit or a number. */
export function isNameWord({ key }) {
  return /[a-z]{3}/.test(key) && !/\d/.test(key) && !findUnit(key) && !CONNECTING_WORD.test(key);
}

/** Splits a row into sections at its used tokens, and each section into one run per cell. */
function splitIntoSections(row, usedTokens) {
  const sections = [[]];
  for (const token of row.tokens) {
    const runs = sections[sections.length - 1];
    if (usedTokens.includes(token)) sections.push([]);
    else if (token.previous && runs.length > 0) runs[runs.length - 1].push(token);
    else runs.push([token]);
  }
  return sections;
}

function findRole(run, headings) {
  return findOverlapping(headings, { left: run[0].left, right: run[run.length - 1].right })?.role;
}

function selectTokens(run, headings) {
  const role = findRole(run, headings);
  if (role === 'ignored' && run.length <= 3) return [];
  if (role === 'length' && run.length === 1 && run[0].number) {
    return [{ ...run[0], text: `${run[0].text} cm`, key: `${run[0].key} cm` }];
  }
  const isMeasure = MEASURE_CELL.test(run.map((token) => token.key).join(' '));
  return isMeasure || run.some(isNameWord) ? run : [];
}

function isLeadingNoise(token, usedTokens) {
  const followsNumber = usedTokens.includes(token.previous);
  return (
    !/^[^\d]*[a-z][^\d]*$/.test(token.key) ||
    isMultiplicationSign(token) ||
    (followsNumber && Boolean(findUnit(token.key)))
  );
}

function trimTokens(tokens, usedTokens) {
  if (!tokens.some(isNameWord)) return [];
  const start = tokens.findIndex((token) => !isLeadingNoise(token, usedTokens));
  const trimmed = tokens.slice(start);
  while (/^[^a-z\d]*$|^x$/.test(trimmed[trimmed.length - 1].key)) trimmed.pop();
  return trimmed;
}

function countLetters(tokens) {
  return tokens.filter(isNameWord).reduce((count, token) => count + token.key.length, 0);
}

/**
 * Returns the tokens that name a row's product: the longest text between its numbers, without
 * article codes or the columns that do not describe the product.
 */
export function readDescription(row, usedTokens, headings) {
  const candidates = splitIntoSections(row, usedTokens).map((runs) =>
    runs.flatMap((run) => selectTokens(run, headings)),
  );
  return trimTokens(findBest(candidates, countLetters), usedTokens);
}
