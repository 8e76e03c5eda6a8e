import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  IconTile,
  PickerList,
  QueryView,
  waitForSheetDismissal,
} from '../../components';
import { listSuppliers } from '../../db/supplierRepository';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { NewSupplierSheet } from './NewSupplierSheet';

function toOption(supplier) {
  return { value: supplier.id, label: supplier.name, description: supplier.contact, supplier };
}

/**
 * Picks a supplier, which can be created in place. Mount it to show it.
 * @param {object} props
 * @param {string | null} [props.value] The id of the supplier to tick.
 * @param {(supplier: object) => void} props.onSelect
 */
export function SupplierPickerSheet({ value, onSelect, onClose }) {
  const { t } = useTranslation('suppliers');
  const query = useStoreQuery(['suppliers'], listSuppliers);
  const [initialName, setInitialName] = useState(null);

  async function selectCreatedSupplier(supplier) {
    setInitialName(null);
    await waitForSheetDismissal();
    onSelect(supplier);
  }

  return (
    <BottomSheet title={t('picker.title')} onClose={onClose} isScrollable={false}>
      <QueryView query={query}>
        {(suppliers) => (
          <PickerList
            options={suppliers.map(toOption)}
            value={value}
            emptyMessage={t('picker.empty')}
            createAction={{ label: t('form.newTitle'), onPress: setInitialName }}
            renderLeading={() => <IconTile icon="storefront-outline" tone="primary" />}
            onSelect={(_id, option) => onSelect(option.supplier)}
          />
        )}
      </QueryView>
      {initialName !== null && (
        <NewSupplierSheet
          initialName={initialName}
          onCreated={selectCreatedSupplier}
          onClose={() => setInitialName(null)}
        />
      )}
    </BottomSheet>
  );
}
