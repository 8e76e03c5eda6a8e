import { listPictureItems } from '../artwork/listPictureItems';
import { renderCompositionSvg } from '../artwork/renderCompositionSvg';
import { renderItemSvg } from '../artwork/renderItemSvg';
import { assertLinesPriced, isFee } from '../domain/quote';
import { countStems, listEventIngredients } from '../domain/shoppingList';
import { html, trustMarkup } from './html';
import { renderDocument } from './renderDocument';
import { EVENT_HEADING_STYLES, renderEventHeading } from './renderEventHeading';

const STYLES = `${EVENT_HEADING_STYLES}
  .recipe { display: flex; align-items: flex-start; gap: 16pt; margin-top: 16pt; break-inside: avoid; }
  .recipe > div { flex: 1; }
  .recipe h3 { margin-top: 0; }
  .recipe th, .recipe td { padding-top: 2.5pt; padding-bottom: 2.5pt; }
  .recipe .number { width: 70pt; }
  .summary { break-inside: avoid; }
  .summary-items { columns: 2; column-gap: 28pt; }
  .summary-items .media { padding: 3pt 0; break-inside: avoid; }
  .summary-items .number { margin-left: auto; font-weight: 600; }
`;

function renderRecipe({ t, format }, { name, qty: lineQty, pricing }) {
  const rows = pricing.ingredients.map(
    ({ item, qty }) =>
      html`<tr>
        <td>${item.name}</td>
        <td class="number">${format.number(qty, 3)}</td>
        <td class="number">${format.number(qty * lineQty, 3)}</td>
      </tr>`,
  );
  const { labourMinutes } = pricing.recipe;
  return html`<section class="recipe">
    ${trustMarkup(renderCompositionSvg({ items: listPictureItems(pricing), size: 96 }))}
    <div>
      <h3>${format.number(lineQty, 3)} × ${name}</h3>
      <table>
        <tr>
          <th>
            ${labourMinutes > 0 && t('workshop.labour', { minutes: format.number(labourMinutes) })}
          </th>
          <th class="number">${t('workshop.each')}</th>
          <th class="number">${t('workshop.total')}</th>
        </tr>
        ${rows}
      </table>
    </div>
  </section>`;
}

function renderIngredientTotal({ format }, { item, qty }) {
  return html`<div class="media">
    ${trustMarkup(renderItemSvg({ shape: item.shape, color: item.color, size: 26 }))}
    <div>${item.name}</div>
    <div class="number">${format.quantity(qty, item.unit)}</div>
  </div>`;
}

function renderTextSection(title, text) {
  return (
    text &&
    html`<h2>${title}</h2>
      <p class="multiline">${text}</p>`
  );
}

/**
 * The workshop's sheet: the total of each item, then every recipe, with no price.
 * @param {import('./renderDocument').DocumentContext} context
 */
export function renderWorkshopSheet(context, { event, quote }) {
  assertLinesPriced(quote.lines);
  const { t, format } = context;
  const ingredients = listEventIngredients(quote.lines);
  const stems = format.quantity(countStems(ingredients), 'stem');
  const compositionLines = quote.lines.filter((line) => !isFee(line));
  const fees = quote.lines.filter(isFee).map(({ qty, name }) => `${format.number(qty)} × ${name}`);

  const body = html`${renderEventHeading(context, event)}
    ${renderTextSection(t('fields.notes'), event.notes)}
    <section class="summary">
      <h2>${t('workshop.totalStems', { stems })}</h2>
      <div class="summary-items">
        ${ingredients.map((ingredient) => renderIngredientTotal(context, ingredient))}
      </div>
    </section>
    <h2>${t('workshop.recipes')}</h2>
    ${compositionLines.map((line) => renderRecipe(context, line))}
    ${renderTextSection(t('workshop.fees'), fees.join('\n'))}`;

  const label = t('workshop.label');
  return renderDocument(context, { title: event.name, label, body, styles: STYLES });
}
