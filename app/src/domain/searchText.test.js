import { filterBySearch, sortByName } from './searchText';

const entries = [{ name: 'Rose Red Naomi' }, { name: 'Œillet' }, { name: 'anémone' }];
const listNames = (results) => results.map((entry) => entry.name);

test('search ignores accents and case', () => {
  expect(listNames(filterBySearch(entries, 'ANEM'))).toEqual(['anémone']);
});

test('search expands ligatures', () => {
  expect(listNames(filterBySearch(entries, 'oeil'))).toEqual(['Œillet']);
});

test('search takes words in any order', () => {
  expect(listNames(filterBySearch(entries, 'naomi rose'))).toEqual(['Rose Red Naomi']);
});

test('sorting ignores accents and case', () => {
  expect(listNames(sortByName(entries))).toEqual(['anémone', 'Œillet', 'Rose Red Naomi']);
});
