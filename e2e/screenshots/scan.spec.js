import { layOutFragments } from '../../app/test/fakeTextReader';
import { expect, test } from '../support/fixtures';
import {
  choosePhotos,
  FRENCH_INVOICE_SCAN,
  openPurchases,
  pressButton,
  UK_INVOICE_PHOTO,
  waitForReview,
} from '../support/scan';

const HEADER = 'Désignation             Qté  Unité  PU HT  Montant HT';
const USUAL_INVOICE = layOutFragments([
  'Valcourbe Fleurs SAS',
  'Facture N° FA26-00412 du 18/12/2026',
  '',
  HEADER,
  'Rose Red Naomi 60 cm     75  Tige    1,18       88,50',
  'GERM. MINI KIMSEY        20  Tige    0,42        8,40',
  'Renoncule                 4  Botte   9,90       39,60',
  'Eucalyptus cinerea        4  Botte   4,75       19,00',
  'Frais de livraison                              12,00',
  '',
  '                             Total HT          167,50',
]);
const DIFFICULT_INVOICE = layOutFragments([
  'Établissements Horticoles du Val de Loire SARL',
  '',
  HEADER,
  'Rose Red Naomi 60 cm     75  Tige    1,18       38,50',
  'AGRAFES INOX 6MM          4          9,90       39,60',
  'Eucalyptus cinerea        4  Botte   4,75       19,00',
  '',
  '                             Total HT          247,10',
]);
const BASKET_NAMES = { en: 'Wicker basket', fr: 'Panier en osier' };
// The demo shop has this supplier's invoice D2080, and an open order with it.
const layOutDuplicateReceipt = (basketName) =>
  layOutFragments([
    'Floridépôt Garonne',
    'Facture N° D2080',
    '',
    'Désignation             Qté  Unité  PU TTC  Total TTC',
    'Vase en verre             6  Pièce    4,80      28,80',
    `${basketName.padEnd(25)} 4  Pièce    7,20      28,80`,
    '',
    '                             Total TTC          59,40',
    '                             dont TVA 20 %       9,90',
  ]);

async function openScan(page, t) {
  await pressButton(page, t('purchases:scan'));
  await expect(page.getByText(t('scan:capture.heading'))).toBeVisible();
}

/** Answers the next OCR request with `fragments`, after running `beforeResponse`. */
async function readInvoice(page, t, fragments, beforeResponse) {
  async function respond(route) {
    await beforeResponse?.();
    await route.fulfill({ json: { fragments }, headers: { 'Access-Control-Allow-Origin': '*' } });
  }
  await page.route((url) => url.href.startsWith(process.env.E2E_OCR_URL), respond, { times: 1 });
  await pressButton(page, t('scan:capture.read'));
}

test('capture and review', async ({ openDevice, t, capture }) => {
  test.slow();
  const page = await openDevice({ demo: true, query: { camera: 'denied' } });
  const closeSheet = () => pressButton(page.getByRole('dialog'), t('common:actions.close'));
  async function restartScan() {
    await pressButton(page, t('common:actions.back'));
    await pressButton(page, t('common:unsavedChanges.discard'));
    await openScan(page, t);
    await choosePhotos(page, t('scan:capture.pickPhotos'), FRENCH_INVOICE_SCAN);
  }
  await openPurchases(page, t);
  await openScan(page, t);
  await capture('01-start');
  await pressButton(page, t('scan:capture.takePhoto'));
  await capture('02-camera-denied');
  await choosePhotos(page, t('scan:capture.pickPhotos'), [FRENCH_INVOICE_SCAN, UK_INVOICE_PHOTO]);
  await capture('03-pages');
  const label = t('purchases:photo.page', { number: 2 });
  await pressButton(page, t('common:controls.remove', { label }));

  await readInvoice(page, t, USUAL_INVOICE, () => capture('04-reading'));
  await waitForReview(page, t);
  await capture('05-review');
  await page.getByRole('button', { name: /^Rose Red Naomi/ }).click();
  await capture('06-line');
  await closeSheet();
  await pressButton(page, t('common:actions.change'));
  await capture('07-details');
  await closeSheet();
  await pressButton(page, t('scan:review.seePhoto'));
  await capture('08-photo');
  await closeSheet();

  await restartScan();
  await readInvoice(page, t, DIFFICULT_INVOICE);
  await waitForReview(page, t);
  await capture('09-questions');
  await pressButton(page, t('scan:supplier.create'));
  await pressButton(page, t('common:days.today'));
  await pressButton(page, t('scan:line.createItem'));
  await capture('10-new-item');
  await pressButton(page, t('catalogue:form.create'));
  await capture('11-unit');
  const moreActions = t('scan:line.more', { name: '' }).trim();
  await page.getByRole('button', { name: moreActions }).first().click();
  await capture('12-menu');
  await pressButton(page, t('scan:line.skip'));
  await page.getByRole('button', { name: t('scan:line.restore') }).scrollIntoViewIfNeeded();
  await capture('13-skipped');

  await restartScan();
  await readInvoice(page, t, []);
  await expect(page.getByText(t('scan:capture.noLines'))).toBeVisible();
  await capture('14-no-lines');
});

test('review warnings', async ({ openDevice, t, capture, language }) => {
  test.slow();
  const page = await openDevice({ demo: true });
  await openPurchases(page, t);
  await openScan(page, t);
  await choosePhotos(page, t('scan:capture.pickPhotos'), FRENCH_INVOICE_SCAN);
  await readInvoice(page, t, layOutDuplicateReceipt(BASKET_NAMES[language]));
  await waitForReview(page, t);
  await expect(page.getByText(t('purchases:form.openDuplicate'))).toBeVisible();
  await capture('15-duplicate-and-tax');
  await pressButton(page, t('common:days.today'));
  await page.getByText(t('purchases:form.receiveOrder')).scrollIntoViewIfNeeded();
  await capture('16-open-order');
  await pressButton(page, t('purchases:form.confirm'));
  await expect(page.getByText(t('scan:mismatch.title'))).toBeVisible();
  await capture('17-mismatch');
});
