import { normalizeText } from '../../../domain/searchText';
import { CURRENCY, findUnit, MEASURE } from '../vocabulary';
import { readNumber } from './readNumber';

/**
 * @typedef {object} Token A word or a number.
 * @property {string} text
 * @property {string} key The normalized text.
 * @property {import('./readNumber').PrintedNumber | null} number Null for a measure such as 60 cm.
 * @property {boolean} isAttached Whether no space separates it from the previous token.
 * @property {Token | null} previous In the same cell.
 * @property {number} left
 * @property {number} right
 *
 * @typedef {{ text: string, key: string, tokens: Token[], left: number, right: number,
 *   y: number, height: number }} Cell
 */

// What OCR makes of the rules of a table.
const CELL_TEXT = /[^|[\]{}_~=—«»“”]+/g;
// OCR can put a space beside a decimal separator, as in "35, 50".
const WORD = /\S*[\d©Ø](?:[.,] | [.,])\d\d(?![\d.,]| ?cm)\S*|[0©Ø][.,] \d{3}\b|\S+/g;
const PRODUCT_OF_NUMBERS = /^(-?\d[\d.,]*|)([x×*@])([€$£]?\d[\d., ]*|[lI]|)$/i;
const NUMBER_WITH_SUFFIX = /^([€$£]?\d[\d.,]*[€$£]?)(\/?)([a-zà-ü]+\.?)$/i;

/** Splits "2x12", "@0.85" and "0,85/tige" into their parts. */
function splitWord(word) {
  const factors = PRODUCT_OF_NUMBERS.exec(word);
  if (factors) return [factors[1], factors[2], factors[3].replace(/[lI]/, '1')].filter(Boolean);
  const parts = NUMBER_WITH_SUFFIX.exec(word);
  return parts && findUnit(normalizeText(parts[3])) ? parts.slice(1).filter(Boolean) : [word];
}

/** "1 250,00" is likelier one number than two, and "1 200" likelier two than one. */
function addGroupedReading(token, previous) {
  const { number } = token;
  const grouped = readNumber(previous.text + token.text);
  if (!grouped || !number) return;
  token.number = grouped.hasDecimals
    ? { ...grouped, readings: [grouped.readings[0], ...number.readings] }
    : { ...number, readings: [...number.readings, grouped.readings[0]] };
}

/** Applies what `token` says about the number before it: "10 %", "60 cm", "1 234,50", "- 4,00". */
function linkToPrevious(token, previous) {
  if (previous.text === '-' && token.number?.hasDecimals && !previous.previous) {
    token.number.isNegative = true;
  }
  if (!previous.number) return;
  if (token.text === '%') previous.number.isPercent = true;
  else if (MEASURE.test(token.key) && !previous.number.hasDecimals) previous.number = null;
  else if (/^-?\d{1,3} \d{3}([.,]\d\d\D?)?$/.test(`${previous.text} ${token.text}`)) {
    addGroupedReading(token, previous);
  }
}

function splitIntoTokens(text, left, characterWidth) {
  const tokens = [];
  for (const { 0: word, index } of text.matchAll(WORD)) {
    if (CURRENCY.test(word)) continue;
    let right = left + index * characterWidth;
    splitWord(word).forEach((part, partIndex) => {
      const previous = tokens[tokens.length - 1] ?? null;
      const token = {
        text: part,
        key: normalizeText(part),
        number: readNumber(part),
        isAttached: partIndex > 0,
        previous,
        left: right,
        right: right + part.length * characterWidth,
      };
      right = token.right;
      if (previous) linkToPrevious(token, previous);
      tokens.push(token);
    });
  }
  return tokens;
}

export function joinTokens(tokens, field = 'text') {
  return tokens
    .map((token) => (token.isAttached ? token[field] : ` ${token[field]}`))
    .join('')
    .trim();
}

/**
 * Splits an upright box at table rules, and interpolates the position of each token.
 *
 * @returns {Cell[]}
 */
export function splitIntoCells({ text, left, right, y, height }) {
  const characterWidth = (right - left) / text.length;
  return [...text.matchAll(CELL_TEXT)]
    .filter(([cellText]) => /[a-z\d@×%]/i.test(cellText))
    .map((match) => splitIntoTokens(match[0], left + match.index * characterWidth, characterWidth))
    .filter((tokens) => tokens.length > 0)
    .map((tokens) => ({
      text: joinTokens(tokens),
      key: joinTokens(tokens, 'key'),
      tokens,
      left: tokens[0].left,
      right: tokens[tokens.length - 1].right,
      y,
      height,
    }));
}
