import { shiftDate, toDateString } from '../../app/src/domain/calendar';
import { expect, test } from '../support/fixtures';
import { pickTillFile } from '../support/pickTillFile';

const getPastDate = (dayCount) => shiftDate(toDateString(Date.now()), -dayCount);

const WEEK_FILE = {
  name: 'sumup-sales-report.csv',
  lines: [
    'Date;Time;Product;Quantity;Total;VAT rate;Status',
    ...[
      [6, '09:40;BQT MIMOSA;2;59,00;10;Paid'],
      [6, '11:05;12 ROSES;1;55,00;10;Paid'],
      [5, '10:15;Panier champêtre;1;68,00;20;Paid'],
      [5, '16:30;Garden basket;1;68,00;20;Paid'],
      [4, '12:00;Carte cadeau;1;50,00;0;Paid'],
      [3, '15:20;Livraison centre-ville et communes voisines;1;12,00;20;Paid'],
      [2, '17:45;BQT MIMOSA;4;118,00;10;Paid'],
      [2, '18:00;12 ROSES;1;55,00;10;Cancelled'],
      [2, '18:10;12 ROSES;1;n/a;10;Paid'],
      [-3, '09:00;12 ROSES;1;55,00;10;Paid'],
    ].map(([dayCount, cells]) => `${getPastDate(dayCount)};${cells}`),
  ],
};
const AMBIGUOUS_FILE = { lines: ['Date,Item,Qty,Price', '03/04/2025,Posy,2,18.00'] };
const INCOMPLETE_FILE = { lines: ['Product,Quantity,Total', 'Posy,2,18.00', 'Wreath,1,60.00'] };

test('till import and linking', async ({ openDevice, t, capture }) => {
  const page = await openDevice({ demo: true });
  const pressButton = (name) => page.getByRole('button', { name }).first().click();
  const goBack = () => pressButton(t('common:actions.back'));
  const closeSheet = () =>
    page
      .getByRole('dialog')
      .getByRole('button', { name: t('common:actions.close') })
      .last()
      .click();
  const openImport = () => pressButton(t('sales:importFromTill'));
  const pickFile = (file, key = 'choose.action') => pickTillFile(page, t(`till:${key}`), file);

  async function captureWithText(name, text) {
    await expect(page.getByText(text).last()).toBeVisible();
    await capture(name);
  }

  await page.getByRole('tab', { name: t('more:tabs.Sales') }).click({ timeout: 90_000 });
  await openImport();
  await captureWithText('choose', t('till:choose.title'));
  await pickFile({ name: 'report.pdf', lines: ['%PDF-1.7'] });
  await captureWithText('refused', t('till:choose.refused'));
  await pickFile(INCOMPLETE_FILE);
  await captureWithText('missing-column', t('till:columns.missing'));
  await pickFile(AMBIGUOUS_FILE, 'preview.otherFile');
  await captureWithText('ambiguous', t('till:formats.title'));

  await pickFile(WEEK_FILE, 'preview.otherFile');
  await captureWithText('preview', t('till:preview.confirm', { count: 7 }));
  await page.getByText(t('till:roles.status'), { exact: true }).last().scrollIntoViewIfNeeded();
  await capture('preview-rows');
  await page.getByRole('button', { name: t('common:actions.change'), exact: true }).click();
  await capture('columns');
  await pressButton(t('common:actions.done'));
  await pressButton(t('till:preview.confirm', { count: 7 }));
  await captureWithText('result', t('till:result.added', { count: 7 }));
  await pressButton(t('till:omitted.rejected', { count: 2 }));
  await capture('rejected');
  await closeSheet();

  await pressButton(t('till:result.link'));
  await captureWithText('linking', t('till:linking.message'));
  await pressButton('Carte cadeau');
  await captureWithText('link-target', t('till:linking.kindsHint'));
  await pressButton(t('till:linking.kinds.notASale'));
  await pressButton(t('common:actions.yes'));
  await page.getByRole('radio', { name: t('till:linking.views.linked'), exact: true }).click();
  await captureWithText('linked', t('till:linking.kinds.notASale'));
  await goBack();
  await goBack();

  await openImport();
  await pressButton(t('till:imports.title'));
  await captureWithText('imports', WEEK_FILE.name);
  await goBack();
  await pickFile(WEEK_FILE);
  await captureWithText('nothing-new', t('till:notices.nothingNew'));
  await pressButton(t('common:actions.continue'));
  await captureWithText('result-duplicates', t('till:result.added', { count: 0 }));
  await pressButton(t('till:omitted.duplicate', { count: 7 }));
  await capture('duplicates');
});
