import { listDraftCounts, setCountEntry } from './countDraft';

const rose = { id: 'rose', stockQty: 50 };
const tulip = { id: 'tulip', stockQty: 8 };

test.each([
  [0, 0],
  [2.5, 2.5],
  [-1, null],
  [null, null],
  [9999999999999, null],
])('the parsed quantity %s is counted as %s', (qty, expectedCountedQty) => {
  const draft = setCountEntry({}, rose, { text: String(qty), qty, at: 1000 });
  expect(draft.rose.countedQty).toBe(expectedCountedQty);
});

test('only typed rows become counts', () => {
  const draft = setCountEntry({}, rose, { text: '42', qty: 42, at: 1000 });
  expect(listDraftCounts(draft, [rose, tulip])).toEqual([
    { itemId: 'rose', countedQty: 42, at: 1000, expectedQty: 50 },
  ]);
});

test('clearing a row removes it instead of counting zero', () => {
  const draft = setCountEntry({}, rose, { text: '42', qty: 42, at: 1000 });
  expect(setCountEntry(draft, rose, { text: ' ', qty: null, at: 2000 })).toEqual({});
});
