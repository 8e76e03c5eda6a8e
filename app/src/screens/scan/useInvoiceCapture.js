import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../context/StoreContext';
import { useSyncEngine } from '../../context/SyncContext';
import { loadScanShop } from '../../db/scan/loadScanShop';
import { AppError } from '../../domain/AppError';
import { useToast } from '../../hooks/useToast';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { parseInvoice } from '../../importers/invoice/parseInvoice';
import { createReview } from '../../importers/invoice/review/review';

const PAGE_LIMIT = fieldLimits.Purchase.scanPageCount.maximum;

/**
 * Collects the pages of one invoice and reads them. `readingIndex` is the index of the page being
 * read, or null, and `error` is the failure of the last action.
 * @param {(scan: {initialReview: object, shop: object, uris: string[]}) => void} onRead
 */
export function useInvoiceCapture(onRead) {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();
  const toast = useToast();
  const store = useStore();
  const { images } = useSyncEngine();
  const { imagePicker, textReader } = useServices();
  const [uris, setUris] = useState([]);
  const [readingIndex, setReadingIndex] = useState(null);
  const [error, setError] = useState(null);
  const leaveScreen = useUnsavedChangesGuard(uris.length > 0);

  async function runAction(action) {
    setError(null);
    try {
      await action();
    } catch (actionError) {
      setError(actionError);
    } finally {
      setReadingIndex(null);
    }
  }

  function addPages(photos) {
    // The same photo picked twice would double its lines.
    const allUris = [...new Set([...uris, ...photos.map((photo) => photo.uri)])];
    if (allUris.length > PAGE_LIMIT) {
      const message = `${allUris.length} pages exceed ${PAGE_LIMIT}`;
      throw new AppError('too_many_pages', message, { limit: PAGE_LIMIT });
    }
    setUris(allUris);
  }

  async function takePhoto() {
    const photo = await imagePicker.takePhoto();
    if (photo) addPages([photo]);
  }

  async function openManualEntry() {
    const scanImage = await images.savePages(uris);
    if (!navigation.isFocused()) return;
    leaveScreen(() => navigation.replace('PurchaseForm', { scanImage }));
  }

  async function readInvoice() {
    const pages = [];
    for (const [index, uri] of uris.entries()) {
      setReadingIndex(index);
      pages.push(await textReader.readText(uri));
      if (!navigation.isFocused()) return;
    }
    const shop = await store.read(loadScanShop);
    const { country, shopName, isVatRegistered } = shop;
    const invoice = parseInvoice(pages, { country, shopName, keepsIncludedTax: !isVatRegistered });
    if (invoice.lines.length > 0) {
      onRead({ initialReview: createReview(invoice, shop, t('review.charge')), shop, uris });
    } else {
      await openManualEntry();
      toast.error(t('capture.noLines'));
    }
  }

  return {
    uris,
    readingIndex,
    error,
    takePhoto: () => runAction(takePhoto),
    pickPhotos: () => runAction(async () => addPages(await imagePicker.pickPhotos())),
    removePage: (removedUri) => runAction(() => setUris(uris.filter((uri) => uri !== removedUri))),
    readInvoice: () => runAction(readInvoice),
    openManualEntry: () => runAction(openManualEntry),
  };
}
