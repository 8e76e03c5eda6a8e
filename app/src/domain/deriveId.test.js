import { deriveId } from './deriveId';

test('keeps the id that stored settings already have', () => {
  expect(deriveId('settings')).toBe('c348295b-f472-55a4-b54d-dd0e453bf106');
});

test('tells apart parts that join to the same text', () => {
  expect(deriveId('a', 'bc')).not.toBe(deriveId('ab', 'c'));
});
