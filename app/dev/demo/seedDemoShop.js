import { saveFixedCost } from '../../src/db/fixedCostRepository';
import { saveSentOrder } from '../../src/db/orderRepository';
import { saveRecord } from '../../src/db/recordStore/saveRecords';
import { saveContactDetails, saveSettings } from '../../src/db/settingsRepository';
import { getStarterItemId } from '../../src/db/starterCatalogueRepository';
import { saveSupplier } from '../../src/db/supplierRepository';
import { DEMO_CONTACT_DETAILS, DEMO_FIXED_COSTS, DEMO_SETTINGS, DEMO_SUPPLIERS } from './demoData';
import { seedCompositions, seedItems } from './seedCatalogue';
import { seedEvents } from './seedEvents';
import { seedHistory } from './seedHistory';
import { seedSpecialSales } from './seedSpecialSales';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Fills an empty account with a premium shop, through the app's own repositories. */
export function seedDemoShop(store, language = 'en') {
  return store.write(async (db) => {
    await saveSettings(db, DEMO_SETTINGS);
    await saveContactDetails(db, DEMO_CONTACT_DETAILS);
    await saveRecord(db, 'entitlement', { premium: true, expiresAt: db.now + YEAR_MS });
    for (const { names, ...fixedCost } of DEMO_FIXED_COSTS) {
      await saveFixedCost(db, { ...fixedCost, label: names[language] });
    }
    const suppliers = {
      flowers: await saveSupplier(db, DEMO_SUPPLIERS.flowers),
      sundries: await saveSupplier(db, DEMO_SUPPLIERS.sundries),
    };
    await seedItems(db, language);
    const compositions = await seedCompositions(db, language);
    await seedHistory(db, { compositions, suppliers });
    await seedSpecialSales(db, { product: compositions.winterBlush, language });
    await seedEvents(db, { compositions, language });
    await saveSentOrder(db, {
      supplierId: suppliers.sundries.id,
      lines: [
        { itemId: getStarterItemId('glassVase'), qty: 6 },
        { itemId: getStarterItemId('wickerBasket'), qty: 4 },
      ],
    });
  });
}
