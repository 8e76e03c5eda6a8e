import fieldLimits from '../../../api/fieldLimits.json';
import { deriveId } from '../../../domain/deriveId';
import { getLineUnitCount } from '../../../domain/purchases';
import { getDescriptionKey } from '../../matching/createAliasMatcher';
import { hasExplicitUnit } from '../toPurchaseLine';
import { setPriceUnit } from './entries';

/** Returns what the printed quantity counted, or null if the user changed that quantity. */
function inferPriceUnit({ printedLine, line, item }) {
  if (line.qty === printedLine.quantity) return 'pack';
  return getLineUnitCount(line) === printedLine.quantity ? item.unit : null;
}

/** A size that is part of the description was already printed when the user confirmed the alias. */
function hasNewPackSize({ description, unitsPerPack }, alias) {
  if (unitsPerPack === null || unitsPerPack === alias.unitsPerPack) return false;
  return !description.match(/\d+/g)?.includes(String(unitsPerPack));
}

/**
 * Converts `entry` with the remembered price unit and pack size. Where the invoice now states
 * others, those are kept, and the unit becomes doubtful if they change the stock.
 */
export function applyAlias(entry, alias) {
  if (alias.priceUnit === null || alias.unitsPerPack === null) return entry;
  const { printedLine } = entry;
  const isPerPack = alias.priceUnit === 'pack';
  const hasNewUnit =
    hasExplicitUnit(printedLine) &&
    alias.unitsPerPack > 1 &&
    isPerPack !== (printedLine.priceUnit === 'pack');
  if (hasNewUnit) return { ...entry, isUnitDoubtful: true };
  if (!hasNewPackSize(printedLine, alias)) {
    return setPriceUnit(entry, alias.priceUnit, alias.unitsPerPack);
  }
  const resizedEntry = setPriceUnit(entry, alias.priceUnit, printedLine.unitsPerPack);
  return { ...resizedEntry, isUnitDoubtful: isPerPack };
}

/** Returns one invoiceAlias entity for each distinct printed description among `entries`. */
export function buildAliases(entries, supplierId) {
  const aliasesById = new Map();
  for (const entry of entries) {
    const { maxLength } = fieldLimits.InvoiceAlias.description;
    const description = entry.printedLine?.description.slice(0, maxLength) ?? '';
    const key = getDescriptionKey(description);
    if (entry.isSkipped || key === '') continue;
    const id = deriveId('invoiceAlias', supplierId, key);
    aliasesById.set(id, {
      id,
      supplierId,
      description,
      itemId: entry.item.id,
      priceUnit: inferPriceUnit(entry),
      unitsPerPack: entry.line.unitsPerPack,
    });
  }
  return [...aliasesById.values()];
}
