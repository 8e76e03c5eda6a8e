import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { findDuplicateInvoice } from '../../db/purchases/purchaseLookups';
import { useFormat } from '../../hooks/useFormat';
import { useStoreQuery } from '../../hooks/useStoreQuery';

/** Warns when a purchase other than `purchaseId` has this supplier and invoice number. */
export function DuplicateInvoiceBanner({ purchaseId, supplierId, invoiceNumber }) {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const navigation = useNavigation();
  const invoice = { purchaseId, supplierId, invoiceNumber };
  const { data: duplicate } = useStoreQuery(
    ['duplicateInvoice', invoice],
    (db) => findDuplicateInvoice(db, invoice),
    { placeholderData: keepPreviousData },
  );
  if (!duplicate) return null;

  return (
    <Banner
      tone="warning"
      message={t('form.duplicate', { date: format.date(duplicate.date) })}
      action={{
        label: t('form.openDuplicate'),
        onPress: () => navigation.push('PurchaseDetail', { id: duplicate.id }),
      }}
    />
  );
}
