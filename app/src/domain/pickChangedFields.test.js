import { pickChangedFields } from './pickChangedFields';

test('returns only the fields that differ', () => {
  expect(pickChangedFields({ name: 'Rent', amount: 900 }, { name: 'Rent', amount: null })).toEqual({
    amount: null,
  });
});

test('an equal copy of an array is not a change', () => {
  expect(pickChangedFields({ lines: [{ qty: 1 }] }, { lines: [{ qty: 1 }] })).toEqual({});
});

test('a change inside an array returns the whole array', () => {
  const lines = [{ qty: 1 }, { qty: 3 }];
  expect(pickChangedFields({ lines: [{ qty: 1 }, { qty: 2 }] }, { lines })).toEqual({ lines });
});
