/** Returns `getFormat(options)`, which builds one `IntlFormat` for each distinct `options`. */
export function createIntlCache(IntlFormat, locale) {
  const formatByOptions = new Map();
  return function getFormat(options) {
    const key = JSON.stringify(options);
    if (!formatByOptions.has(key)) formatByOptions.set(key, new IntlFormat(locale, options));
    return formatByOptions.get(key);
  };
}
