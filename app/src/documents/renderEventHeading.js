import { html } from './html';

export const EVENT_HEADING_STYLES = `
  .facts { display: flex; gap: 28pt; margin: 10pt 0 16pt; }
  .facts .value { font-weight: 600; }
`;

/** The event's name above its client, date and venue, each left out when empty. */
export function renderEventHeading({ t, format }, event) {
  const facts = [
    { label: t('fields.client'), value: event.client },
    { label: t('fields.date'), value: format.longDate(event.date) },
    { label: t('fields.venue'), value: event.venue },
  ].filter(({ value }) => value);

  return html`<h1>${event.name}</h1>
    <div class="panel facts">
      ${facts.map(
        ({ label, value }) =>
          html`<div>
            <div class="label">${label}</div>
            <div class="value">${value}</div>
          </div>`,
      )}
    </div>`;
}
