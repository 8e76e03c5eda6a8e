import { screen } from '@testing-library/react-native';

import { selectEntities } from '../src/db/recordStore/readRecords';
import { createFakeTextReader, TWO_LINE_INVOICE } from './fakeTextReader';
import { grantPremium } from './grantPremium';
import { renderApp } from './renderApp';
import { pressControl } from './screenActions';
import { addItem, addSupplier } from './shopBuilders';

export const PHOTO = { uri: 'file:///invoice.jpg', width: 1200, height: 1600 };

/** Opens InvoiceScan in a premium shop that has the supplier and the items of TWO_LINE_INVOICE. */
export function renderInvoiceScan({ pages = [TWO_LINE_INVOICE], services, seed, settings } = {}) {
  return renderApp({
    route: { name: 'InvoiceScan' },
    settings,
    services: {
      textReader: createFakeTextReader(...pages),
      imagePicker: { takePhoto: jest.fn(async () => PHOTO), pickPhotos: async () => [PHOTO] },
      ...services,
    },
    async seed(store) {
      await grantPremium(store);
      const seeded = {
        supplier: await addSupplier(store),
        rose: await addItem(store, { name: 'Rose Red Naomi', unitsPerPack: 20, packPrice: null }),
        eucalyptus: await addItem(store, { name: 'Eucalyptus', packPrice: null }),
      };
      return { ...seeded, ...(await seed?.(store, seeded)) };
    },
  });
}

export async function scanInvoice() {
  await pressControl('Take a photo');
  await pressControl('Read the invoice');
  await screen.findByText('Check the invoice');
}

export function listStored({ store }, type) {
  return store.read((db) => selectEntities(db, type));
}

/** Presses Confirm, and returns the last saved purchase. */
export async function confirmScan(app) {
  await pressControl('Confirm purchase');
  await screen.findByText('Purchase saved');
  return (await listStored(app, 'purchase')).at(-1);
}
