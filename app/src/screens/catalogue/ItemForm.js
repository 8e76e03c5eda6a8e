import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ChoiceField, Screen, SectionHeader } from '../../components';
import { hasEstimatedPrice, toDraft } from '../../domain/itemDraft';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { ItemFormFooter } from './ItemFormFooter';
import { ItemIdentityFields } from './ItemIdentityFields';
import { ItemPriceFields } from './ItemPriceFields';
import { ItemStockFields } from './ItemStockFields';
import { SeasonInput } from './SeasonInput';
import { useItemDeletion } from './useItemDeletion';
import { useItemForm } from './useItemForm';
import { useItemSave } from './useItemSave';

/** Edits `item`, or creates one from `initialValues` and then opens it. */
export function ItemForm({ item, initialValues }) {
  const { t } = useTranslation('catalogue');
  const navigation = useNavigation();
  const form = useItemForm(item ? toDraft(item) : initialValues);
  const { control } = form;
  const { defaultValues, isDirty } = form.formState;
  const leaveScreen = useUnsavedChangesGuard(isDirty);
  const saveDraft = useItemSave(item?.id, defaultValues);
  const { deleteRecord, restoreRecord } = useItemDeletion();
  const estimate = item && hasEstimatedPrice(item) ? item.price : undefined;

  const submitForm = form.handleSubmit(async (draft) => {
    // Saving an unchanged item would beat an edit that another device has not synced yet.
    const savedItem = item && !isDirty ? item : await saveDraft(draft);
    if (!savedItem) return;
    if (item) leaveScreen();
    else leaveScreen(() => navigation.replace('ItemDetail', { id: savedItem.id }));
  });

  async function deleteAndLeave() {
    if (await deleteRecord(item)) leaveScreen();
  }

  return (
    <Screen
      title={t(item ? 'form.editTitle' : 'form.newTitle')}
      footer={
        <ItemFormFooter
          control={control}
          estimate={estimate}
          submitLabel={t('actions.save')}
          onSubmit={submitForm}
        />
      }
    >
      {item?.deleted && (
        <Banner
          tone="warning"
          message={t('detail.deletedTitle')}
          action={{ label: t('detail.restore'), onPress: () => restoreRecord(item) }}
        />
      )}
      <ItemIdentityFields form={form} autoFocus={!item} />
      <SectionHeader title={t('form.priceSection')} />
      <ItemPriceFields
        form={form}
        estimate={estimate}
        isPriceRequired={Boolean(item) && defaultValues.packPrice !== null}
      />
      <SectionHeader title={t('form.stockSection')} />
      <ItemStockFields form={form} hasOpeningStock={!item} />
      <SectionHeader title={t('form.seasonSection')} />
      <ChoiceField input={SeasonInput} control={control} name="seasonMonths" />
      {item && !item.deleted && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('form.delete')}
          onPress={deleteAndLeave}
        />
      )}
    </Screen>
  );
}
