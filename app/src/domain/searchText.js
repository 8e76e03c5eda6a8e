const LIGATURES = { œ: 'oe', æ: 'ae', ß: 'ss' };

/** Lower-cases `text`, and removes its accents, ligatures and repeated white space. */
export function normalizeText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[œæß]/g, (ligature) => LIGATURES[ligature])
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Keeps the entries whose text contains every word of `query`, ignoring accents and case. */
export function filterBySearch(entries, query, getText = (entry) => entry.name) {
  const words = normalizeText(query).split(' ').filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter((entry) => {
    const text = normalizeText(getText(entry));
    return words.every((word) => text.includes(word));
  });
}

/** Returns a copy in alphabetical order of `name`, ignoring accents and case. */
export function sortByName(entries) {
  return entries
    .map((entry) => ({ entry, key: normalizeText(entry.name) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ entry }) => entry);
}
