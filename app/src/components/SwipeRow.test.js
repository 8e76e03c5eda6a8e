import { screen, userEvent } from '@testing-library/react-native';

import { renderWithKit } from '../../test/renderWithKit';
import { ListRow } from './ListRow';
import { SwipeRow } from './SwipeRow';

test('a long press offers the swipe actions', async () => {
  const onPress = jest.fn();
  await renderWithKit(
    <SwipeRow itemId="rose" actions={[{ label: 'Delete', icon: 'trash', onPress }]}>
      <ListRow title="Rose" />
    </SwipeRow>,
  );

  await userEvent.longPress(screen.getByText('Rose'));
  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
