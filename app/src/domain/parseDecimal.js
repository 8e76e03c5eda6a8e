const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

/**
 * Parses a typed number with a comma or a point as its decimal mark. Spaces may group digits.
 * @returns {number | null} null when `text` is not a number.
 */
export function parseDecimal(text) {
  const normalizedText = text.replace(/\s/g, '').replace('−', '-').replace(',', '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
