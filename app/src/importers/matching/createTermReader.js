import { normalizeText } from '../../domain/searchText';
import { TERM_BY_WORD } from './dictionary';
import { COLOR_BY_ROSE_VARIETY, PLANT_BY_AUCTION_CODE } from './plantNames';

const PINK = TERM_BY_WORD.get('pink');
const PHRASE_STARTS = new Set(
  [...TERM_BY_WORD.keys()].filter((key) => key.includes('_')).map((key) => key.split('_')[0]),
);
// Pack sizes, weights and grades, which describe the delivery rather than the product.
const PACKAGING =
  /\b(?:botte|bte|bunch|wrap|pack|box|carton|bund) (?:de|of|à|a) \d+|(?:^|\s)x ?\d+\b|\b\d+ ?(?:gr?|kg|tiges?|stems?|st|stiele)\b|\ba1\b|['’]s\b/gi;

function isRose(term) {
  return term.id === 'rose';
}

function readWord(word) {
  const singular = word.length > 3 ? word.replace(/s$/, '') : word;
  const kind = /^\d/.test(word) ? 'number' : 'word';
  const term = TERM_BY_WORD.get(word) ?? TERM_BY_WORD.get(singular) ?? { id: singular, kind };
  return { spelling: singular, term };
}

function joinPhrases(words) {
  const terms = [];
  for (let index = 0; index < words.length; index += 1) {
    const { spelling, term } = words[index];
    const phrase =
      PHRASE_STARTS.has(spelling) && TERM_BY_WORD.get(`${spelling}_${words[index + 1]?.spelling}`);
    if (phrase) index += 1;
    terms.push(phrase || term);
  }
  return terms;
}

/** "Rose" and "rosa" are the colour pink after another plant: "Pivoine rose", "Rose rose". */
function resolveRose(terms) {
  const plantIndex = terms.findIndex((term) => term.kind === 'plant');
  const resolved = terms.map((term, index) => (isRose(term) && index > plantIndex ? PINK : term));
  if (!isRose(terms[plantIndex]) || resolved.some((term) => term.kind === 'color')) return resolved;
  const variety = terms.find((term) => COLOR_BY_ROSE_VARIETY.has(term.id));
  return variety ? [...terms, TERM_BY_WORD.get(COLOR_BY_ROSE_VARIETY.get(variety.id))] : resolved;
}

/**
 * Returns `readTerms(name, correctTerm?)`, which lists the terms of a name. It caches each word,
 * since the names of a catalogue repeat few words many times.
 */
export function createTermReader() {
  const wordsByText = new Map();

  function readWords(text) {
    let words = wordsByText.get(text);
    if (!words) {
      // The last alternative keeps the words of other alphabets.
      const parts = normalizeText(text).match(/[a-z]+|\d+|[\u0370-\u1fff\u3040-\ud7ff]+/g) ?? [];
      words = parts.map(readWord).filter(({ term }) => term.kind !== 'noise');
      wordsByText.set(text, words);
    }
    return words;
  }

  return function readTerms(name, correctTerm) {
    const words = [];
    for (const text of name.replace(PACKAGING, ' ').split(' ')) words.push(...readWords(text));
    let terms = joinPhrases(words);
    const plant = terms.length > 1 && PLANT_BY_AUCTION_CODE.get(terms[0].id);
    if (plant) terms[0] = TERM_BY_WORD.get(plant);
    if (correctTerm) terms = terms.map(correctTerm);
    return terms.some(isRose) ? resolveRose(terms) : terms;
  };
}
