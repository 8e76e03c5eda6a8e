import { AppError } from '../../domain/AppError';
import { isEventSale } from '../../domain/saleKinds';
import { getComposition } from '../compositionRepository';
import { deleteRecords } from '../recordStore/saveRecords';
import { createSale, getSale, updateSale } from '../saleRepository';

async function getEditableSale(db, id) {
  const sale = await getSale(db, id);
  if (!sale || sale.deleted) throw new AppError('not_found', `sale ${id} is unknown or deleted`);
  if (isEventSale(sale)) {
    throw new AppError('event_sale', `sale ${id} belongs to event ${sale.eventId}`);
  }
  return sale;
}

/** Creates a sale from the sale form, or changes the given fields of the sale `fields.id`. */
export async function saveSaleEntry(db, fields) {
  const changes = 'vatRate' in fields ? { ...fields, hasOwnVatRate: true } : fields;
  if (!changes.id) return createSale(db, changes);

  const sale = await getEditableSale(db, changes.id);
  // An imported sale keeps the name and the tax rate of its till.
  if (!changes.compositionId || sale.source === 'import') return updateSale(db, changes);
  const { name } = await getComposition(db, changes.compositionId);
  return updateSale(db, { ...changes, rawName: name, hasOwnVatRate: false });
}

export async function deleteSale(db, id) {
  await getEditableSale(db, id);
  await deleteRecords(db, 'sale', [id]);
}
