import { screen, userEvent } from '@testing-library/react-native';

import { renderWithKit } from '../../test/renderWithKit';
import { AppText } from './AppText';
import { QueryView } from './QueryView';

function renderQuery(query) {
  return renderWithKit(<QueryView query={query}>{(data) => <AppText>{data}</AppText>}</QueryView>);
}

test('a pending query shows the loading state', async () => {
  await renderQuery({});

  expect(screen.getByLabelText('Loading…')).toBeOnTheScreen();
});

test('a failed query can be retried', async () => {
  const refetch = jest.fn();
  await renderQuery({ isError: true, error: new Error('locked'), refetch });

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('data stays on screen after a failed refetch', async () => {
  await renderQuery({ data: 'Roses', isError: true, error: new Error('locked') });

  expect(screen.getByText('Roses')).toBeOnTheScreen();
});
