import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { PriceSheet } from './PriceSheet';

/** Invites the user to set the price of an item that has an estimate or no price. */
export function PricePrompt({ item }) {
  const { t } = useTranslation('catalogue');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Banner
        tone="warning"
        icon="pricetag"
        title={t(item.price ? 'detail.estimateTitle' : 'noPrice')}
        message={t(item.price ? 'detail.estimateMessage' : 'detail.noPriceMessage')}
        action={{ label: t('detail.setPrice'), onPress: () => setIsOpen(true) }}
      />
      {isOpen && <PriceSheet item={item} onClose={() => setIsOpen(false)} />}
    </>
  );
}
