import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import fieldLimits from '../../api/fieldLimits.json';
import { Columns, Row, SelectField, TextField } from '../../components';
import { ITEM_CATEGORIES } from '../../domain/itemDraft';
import { ArtworkField } from './ArtworkField';

const UNITS = ['stem', 'piece'];

/** The picture, name, category and unit of an item. `form` comes from `useItemForm`. */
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
      <Columns>
        <SelectField
          control={form.control}
          name="category"
          label={t('form.category')}
          options={ITEM_CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }))}
          onValueChange={form.applyCategoryDefaults}
        />
        <SelectField
          control={form.control}
          name="unit"
          label={t('form.unit')}
          options={UNITS.map((value) => ({ value, label: t(`form.units.${value}`) }))}
          onValueChange={() => form.markEdited('unit')}
        />
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  nameRow: { alignItems: 'flex-start' },
  name: { flex: 1 },
});
