import { listPictureItems } from '../artwork/listPictureItems';
import { renderCompositionSvg } from '../artwork/renderCompositionSvg';
import { renderItemSvg } from '../artwork/renderItemSvg';
import { html, trustMarkup } from './html';
import { renderDocument } from './renderDocument';

/** Supplies, such as foam and wire, are workshop details. */
const LISTED_CATEGORIES = ['flower', 'foliage', 'container'];

const STYLES = `
  .showcase { margin-top: 28pt; text-align: center; }
  .showcase svg { margin: 0 auto 18pt; }
  .showcase h1 { font-size: 30pt; }
  .ingredients { margin: 16pt 0 20pt; text-align: center; }
  .ingredient { display: inline-block; width: 96pt; padding: 6pt; vertical-align: top; break-inside: avoid; }
  .ingredient svg { margin: 0 auto 5pt; }
  .price { width: 45%; margin: 0 auto; text-align: center; }
`;

function renderIngredient({ format }, { item, qty }) {
  return html`<div class="ingredient">
    ${trustMarkup(renderItemSvg({ shape: item.shape, color: item.color, size: 60 }))}
    <div>${item.name}</div>
    <div class="muted">${format.quantity(qty, item.unit)}</div>
  </div>`;
}

/**
 * The customer's sheet: picture, flowers and selling price, with no cost, labour or margin.
 * @param {import('./renderDocument').DocumentContext} context
 * @param {{composition: object, costing: object}} sheet `composition` must not reach a cycle.
 */
export function renderClientSheet(context, { composition, costing }) {
  const { t, format } = context;
  const pricing = costing.priceComposition(composition);
  const ingredients = LISTED_CATEGORIES.flatMap((category) =>
    pricing.ingredients.filter(({ item }) => item.category === category),
  );
  const taxValues = { ...format.taxTerms, rate: format.percent(pricing.vatRate, 3) };

  const body = html`<div class="showcase">
      ${trustMarkup(renderCompositionSvg({ items: listPictureItems(pricing), size: 340 }))}
      <h1>${composition.name}</h1>
    </div>
    <div class="ingredients">${ingredients.map((entry) => renderIngredient(context, entry))}</div>
    <div class="panel price">
      <div class="figure">${format.money(pricing.priceTTC)}</div>
      ${pricing.vatRate > 0 && html`<div class="muted">${t('sheet.taxIncluded', taxValues)}</div>`}
    </div>`;

  const label = t('sheet.proposal');
  return renderDocument(context, { title: composition.name, label, body, styles: STYLES });
}
