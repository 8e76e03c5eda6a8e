import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowCard, TextLink } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { InvoiceDetailsSheet } from './InvoiceDetailsSheet';
import { useSupplierName } from './useSupplierName';

export function InvoiceDetailsCard({ review, today, onChange }) {
  const { t } = useTranslation('scan');
  const format = useFormat();
  const supplierName = useSupplierName(review);
  const [isEditing, setIsEditing] = useState(false);
  const { date, invoiceNumber } = review;
  // The year is shown when it is another, since it may have been misread.
  const formatDate = date?.slice(0, 4) === today.slice(0, 4) ? format.shortDate : format.date;
  const subtitle = [date ? formatDate(date) : t('details.noDate'), invoiceNumber].filter(Boolean);

  function saveDetails(details) {
    onChange({ ...details, isSupplierConfirmed: true });
    setIsEditing(false);
  }

  return (
    <>
      <RowCard>
        <ListRow
          icon="document-text-outline"
          iconTone="neutral"
          title={supplierName || t('purchases:noSupplier')}
          subtitle={subtitle.join(' · ')}
          control={<TextLink label={t('actions.change')} onPress={() => setIsEditing(true)} />}
        />
      </RowCard>
      {isEditing && (
        <InvoiceDetailsSheet
          review={review}
          today={today}
          onSave={saveDetails}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
