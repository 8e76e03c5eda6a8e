import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CompositionPicture } from './CompositionPicture';
import { DaisyGauge } from './DaisyGauge';
import { DaisyMark } from './DaisyMark';
import { EmptyPicture } from './EmptyPicture';
import { ItemPicture } from './ItemPicture';
import { EMPTY_PICTURE_NAMES } from './renderEmptySvg';
import { SHAPE_KEYS } from './shapes';
import { WelcomeBouquet } from './WelcomeBouquet';

const ROSES = [{ shape: 'rose', color: 'red', category: 'flower', qty: 12 }];

// SvgXml renders nothing when it cannot parse the markup.
test.each([
  ...SHAPE_KEYS.map((shape) => [`the ${shape} shape`, ItemPicture, { shape, color: 'red' }]),
  ...EMPTY_PICTURE_NAMES.map((name) => [`the ${name} state`, EmptyPicture, { name }]),
  ['a composition', CompositionPicture, { items: ROSES }],
  ['the mark', DaisyMark, {}],
  ['the welcome bouquet', WelcomeBouquet, {}],
])('draws %s with native paths', async (_, Picture, props) => {
  await render(<Picture {...props} />);
  expect(JSON.stringify(screen.toJSON())).toContain('RNSVGPath');
});

test('redraws a composition when an item changes', async () => {
  await render(<CompositionPicture items={ROSES} />);
  const initialTree = JSON.stringify(screen.toJSON());
  await screen.rerender(<CompositionPicture items={[{ ...ROSES[0], color: 'yellow' }]} />);
  expect(JSON.stringify(screen.toJSON())).not.toBe(initialTree);
});

test('hides a picture from screen readers', async () => {
  await render(<ItemPicture shape="rose" color="red" testID="picture" />);
  expect(screen.queryByTestId('picture')).toBeNull();
  expect(screen.getByTestId('picture', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('keeps the centre text of the gauge accessible', async () => {
  await render(
    <DaisyGauge percent={68}>
      <Text>68%</Text>
    </DaisyGauge>,
  );
  expect(screen.getByText('68%')).toBeOnTheScreen();
});
