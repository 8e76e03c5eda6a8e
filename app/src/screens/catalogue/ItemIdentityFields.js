import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import fieldLimits from '../../api/fieldLimits.json';
import { ChipRow, ChoiceField, FieldFrame, Row, TextField } from '../../components';
import { ITEM_CATEGORIES } from '../../domain/itemDraft';
import { ArtworkField } from './ArtworkField';

/** The picture, name and category of an item. `form` comes from `useItemForm`. */
export function ItemIdentityFields({ form, autoFocus }) {
  const { t } = useTranslation('catalogue');
  return (
    <>
      <Row style={styles.nameRow}>
        <ArtworkField control={form.control} />
        <TextField
          style={styles.name}
          control={form.control}
          name="name"
          label={t('form.name')}
          placeholder={t('form.namePlaceholder')}
          limits={fieldLimits.Item.name}
          isRequired
          autoFocus={autoFocus}
          onNext={() => form.setFocus('unitsPerPack')}
        />
      </Row>
      <FieldFrame label={t('form.category')}>
        <ChoiceField
          input={ChipRow}
          control={form.control}
          name="category"
          options={ITEM_CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }))}
          onValueChange={form.applyCategoryDefaults}
          isWrapping
        />
      </FieldFrame>
    </>
  );
}

const styles = StyleSheet.create({
  nameRow: { alignItems: 'flex-start' },
  name: { flex: 1 },
});
