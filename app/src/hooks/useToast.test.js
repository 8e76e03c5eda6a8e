import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { renderWithKit } from '../../test/renderWithKit';
import { BottomSheet, Button } from '../components';
import { useToast } from './useToast';

function SaleSheet({ onUndo }) {
  const toast = useToast();
  const [isVisible, setIsVisible] = useState(true);

  function recordSale() {
    toast.success('Sold', { onUndo });
    setIsVisible(false);
  }

  return (
    <BottomSheet isVisible={isVisible} title="Sale">
      <Button label="Sell" onPress={recordSale} />
    </BottomSheet>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a toast stays after the sheet that showed it closes', async () => {
  await renderWithKit(<SaleSheet />);

  await userEvent.press(screen.getByRole('button', { name: 'Sell' }));

  expect(screen.getByText('Sold')).toBeOnTheScreen();
});

test('Undo runs its callback and hides the toast', async () => {
  const onUndo = jest.fn();
  await renderWithKit(<SaleSheet onUndo={onUndo} />);
  await userEvent.press(screen.getByRole('button', { name: 'Sell' }));

  await userEvent.press(screen.getByText('Undo'));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Sold')).toBeNull();
});
