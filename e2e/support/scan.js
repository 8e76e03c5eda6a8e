import path from 'node:path';
import { expect } from '@playwright/test';

const INVOICES_DIRECTORY = path.join(__dirname, '../../app/test/fixtures/invoices');
const OCR_TIMEOUT_MS = 90_000;

export const UK_INVOICE_PHOTO = path.join(INVOICES_DIRECTORY, 'uk_wholesale_modern_photo.jpg');
export const FRENCH_INVOICE_SCAN = path.join(INVOICES_DIRECTORY, 'fr_market_grid_scan.jpg');

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

export async function openPurchases(page, t) {
  await page.getByRole('tab', { name: t('more:tabs.Stock') }).click();
  await pressButton(page, t('stock:shortcuts.Purchases'));
}

export async function choosePhotos(page, buttonName, imagePaths) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(imagePaths);
}

export function waitForReview(page, t) {
  return expect(page.getByText(t('scan:review.title'))).toBeVisible({ timeout: OCR_TIMEOUT_MS });
}
