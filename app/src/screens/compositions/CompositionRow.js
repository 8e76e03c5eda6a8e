import { useTranslation } from 'react-i18next';

import { CompositionPicture } from '../../artwork/CompositionPicture';
import { listPictureItems } from '../../artwork/listPictureItems';
import { AppText, ListRow, MarginBadge } from '../../components';
import { useFormat } from '../../hooks/useFormat';

const PICTURE_SIZE = 56;

/** A composition with its cost, price and margin, from its `pricing`. */
export function CompositionRow({ composition: { name, pricing }, onPress }) {
  const { t } = useTranslation('compositions');
  const format = useFormat();
  const rowProps = {
    title: name,
    leading: <CompositionPicture items={listPictureItems(pricing)} size={PICTURE_SIZE} />,
    onPress,
  };

  if (!pricing) {
    return <ListRow {...rowProps} subtitle={t('errors.composition_cycle')} subtitleTone="error" />;
  }
  const estimateNotice = pricing.hasEstimate && t('list.hasEstimate');
  return (
    <ListRow
      {...rowProps}
      subtitle={pricing.hasMissingPrice ? t('list.hasMissingPrice') : estimateNotice}
      subtitleTone="warning"
      value={format.money(pricing.priceTTC)}
      trailing={<MarginBadge marginPct={pricing.marginAfterLabourPct} />}
    >
      <AppText variant="caption" tone="muted">
        {t('list.cost', { cost: format.money(pricing.totalCost) })}
      </AppText>
    </ListRow>
  );
}
