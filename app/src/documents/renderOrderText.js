import { getPackUnit } from '../domain/purchases';

/** Returns "3 bunches of 25", or null when `qty` is not a whole number of multi-unit packs. */
export function describePacks({ t, format }, { item, qty }) {
  const packCount = qty / item.unitsPerPack;
  if (item.unitsPerPack === 1 || !Number.isInteger(packCount)) return null;
  return t('document.packs', {
    packs: format.quantity(packCount, getPackUnit(item)),
    size: format.number(item.unitsPerPack),
  });
}

/** Returns "3 bunches of 25 (75 stems)", or "6 pieces". */
export function describeQuantity(context, line) {
  const packs = describePacks(context, line);
  const quantity = context.format.quantity(line.qty, line.item.unit);
  return packs ? `${packs} (${quantity})` : quantity;
}

export function getOrderSubject({ t, contactDetails: { shopName } }) {
  return shopName ? t('document.subject', { shopName }) : t('document.label');
}

/**
 * The message to the supplier. It holds no price.
 * @param {Omit<import('./renderDocument').DocumentContext, 'today'>} context
 * @param {{item: object, qty: number}[]} lines
 */
export function renderOrderText(context, lines) {
  const { t, contactDetails } = context;
  const itemRows = lines.map((line) =>
    t('document.line', { name: line.item.name, quantity: describeQuantity(context, line) }),
  );
  const signature = [contactDetails.shopName, contactDetails.address, contactDetails.phone];
  return [
    t('document.greeting'),
    t('document.request'),
    itemRows.join('\n'),
    [t('document.thanks'), ...signature.filter(Boolean)].join('\n'),
  ].join('\n\n');
}
