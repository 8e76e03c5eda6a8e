import { useTranslation } from 'react-i18next';

import { BottomSheet, Button } from '../../components';
import { useConfirmedClose } from '../../hooks/useConfirmedClose';
import { SupplierFields } from './SupplierFields';
import { useSupplierForm } from './useSupplierForm';

/** The supplier form in a sheet. Mount it to show it. */
export function NewSupplierSheet({ initialName, onCreated, onClose }) {
  const { t } = useTranslation('suppliers');
  const form = useSupplierForm({ name: initialName });
  const closeSheet = useConfirmedClose(form.formState.isDirty, onClose);
  return (
    <BottomSheet
      title={t('form.newTitle')}
      onClose={closeSheet}
      footer={<Button label={t('form.create')} onPress={() => form.submitForm(onCreated)} />}
    >
      <SupplierFields form={form} autoFocus={!initialName} />
    </BottomSheet>
  );
}
