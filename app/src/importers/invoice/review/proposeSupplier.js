import { groupBy } from '../../../domain/collections';
import { getDescriptionKey } from '../../matching/createAliasMatcher';
import { createNameMatcher } from '../../matching/createNameMatcher';

/** Returns the suppliers that have an alias for more than half of `lines`. */
function listSuppliersOfLines(lines, { suppliers, aliases }) {
  const keys = new Set(lines.map((line) => getDescriptionKey(line.description)));
  const aliasesBySupplierId = groupBy(
    aliases.filter((alias) => keys.has(getDescriptionKey(alias.description))),
    (alias) => alias.supplierId,
  );
  return suppliers.filter(({ id }) => aliasesBySupplierId.get(id)?.length > keys.size / 2);
}

/**
 * Returns the likeliest existing supplier, if any. The user is asked unless the name is a confident
 * match, or a near one whose lines were already confirmed for that supplier.
 * @returns {{supplierId: string | null, isSupplierConfirmed: boolean}}
 */
export function proposeSupplier(invoice, shop) {
  const { verdict, matches } = createNameMatcher(shop.suppliers)(invoice.supplier ?? '');
  const namedSupplier = matches[0]?.candidate;
  if (verdict === 'confident') return { supplierId: namedSupplier.id, isSupplierConfirmed: true };

  const suppliersOfLines = listSuppliersOfLines(invoice.lines, shop);
  const isSupplierConfirmed = suppliersOfLines.includes(namedSupplier);
  const supplier = isSupplierConfirmed ? namedSupplier : (suppliersOfLines[0] ?? namedSupplier);
  return { supplierId: supplier?.id ?? null, isSupplierConfirmed };
}
