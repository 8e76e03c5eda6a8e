import { normalizeText } from '../../../domain/searchText';
import { compileWords, joinWords } from '../values/compileWords';
import { getCell, listFilledCells } from '../values/getCell';
import { isDate } from '../values/parseDateTime';

// The first match wins, both within a cell and among a row's status columns.
const STATUS_PATTERNS = Object.entries({
  cancelled: `cancel canceled cancelled voided annule annulee annules storniert* abgebrochen
    geannuleerd anulad* cancelad* annullat* stornat* deleted supprime* geloscht failed echec echoue*
    fehlgeschlagen mislukt fallid* fallit* declined refuse* abgelehnt expired draft brouillon entwurf
    parked saved trash error erreur fehler`,
  // Either the cancelled line itself, or a negative line that offsets an earlier one.
  reversal:
    'void cancellation annulation storno stornierung annulering anulacion annullo annullamento',
  refund: `refund refunds return remboursement retour avoir *erstattung ruckgabe retoure gutschrift
    credit_note credit_memo creditnota
    terugbetaling teruggave restitutie reembolso devolucion rimborso reso`,
  // The state of a sale that was paid back, as opposed to the row of the refund.
  refunded: `refunded returned rembourse remboursee *erstattet terugbetaald reembolsad* rimborsat*`,
}).map(([status, words]) => ({ status, pattern: compileWords(words) }));

// Kinds of row. They match whole cells only: "Custom order" is a kind of product.
const SALE_WORDS =
  'sale sales order receipt vente commande ticket verkauf beleg verkoop venta vendita';
const ITEM_WORDS = 'line item product ligne article produit position artikel regel linea riga';
const ROW_KIND_PATTERNS = Object.entries({
  itemLine: `(${joinWords(`${SALE_WORDS} line`)} ?)?${joinWords(ITEM_WORDS)}( de ${joinWords(SALE_WORDS)})?`,
  sale: joinWords(SALE_WORDS),
  payment: joinWords(
    'payment tender paiement reglement encaissement zahlung betaling pago pagamento',
  ),
  charge: joinWords('shipping tax livraison tva versand total subtotal'),
  cashMovement: `cash (in|out)|${joinWords('tip tips gratuity pourboire trinkgeld payout withdrawal float versement retrait einlage entnahme auszahlung')}`,
}).map(([status, source]) => ({ status, pattern: new RegExp(`^(?:${source})$`) }));

const NEGATION = compileWords(
  'not no non pas nicht niet partial* partiel* teil* gedeeltelijk parcial* parzial*',
);
const TRUE_FLAG = /^(true|yes|y|x|1|oui|o|vrai|ja|j|wahr|waar|si|verdadero|vero)$/;
const ROW_STATUSES = ['cancelled', 'notAnItem', 'reversal', 'refund', 'refunded'];

function findStatus(text) {
  const words = normalizeText(text).replace(/_/g, ' ');
  const status =
    [...STATUS_PATTERNS, ...ROW_KIND_PATTERNS].find(({ pattern }) => pattern.test(words))?.status ??
    null;
  return status !== 'refund' && NEGATION.test(words) ? null : status;
}

function indexStatuses(label, cells) {
  const headerStatus = findStatus(label);
  const flagStatus = headerStatus === 'reversal' ? 'cancelled' : headerStatus;
  const statusByCell = new Map();
  for (const cell of new Set(cells)) {
    // In a column such as "Void?" or "Cancelled at", the header is the status.
    const isFlag = TRUE_FLAG.test(normalizeText(String(cell))) || isDate(cell);
    const isFlagColumn = ROW_STATUSES.includes(flagStatus);
    statusByCell.set(cell, isFlag && isFlagColumn ? flagStatus : findStatus(String(cell)));
  }

  // "Sale" beside "Sale line" is a receipt's summary. "Payment" is a sale unless others are.
  const statuses = new Set(statusByCell.values());
  const nonItemStatuses = ['cashMovement'];
  if (statuses.has('itemLine')) nonItemStatuses.push('sale', 'payment', 'charge');
  else if (statuses.has('sale')) nonItemStatuses.push('payment');
  for (const [cell, status] of statusByCell) {
    if (nonItemStatuses.includes(status)) statusByCell.set(cell, 'notAnItem');
  }
  return statusByCell;
}

/**
 * @param {import('..').Row[][]} orders
 * @returns {(row, orderRows) => 'cancelled' | 'notAnItem' | 'reversal' | 'refund' | 'refunded' | null}
 */
export function createStatusReader({ header, rows }, orders, statusIndexes) {
  const columns = statusIndexes.map((index) => ({
    index,
    statusByCell: indexStatuses(header[index], listFilledCells(rows, index)),
    isSetOnEveryOrder: orders.every(([firstRow]) => getCell(firstRow, index) !== ''),
  }));

  function readColumnStatus({ index, statusByCell, isSetOnEveryOrder }, row, [firstRow]) {
    const cell = getCell(row, index);
    if (cell !== '' || row === firstRow) return statusByCell.get(cell);
    // An order's status or cancellation date may be on its first row only.
    const orderCell = getCell(firstRow, index);
    const status = statusByCell.get(orderCell);
    return status !== 'notAnItem' && (isSetOnEveryOrder || isDate(orderCell)) ? status : null;
  }

  return function readStatus(row, orderRows) {
    const statuses = columns.map((column) => readColumnStatus(column, row, orderRows));
    return ROW_STATUSES.find((status) => statuses.includes(status)) ?? null;
  };
}
