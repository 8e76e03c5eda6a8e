import { getLocalValue, setLocalValue } from '../localValues';

const getMappingKey = (signature) => `tillColumns:${signature}`;

/** Returns the column mapping last confirmed for a header, or null. */
export function getRememberedMapping(db, signature) {
  return getLocalValue(db, getMappingKey(signature));
}

/** A file with no header has a null `signature`, and nothing is remembered for it. */
export async function rememberMapping(db, signature, mapping) {
  if (signature !== null) await setLocalValue(db, getMappingKey(signature), mapping);
}
