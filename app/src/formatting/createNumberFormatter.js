import { roundTo } from '../domain/rounding';
import { createIntlCache } from './createIntlCache';

const MINUS_SIGN = '−';
const NO_VALUE = '—';

/** The number half of createFormatter. A value that is null or not finite gives a dash. */
export function createNumberFormatter(locale, currency) {
  const getFormat = createIntlCache(Intl.NumberFormat, locale);
  const currencyStyle = { style: 'currency', currency };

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
    return formatValue(amount, { ...currencyStyle, minimumDecimals: 2, decimals: 2, ...options });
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
    money: (amount) => formatMoney(amount),
    wholeMoney: formatWholeMoney,
    signedMoney: (amount) => formatMoney(amount, { isSigned: true }),
    /** As `money`, with a third decimal under 0.10, where a cent is too coarse. */
    unitPrice: (amount) => formatMoney(amount, { decimals: Math.abs(amount) < 0.1 ? 3 : 2 }),
    number: (value, decimals = 2) => formatValue(value, { decimals }),
    signedNumber: (value, decimals = 2) => formatValue(value, { decimals, isSigned: true }),
    /** `value` is a percentage: 20 gives "20%". */
    percent: (value, decimals = 0) => formatValue(value, { style: 'percent', decimals }),
    signedPercent: (value, decimals = 0) =>
      formatValue(value, { style: 'percent', decimals, isSigned: true }),
    /** The editable text of a number, without grouping; empty for null. */
    input: (value, minimumDecimals = 0) =>
      Number.isFinite(value)
        ? formatValue(value, { minimumDecimals, decimals: 4, useGrouping: false })
        : '',
  };
}
