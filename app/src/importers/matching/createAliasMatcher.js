import { distance } from 'fastest-levenshtein';

import { normalizeText } from '../../domain/searchText';

const MINIMUM_SIMILARITY = 0.8;
// One letter tells short words apart: "Vase S" and "Vase M", "Red" and "Reg".
const MINIMUM_MISREAD_WORD_LENGTH = 5;
const OCR_CONFUSIONS = { o: '0', i: '1', l: '1', s: '5', rn: 'm' };

function splitWords(description) {
  return normalizeText(description).match(/(?:[^\s!-/:-@[-`{-~]|[.,](?=\d))+/g) ?? [];
}

function foldConfusions(word) {
  return word.replace(/rn|[oils]/g, (letters) => OCR_CONFUSIONS[letters]).replace(/,/g, '.');
}

/**
 * Returns a key that ignores case, accents, spacing, punctuation and the characters that OCR
 * confuses. The ids of stored aliases are derived from it.
 */
export function getDescriptionKey(description) {
  return splitWords(description).map(foldConfusions).join('');
}

function isSameWord(word, otherWord) {
  const [key, otherKey] = [word, otherWord].map(foldConfusions);
  if (key === otherKey) return true;
  const hasNumber = /^\d|\d\d/.test(word) || /^\d|\d\d/.test(otherWord);
  const isLong = Math.max(word.length, otherWord.length) >= MINIMUM_MISREAD_WORD_LENGTH;
  return isLong && !hasNumber && distance(key, otherKey) === 1;
}

function hasSameWords(description, otherDescription) {
  const [words, otherWords] = [description, otherDescription].map(splitWords);
  return (
    words.length === otherWords.length &&
    words.every((word, index) => isSameWord(word, otherWords[index]))
  );
}

/**
 * Returns `matchAlias(description)`, which finds the nearest of one supplier's `aliases`, or null.
 * The verdict is `exact` for the same key, `misread` when only single letters of long words differ,
 * and otherwise `similar`, which may well be another product.
 *
 * @template {{ description: string }} Alias
 * @param {Alias[]} aliases
 * @returns {(description: string) => { alias: Alias, verdict: 'exact' | 'misread' | 'similar' } | null}
 */
export function createAliasMatcher(aliases) {
  const aliasesByKey = new Map(
    aliases.map((alias) => [getDescriptionKey(alias.description), alias]),
  );

  return function matchAlias(description) {
    const key = getDescriptionKey(description);
    if (aliasesByKey.has(key)) return { alias: aliasesByKey.get(key), verdict: 'exact' };

    const nearAliases = Array.from(aliasesByKey, ([aliasKey, alias]) => ({
      alias,
      similarity: 1 - distance(key, aliasKey) / Math.max(key.length, aliasKey.length),
    }))
      .filter(({ similarity }) => similarity >= MINIMUM_SIMILARITY)
      .sort((left, right) => right.similarity - left.similarity)
      .map(({ alias }) => alias);
    const misreadAlias = nearAliases.find((alias) => hasSameWords(description, alias.description));
    if (misreadAlias) return { alias: misreadAlias, verdict: 'misread' };
    return nearAliases.length > 0 ? { alias: nearAliases[0], verdict: 'similar' } : null;
  };
}
