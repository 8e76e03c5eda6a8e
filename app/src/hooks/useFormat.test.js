import { renderHook } from '@testing-library/react-native';

import { createKitWrapper } from '../../test/renderWithKit';
import { useFormat } from './useFormat';

async function renderFormat(options) {
  const { result } = await renderHook(() => useFormat(), { wrapper: createKitWrapper(options) });
  return result.current;
}

test('amounts use the currency of the shop', async () => {
  const format = await renderFormat({ settings: { country: 'US', currency: 'USD' } });

  expect(format.money(5)).toBe('$5.00');
});

test('the tax is named in the current language', async () => {
  const format = await renderFormat({
    language: 'fr',
    settings: { country: 'FR', currency: 'EUR' },
  });

  expect(format.taxName).toBe('TVA');
});

test.each([
  ['en', 1, '1 bunch'],
  ['en', 1.5, '1.5 bunches'],
  ['en', -4, '−4 bunches'],
  ['fr', 0, '0 botte'],
  ['fr', 1.5, '1,5 botte'],
])('in %s a quantity of %p reads %p', async (language, count, expected) => {
  const format = await renderFormat({ language });

  expect(format.quantity(count, 'bunch')).toBe(expected);
});
