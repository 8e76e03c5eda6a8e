import { useTranslation } from 'react-i18next';

import { CompositionPicture } from '../../artwork/CompositionPicture';
import { listPictureItems } from '../../artwork/listPictureItems';
import { BottomSheet, PickerList, QueryView } from '../../components';
import { listPricedCompositions } from '../../db/compositionRepository';
import { useFormat } from '../../hooks/useFormat';
import { useStoreQuery } from '../../hooks/useStoreQuery';

/**
 * Picks a composition that can be sold, products first. It stays open after `onSelect`.
 * @param {object} props Others go to PickerList: `value`, `header`, `createAction`.
 * @param {(composition: object) => void} props.onSelect Receives it with its `pricing`.
 */
export function CompositionPickerSheet({
  isVisible = true,
  title,
  onSelect,
  onClose,
  footer,
  ...listProps
}) {
  const { t } = useTranslation('compositions');
  const format = useFormat();
  const query = useStoreQuery(['pricedCompositions'], listPricedCompositions, {
    enabled: isVisible,
  });

  function listOptions(compositions, kind) {
    return compositions
      .filter((composition) => composition.kind === kind && composition.pricing)
      .map((composition) => ({
        value: composition.id,
        label: composition.name,
        description: t(`picker.${kind}`, { price: format.money(composition.pricing.priceTTC) }),
        composition,
      }));
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title ?? t('picker.title')}
      onClose={onClose}
      footer={footer}
      isScrollable={false}
    >
      <QueryView query={query}>
        {(compositions) => (
          <PickerList
            options={['product', 'base'].flatMap((kind) => listOptions(compositions, kind))}
            emptyMessage={t('picker.empty')}
            renderLeading={({ composition }) => (
              <CompositionPicture items={listPictureItems(composition.pricing)} />
            )}
            onSelect={(_id, { composition }) => onSelect(composition)}
            {...listProps}
          />
        )}
      </QueryView>
    </BottomSheet>
  );
}
