import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Screen, SectionHeader } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { groupEntries } from '../../importers/invoice/review/entries';
import { updateDetails } from '../../importers/invoice/review/review';
import { getReviewTotals } from '../../importers/invoice/review/totals';
import { DuplicateInvoiceBanner } from '../purchases/DuplicateInvoiceBanner';
import { InvoicePhotoSheet } from '../purchases/InvoicePhotoSheet';
import { OpenOrderSwitch } from '../purchases/OpenOrderSwitch';
import { DateQuestion } from './DateQuestion';
import { EntryQuestion } from './EntryQuestion';
import { EntrySheets } from './EntrySheets';
import { InvoiceDetailsCard } from './InvoiceDetailsCard';
import { MatchedLines } from './MatchedLines';
import { ReviewFooter } from './ReviewFooter';
import { SkippedLines } from './SkippedLines';
import { SupplierQuestion } from './SupplierQuestion';
import { useEntryEditor } from './useEntryEditor';
import { useSubmitReview } from './useSubmitReview';

export function InvoiceReview({ initialReview, shop, uris }) {
  const { t } = useTranslation('scan');
  const format = useFormat();
  const [review, setReview] = useState(initialReview);
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const editor = useEntryEditor(setReview);
  const submitReview = useSubmitReview(uris);
  const { doubtful, matched, skipped } = groupEntries(review.entries);
  const totals = getReviewTotals(review);
  const { supplierId, date, invoiceNumber } = review;
  const changeDetails = (changes) => setReview((current) => updateDetails(current, changes, shop));

  return (
    <Screen
      title={t('review.title')}
      action={{
        label: t('review.seePhoto'),
        icon: 'image-outline',
        isIconOnly: true,
        onPress: () => setIsPhotoOpen(true),
      }}
      footer={<ReviewFooter totals={totals} onConfirm={() => submitReview(review)} />}
    >
      <InvoiceDetailsCard review={review} today={shop.today} onChange={changeDetails} />
      <DuplicateInvoiceBanner supplierId={supplierId} invoiceNumber={invoiceNumber} />
      {!review.isSupplierConfirmed && <SupplierQuestion review={review} onChange={changeDetails} />}
      {date === null && <DateQuestion today={shop.today} onChange={changeDetails} />}
      {review.isTaxRemoved && <Banner message={t('review.taxRemoved', { tax: format.taxName })} />}

      {doubtful.length > 0 && (
        <SectionHeader title={t('review.doubtful', { count: doubtful.length })} />
      )}
      {doubtful.map((entry) => (
        <EntryQuestion key={entry.id} entry={entry} editor={editor} />
      ))}
      <MatchedLines
        entries={matched}
        review={review}
        totals={totals}
        editor={editor}
        onChange={changeDetails}
      />
      {skipped.length > 0 && <SkippedLines entries={skipped} editor={editor} />}
      <OpenOrderSwitch
        lookup={{ supplierId, date: date ?? shop.today }}
        value={review.isOrderReceived}
        onChange={(isOrderReceived) => changeDetails({ isOrderReceived })}
      />

      <EntrySheets editor={editor} uris={uris} />
      {isPhotoOpen && <InvoicePhotoSheet uris={uris} onClose={() => setIsPhotoOpen(false)} />}
    </Screen>
  );
}
