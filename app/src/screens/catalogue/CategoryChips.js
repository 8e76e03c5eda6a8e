import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components';
import { ITEM_CATEGORIES } from '../../domain/itemDraft';

export const ALL_CATEGORIES = 'all';

export function filterByCategory(items, category) {
  return category === ALL_CATEGORIES ? items : items.filter((item) => item.category === category);
}

/** "All", then `extraOptions`, then a chip for each item category. */
export function CategoryChips({ value, onChange, extraOptions = [] }) {
  const { t } = useTranslation();
  const toOption = (category) => ({ value: category, label: t(`categories.${category}`) });
  const options = [toOption(ALL_CATEGORIES), ...extraOptions, ...ITEM_CATEGORIES.map(toOption)];
  return <ChipRow options={options} value={value} onChange={onChange} />;
}
