// Full names without diacritics: English, French, German, Dutch, Spanish, Italian, Portuguese.
const NAMES_BY_MONTH = [
  'january janvier januar janner januari enero gennaio janeiro',
  'february fevrier februar februari febrero febbraio fevereiro',
  'march mars marz maerz mrz maart mrt marzo marco',
  'april avril abril aprile',
  'may mai mei mayo maggio maio',
  'june juin juni junio giugno junho',
  'july juillet juli julio luglio julho',
  'august aout augustus agosto',
  'september septembre septiembre setiembre settembre setembro',
  'october octobre oktober octubre ottobre outubro',
  'november novembre noviembre novembro',
  'december decembre dezember diciembre dicembre dezembro',
];
const ABBREVIATION_LENGTHS = [3, 4, 5];

function buildMonthIndex() {
  const monthByWord = new Map();
  NAMES_BY_MONTH.forEach((names, index) => {
    for (const name of names.split(' ')) {
      monthByWord.set(name, index + 1);
      for (const length of ABBREVIATION_LENGTHS) monthByWord.set(name.slice(0, length), index + 1);
    }
  });
  // "jui" starts both "juin" and "juillet".
  monthByWord.delete('jui');
  return monthByWord;
}

const MONTH_BY_WORD = buildMonthIndex();

/**
 * @param {string} word A month name or abbreviation, in any letter case, with or without
 *   diacritics and a final period.
 * @returns {number | null} 1 to 12, or null when `word` names no month.
 */
export function findMonthNumber(word) {
  const letters = word
    .normalize('NFD')
    .replace(/[\u0300-\u036f.]/g, '')
    .toLowerCase();
  return MONTH_BY_WORD.get(letters) ?? null;
}
