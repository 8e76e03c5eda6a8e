import { useTranslation } from 'react-i18next';

import { ItemPicture } from '../../artwork/ItemPicture';
import { Badge, ListRow } from '../../components';
import { getUnitPrice } from '../../domain/prices';
import {
  getLineTotal,
  getLineUnitCount,
  getLineUnitPrice,
  getPackUnit,
} from '../../domain/purchases';
import { preventWrap } from '../../formatting/preventWrap';
import { useFormat } from '../../hooks/useFormat';
import { PriceChangeBadge } from './PriceChangeBadge';

/**
 * @param {object} props
 * @param {object} props.line Its `unitPriceHT` is null until a price is typed.
 * @param {object} props.item
 * @param {import('../../domain/prices').PriceEntry | null} [props.previousPrice] A real one adds the
 *   change as a badge.
 * @param {string} [props.subtitle] Replaces the quantities and the price.
 */
export function PurchaseLineRow({ line, item, previousPrice, subtitle, onPress }) {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const packs = format.quantity(line.qty, getPackUnit(item));
  const units = format.quantity(getLineUnitCount(line), item.unit);
  const price = line.unitPriceHT === null ? '' : ` × ${format.unitPrice(line.unitPriceHT)}`;
  const defaultSubtitle =
    line.unitsPerPack === 1 ? units + price : `${packs}${price} · ${preventWrap(units)}`;
  const rowProps = {
    leading: <ItemPicture shape={item.shape} color={item.color} />,
    title: item.name,
    subtitle: subtitle ?? defaultSubtitle,
    isStruckThrough: item.deleted,
    onPress,
  };

  if (line.unitPriceHT === null) {
    const badge = <Badge tone="warning" label={t('line.priceMissing')} />;
    return <ListRow {...rowProps} trailing={badge} />;
  }
  const isComparable = previousPrice && previousPrice.source !== 'estimate';
  return (
    <ListRow
      {...rowProps}
      value={format.money(getLineTotal(line))}
      trailing={
        isComparable && (
          <PriceChangeBadge
            previousPrice={getUnitPrice(previousPrice)}
            price={getLineUnitPrice(line)}
          />
        )
      }
    />
  );
}
