import { normalizeText } from '../../../domain/searchText';
import { joinWords } from '../values/compileWords';
import { DISCOUNT_WORDS, TAX_WORDS, WORDS_BY_TAG } from './headerVocabulary';

const MAX_LABEL_LENGTH = 80;
const ARTICLES = '(?:(?:de|del|la|les|dello|di|the|sales) )*';
const TAX = joinWords(TAX_WORDS);
const DISCOUNT = joinWords(DISCOUNT_WORDS);
const WITH = joinWords('with inc incl* inkl* after avec apres mit nach met na con despues dopo');
const WITHOUT = joinWords(
  'without ex excl* exkl* escl* before pre hors sans avant ohne vor zzgl zonder voor sin sem antes senza prima',
);

// A phrase is removed once found: "Total incl. VAT" is an amount, not a tax.
const PHRASES = Object.entries({
  beforeDiscount: `${WITHOUT} ${ARTICLES}${DISCOUNT}`,
  afterDiscount: `${WITH} ${ARTICLES}${DISCOUNT}|discounted|rabattiert[a-z]*|scontato`,
  excludesTax: `${WITHOUT} ${ARTICLES}${TAX}|${TAX} (?:no )?e[xs][ck]l[a-z]*|${TAX} no incl[a-z]*|ht|htva|ex[ck]l|untaxed|pretax|imponibile|imponible`,
  includesTax: `${WITH} ${ARTICLES}${TAX}(?: fee)?|${TAX} (?:in[ck]l?[a-z]*|compris[a-z]*)|ttc|tvac|in[ck]l|ivato|a payer|zu zahlen|te betalen`,
  afterRefund: 'minus refund',
}).map(([tag, source]) => ({ tag, pattern: new RegExp(`\\b(?:${source})\\b`) }));

const WORD_PATTERNS = Object.entries(WORDS_BY_TAG).map(([tag, words]) => ({
  tag,
  pattern: new RegExp(`^${joinWords(words)}$`),
}));

function normalizeLabel(label) {
  const separatedText = label
    .slice(0, MAX_LABEL_LENGTH)
    .replace(/MwSt/g, 'mwst')
    .replace(/([a-z])([A-Z])/g, '$1 $2');
  return normalizeText(separatedText)
    .replace(/\bw\/o\b/g, 'without')
    .replace(/\(-[ _]?[a-z]+\)/g, 'minus refund')
    .replace(/\b([a-z])\.(?=[a-z])/g, '$1')
    .replace(/#|\bn ?[°º]/g, ' no ')
    .replace(/\d+(?:[.,]\d+)? ?%?/g, ' 0 ')
    .replace(/%/g, ' % ')
    .replace(/[^a-z0%]+/g, ' ');
}

/**
 * Tags a column header with the meaning of its words: the keys of PHRASES and WORDS_BY_TAG, and
 * 'numbered' for a header such as "Tax 1" or "TVA 20 %".
 * @returns {{ tags: Set<string>, unknownWordCount: number }}
 */
export function describeHeader(label) {
  const tags = new Set();
  let text = normalizeLabel(label);
  for (const { tag, pattern } of PHRASES) {
    if (pattern.test(text)) tags.add(tag);
    text = text.replace(pattern, ' ');
  }

  let unknownWordCount = 0;
  for (const word of text.split(' ').filter(Boolean)) {
    const matches = WORD_PATTERNS.filter(({ pattern }) => pattern.test(word));
    matches.forEach(({ tag }) => tags.add(tag));
    if (word === '0') tags.add('numbered');
    else if (matches.length === 0) unknownWordCount += 1;
  }
  tags.delete('filler');
  return { tags, unknownWordCount };
}
