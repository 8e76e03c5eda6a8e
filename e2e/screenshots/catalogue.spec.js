import { signUp } from '../support/account';
import { pressLastButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { completeSetup } from '../support/setup';

function fillField(page, name, text) {
  return page.getByLabel(name, { exact: true }).filter({ visible: true }).last().fill(text);
}

async function scrollDown(page) {
  await page.mouse.move(180, 300);
  await page.mouse.wheel(0, 2000);
}

async function openCatalogue(page, t) {
  await page.getByRole('tab', { name: t('more:tabs.Stock') }).click();
  await page
    .getByRole('button', { name: t('catalogue:title') })
    .first()
    .click();
}

async function openSuppliers(page, t) {
  await page.getByRole('tab', { name: t('more:tabs.More') }).click();
  await pressLastButton(page, t('suppliers:title'));
}

test('a new shop', async ({ openDevice, t, capture }) => {
  const page = await openDevice();
  await signUp(page, t);
  await completeSetup(page, t);

  await page.getByRole('tab', { name: t('more:tabs.Compositions') }).click();
  await pressLastButton(page, t('compositions:list.add'));
  await pressLastButton(page, t('compositions:editor.addLines'));
  await expect(page.getByText(t('catalogue:picker.empty'))).toBeVisible();
  await capture('picker-empty');
  await pressLastButton(page, t('catalogue:form.newTitle'));
  await page.getByLabel(t('catalogue:form.category'), { exact: true }).click();
  await capture('new-item-sheet-category');
  await page.getByText(t('common:category.container'), { exact: true }).click();
  await capture('new-item-sheet');
  await page.reload();

  await openSuppliers(page, t);
  await expect(page.getByText(t('suppliers:empty.title'))).toBeVisible();
  await capture('suppliers-empty');
  await pressLastButton(page, t('common:actions.back'));

  await openCatalogue(page, t);
  await expect(page.getByText(t('catalogue:empty.title'))).toBeVisible();
  await capture('empty');

  await pressLastButton(page, t('catalogue:empty.choose'));
  for (const index of [0, 1, 2]) await page.getByRole('checkbox').nth(index).click();
  await capture('starter');
  await pressLastButton(page, t('catalogue:starter.addSelected', { count: 3 }));
  await expect(page.getByText(t('catalogue:estimateCount', { count: 3 }))).toBeVisible();
  await capture('estimates');

  await pressLastButton(page, t('catalogue:estimate'));
  await expect(page.getByText(t('catalogue:detail.estimateTitle'))).toBeVisible();
  await capture('item-estimate');
  await page.getByText(t('catalogue:detail.setPrice')).click();
  await capture('price-sheet');
  await pressLastButton(page, t('catalogue:price.confirm'));
  await expect(page.getByText(t('catalogue:detail.estimateTitle'))).toBeHidden();
  await pressLastButton(page, t('common:actions.back'));

  await fillField(page, t('catalogue:search'), 'Rose David Austin Juliet Ausjameson 60 cm');
  await capture('no-results');
  await pressLastButton(page, t('catalogue:addNamed'));
  await fillField(page, t('catalogue:form.packPrice.stem'), '12450');
  await capture('item-form');
  await pressLastButton(page, t('catalogue:form.changePicture'));
  await capture('picture-sheet');
  await pressLastButton(page, t('common:actions.done'));
  await fillField(page, t('catalogue:form.threshold'), '20');
  await fillField(page, t('catalogue:form.targetLevel'), '10');
  await pressLastButton(page, t('common:actions.save'));
  await scrollDown(page);
  await capture('item-form-error');
  await fillField(page, t('catalogue:form.targetLevel'), '60');
  await pressLastButton(page, t('common:actions.save'));
  await expect(page.getByText(t('catalogue:detail.unused'))).toBeAttached();
  await capture('item-single-price');
});

test('the demo shop', async ({ openDevice, t, capture }) => {
  const page = await openDevice({ demo: true });
  await openSuppliers(page, t);
  await expect(page.getByText('Valcourbe Fleurs')).toBeVisible();
  await capture('suppliers');
  await pressLastButton(page, 'Valcourbe Fleurs');
  await expect(page.getByText(t('suppliers:form.emailHint'))).toBeVisible();
  await capture('supplier-form');
  await pressLastButton(page, t('common:actions.back'));
  await pressLastButton(page, t('common:actions.back'));

  await openCatalogue(page, t);
  await expect(page.getByLabel(t('catalogue:search'))).toBeVisible();
  await capture('list');
  await pressLastButton(page, t('catalogue:starter.shortTitle'));
  await capture('starter-partly-added');
  await pressLastButton(page, t('common:actions.back'));

  await fillField(page, t('catalogue:search'), 'naomi');
  await pressLastButton(page, 'Naomi');
  await expect(page.getByText(t('catalogue:history.title'))).toBeVisible();
  await capture('item');
  await scrollDown(page);
  await capture('item-used-in');

  await pressLastButton(page, t('common:actions.edit'));
  await fillField(page, t('catalogue:form.packPrice.stem'), '270');
  await pressLastButton(page, t('common:actions.save'));
  await capture('price-jump');
  await pressLastButton(page, t('catalogue:price.jumpCancel'));
  await page.getByRole('button', { name: t('suppliers:supplier'), exact: true }).click();
  await capture('supplier-picker');
  await pressLastButton(page, t('common:actions.close'));
  await pressLastButton(page, t('catalogue:form.delete'));
  await expect(page.getByRole('button', { name: t('catalogue:detail.restore') })).toBeVisible();
  await capture('item-deleted');
});
