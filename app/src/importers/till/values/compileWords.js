/** Returns a regular expression source for any of `words`. `*` is any letters; `_` is a space. */
export function joinWords(words) {
  return `(?:${words.trim().split(/\s+/).join('|').replace(/\*/g, '[a-z]*').replace(/_/g, ' ')})`;
}

/** Returns a pattern that finds any of `words` in normalized text. */
export function compileWords(words) {
  return new RegExp(`\\b${joinWords(words)}\\b`);
}
