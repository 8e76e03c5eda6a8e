import { listDraftCounts, parseCountedQty, setCountText } from './countDraft';

const rose = { id: 'rose', stockQty: 50 };
const tulip = { id: 'tulip', stockQty: 8 };

test.each([
  ['0', 0],
  ['2,5', 2.5],
  ['-1', null],
  ['1..2', null],
  ['9999999999999', null],
])('the text %s is counted as %s', (text, expectedQty) => {
  expect(parseCountedQty(text)).toBe(expectedQty);
});

test('only typed rows become counts', () => {
  const draft = setCountText({}, rose, '42', 1000);
  expect(listDraftCounts(draft, [rose, tulip])).toEqual([
    { itemId: 'rose', countedQty: 42, at: 1000, expectedQty: 50 },
  ]);
});

test('clearing a row removes it instead of counting zero', () => {
  const draft = setCountText({}, rose, '42', 1000);
  expect(setCountText(draft, rose, ' ', 2000)).toEqual({});
});
