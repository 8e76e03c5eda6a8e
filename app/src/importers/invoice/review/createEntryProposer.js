import { indexById } from '../../../domain/collections';
import { createAliasMatcher } from '../../matching/createAliasMatcher';
import { createNameMatcher } from '../../matching/createNameMatcher';
import { applyAlias } from './aliases';
import { createEntry, setItem } from './entries';

/**
 * Returns `proposeEntry(id, printedLine)`. What the user confirmed for `supplierId` comes before
 * the nearest name in the catalogue.
 * @param {{items: object[], aliases: object[]}} shop
 */
export function createEntryProposer({ items, aliases }, supplierId) {
  const itemsById = indexById(items);
  const matchName = createNameMatcher(items);
  const matchAlias = createAliasMatcher(
    aliases.filter((alias) => alias.supplierId === supplierId && itemsById.has(alias.itemId)),
  );

  return function proposeEntry(id, printedLine) {
    const entry = createEntry(id, printedLine);
    const { alias, verdict: aliasVerdict } = matchAlias(printedLine.description) ?? {};
    const aliasItem = itemsById.get(alias?.itemId);
    if (aliasVerdict === 'exact') return applyAlias(setItem(entry, aliasItem), alias);

    const { verdict, matches } = matchName(printedLine.description);
    const namedItem = matches[0]?.candidate;
    const isConfident = verdict === 'confident';
    if (aliasVerdict === 'misread') {
      const isItemDoubtful = isConfident && namedItem !== aliasItem;
      return { ...applyAlias(setItem(entry, aliasItem), alias), isItemDoubtful };
    }
    if (isConfident) return setItem(entry, namedItem);
    const item = aliasItem ?? namedItem;
    return item ? { ...setItem(entry, item), isItemDoubtful: true } : entry;
  };
}
