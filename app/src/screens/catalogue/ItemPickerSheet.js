import { useTranslation } from 'react-i18next';

import { BottomSheet, QueryView } from '../../components';
import { listItems } from '../../db/itemRepository';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { ItemPickerList } from './ItemPickerList';

/**
 * Picks an item, which can be created in place. It stays open after `onSelect`.
 * ItemPickerList has the other props.
 */
export function ItemPickerSheet({ isVisible = true, title, onClose, footer, ...listProps }) {
  const { t } = useTranslation('catalogue');
  const query = useStoreQuery(['items'], listItems, { enabled: isVisible });
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title ?? t('picker.title')}
      onClose={onClose}
      footer={footer}
      isScrollable={false}
    >
      <QueryView query={query}>
        {(items) => <ItemPickerList items={items} {...listProps} />}
      </QueryView>
    </BottomSheet>
  );
}
