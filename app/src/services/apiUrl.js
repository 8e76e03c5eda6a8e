/** Returns `value` without trailing slashes, and throws unless it is an HTTPS URL. */
export function parseReleaseApiUrl(value = '') {
  if (!/^https:\/\/[^\s/]\S*$/.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, but is "${value}".`);
  }
  return value.replace(/\/+$/, '');
}
