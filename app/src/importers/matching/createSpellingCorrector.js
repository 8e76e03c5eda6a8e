import { distance } from 'fastest-levenshtein';
import { TERM_BY_WORD } from './dictionary';

const MINIMUM_SIMILARITY = 0.78;
const ABBREVIATION_SIMILARITY = 0.85;
const MINIMUM_ABBREVIATION_LENGTH = 3;
const MINIMUM_MISSPELLING_LENGTH = 5;

function measureSimilarity(word, knownWord) {
  if (knownWord.startsWith(word)) return ABBREVIATION_SIMILARITY;
  const length = Math.max(word.length, knownWord.length);
  if (word.length < MINIMUM_MISSPELLING_LENGTH || Math.abs(word.length - knownWord.length) > 2) {
    return 0;
  }
  return 1 - distance(word, knownWord) / length;
}

// A damaged word nearly always keeps its first two letters or its last two.
function listBucketKeys(word) {
  return [`^${word.slice(0, 2)}`, `${word.slice(-2)}$`];
}

/**
 * Returns `correctTerm(term)`, which replaces an unknown word by the known word that it abbreviates
 * or misspells, and adds their `similarity`.
 *
 * @param {Map<string, { term: import('./dictionary').Term }>} index The terms of the candidates.
 */
export function createSpellingCorrector(index) {
  const buckets = new Map();
  function addWord(word, term) {
    for (const key of listBucketKeys(word)) {
      if (!buckets.has(key)) buckets.set(key, []);
      buckets.get(key).push({ word, term });
    }
  }
  index.forEach(({ term }) => term.kind === 'word' && addWord(term.id, term));
  TERM_BY_WORD.forEach(
    (term, word) => index.has(term.id) && !word.includes('_') && addWord(word, term),
  );

  return function correctTerm(term) {
    const isKnown = term.kind !== 'word' || index.has(term.id) || TERM_BY_WORD.has(term.id);
    if (isKnown || term.id.length < MINIMUM_ABBREVIATION_LENGTH) return term;
    let best = { ...term, similarity: 0 };
    for (const known of listBucketKeys(term.id).flatMap((key) => buckets.get(key) ?? [])) {
      const similarity = measureSimilarity(term.id, known.word);
      if (similarity > best.similarity) best = { ...known.term, similarity };
    }
    return best.similarity >= MINIMUM_SIMILARITY ? best : term;
  };
}
