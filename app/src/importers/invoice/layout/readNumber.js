const DIGIT_BY_LOOKALIKE = { O: '0', o: '0', '©': '0', Ø: '0', l: '1', I: '1', S: '5', B: '8' };
// A sign or a parenthesis, the digits, then a percent sign or the tax code letter of a receipt.
const NUMBER = /^([-−(]?)(\d[\d.,']*\d|\d|[.,]\d\d)([-)]?)(%\)?|[A-Z*])?[.,]?$/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}([.,']\d{3})+$/;

/**
 * @typedef {object} PrintedNumber
 * @property {number} value The likeliest absolute value.
 * @property {Reading[]} readings Every value that the text could mean, the likeliest first.
 * @property {boolean} hasDecimals
 * @property {boolean} isNegative
 * @property {boolean} isPercent
 *
 * @typedef {{ value: number, hasDecimals: boolean, decimalCount?: number,
 *   isRepaired: boolean }} Reading
 */

function listReadings(text) {
  const digits = text.replace(/\D/g, '');
  const integer = { value: Number(digits), hasDecimals: false, isRepaired: false };
  const shiftPoint = (decimalCount, isRepaired) => ({
    value: integer.value / 10 ** decimalCount,
    hasDecimals: true,
    decimalCount,
    isRepaired,
  });
  const decimals = /[.,](\d+)$/.exec(text)?.[1];
  if (decimals) {
    const decimal = shiftPoint(decimals.length, false);
    return GROUPED_THOUSANDS.test(text) ? [decimal, integer] : [decimal];
  }
  // OCR often loses the decimal separator.
  const decimalCounts = [2, 3, 4].filter((decimalCount) => decimalCount < digits.length);
  return [integer, ...decimalCounts.map((decimalCount) => shiftPoint(decimalCount, true))];
}

function replaceLookalikes(text) {
  if (!/^[\dOo©ØlISB]+[.,][\dOo©ØlISB]{2,4}$|^[\dOolI]+$/.test(text) || !/\d/.test(text))
    return text;
  return text.replace(/[Oo©ØlISB]/g, (letter) => DIGIT_BY_LOOKALIKE[letter]);
}

/**
 * Reads a number in any national format, leaving it to arithmetic to choose among its readings.
 *
 * @returns {PrintedNumber | null}
 */
export function readNumber(text) {
  if (!/\d/.test(text)) return null;
  const match = NUMBER.exec(replaceLookalikes(text.replace(/[€$£¥ ]|eur$/gi, '')));
  if (!match) return null;
  const [, prefix, body, suffix, marker = ''] = match;
  // A date such as 22.01.26, or a phone number.
  if (/[.,]\d{1,2}[.,]\d/.test(body)) return null;
  const readings = listReadings(body);
  const isPercent = marker.startsWith('%');
  if (marker && !isPercent && !readings[0].hasDecimals) return null;
  return {
    value: readings[0].value,
    readings,
    hasDecimals: readings[0].hasDecimals,
    isNegative:
      prefix === '('
        ? suffix === ')'
        : prefix !== '' || (suffix === '-' && readings[0].hasDecimals),
    isPercent,
  };
}
