import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { CompositionPicture } from '../../artwork/CompositionPicture';
import { listPictureItems } from '../../artwork/listPictureItems';
import { FieldButton, NumberField, TextField } from '../../components';
import { useSettings } from '../../context/SettingsContext';
import { capitalize } from '../../formatting/capitalize';
import { useFormat } from '../../hooks/useFormat';
import { CompositionPickerSheet } from '../compositions/CompositionPickerSheet';

const PICTURE_SIZE = 32;

/** What was sold: a composition, or else a name and a tax rate. */
export function SaleProductFields({ form, sale }) {
  const { t } = useTranslation('sales');
  const { taxName } = useFormat();
  const { isVatRegistered } = useSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { control, composition, selectComposition } = form;
  const hasKnownCost = sale && !sale.compositionId && sale.materialCostHT !== null;
  // Its till name would link it again at once, so it can only take another composition.
  const isLinkedImport = sale?.source === 'import' && sale.compositionId !== null;

  function handleSelect(selectedComposition) {
    setIsPickerOpen(false);
    selectComposition(selectedComposition);
  }

  return (
    <>
      {!sale?.isExcluded && (
        <FieldButton
          label={t('form.composition')}
          text={composition?.name}
          placeholder={t('form.noComposition')}
          hint={composition || hasKnownCost ? undefined : t('form.noCompositionHint')}
          leading={
            composition && (
              <CompositionPicture
                items={listPictureItems(composition.pricing)}
                size={PICTURE_SIZE}
              />
            )
          }
          onPress={() => setIsPickerOpen(true)}
          onClear={isLinkedImport ? undefined : () => selectComposition(null)}
        />
      )}
      {!composition && (
        <TextField
          control={control}
          name="rawName"
          label={t('form.name')}
          placeholder={t('form.namePlaceholder')}
          limits={fieldLimits.Sale.rawName}
          isRequired={!sale || sale.rawName !== ''}
          onNext={() => form.setFocus('totalTTC')}
        />
      )}
      {!composition && isVatRegistered && (
        <NumberField
          control={control}
          name="vatRate"
          label={capitalize(t('form.vatRate', { tax: taxName }))}
          suffix="%"
          limits={fieldLimits.Sale.vatRate}
          isRequired
        />
      )}
      {isPickerOpen && (
        <CompositionPickerSheet
          value={composition?.id}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
