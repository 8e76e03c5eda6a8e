import { useTranslation } from 'react-i18next';

import { AppText, Banner, Button, Card, CardList, Screen, SectionHeader } from '../../components';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { ItemRow } from '../catalogue/ItemRow';
import { SupplierFields } from './SupplierFields';
import { useSupplierDeletion } from './useSupplierDeletion';
import { useSupplierForm } from './useSupplierForm';

/** Edits `supplier` above the list of its `items`, or creates a supplier. */
export function SupplierForm({ supplier, items }) {
  const { t } = useTranslation('suppliers');
  const form = useSupplierForm(supplier ?? {});
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);
  const { deleteRecord, restoreRecord } = useSupplierDeletion();
  const saveButton = (
    <Button label={t('actions.save')} onPress={() => form.submitForm(() => leaveScreen())} />
  );

  if (!supplier) {
    return (
      <Screen title={t('form.newTitle')} footer={saveButton}>
        <SupplierFields form={form} autoFocus />
      </Screen>
    );
  }

  async function deleteAndLeave() {
    if (await deleteRecord(supplier)) leaveScreen();
  }

  const deleteAction = {
    label: t('form.delete'),
    icon: 'trash-outline',
    isIconOnly: true,
    onPress: deleteAndLeave,
  };
  const header = (
    <>
      {supplier.deleted && (
        <Banner
          tone="warning"
          message={t('form.deleted')}
          action={{ label: t('form.restore'), onPress: () => restoreRecord(supplier) }}
        />
      )}
      <SupplierFields form={form} />
      <SectionHeader title={t('form.items')} />
    </>
  );

  return (
    <Screen
      title={supplier.name}
      isScrollable={false}
      action={supplier.deleted ? undefined : deleteAction}
      footer={saveButton}
    >
      <CardList
        items={items}
        header={header}
        renderItem={(item) => <ItemRow item={item} />}
        empty={
          <Card>
            <AppText tone="secondary">{t('form.noItems')}</AppText>
          </Card>
        }
      />
    </Screen>
  );
}
