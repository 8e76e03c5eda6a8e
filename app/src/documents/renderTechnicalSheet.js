import { listPictureItems } from '../artwork/listPictureItems';
import { renderCompositionSvg } from '../artwork/renderCompositionSvg';
import { renderItemSvg } from '../artwork/renderItemSvg';
import { priceLines } from '../domain/compositionLines';
import { html, trustMarkup } from './html';
import { listBreakdownRows } from './listBreakdownRows';
import { renderDocument } from './renderDocument';

const LINE_PICTURE_SIZE = 30;

const STYLES = `
  .heading { gap: 20pt; }
  .heading-text { flex: 1; }
  .key-figures { display: flex; justify-content: space-between; gap: 12pt; margin-top: 10pt; }
  .key-figures .figure { font-size: 17pt; }
  .summary { display: flex; gap: 32pt; break-inside: avoid; }
  .summary section { flex: 1; }
  .notice { margin-top: 14pt; }
`;

function renderLinePicture({ item, unitPricing }) {
  const size = LINE_PICTURE_SIZE;
  return trustMarkup(
    item
      ? renderItemSvg({ shape: item.shape, color: item.color, size })
      : renderCompositionSvg({ items: listPictureItems(unitPricing), size }),
  );
}

function renderLine({ t, format }, line) {
  const { item, subComposition, unitPricing, qty } = line;
  const contents = unitPricing.ingredients
    .map((ingredient) => `${format.number(ingredient.qty, 3)} × ${ingredient.item.name}`)
    .join(' · ');
  const loss = item?.lossPct > 0 && t('sheet.loss', { loss: format.percent(item.lossPct, 1) });
  const mark = unitPricing.hasEstimate || unitPricing.hasMissingPrice ? ' *' : '';
  return html`<tr>
    <td>
      <div class="media">
        ${renderLinePicture(line)}
        <div>
          ${(item ?? subComposition)?.name ?? t('line.notSynced')}${mark}
          <div class="muted">${subComposition ? contents : loss}</div>
        </div>
      </div>
    </td>
    <td class="number">${format.number(qty, 3)}</td>
    <td class="number">${format.unitPrice(unitPricing.materialCost)}</td>
    <td class="number">${format.money(line.materialCost)}</td>
  </tr>`;
}

function renderSummary(title, rows) {
  const tableRows = rows.map(
    ({ label, value, isTotal }) =>
      html`<tr class="${isTotal && 'total'}">
        <td>${label}</td>
        <td class="number">${value}</td>
      </tr>`,
  );
  return html`<section>
    <h2>${title}</h2>
    <table>
      ${tableRows}
    </table>
  </section>`;
}

function listCostRows({ t, format }, pricing) {
  const minutes = format.number(pricing.recipe.labourMinutes);
  return [
    { label: t('figures.materials'), value: format.money(pricing.materialCost) },
    { label: t('sheet.labour', { minutes }), value: format.money(pricing.labourCost) },
    { label: t('sheet.totalCost'), value: format.money(pricing.totalCost), isTotal: true },
    { label: t('sheet.marginAfterLabour'), value: format.money(pricing.marginAfterLabour) },
  ];
}

function renderKeyFigure(label, value) {
  return html`<div>
    <div class="muted">${label}</div>
    <div class="figure">${value}</div>
  </div>`;
}

/**
 * The workshop's sheet: lines, costs and prices.
 * @param {import('./renderDocument').DocumentContext} context
 * @param {{composition: object, costing: object}} sheet `composition` must not reach a cycle.
 */
export function renderTechnicalSheet(context, { composition, costing }) {
  const { t, format } = context;
  const { settings } = costing;
  const pricing = costing.priceComposition(composition);
  const priceLabel = t('breakdown.priceTTC', {
    ...format.taxTerms,
    context: settings.isVatRegistered ? undefined : 'untaxed',
  });
  const breakdownRows = listBreakdownRows(context, { composition, pricing, settings });

  const body = html`<div class="media heading">
      ${trustMarkup(renderCompositionSvg({ items: listPictureItems(pricing), size: 160 }))}
      <div class="heading-text">
        <h1>${composition.name}</h1>
        <div class="panel key-figures">
          ${renderKeyFigure(priceLabel, format.money(pricing.priceTTC))}
          ${renderKeyFigure(t('sheet.totalCost'), format.money(pricing.totalCost))}
          ${renderKeyFigure(t('sheet.marginAfterLabour'), format.percent(pricing.marginAfterLabourPct))}
        </div>
      </div>
    </div>
    <h2>${t('sheet.recipe')}</h2>
    <table>
      <thead>
        <tr>
          <th>${t('sheet.line')}</th>
          <th class="number">${t('sheet.quantity')}</th>
          <th class="number">${t('sheet.unitCost')}</th>
          <th class="number">${t('sheet.cost')}</th>
        </tr>
      </thead>
      <tbody>
        ${priceLines(costing, composition).map((line) => renderLine(context, line))}
      </tbody>
    </table>
    <div class="summary">
      ${renderSummary(t('sheet.costs'), listCostRows(context, pricing))}
      ${renderSummary(t('sheet.price'), breakdownRows)}
    </div>
    ${
      (pricing.hasEstimate || pricing.hasMissingPrice) &&
      html`<p class="muted notice">* ${t('sheet.unconfirmedPrice')}</p>`
    }`;

  const label = t('sheet.technical');
  return renderDocument(context, { title: composition.name, label, body, styles: STYLES });
}
