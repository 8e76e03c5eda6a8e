import { listPricedItems } from '../itemRepository';
import { selectEntities } from '../recordStore/readRecords';
import { getContactDetails, getSettings } from '../settingsRepository';
import { listSuppliers } from '../supplierRepository';

/** Returns what parsing an invoice and matching its lines need to know about the shop. */
export async function loadScanShop(db) {
  const { country, isVatRegistered } = await getSettings(db);
  const { shopName } = await getContactDetails(db);
  return {
    country,
    isVatRegistered,
    shopName,
    today: db.today,
    items: (await listPricedItems(db)).filter((item) => !item.deleted),
    suppliers: await listSuppliers(db),
    aliases: await selectEntities(db, 'invoiceAlias', 'WHERE deleted = 0'),
  };
}
