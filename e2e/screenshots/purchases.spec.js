import { expect, test } from '../support/fixtures';

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

test('list, detail, form and price impact', async ({ openDevice, t, capture }) => {
  const page = await openDevice({ demo: true });
  const fillField = (name, text) => page.getByRole('textbox', { name, exact: true }).fill(text);
  await page.getByRole('tab', { name: t('more:tabs.Stock') }).click();
  await pressButton(page, t('stock:shortcuts.Purchases'));
  await expect(page.getByText(/FA-412/)).toBeVisible();
  await capture('list');
  await pressButton(page, /FA-412/);
  await capture('detail');
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 3000);
  await capture('detail-totals');
  await pressButton(page, t('common:actions.back'));

  await pressButton(page, t('purchases:manual'));
  await capture('new');
  await pressButton(page, t('suppliers:supplier'));
  await page.getByRole('dialog').getByText('Valcourbe Fleurs').click();
  await fillField(t('purchases:form.invoiceNumber'), 'FA-412');
  await expect(page.getByText(t('purchases:form.openDuplicate'))).toBeVisible();
  await capture('duplicate');
  await fillField(t('purchases:form.invoiceNumber'), 'FA-413');

  await pressButton(page, t('purchases:form.addLine'));
  await page.getByRole('searchbox').fill('naomi');
  await page
    .getByRole('dialog')
    .getByText(/Red Naomi/)
    .click();
  await fillField(t('purchases:line.unitCount.stem'), '60');
  await fillField(t('purchases:line.unitPrice.stem'), '1.45');
  await capture('line');
  await page.getByRole('button', { name: t('common:actions.add'), exact: true }).click();
  await capture('picker');
  await pressButton(page, t('common:actions.done'));
  await pressButton(page, t('purchases:form.addSurcharge'));
  await fillField(t('purchases:surcharge.amount'), '12');
  await capture('surcharge');
  await page.getByRole('button', { name: t('common:actions.add'), exact: true }).click();
  await capture('form');

  await pressButton(page, t('purchases:form.saveDraft'));
  await expect(page.getByText(t('purchases:drafts'))).toBeVisible();
  await capture('drafts');
  await page.getByText(t('purchases:draft'), { exact: true }).click();
  await capture('draft');
  await pressButton(page, t('purchases:detail.finishDraft'));
  await pressButton(page, /Red Naomi/);
  await fillField(t('purchases:line.unitPrice.stem'), '14.5');
  await pressButton(page, t('common:actions.done'));
  await pressButton(page, t('purchases:form.confirm'));
  await capture('price-question');
  await pressButton(page, t('purchases:questions.priceJump.cancel'));
  await pressButton(page, /Red Naomi/);
  await fillField(t('purchases:line.unitPrice.stem'), '1.45');
  await pressButton(page, t('common:actions.done'));

  await pressButton(page, t('purchases:form.confirm'));
  await expect(page.getByText(t('purchases:impact.title'))).toBeVisible();
  await capture('price-impact');
});
