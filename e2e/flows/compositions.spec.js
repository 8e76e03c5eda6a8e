import { readFile } from 'node:fs/promises';
import { signIn, signUp } from '../support/account';
import { expect, test } from '../support/fixtures';
import { completeSetup } from '../support/setup';
import { startTapCounter } from '../support/startTapCounter';

const MAX_TAP_COUNT = 10;
const BOUQUET_NAME = 'Market posy';
const LINE_COUNT = 5;
const NON_ZERO_PRICE = /£[1-9][\d,]*\.\d\d/;

function pressButton(page, name) {
  return page.getByRole('button', { name }).click();
}

function openTab(page, t, name) {
  return page.getByRole('tab', { name: t(`more:tabs.${name}`) }).click();
}

async function importStarterCatalogue(page, t) {
  await openTab(page, t, 'Compositions');
  await pressButton(page, t('compositions:list.openStarterCatalogue'));
  await pressButton(page, /^Add all \d+ items$/);
  await expect(page.getByText(t('compositions:list.empty'))).toBeVisible();
}

/** Types only into the field that has the focus, so that no tap goes uncounted. */
async function buildBouquet(page, t) {
  await openTab(page, t, 'Compositions');
  await pressButton(page, t('compositions:list.add'));
  await expect(page.getByRole('textbox', { name: t('compositions:editor.name') })).toBeFocused();
  await page.keyboard.type(BOUQUET_NAME);
  await pressButton(page, t('compositions:editor.addLines'));

  const picker = page.getByRole('dialog');
  for (let index = 0; index < LINE_COUNT; index += 1) {
    await picker.getByRole('button', { name: /£/ }).nth(index).click();
    const quantity = picker.getByRole('textbox').nth(index);
    await expect(quantity).toBeFocused();
    await expect.poll(() => quantity.evaluate((input) => input.selectionStart)).toBe(0);
    await page.keyboard.type('3');
    await expect(quantity).toHaveValue('3');
  }
  await pressButton(page, t('common:actions.done'));
}

async function downloadTechnicalSheet(page, t) {
  await pressButton(page, t('common:actions.more'));
  await pressButton(page, t('common:actions.exportPdf'));
  const download = page.waitForEvent('download');
  await pressButton(page, t('compositions:sheet.technical'));
  return readFile(await (await download).path(), 'utf8');
}

test('a new florist prices a bouquet, shares it and finds it on a second device', async ({
  openDevice,
  t,
}) => {
  const page = await openDevice();
  const credentials = await signUp(page, t);
  await completeSetup(page, t);
  await importStarterCatalogue(page, t);
  await openTab(page, t, 'Home');

  const getTapCount = await startTapCounter(page);
  await buildBouquet(page, t);
  const figures = await page.getByTestId('price-figures').innerText();
  await pressButton(page, t('common:actions.save'));
  expect(await getTapCount()).toBeLessThanOrEqual(MAX_TAP_COUNT);
  expect(figures).toMatch(NON_ZERO_PRICE);

  await pressButton(page, BOUQUET_NAME);
  const sheet = await downloadTechnicalSheet(page, t);
  expect(sheet).toContain(BOUQUET_NAME);
  expect(sheet).toContain(figures.match(NON_ZERO_PRICE)[0]);

  const secondDevice = await openDevice();
  await signIn(secondDevice, t, credentials);
  await openTab(secondDevice, t, 'Compositions');
  await pressButton(secondDevice, BOUQUET_NAME);
  await expect(secondDevice.getByRole('textbox', { name: /^quantity of/ })).toHaveCount(LINE_COUNT);
  await expect(secondDevice.getByTestId('price-figures')).toHaveText(figures, {
    useInnerText: true,
  });
});
