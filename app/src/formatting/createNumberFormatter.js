import { getMoneyDecimals } from '../constants/currencies';
import { parseDecimal } from '../domain/parseDecimal';
import { roundTo } from '../domain/rounding';
import { createIntlCache } from './createIntlCache';

const MINUS_SIGN = '−';
const NO_VALUE = '—';
const GROUPING_COMMA_PATTERN = /^\s*[-−]?[1-9]\d{0,2},\d{3}(?!\d)/;

/** The number half of createFormatter. A value that is null or not finite gives a dash. */
export function createNumberFormatter(locale, currency) {
  const getFormat = createIntlCache(Intl.NumberFormat, locale);
  const currencyStyle = { style: 'currency', currency };
  const moneyDecimals = getMoneyDecimals(currency);

  // The sign is added here because Hermes on iOS has no `signDisplay`.
  function formatValue(value, { minimumDecimals = 0, decimals, isSigned = false, ...options }) {
    if (!Number.isFinite(value)) return NO_VALUE;
    const rounded = roundTo(value, decimals);
    const magnitude = Math.abs(options.style === 'percent' ? rounded / 100 : rounded);
    const text = getFormat({
      ...options,
      minimumFractionDigits: minimumDecimals,
      maximumFractionDigits: decimals,
    })
      .format(magnitude)
      // The narrow no-break space of French is barely visible in the app's fonts.
      .replace(/\u202f/g, '\u00a0');
    if (rounded < 0) return MINUS_SIGN + text;
    return isSigned && rounded > 0 ? `+${text}` : text;
  }

  function formatMoney(amount, options) {
    return formatValue(amount, {
      ...currencyStyle,
      minimumDecimals: moneyDecimals,
      decimals: moneyDecimals,
      ...options,
    });
  }

  /** As `formatMoney`, with more decimals under 10 minor units, where one unit is too coarse. */
  function formatUnitPrice(amount) {
    const isSmall = Math.abs(amount) < 10 / 10 ** moneyDecimals;
    if (!isSmall) return formatMoney(amount);
    return formatMoney(amount, { decimals: moneyDecimals === 0 ? 2 : 3 });
  }

  /** The editable text of a number, without grouping; empty for null. */
  function formatInput(value, minimumDecimals = 0) {
    if (!Number.isFinite(value)) return '';
    return formatValue(value, { minimumDecimals, decimals: 4, useGrouping: false });
  }

  /** True for "1,200" in a locale with a decimal point, where it may mean 1200 or 1.2. */
  function isAmbiguousInput(text) {
    return GROUPING_COMMA_PATTERN.test(text) && formatInput(0.5).includes('.');
  }

  /** Returns the number in typed `text`, or null if it is ambiguous or not a number. */
  function parseInput(text) {
    return isAmbiguousInput(text) ? null : parseDecimal(text);
  }

  function formatWholeMoney(amount) {
    return formatValue(amount, { ...currencyStyle, decimals: 0 });
  }

  function getCurrencySymbol() {
    const zeroAmount = formatWholeMoney(0);
    return { symbol: zeroAmount.replace('0', '').trim(), isPrefix: !zeroAmount.startsWith('0') };
  }

  return {
    getCurrencySymbol,
    isAmbiguousInput,
    parseInput,
    money: (amount) => formatMoney(amount),
    wholeMoney: formatWholeMoney,
    signedMoney: (amount) => formatMoney(amount, { isSigned: true }),
    unitPrice: formatUnitPrice,
    number: (value, decimals = 2) => formatValue(value, { decimals }),
    signedNumber: (value, decimals = 2) => formatValue(value, { decimals, isSigned: true }),
    /** `value` is a percentage: 20 gives "20%". */
    percent: (value, decimals = 0) => formatValue(value, { style: 'percent', decimals }),
    signedPercent: (value, decimals = 0) =>
      formatValue(value, { style: 'percent', decimals, isSigned: true }),
    input: (value) => formatInput(value),
    moneyInput: (amount) => formatInput(amount, moneyDecimals),
  };
}
