import { Colors } from '../constants/theme';

// The print engine cannot load the app's fonts, so these are the nearest system fonts.
const DISPLAY_FONT = `'Iowan Old Style', Georgia, 'Noto Serif', serif`;
const TEXT_FONT = `-apple-system, 'Helvetica Neue', Roboto, Arial, sans-serif`;

/** Sets no page size and no fixed width, so that a document fits both A4 and US Letter. */
export const DOCUMENT_STYLES = `
  @page { margin: 40pt; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${Colors.text}; font: 10.5pt/1.45 ${TEXT_FONT}; overflow-wrap: anywhere; }
  h1, h2, h3, .figure, .shop-name { font-family: ${DISPLAY_FONT}; font-weight: 600; line-height: 1.2; }
  h1, h2, h3 { break-after: avoid; }
  h1 { margin: 0 0 4pt; font-size: 26pt; }
  h2 { margin: 20pt 0 6pt; font-size: 14pt; }
  h3 { margin: 14pt 0 4pt; font-size: 12pt; }
  p { margin: 0 0 4pt; }
  svg { display: block; flex: none; }

  .letterhead { display: flex; justify-content: space-between; gap: 24pt; margin-bottom: 20pt;
    padding-bottom: 12pt; border-bottom: 1.5pt solid ${Colors.primary}; }
  .shop-name { color: ${Colors.primaryText}; font-size: 16pt; }
  .document-type { flex: none; text-align: right; }
  .label, th { color: ${Colors.textMuted}; font-size: 8pt; font-weight: 600; letter-spacing: 0.06em;
    text-transform: uppercase; }

  table { width: 100%; border-collapse: collapse; }
  tr, .panel, .totals { break-inside: avoid; }
  th, td { padding: 5pt 0 5pt 14pt; border-bottom: 0.5pt solid ${Colors.border}; text-align: left; }
  th:first-child, td:first-child { padding-left: 0; }
  .number { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .total td { font-weight: 600; }
  .totals { width: 55%; margin: 10pt 0 0 auto; }

  .media { display: flex; align-items: center; gap: 10pt; }
  .panel { padding: 12pt 16pt; border-radius: 12pt; background: ${Colors.primaryTint}; }
  .figure { color: ${Colors.primaryDeep}; font-size: 22pt; }
  .muted { color: ${Colors.textMuted}; font-size: 9pt; }
  .multiline { white-space: pre-line; }
`;
