import { renderItemSvg } from '../artwork/renderItemSvg';
import { html, trustMarkup } from './html';
import { renderDocument } from './renderDocument';
import { describePacks } from './renderOrderText';

const STYLES = `
  table { margin: 18pt 0; }
  .quantity { font-weight: 600; }
`;

function renderLine(context, line) {
  const { item, qty } = line;
  return html`<tr>
    <td>
      <div class="media">
        ${trustMarkup(renderItemSvg({ shape: item.shape, color: item.color, size: 32 }))}
        <span>${item.name}</span>
      </div>
    </td>
    <td class="number">${describePacks(context, line) ?? '—'}</td>
    <td class="number quantity">${context.format.quantity(qty, item.unit)}</td>
  </tr>`;
}

/**
 * The order as the supplier receives it. It holds no price.
 * @param {import('./renderDocument').DocumentContext} context
 * @param {{supplier: object | null, lines: {item: object, qty: number}[], date?: string}} order
 */
export function renderOrderSheet(context, { supplier, lines, date = context.today }) {
  const { t } = context;
  const label = t('document.label');
  const title = supplier ? t('document.title', { name: supplier.name }) : label;
  const body = html`<h1>${title}</h1>
    <p class="muted">${t('itemCount', { count: lines.length })}</p>
    <table>
      <thead>
        <tr>
          <th>${t('document.itemColumn')}</th>
          <th class="number">${t('document.packsColumn')}</th>
          <th class="number">${t('document.quantityColumn')}</th>
        </tr>
      </thead>
      <tbody>
        ${lines.map((line) => renderLine(context, line))}
      </tbody>
    </table>
    <p class="panel">${t('document.confirmation')}</p>`;
  return renderDocument({ ...context, today: date }, { title, label, body, styles: STYLES });
}
