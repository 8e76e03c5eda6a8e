import { DOCUMENT_STYLES } from './documentStyles';
import { html, trustMarkup } from './html';

/**
 * @typedef {object} DocumentContext What `useSharePdf` hands to a document.
 * @property {import('../api/schema').components['schemas']['ContactDetails']} contactDetails
 * @property {string} today `YYYY-MM-DD`.
 * @property {ReturnType<typeof import('../hooks/useFormat').useFormat>} format
 * @property {import('i18next').TFunction} t
 */

/**
 * Returns a printable HTML page: the shop's letterhead, then `body`.
 * @param {DocumentContext} context
 * @param {object} document
 * @param {string} document.title The title in the PDF's metadata.
 * @param {string} [document.label] The type of document, above today's date.
 * @param {ReturnType<typeof html>} document.body Uses the classes of DOCUMENT_STYLES.
 * @param {string} [document.styles] Further CSS, which must hold no user input.
 * @returns {string}
 */
export function renderDocument({ contactDetails, today, format }, document) {
  const { title, label, body, styles = '' } = document;
  const stylesheet = trustMarkup(`<style>${DOCUMENT_STYLES}${styles}</style>`);
  return html`<!DOCTYPE html>
    <html lang="${format.locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${stylesheet}
      </head>
      <body>
        <header class="letterhead">
          <div>
            <div class="shop-name">${contactDetails.shopName}</div>
            <div class="muted multiline">${contactDetails.address}</div>
            <div class="muted">${contactDetails.phone}</div>
          </div>
          <div class="document-type">
            <div class="label">${label}</div>
            <div>${format.date(today)}</div>
          </div>
        </header>
        ${body}
      </body>
    </html>`.toString();
}
