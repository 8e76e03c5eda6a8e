import { createDateFormatter } from './createDateFormatter';
import { createNumberFormatter } from './createNumberFormatter';

/**
 * Creates the functions that turn numbers and dates into text. Intl objects are slow to build on
 * Hermes, so each is built on first use and kept: keep the formatter too.
 *
 * @param {{ locale: string, currency: string }} options
 */
export function createFormatter({ locale, currency }) {
  return {
    locale,
    currency,
    ...createNumberFormatter(locale, currency),
    ...createDateFormatter(locale),
  };
}
