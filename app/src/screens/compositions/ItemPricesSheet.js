import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import fieldLimits from '../../api/fieldLimits.json';
import { ItemPicture } from '../../artwork/ItemPicture';
import { AppText, BottomSheet, Button, NumberField, Row } from '../../components';
import { useSettings } from '../../context/SettingsContext';
import { saveItemPrices } from '../../db/compositions/saveItemPrices';
import { getUsualPackPrice } from '../../domain/prices';
import { useConfirmedClose } from '../../hooks/useConfirmedClose';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormat } from '../../hooks/useFormat';
import { useStoreMutation } from '../../hooks/useStoreMutation';

/** Sets the pack price of `items`. An item whose field is left empty keeps its estimate. */
export function ItemPricesSheet({ items, onClose }) {
  const { t } = useTranslation('compositions');
  const format = useFormat();
  const showError = useErrorToast('compositions');
  const { isVatRegistered } = useSettings();
  const saving = useStoreMutation(saveItemPrices);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: Object.fromEntries(items.map((item) => [item.id, null])),
  });
  const closeSheet = useConfirmedClose(formState.isDirty, onClose);

  const submitForm = handleSubmit(async (packPrices) => {
    try {
      await saving.mutateAsync(packPrices);
      onClose();
    } catch (error) {
      showError(error);
    }
  });

  function describePack(item) {
    return t(item.price ? 'prices.estimatedPack' : 'prices.pack', {
      quantity: format.quantity(item.unitsPerPack, item.unit),
      estimate: format.money(getUsualPackPrice(item)),
    });
  }

  return (
    <BottomSheet
      title={t('prices.title')}
      onClose={closeSheet}
      footer={<Button label={t('prices.save', { count: items.length })} onPress={submitForm} />}
    >
      <AppText tone="secondary">
        {t(isVatRegistered ? 'prices.help' : 'prices.help_untaxed', format.taxTerms)}
      </AppText>
      {items.map((item, index) => (
        <Row key={item.id}>
          <ItemPicture shape={item.shape} color={item.color} size={50} />
          <NumberField
            control={control}
            name={item.id}
            label={item.name}
            hint={describePack(item)}
            limits={fieldLimits.PriceHistory.packPrice}
            isMoney
            autoFocus={index === 0}
            style={styles.field}
          />
        </Row>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
