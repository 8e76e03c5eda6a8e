import { renderHook } from '@testing-library/react-native';

import { createKitWrapper } from '../../test/renderWithKit';
import { AppError } from '../domain/AppError';
import { useErrorMessage } from './useErrorMessage';

async function getMessage(error) {
  const { result } = await renderHook(() => useErrorMessage('stock'), {
    wrapper: createKitWrapper(),
  });
  return result.current(error);
}

test('a code that the namespace lacks takes its text from common', async () => {
  expect(await getMessage(new AppError('invalid_credentials', 'HTTP 401'))).toBe(
    'Wrong e-mail or password.',
  );
});

test('an error without a code never shows its technical message', async () => {
  expect(await getMessage(new Error('SQLITE_FULL'))).toBe('That didn’t work. Please try again.');
});
