/** Returns a regular expression source for any of `words`, in which `*` stands for letters. */
export function joinWords(words) {
  return `(?:${words.trim().split(/\s+/).join('|').replace(/\*/g, '[a-z]*')})`;
}

/** Returns a pattern that finds any of `words` in normalized text. */
export function compileWords(words) {
  return new RegExp(`\\b${joinWords(words)}\\b`);
}
