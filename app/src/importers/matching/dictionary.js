import { PLANT_NAMES } from './plantNames';

// In each list, a line holds the synonyms of its first word.
const COLORS = `
red rouge rge rot rote roter rood rode rojo
white blanc blanche blc weiss weisse weisser wit witte blanca wht
pink roze
yellow jaune gelb gelbe geel gele
orange oranje
purple violet violette mauve lila paars
blue bleu bleue blau blaue blauw
green vert verte grun grune groen
cream creme ivory ivoire
peach peche apricot abricot saumon salmon lachs zalm
burgundy bordeaux
black noir noire schwarz zwart
mixed mix melange assorted assorti assortie gemischt bunt gemengd
`;

const SIZES = `
small petit petite pm klein kleine s
medium moyen moyenne mittel m
large grand grande gm gross grosse l
xl
xxl
`;

// Each of these makes another product of the same plant, at another price.
const FORMS = `
spray branchue branchu tros tr verzweigt
mini
dried dry sec seche sechee getrocknet gedroogd
preserved stabilise stabilisee eternelle stabilisiert konserviert
artificial artificiel artificielle silk kunstlich
tinted dyed painted teinte teintee gefarbt geverfd
pot potted topf
plant plante pflanze
bulb bulbe zwiebel
petal petale blutenblatter
`;

const WORDS = `
double dbl gefullt dubbel
bouquet bqt bouq strauss boeket
composition compo arrangement gesteck
wreath couronne kranz krans
foam mousse steckschaum oasis steekschuim
ribbon ruban band lint
paper papier
cellophane cello
wire fil draht draad
raffia raphia bast
vase vaas
glass verre glas
basket panier korb mand
`;

// Words that many names share, and that say little about which one is meant.
const COMMON_WORDS = `
flower fleur blume blumen bloem bloemen floral florale
wholesale grossiste gros grosshandel blumengrosshandel
export
import importer
`;

// Articles, packaging, grades, origins and legal forms.
const NOISE = `
de du des d la le les et en au a of the and for with pour avec fur per par und mit pro van cm mm gr g kg ml x tige tg
stem st stiel stiele botte bte bunch bu bund wrap pack bos extra select premium qualite choix grade
ecuador equateur colombia colombie kenya holland hollande sas sarl eurl sa ets ltd limited llc inc
corp co gmbh bv b v ag`;

/**
 * @typedef {object} Term The meaning of a word, which its synonyms share.
 * @property {string} id
 * @property {'plant' | 'color' | 'size' | 'number' | 'word' | 'common' | 'noise'} kind
 */

function listEntries(text, kind) {
  return text
    .trim()
    .split('\n')
    .flatMap((line) => {
      const words = line.split(' ');
      const term = { id: words[0], kind };
      return words.map((word) => [word, term]);
    });
}

/** @type {Map<string, Term>} */
export const TERM_BY_WORD = new Map([
  ...listEntries(PLANT_NAMES, 'plant'),
  ...listEntries(COLORS, 'color'),
  ...listEntries(SIZES, 'size'),
  ...listEntries(FORMS, 'word'),
  ...listEntries(WORDS, 'word'),
  ...listEntries(COMMON_WORDS, 'common'),
  ...listEntries(NOISE, 'noise'),
]);

const FORM_IDS = new Set(listEntries(FORMS, 'word').map(([, term]) => term.id));

export function isProductForm(term) {
  return FORM_IDS.has(term.id);
}

export function isPlantName(word) {
  return TERM_BY_WORD.get(word)?.kind === 'plant';
}
