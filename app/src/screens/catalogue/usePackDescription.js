import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';

/** Returns `describePack({packPrice, unitsPerPack})`, which gives "€27.00 for 25". */
export function usePackDescription() {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  return function describePack({ packPrice, unitsPerPack }) {
    if (packPrice === null) return t('noPrice');
    return t(unitsPerPack === 1 ? 'packPriceSingle' : 'packPrice', {
      price: format.money(packPrice),
      packSize: format.number(unitsPerPack),
    });
  };
}
