// `limits` is a field of api/fieldLimits.json. Each function returns null, or `{ key, limit }` with
// the translation key of the broken rule.

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** As in OpenAPI 3.0, `exclusiveMinimum` and `exclusiveMaximum` are booleans. */
export function findNumberError(value, limits) {
  const { minimum = -Infinity, maximum = Infinity, exclusiveMinimum, exclusiveMaximum } = limits;
  if (limits.isInteger && !Number.isInteger(value)) return { key: 'validation.integer' };
  if (exclusiveMinimum && value <= minimum)
    return { key: 'validation.exclusiveMinimum', limit: minimum };
  if (exclusiveMaximum && value >= maximum)
    return { key: 'validation.exclusiveMaximum', limit: maximum };
  if (value < minimum) return { key: 'validation.minimum', limit: minimum };
  if (value > maximum) return { key: 'validation.maximum', limit: maximum };
  return null;
}

/** Lengths count code points, as the server does. */
export function findTextError(text, { minLength = 0, maxLength = Infinity, format }) {
  const { length } = [...text];
  if (format === 'email' && !EMAIL_PATTERN.test(text.trim())) return { key: 'validation.email' };
  if (length < minLength) return { key: 'validation.minLength', limit: minLength };
  if (length > maxLength) return { key: 'validation.maxLength', limit: maxLength };
  return null;
}
