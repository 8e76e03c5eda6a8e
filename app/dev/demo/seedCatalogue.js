import { listStarterItems } from '../../src/constants/starterCatalogue';
import { saveComposition } from '../../src/db/compositionRepository';
import { saveItem } from '../../src/db/itemRepository';
import { getStarterItemId, importStarterItems } from '../../src/db/starterCatalogueRepository';
import { removeTax } from '../../src/domain/tax';
import { DEMO_COMPOSITIONS, DEMO_ITEMS, DEMO_SETTINGS } from './demoData';

export async function seedItems(db, language) {
  const starterItems = listStarterItems({ language, country: DEMO_SETTINGS.country });
  const demoItems = starterItems.filter((item) => item.key in DEMO_ITEMS);
  await importStarterItems(db, demoItems);
  for (const [key, { threshold, targetLevel }] of Object.entries(DEMO_ITEMS)) {
    await saveItem(db, { id: getStarterItemId(key), threshold, targetLevel });
  }
}

/** Returns the saved compositions by their key in DEMO_COMPOSITIONS. */
export async function seedCompositions(db, language) {
  const compositions = {};
  for (const [key, { names, lines, priceTTC, ...fields }] of Object.entries(DEMO_COMPOSITIONS)) {
    compositions[key] = await saveComposition(db, {
      kind: 'product',
      labourMinutes: 10,
      ...fields,
      name: names[language],
      priceOverrideHT: priceTTC ? removeTax(priceTTC, DEMO_SETTINGS.vatRate) : null,
      lines: Object.entries(lines).map(([lineKey, qty]) =>
        lineKey in compositions
          ? { subCompositionId: compositions[lineKey].id, qty }
          : { itemId: getStarterItemId(lineKey), qty },
      ),
    });
  }
  return compositions;
}
