import { useTranslation } from 'react-i18next';

import { CompositionPicture } from '../../artwork/CompositionPicture';
import { ItemPicture } from '../../artwork/ItemPicture';
import { listPictureItems } from '../../artwork/listPictureItems';
import { AppText, ListRow, SwipeRow } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { describeFittingUnits, describeLineCost } from './describeLine';
import { QuantityStepper } from './QuantityStepper';

/** @param {{line: import('../../domain/compositionLines').PricedLine}} props */
export function LineRow({ line, budget, onPress, onChangeQuantity, onRemove }) {
  const { t } = useTranslation('compositions');
  const format = useFormat();
  const { item, subComposition, unitPricing } = line;
  const { name = t('line.notSynced'), deleted } = item ?? subComposition ?? {};
  const fittingUnits = describeFittingUnits(t, budget, line);
  const removeAction = {
    label: t('actions.remove'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: onRemove,
  };

  const picture = item ? (
    <ItemPicture shape={item.shape} color={item.color} />
  ) : (
    <CompositionPicture items={listPictureItems(unitPricing)} />
  );
  return (
    <SwipeRow itemId={line.id} title={name} actions={[removeAction]}>
      <ListRow
        title={name}
        isStruckThrough={deleted}
        leading={picture}
        onPress={onPress}
        control={
          <QuantityStepper
            name={name}
            value={line.qty}
            onChange={onChangeQuantity}
            onRemove={onRemove}
          />
        }
        {...describeLineCost({ t, format }, line)}
      >
        {fittingUnits && (
          <AppText variant="captionStrong" tone="primary">
            {fittingUnits}
          </AppText>
        )}
      </ListRow>
    </SwipeRow>
  );
}
