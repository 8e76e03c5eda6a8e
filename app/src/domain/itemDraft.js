// A draft is an item as its form holds it: null stands for an empty field.
import { pickChangedFields } from './pickChangedFields';
import { getUsualPackPrice } from './prices';
import { removeNoise } from './rounding';

export const CATEGORY_DEFAULTS = {
  flower: { unit: 'stem', unitsPerPack: 10, lossPct: 10 },
  foliage: { unit: 'stem', unitsPerPack: 10, lossPct: 5 },
  container: { unit: 'piece', unitsPerPack: 1, lossPct: 0 },
  supply: { unit: 'piece', unitsPerPack: 1, lossPct: 0 },
};

export const ITEM_CATEGORIES = Object.keys(CATEGORY_DEFAULTS);

export function hasEstimatedPrice(item) {
  return item.price?.source === 'estimate';
}

export function hasRealPrice(item) {
  return Boolean(item.price) && !hasEstimatedPrice(item);
}

/** A null `artwork` follows the name. */
export function createDraft(initialValues = {}) {
  const category = initialValues.category ?? 'flower';
  return {
    name: '',
    category,
    ...CATEGORY_DEFAULTS[category],
    packPrice: null,
    openingStock: null,
    supplierId: null,
    threshold: null,
    targetLevel: null,
    seasonMonths: [],
    artwork: null,
    ...initialValues,
  };
}

/** An estimate leaves `packPrice` empty, so that typing the same figure counts as a change. */
export function toDraft(item) {
  return createDraft({
    name: item.name,
    category: item.category,
    unit: item.unit,
    unitsPerPack: item.unitsPerPack,
    lossPct: item.lossPct,
    packPrice: hasRealPrice(item) ? removeNoise(getUsualPackPrice(item)) : null,
    supplierId: item.supplierId,
    threshold: item.threshold || null,
    targetLevel: item.targetLevel || null,
    seasonMonths: item.seasonMonths,
    artwork: { shape: item.shape, color: item.color },
  });
}

/** Returns the item's `threshold` and `targetLevel`. An empty target level takes the threshold. */
export function toStockLevels(draft) {
  const threshold = draft.threshold ?? 0;
  return { threshold, targetLevel: draft.targetLevel ?? threshold };
}

/** Returns the input of `saveItem`. */
export function toItemInput({ artwork, ...draft }) {
  return {
    ...draft,
    ...artwork,
    name: draft.name.trim(),
    lossPct: draft.lossPct ?? 0,
    ...toStockLevels(draft),
    seasonMonths: [...draft.seasonMonths].sort((left, right) => left - right),
  };
}

/** A changed field is saved with the fields that the user saw it against. */
const DEPENDENT_FIELDS = {
  packPrice: ['unitsPerPack'],
  threshold: ['targetLevel'],
  targetLevel: ['threshold'],
};

/** Returns the fields of `toItemInput(draft)` that differ from those of `initialDraft`. */
export function getItemChanges(initialDraft, draft) {
  const input = toItemInput(draft);
  const changes = pickChangedFields(toItemInput(initialDraft), input);
  const changedNames = Object.keys(changes).flatMap((name) => [
    name,
    ...(DEPENDENT_FIELDS[name] ?? []),
  ]);
  return Object.fromEntries(changedNames.map((name) => [name, input[name]]));
}
