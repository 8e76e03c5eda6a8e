/** Keeps `text` on one line by making its spaces no-break spaces. */
export function preventWrap(text) {
  return text.replace(/ /g, '\u00a0');
}
