import { findBest } from '../layout/geometry';
import { joinTokens } from '../layout/splitIntoCells';
import { matchAnyWord } from '../vocabulary';
import { listLabels, scoreLabels } from './labels';

const IDENTIFIER = /^(?:n[°o]\.?(?=\d)|[#:])?([a-z\d][a-z\d/.-]*\d[a-z]?)[.,]?$/i;
const DATE = /^\d\d?[-/.]\d\d?[-/.](20)?\d\d$|^20\d\d-\d\d-\d\d$/;
const MINIMUM_LENGTH = 3;
const LABEL_SCORES = [
  [
    matchAnyWord(`
      [a-z]*dat(?:e|um) client customer account kunde[a-z]* debtor debiteur[a-z]* tva vat ust btw
      siret tel phone order commande page po to adresse total`),
    -1,
  ],
  [matchAnyWord('facture invoice inv rechnung[a-z]* re-nr factuur[a-z]*'), 3],
  [matchAnyWord('ticket receipt beleg[a-z]* bon bl lieferschein document delivery_note'), 2],
  [/^(numero|number|nummer|n[°o]|nr)\W*$/, 1],
];

/** @returns {string | null} */
export function readInvoiceNumber(rows) {
  const candidates = rows.flatMap((row, rowIndex) =>
    row.cells.flatMap((cell) =>
      cell.tokens.flatMap((token, tokenIndex) => {
        const text = IDENTIFIER.exec(token.text)?.[1];
        if (!text || text.length < MINIMUM_LENGTH || DATE.test(text)) return [];
        const textBefore = joinTokens(cell.tokens.slice(0, tokenIndex), 'key');
        if (/\d{2}/.test(textBefore)) return [];
        const score = scoreLabels(listLabels(rows, rowIndex, cell, textBefore), LABEL_SCORES);
        return score > 0 ? { text, score } : [];
      }),
    ),
  );
  return findBest(candidates, ({ score }) => score)?.text ?? null;
}
