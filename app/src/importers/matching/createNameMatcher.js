import { createSpellingCorrector } from './createSpellingCorrector';
import { createTermReader } from './createTermReader';
import { isProductForm } from './dictionary';

const WEIGHT_BY_KIND = { plant: 1, word: 1, color: 0.6, size: 0.4, common: 0.3, number: 0.15 };
const SHORT_WORD_WEIGHT = 0.15;
// Two names that each state one of these, and disagree, are not the same product.
const CONFLICT_FACTOR_BY_KIND = { plant: 0.4, color: 0.55, size: 0.8, number: 0.8 };
const EXCLUSIVE_KINDS = Object.keys(CONFLICT_FACTOR_BY_KIND);
// An invoice says more than a catalogue does, so covering the candidate's name counts for more.
const CANDIDATE_SHARE = 0.6;

const MINIMUM_SCORE = 0.45;
const CONFIDENT_SCORE = 0.82;
const CONFIDENT_LEAD = 0.015;
const SHORTLIST_SIZE = 30;
const MATCH_COUNT = 5;

function getWeight({ id, kind }) {
  return kind === 'word' && id.length <= 2 ? SHORT_WORD_WEIGHT : WEIGHT_BY_KIND[kind];
}

function removeRepeats(terms) {
  return terms.filter((term, index) => terms.findIndex(({ id }) => id === term.id) === index);
}

function buildIndex(termLists) {
  const index = new Map();
  const weights = termLists.map((terms, candidateIndex) => {
    let weight = 0;
    for (const term of terms) {
      if (!index.has(term.id)) index.set(term.id, { term, candidateIndexes: [] });
      const { candidateIndexes } = index.get(term.id);
      if (candidateIndexes[candidateIndexes.length - 1] !== candidateIndex) {
        candidateIndexes.push(candidateIndex);
        weight += getWeight(term);
      }
    }
    return weight;
  });
  return { index, weights };
}

/** Scores the candidates that share a term with the query, and returns the best of them. */
function buildShortlist(queryTerms, { index, weights }) {
  const queryWeight = queryTerms.reduce((sum, term) => sum + getWeight(term), 0);
  const sharedWeights = new Map();
  for (const term of queryTerms) {
    const weight = getWeight(term) * (term.similarity ?? 1);
    index.get(term.id)?.candidateIndexes.forEach((candidateIndex) => {
      sharedWeights.set(candidateIndex, (sharedWeights.get(candidateIndex) ?? 0) + weight);
    });
  }
  const shortlist = [];
  sharedWeights.forEach((shared, candidateIndex) => {
    const score =
      (CANDIDATE_SHARE * shared) / weights[candidateIndex] +
      ((1 - CANDIDATE_SHARE) * shared) / queryWeight;
    if (score >= MINIMUM_SCORE) shortlist.push({ candidateIndex, score });
  });
  return shortlist.sort((a, b) => b.score - a.score).slice(0, SHORTLIST_SIZE);
}

function listUnshared(terms, otherTerms) {
  return terms.filter((term) => !otherTerms.some(({ id }) => id === term.id));
}

function isDistinctiveWord(term) {
  return term?.kind === 'word' && getWeight(term) === 1;
}

/** A word before the name of a variety can name another one: "Candy Avalanche". */
function extendsVariety(queryTerms, queryOnly) {
  return queryOnly.filter(isDistinctiveWord).some((term) => {
    const nextTerm = queryTerms[queryTerms.indexOf(term) + 1];
    return isDistinctiveWord(nextTerm) && !queryOnly.includes(nextTerm);
  });
}

function compareTerms(queryTerms, candidateTerms) {
  const queryOnly = listUnshared(queryTerms, candidateTerms);
  const candidateOnly = listUnshared(candidateTerms, queryTerms);
  const hasKind = (terms, kind) => terms.some((term) => term.kind === kind);
  const factor = EXCLUSIVE_KINDS.filter(
    (kind) => hasKind(queryOnly, kind) && hasKind(candidateOnly, kind),
  ).reduce((product, kind) => product * CONFLICT_FACTOR_BY_KIND[kind], 1);
  // "Red Naomi" needs no "Rose" to be certain, but "Rose" needs "Naomi".
  const lacksWord = candidateOnly.some(isDistinctiveWord);
  const isVariant = queryOnly.some(isProductForm) || extendsVariety(queryTerms, queryOnly);
  const isComplete = factor === 1 && !lacksWord && !isVariant;
  return { factor, isComplete, lacksPlant: hasKind(queryOnly, 'plant') };
}

function getVerdict([best, runnerUp]) {
  if (!best) return 'none';
  const lead = best.score - (runnerUp?.score ?? 0);
  const isConfident = best.isComplete && best.score >= CONFIDENT_SCORE && lead >= CONFIDENT_LEAD;
  return isConfident ? 'confident' : 'doubtful';
}

/**
 * Indexes `candidates` and returns `matchName(name)`, which finds those that `name` could mean.
 *
 * @template {{ name: string }} Candidate
 * @param {Candidate[]} candidates Items, suppliers or compositions.
 * @returns {(name: string) => { verdict: 'confident' | 'doubtful' | 'none',
 *   matches: { candidate: Candidate, score: number }[] }} At most five matches, the best first,
 *   with scores up to 1. There are none when the verdict is `none`.
 */
export function createNameMatcher(candidates) {
  const readTerms = createTermReader();
  const termLists = candidates.map(({ name }) => readTerms(name));
  const catalogue = buildIndex(termLists);
  const correctTerm = createSpellingCorrector(catalogue.index);

  return function matchName(name) {
    const queryTerms = removeRepeats(readTerms(name, correctTerm));
    const ranked = buildShortlist(queryTerms, catalogue)
      .map(({ candidateIndex, score }) => {
        const { factor, ...flags } = compareTerms(queryTerms, termLists[candidateIndex]);
        return { candidate: candidates[candidateIndex], score: score * factor, ...flags };
      })
      .filter(({ score }) => score >= MINIMUM_SCORE)
      .sort((a, b) => b.score - a.score || a.lacksPlant - b.lacksPlant);
    return {
      verdict: getVerdict(ranked),
      matches: ranked.slice(0, MATCH_COUNT).map(({ candidate, score }) => ({ candidate, score })),
    };
  };
}
