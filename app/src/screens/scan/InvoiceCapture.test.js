import { screen } from '@testing-library/react-native';

import { layOutFragments, TWO_LINE_INVOICE } from '../../../test/fakeTextReader';
import { renderApp, runAndSettle } from '../../../test/renderApp';
import { confirmScan, PHOTO, renderInvoiceScan, scanInvoice } from '../../../test/scanActions';
import { openDialog, pressControl, waitForRoute } from '../../../test/screenActions';
import { readItem } from '../../../test/shopBuilders';
import { listImageUploads } from '../../db/imageUploadRepository';
import { AppError } from '../../domain/AppError';

const SECOND_PAGE = layOutFragments([
  'Désignation             Qté  Unité  PU HT  Montant HT',
  'Rose Red Naomi 60 cm     40  Tige    1,20       48,00',
]);

function createPhotos(count) {
  return Array.from({ length: count }, (_, index) => ({ ...PHOTO, uri: `file:///${index}.jpg` }));
}

test('acceptance 8: a scan of 2 lines saves the purchase, adds stock and 2 prices', async () => {
  const app = await renderInvoiceScan();
  const { rose, eucalyptus, supplier } = app.seeded;

  await scanInvoice();
  expect(screen.getByText('2 lines matched')).toBeOnTheScreen();
  expect(screen.getByText('Matches the invoice total')).toBeOnTheScreen();
  const purchase = await confirmScan(app);

  expect(purchase).toMatchObject({
    status: 'confirmed',
    supplierId: supplier.id,
    date: '2026-10-27',
    invoiceNumber: 'FA26-10377',
    totalHT: 91.5,
    taxAmount: 9.15,
  });
  expect(purchase.priceEntries).toHaveLength(2);
  expect(await readItem(app.store, rose)).toMatchObject({
    stockQty: 60,
    supplierId: supplier.id,
    price: { packPrice: 24, unitsPerPack: 20, source: 'invoice' },
  });
  expect(await readItem(app.store, eucalyptus)).toMatchObject({
    stockQty: 30,
    price: { packPrice: 6.5, unitsPerPack: 10, source: 'invoice' },
  });
});

test('a free shop gets the Paywall', async () => {
  await renderApp({ route: { name: 'InvoiceScan' } });

  expect(await screen.findByText('Start my 14-day free trial')).toBeOnTheScreen();
  expect(screen.queryByText('Take a photo')).toBeNull();
});

test('an offline scan is saved, and its photo is uploaded on reconnection', async () => {
  const app = await renderInvoiceScan();
  await runAndSettle(() => app.services.setOnline(false));

  await scanInvoice();
  const { scanImagePath } = await confirmScan(app);
  expect(await app.store.read(listImageUploads)).toMatchObject([{ scanImagePath }]);
  await runAndSettle(() => app.services.setOnline(true));
  await runAndSettle(() => app.syncEngine.syncNow());

  expect(await app.store.read(listImageUploads)).toEqual([]);
});

test('a failed upload leaves the purchase saved, and is retried', async () => {
  const app = await renderInvoiceScan();
  const { httpClient } = app.services;
  const sendRequest = httpClient.request;
  const requestSpy = jest.spyOn(httpClient, 'request');
  requestSpy.mockImplementation((config) =>
    config.url === '/media' ? Promise.reject(new Error('Network Error')) : sendRequest(config),
  );

  await scanInvoice();
  const { scanImagePath } = await confirmScan(app);
  await runAndSettle(() => app.syncEngine.syncNow());
  expect(requestSpy).toHaveBeenCalledWith(expect.objectContaining({ url: '/media' }));
  expect(await app.store.read(listImageUploads)).toMatchObject([{ scanImagePath }]);
  requestSpy.mockRestore();
  await runAndSettle(() => app.syncEngine.syncNow());

  expect(await app.store.read(listImageUploads)).toEqual([]);
});

test('a photo that cannot be stored does not block the purchase', async () => {
  const app = await renderInvoiceScan();
  jest.spyOn(app.services.imageStore, 'saveReducedCopy').mockRejectedValue(new Error('ENOSPC'));

  await scanInvoice();
  await openDialog('Confirm purchase');
  await pressControl('Save without it');

  expect(await screen.findByText('Purchase saved')).toBeOnTheScreen();
  expect(await app.store.read(listImageUploads)).toEqual([]);
});

test('a denied camera offers the photos', async () => {
  const { services } = await renderInvoiceScan();
  services.imagePicker.takePhoto.mockRejectedValue(new AppError('camera_denied', 'denied'));

  await pressControl('Take a photo');
  expect(screen.getByText(/isn’t allowed to use the camera/)).toBeOnTheScreen();
  await pressControl('Choose from photos');
  await pressControl('Read the invoice');

  expect(await screen.findByText('2 lines matched')).toBeOnTheScreen();
});

test('an unreadable photo opens manual entry with the photo attached', async () => {
  const app = await renderInvoiceScan({ pages: [] });

  await pressControl('Take a photo');
  await pressControl('Read the invoice');

  await waitForRoute(app, 'PurchaseForm');
  expect(await screen.findByText('No lines found, enter them manually.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /Invoice photo/ })).toBeOnTheScreen();
});

test('a failing text reader keeps the pages and offers manual entry', async () => {
  const error = new AppError('text_recognition_unavailable', 'no module');
  const textReader = { readText: () => Promise.reject(error) };
  const app = await renderInvoiceScan({ services: { textReader } });

  await pressControl('Take a photo');
  await pressControl('Read the invoice');
  await pressControl('Enter the lines manually');

  await waitForRoute(app, 'PurchaseForm');
  expect(app.navigation.getCurrentRoute().params.scanImage.scanPageCount).toBe(1);
});

test('several pages go into one review', async () => {
  const imagePicker = { pickPhotos: async () => createPhotos(2) };
  await renderInvoiceScan({ pages: [SECOND_PAGE, TWO_LINE_INVOICE], services: { imagePicker } });

  await pressControl('Choose from photos');
  await pressControl('Read the invoice');

  expect(await screen.findByText('3 lines matched')).toBeOnTheScreen();
});

test('more than 20 pages are refused', async () => {
  await renderInvoiceScan({ services: { imagePicker: { pickPhotos: () => createPhotos(21) } } });

  await pressControl('Choose from photos');

  expect(screen.getByText(/up to 20 pages/)).toBeOnTheScreen();
});
