import { useTranslation } from 'react-i18next';

import fieldLimits from '../../api/fieldLimits.json';
import { ChipRow, ChoiceField, FieldFrame, TextField } from '../../components';
import { ITEM_CATEGORIES } from '../../domain/itemDraft';

/** The name and category of an item. `form` comes from `useItemForm`. */
export function ItemIdentityFields({ form, autoFocus }) {
  const { t } = useTranslation('catalogue');
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        limits={fieldLimits.Item.name}
        isRequired
        autoFocus={autoFocus}
        onNext={() => form.setFocus('unitsPerPack')}
      />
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
