import { getSaleMargin, listSaleTags } from './saleKinds';

const SALE = {
  compositionId: 'bouquet',
  source: 'manual',
  qty: 1,
  totalTTC: 36,
  vatRate: 20,
  materialCostHT: 10,
  isExcluded: false,
};
const UNLINKED = { compositionId: null, materialCostHT: null };
const REFUND = { qty: -1, totalTTC: -36 };

test.each([
  [[], {}],
  [['refund'], REFUND],
  [['estimated'], UNLINKED],
  [['oneOff'], { compositionId: null }],
  [['import'], { source: 'import' }],
  [['import', 'unlinked'], { source: 'import', ...UNLINKED }],
  [['import', 'noMaterialCost'], { source: 'import', compositionId: null, materialCostHT: 0 }],
  [['import', 'excluded'], { source: 'import', ...UNLINKED, isExcluded: true }],
  [['event'], { source: 'event', compositionId: null, materialCostHT: 0 }],
])('the tags are %j for %j', (expectedTags, fields) => {
  expect(listSaleTags({ ...SALE, ...fields })).toEqual(expectedTags);
});

test.each([
  ['a linked sale is its total HT less its cost', {}, 20],
  ['an unlinked sale is unknown', UNLINKED, null],
  ['an excluded sale is unknown', { isExcluded: true }, null],
  ['an unlinked refund is its total HT', { ...UNLINKED, ...REFUND }, -30],
])('the margin of %s', (_name, fields, expectedMargin) => {
  expect(getSaleMargin({ ...SALE, ...fields })).toBe(expectedMargin);
});
