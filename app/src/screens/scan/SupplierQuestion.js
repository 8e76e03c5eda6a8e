import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SupplierPickerSheet } from '../suppliers/SupplierPickerSheet';
import { QuestionCard } from './QuestionCard';
import { useSupplierName } from './useSupplierName';

export function SupplierQuestion({ review, onChange }) {
  const { t } = useTranslation('scan');
  const name = useSupplierName(review);
  const [isPicking, setIsPicking] = useState(false);
  const { supplierId, newSupplierName: printedName } = review;
  const confirmSupplier = (id) => onChange({ supplierId: id, isSupplierConfirmed: true });
  const choose = { label: t('supplier.choose'), onPress: () => setIsPicking(true) };
  const create = { label: t('supplier.create'), onPress: () => confirmSupplier(null) };

  function getQuestionProps() {
    if (supplierId !== null) {
      const accept = { label: t('actions.yes'), onPress: () => confirmSupplier(supplierId) };
      return {
        title: t('supplier.existing', { name }),
        subtitle: printedName && t('line.quoted', { text: printedName }),
        answers: printedName ? [accept, choose, create] : [accept, choose],
      };
    }
    if (printedName) {
      return { title: t('supplier.new'), subtitle: printedName, answers: [create, choose] };
    }
    const omit = { label: t('purchases:noSupplier'), onPress: () => confirmSupplier(null) };
    return { title: t('supplier.unknown'), answers: [choose, omit] };
  }

  return (
    <>
      <QuestionCard icon="storefront-outline" {...getQuestionProps()} />
      {isPicking && (
        <SupplierPickerSheet
          value={supplierId}
          onSelect={(supplier) => confirmSupplier(supplier.id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
