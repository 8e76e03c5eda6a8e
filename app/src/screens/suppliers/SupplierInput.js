import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldButton } from '../../components';
import { listSuppliers } from '../../db/supplierRepository';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { SupplierPickerSheet } from './SupplierPickerSheet';

/** A field whose `value` is a supplier id or null. A deleted supplier shows as none. */
export function SupplierInput({ value, onChange, label, ...fieldProps }) {
  const { t } = useTranslation('suppliers');
  const [isOpen, setIsOpen] = useState(false);
  const { data: suppliers = [] } = useStoreQuery(['suppliers'], listSuppliers);

  function selectSupplier(supplier) {
    setIsOpen(false);
    onChange(supplier.id);
  }

  return (
    <FieldButton
      label={label ?? t('supplier')}
      text={suppliers.find((supplier) => supplier.id === value)?.name}
      placeholder={t('none')}
      onPress={() => setIsOpen(true)}
      onClear={() => onChange(null)}
      {...fieldProps}
    >
      {isOpen && (
        <SupplierPickerSheet
          value={value}
          onSelect={selectSupplier}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldButton>
  );
}
