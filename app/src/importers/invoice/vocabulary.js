// The words of invoices in French, English, German and Dutch. Patterns apply to normalized text.

/** Builds a pattern that finds any of the space-separated words. An underscore is a space. */
export function matchAnyWord(words) {
  return new RegExp(`\\b(?:${words.trim().split(/\s+/).join('|').replace(/_/g, ' ')})(?![a-z])`);
}

const WORDS_BY_UNIT = {
  stem: `tige tiges tig tg tge tges brin brins branche branches stem stems stm stms stiel stiele
    stl steel stelen`,
  pack: `botte bottes bte btes bt bot bott paquet paquets pqt paq carton cartons ctn colis colli
    boite boites sachet sachets plaque plaques bunch bunches bch bnch bun bu wrap wraps bundle
    bundles pack packs pk pkt box boxes bx case tray bund bunde bd bdl karton packung pck ve bos
    bossen bs doos`,
  piece: `piece pieces pce pces pc pcs u un unite unites unit units rouleau rlx each ea roll stuck
    stk stck st stuk stuks rolle`,
};

const UNIT_BY_WORD = new Map(
  Object.entries(WORDS_BY_UNIT).flatMap(([unit, words]) =>
    words.split(/\s+/).map((word) => [word, unit]),
  ),
);

export const UNIT_WORDS = [...UNIT_BY_WORD.keys()];

/** @returns {'stem' | 'pack' | 'piece' | null} */
export function findUnit(word) {
  return UNIT_BY_WORD.get(word.replace(/\(s\)|[^a-z\d]/g, '')) ?? null;
}

export const CURRENCY = /^([€$£¥]|EUR|GBP|USD|CHF|CAD|AUD)$/;
export const MEASURE = /^(cm|mm|m|g|gr|kg|ml)\b/;
export const MULTIPLICATION_SIGN = /^[x×*@]$/;

// OCR can drop the spaces of a label, as in "TotalHT".
export const TOTAL_LABEL = matchAnyWord(`
  tota[l1i] totaux subtotal subtotaal totaal [a-z]*summe [a-z]*betrag gesamt warenwert netto brutto
  a_payer a_regler net_h\\.?t montant_h\\.?t montant_t\\.?t\\.?c to_pay amount_due balance_due
  net_amount ^nett?$ base_h\\.?t net_t\\.?t\\.?c goods merchandise te_betalen zu_zahlen
  total(?:ht|ttc) net_?a_?payer`);
export const TAX_LABEL = matchAnyWord(`
  t\\.?v\\.?a v\\.?a\\.?t tax taxes gst hst tps tvq mwst ust umsatzsteuer mehrwertsteuer btw`);
export const INCLUDED_TAX_LABEL = matchAnyWord(`
  dont incl[a-z]* inkl enth[a-z]* davon waarvan of_which`);
export const CARRY_OVER_LABEL = matchAnyWord(`
  report reporter ubertrag carried brought forward`);
export const PAYMENT_LABEL = matchAnyWord(`
  cb carte_bancaire especes cheque virement rendu acompte reglement solde ^card$ visa mastercard
  ^cash ^change paid payments? balance ec-karte ^bar ruckgeld gegeben skonto escompte iban`);
export const DISCOUNT_LABEL = matchAnyWord(`
  remise rabais ristourne discount rebate rabatt nachlass korting`);

export const CHARGE_LABEL = matchAnyWord(`
  port frais livraison transport[a-z]* consignes? deconsignes? participation carburant gasoil
  cotisation contribution val.?hor interprofession[a-z]* eco-?(?:part|taxe)[a-z]* freight
  (?:delivery|shipping)(?!_box|_bag) carriage postage handling surcharges? charges? fees? deposits? fuel tariff duty duties
  levy rent rental hire [a-z]*fracht[a-z]* [a-z]*kosten [a-z]*pauschale [a-z]*zuschlag [a-z]*pfand[a-z]*
  [a-z]*gebuhr(?:en)? versand (?:an)?lieferung porto maut miete leergut vracht statiegeld
  [a-z]*fust [a-z]*toeslag [a-z]*huur emballages?(?=[^a-z]*$) packaging(?=[^a-z]*$)
  packing(?=[^a-z]*$) verpackung(?=[^a-z]*$)`);
