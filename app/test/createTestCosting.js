import { createCosting } from '../src/domain/costing';
import { TEST_SETTINGS } from './createTestStore';

/** A costing without a database. An item needs only its `id` and `unitCost`. */
export function createTestCosting({ items = [], compositions = [], settings = {} }) {
  const itemDefaults = {
    category: 'flower',
    unit: 'stem',
    lossPct: 0,
    shape: 'rose',
    color: 'red',
    price: { source: 'manual' },
  };
  return createCosting({
    items: items.map((item) => ({ ...itemDefaults, name: item.id, ...item })),
    compositions,
    settings: { ...TEST_SETTINGS, ...settings },
  });
}
