import { useTranslation } from 'react-i18next';

import { COLOR_KEYS } from '../../artwork/palette';
import { SHAPE_KEYS } from '../../artwork/shapes';
import { BottomSheet, Button } from '../../components';
import { ArtworkOptions } from './ArtworkOptions';

/** Chooses the colour and shape of `value`, which is `{shape, color}`. */
export function ArtworkSheet({ value, onChange, onClose }) {
  const { t } = useTranslation('catalogue');
  const colorOptions = COLOR_KEYS.map((color) => ({
    ...value,
    color,
    label: t(`colors.${color}`),
  }));
  const shapeOptions = SHAPE_KEYS.map((shape) => ({
    ...value,
    shape,
    label: t(`shapes.${shape}`),
  }));
  return (
    <BottomSheet
      title={t('form.picture')}
      onClose={onClose}
      footer={<Button label={t('actions.done')} onPress={onClose} />}
    >
      <ArtworkOptions
        label={t('form.color')}
        options={colorOptions}
        value={value}
        onChange={onChange}
      />
      <ArtworkOptions
        label={t('form.shape')}
        options={shapeOptions}
        value={value}
        onChange={onChange}
      />
    </BottomSheet>
  );
}
