import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { NumberField } from '../../components';
import { SupplierField } from '../suppliers/SupplierField';
import { ItemLevelFields } from './ItemLevelFields';

/** The opening stock, threshold, target level and supplier of an item. */
export function ItemStockFields({ form, hasOpeningStock }) {
  const { t } = useTranslation('catalogue');
  const { control, setFocus } = form;

  return (
    <>
      {hasOpeningStock && (
        <NumberField
          control={control}
          name="openingStock"
          label={t('form.openingStock')}
          placeholder="0"
          limits={fieldLimits.StockMove.countedQty}
          onNext={() => setFocus('threshold')}
        />
      )}
      <ItemLevelFields form={form} />
      <SupplierField control={control} />
    </>
  );
}
