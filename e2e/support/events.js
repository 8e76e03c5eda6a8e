import { pressLastButton } from './controls';

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).last().fill(text);
}

export async function openEvents(page, t) {
  await page.getByRole('tab', { name: t('more:tabs.Compositions') }).click();
  await pressLastButton(page, t('compositions:list.events'));
}

/** Fills the top of the event form. */
export async function fillEventDetails(page, t, { name, client, date }) {
  await fillField(page, t('events:fields.name'), name);
  await fillField(page, t('events:fields.client'), client);
  await page.getByRole('button', { name: t('events:fields.date'), exact: true }).click();
  await page.getByLabel('Pick a date').fill(date);
  await pressLastButton(page, t('common:actions.done'));
}

/** Doubles the price of the demo shop's white roses, from any tab, and returns to the Stock tab. */
export async function doubleRosePrice(page, t) {
  await page.getByRole('tab', { name: t('more:tabs.Stock') }).click();
  await (await findWhiteRoseRow(page)).click();
  await pressLastButton(page, t('common:actions.edit'));
  const price = page.getByRole('textbox', { name: t('catalogue:form.packPrice.stem') });
  await price.fill(String(2 * Number((await price.inputValue()).replace(',', '.'))));
  await pressLastButton(page, t('common:actions.save'));
  await price.waitFor({ state: 'hidden' });
  await pressLastButton(page, t('common:actions.back'));
}

/** The Stock tab is virtualized, so this scrolls until the row exists. */
export async function findWhiteRoseRow(page) {
  const row = page.getByRole('button', { name: /^Rose Avalanche/ });
  await page.getByRole('button', { name: /Naomi/ }).hover();
  while ((await row.count()) === 0) await page.mouse.wheel(0, 200);
  return row;
}
