import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ItemPicture } from '../../artwork/ItemPicture';
import { Icon, Touchable } from '../../components';
import { Colors, Radius, Shadows, Spacing } from '../../constants/theme';
import { ArtworkSheet } from './ArtworkSheet';
import { getDraftArtwork } from './useItemForm';

const PICTURE_SIZE = 75;

/** The picture of an item draft. It follows the name until the user chooses one. */
export function ArtworkField({ control }) {
  const { t } = useTranslation('catalogue');
  const [isOpen, setIsOpen] = useState(false);
  const { field } = useController({ control, name: 'artwork' });
  const [name, category] = useWatch({ control, name: ['name', 'category'] });
  const artwork = getDraftArtwork({ artwork: field.value, name, category });

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View>
      <Touchable accessibilityLabel={t('form.changePicture')} onPress={openSheet}>
        <ItemPicture {...artwork} size={PICTURE_SIZE} />
        <View style={styles.editMark}>
          <Icon name="pencil" size={13} tone="primary" />
        </View>
      </Touchable>
      {isOpen && (
        <ArtworkSheet value={artwork} onChange={field.onChange} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editMark: {
    position: 'absolute',
    right: -Spacing.xs,
    bottom: -Spacing.xs,
    padding: 6,
    borderRadius: Radius.pill,
    backgroundColor: Colors.card,
    ...Shadows.card,
  },
});
