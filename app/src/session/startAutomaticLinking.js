import { applyNameMappings, hasLinkableSales } from '../db/till/unlinkedSales';

const RELEVANT_TYPES = ['sale', 'posNameMapping', 'composition'];

/**
 * Applies the till name mappings whenever a sale, a mapping or a composition changes. It waits for
 * sync to end, because a later page may bring the prices, or the same sales already linked. Its
 * own write causes one more pass, which finds nothing to link.
 * @returns {() => void} Stops it.
 */
export function startAutomaticLinking({ store, syncEngine }) {
  let hasChanges = true;

  async function applyIfReady() {
    const { state, hasCompletedFirstPull } = syncEngine.getStatus();
    if (!hasChanges || state === 'syncing' || !hasCompletedFirstPull) return;
    hasChanges = false;
    try {
      if (await store.read(hasLinkableSales)) await store.write(applyNameMappings);
    } catch {
      // The sales stay listed as unlinked, and the next change or sync tries again.
      hasChanges = true;
    }
  }

  const unsubscribers = [
    syncEngine.subscribe(applyIfReady),
    store.subscribe(({ types }) => {
      hasChanges ||= RELEVANT_TYPES.some((type) => types.has(type));
      applyIfReady();
    }),
  ];
  applyIfReady();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
