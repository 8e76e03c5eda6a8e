import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { signUp } from '../support/account';
import { pressLastButton } from '../support/controls';
import { doubleRosePrice, fillEventDetails, fillField, openEvents } from '../support/events';
import { expect, test } from '../support/fixtures';
import { completeSetup } from '../support/setup';

const SCREENSHOTS_DIRECTORY = path.join(__dirname, '../../screenshots');

async function scrollBy(page, distance) {
  await page.mouse.move(180, 300);
  await page.mouse.wheel(0, distance);
}

/** The preview downloads a document as HTML, which this prints as the phone would. */
async function printDocument(page, buttonName, fileName) {
  const download = page.waitForEvent('download');
  await pressLastButton(page, buttonName);
  const printPage = await page.context().newPage();
  await printPage.setContent(await readFile(await (await download).path(), 'utf8'));
  const filePath = path.join(SCREENSHOTS_DIRECTORY, test.info().project.name, fileName);
  await printPage.pdf({ path: filePath, format: 'A4' });
  await printPage.close();
}

test('a booked wedding', async ({ openDevice, t, capture }) => {
  const page = await openDevice({ demo: true });
  const waitForText = (text) => page.getByText(text).filter({ visible: true }).last().waitFor();
  await doubleRosePrice(page, t);
  await page.getByRole('tab', { name: t('more:tabs.Home') }).click();
  await page.getByRole('button', { name: /Camille/ }).scrollIntoViewIfNeeded();
  await scrollBy(page, 150);
  await capture('home');

  await pressLastButton(page, /Camille/);
  await waitForText(t('events:margin.title'));
  await capture('detail');
  await scrollBy(page, 480);
  await capture('detail-margin');
  await scrollBy(page, 2000);
  await capture('detail-totals');
  await printDocument(page, t('events:quote.title'), 'events-quote.pdf');
  await printDocument(page, t('events:workshop.label'), 'events-workshop.pdf');

  await pressLastButton(page, t('events:shopping.title'));
  await waitForText(t('events:shopping.outlay'));
  await capture('shopping');
  await pressLastButton(page, t('events:order.notAdded.action'));
  await waitForText(t('events:order.added.message'));
  await capture('shopping-added');
  await pressLastButton(page, t('events:order.added.action'));
  await waitForText(/Camille/);
  await capture('order-form');
  await pressLastButton(page, t('common:actions.back'));
  await pressLastButton(page, t('common:actions.back'));

  await pressLastButton(page, t('common:actions.edit'));
  await page.getByRole('textbox', { name: /table/ }).fill('20');
  await scrollBy(page, 330);
  await capture('form-lines');
  await scrollBy(page, 2000);
  await capture('form-totals');
  await pressLastButton(page, t('common:actions.save'));
  await pressLastButton(page, t('events:shopping.title'));
  await waitForText(t('events:order.outdated.message'));
  await capture('shopping-outdated');
  await pressLastButton(page, t('common:actions.back'));

  await pressLastButton(page, t('events:transitions.complete.action'));
  await capture('confirm-done');
  await pressLastButton(page, t('events:transitions.complete.confirm'));
  await scrollBy(page, -2000);
  await waitForText(t('events:detail.recorded'));
  await capture('detail-done');

  await pressLastButton(page, t('common:actions.more'));
  await pressLastButton(page, t('common:actions.duplicate'));
  await pressLastButton(page, t('events:form.addCompositions'));
  await page
    .getByRole('dialog')
    .getByText(/mimosa/i)
    .waitFor();
  await capture('picker');
  await pressLastButton(page, t('common:actions.done'));
  await pressLastButton(page, t('common:actions.save'));
  await expect(page.getByText(t('events:transitions.quote.action'))).toBeVisible();
  await page.reload();
  await openEvents(page, t);
  await waitForText(t('events:list.closed'));
  await capture('list');
});

test('a new shop', async ({ openDevice, t, capture }) => {
  const page = await openDevice();
  await signUp(page, t);
  await completeSetup(page, t);
  await openEvents(page, t);
  await pressLastButton(page, t('premium:startTrial', { dayCount: 14 }));
  await expect(page.getByText(t('events:list.emptyTitle'))).toBeVisible();
  await capture('empty');

  await pressLastButton(page, t('events:list.add'));
  await pressLastButton(page, t('common:actions.save'));
  await capture('form-errors');
  const name = 'Golden anniversary of Marie-Charlotte and Jean-Baptiste de La Rochefoucauld';
  await fillEventDetails(page, t, { name, client: 'La Rochefoucauld', date: '2099-09-26' });
  await pressLastButton(page, t('events:form.addFee'));
  await pressLastButton(page, t('events:fee.presets.hire'));
  await page.getByRole('dialog').getByRole('textbox').last().fill('128450');
  await capture('fee');
  await pressLastButton(page, t('common:actions.add'));
  await fillField(page, t('events:discount.label'), '10');
  await pressLastButton(page, t('common:actions.save'));
  await pressLastButton(page, t('common:actions.more'));
  await capture('menu');
  await pressLastButton(page, t('events:transitions.cancel.action'));
  await pressLastButton(page, t('events:transitions.cancel.confirm'));
  await expect(page.getByText(t('events:transitions.resume.action'))).toBeVisible();
  await capture('detail-cancelled');
});
