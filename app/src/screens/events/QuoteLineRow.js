import { useTranslation } from 'react-i18next';

import { CompositionPicture } from '../../artwork/CompositionPicture';
import { listPictureItems } from '../../artwork/listPictureItems';
import { IconTile, ListRow } from '../../components';
import { isFee } from '../../domain/quote';
import { useFormat } from '../../hooks/useFormat';

/**
 * With a `control` for the quantity, the line's total moves into the subtitle.
 * @param {{line: import('../../domain/quote').QuoteLine & {totalHT: number}}} props
 */
export function QuoteLineRow({ line, control, onPress }) {
  const { t } = useTranslation('events');
  const format = useFormat();
  const amounts = {
    quantity: format.number(line.qty, 3),
    price: format.money(line.unitPriceHT),
    total: format.money(line.totalHT),
  };
  const priceText = t(control ? 'line.unitPriceAndTotal' : 'line.quantityAndPrice', amounts);

  return (
    <ListRow
      title={line.name}
      isStruckThrough={line.composition?.deleted}
      subtitle={line.isUnpriced ? t('line.unpriced') : priceText}
      subtitleTone={line.isUnpriced ? 'error' : 'muted'}
      leading={
        isFee(line) ? (
          <IconTile icon="car-outline" />
        ) : (
          <CompositionPicture items={listPictureItems(line.pricing)} />
        )
      }
      value={control ? undefined : amounts.total}
      control={control}
      onPress={onPress}
    />
  );
}
