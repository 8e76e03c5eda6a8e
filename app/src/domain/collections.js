export function sumBy(entries, getValue) {
  return entries.reduce((sum, entry) => sum + getValue(entry), 0);
}

export function indexById(entries) {
  return new Map(entries.map((entry) => [entry.id, entry]));
}

/** Returns a Map from each key to its entries, both in their original order. */
export function groupBy(entries, getKey) {
  const groups = new Map();
  for (const entry of entries) {
    const key = getKey(entry);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(entry);
  }
  return groups;
}

export function splitIntoChunks(entries, chunkSize) {
  const chunks = [];
  for (let index = 0; index < entries.length; index += chunkSize) {
    chunks.push(entries.slice(index, index + chunkSize));
  }
  return chunks;
}

/** Adds `amount` to the total that the Map `totals` holds for `key`. */
export function addToTotal(totals, key, amount) {
  totals.set(key, (totals.get(key) ?? 0) + amount);
}
