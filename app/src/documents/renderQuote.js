import { listPictureItems } from '../artwork/listPictureItems';
import { renderCompositionSvg } from '../artwork/renderCompositionSvg';
import { assertLinesPriced } from '../domain/quote';
import { hasTax } from '../domain/quoteTotals';
import { html, trustMarkup } from './html';
import { listQuoteTotalRows } from './listQuoteTotalRows';
import { renderDocument } from './renderDocument';
import { EVENT_HEADING_STYLES, renderEventHeading } from './renderEventHeading';

const PICTURE_SIZE = 68;

const STYLES = `${EVENT_HEADING_STYLES}
  .name { font-weight: 600; }
  .total td { border-bottom: 0; font-size: 14pt; }
  .closing { display: flex; justify-content: space-between; gap: 24pt; margin-top: 20pt; break-inside: avoid; }
  .signature { flex: none; width: 55%; height: 70pt; padding: 8pt 12pt; border: 0.5pt solid; border-radius: 12pt; }
`;

function listFlowerNames(pricing) {
  return (pricing?.ingredients ?? [])
    .filter(({ item }) => item.category === 'flower' || item.category === 'foliage')
    .map(({ item }) => item.name);
}

function renderLine({ format }, line, isTaxed) {
  const picture =
    line.pricing &&
    renderCompositionSvg({ items: listPictureItems(line.pricing), size: PICTURE_SIZE });
  return html`<tr>
    <td>
      <div class="media">
        ${picture && trustMarkup(picture)}
        <div>
          <div class="name">${line.name}</div>
          <div class="muted">${listFlowerNames(line.pricing).join(' · ')}</div>
        </div>
      </div>
    </td>
    <td class="number">${format.number(line.qty, 3)}</td>
    <td class="number">${format.money(line.unitPriceHT)}</td>
    ${isTaxed && html`<td class="number">${format.percent(line.vatRate, 3)}</td>`}
    <td class="number">${format.money(line.totalHT)}</td>
  </tr>`;
}

function renderTotalRow({ label, value, isTotal }) {
  return html`<tr class="${isTotal && 'total'}">
    <td>${label}</td>
    <td class="number">${value}</td>
  </tr>`;
}

/**
 * The client's quote, with no cost, margin, recipe quantity or note.
 * @param {import('./renderDocument').DocumentContext} context
 */
export function renderQuote(context, { event, quote }) {
  assertLinesPriced(quote.lines);
  const { t, format } = context;
  const isTaxed = hasTax(quote);
  const taxValues = { ...format.taxTerms, context: isTaxed ? undefined : 'untaxed' };

  const body = html`${renderEventHeading(context, event)}
    <table>
      <thead>
        <tr>
          <th>${t('quote.description')}</th>
          <th class="number">${t('quote.quantity')}</th>
          <th class="number">${t('quote.unitPrice', taxValues)}</th>
          ${isTaxed && html`<th class="number">${format.taxName}</th>`}
          <th class="number">${t('quote.amount', taxValues)}</th>
        </tr>
      </thead>
      <tbody>
        ${quote.lines.map((line) => renderLine(context, line, isTaxed))}
      </tbody>
    </table>
    <table class="totals">
      ${listQuoteTotalRows(context, { event, quote }).map(renderTotalRow)}
    </table>
    <div class="closing">
      <p>${event.validUntil && t('quote.validUntil', { date: format.date(event.validUntil) })}</p>
      <div class="signature muted">${t('quote.signature')}</div>
    </div>`;

  return renderDocument(context, {
    title: event.name,
    label: t('quote.label'),
    body,
    styles: STYLES,
  });
}
