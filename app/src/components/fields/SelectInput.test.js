import { screen, userEvent } from '@testing-library/react-native';
import { StatusBar, StyleSheet } from 'react-native';

import { renderWithKit } from '../../../test/renderWithKit';
import { SelectInput } from './SelectInput';

function listTransforms(element) {
  if (!element) return [];
  const transforms = StyleSheet.flatten(element.props.style)?.transform ?? [];
  return [...transforms, ...listTransforms(element.parent)];
}

test('the menu cancels the status bar offset that Dropdown adds', async () => {
  jest.replaceProperty(StatusBar, 'currentHeight', 32);
  await renderWithKit(<SelectInput label="Unit" options={[{ value: 'stem', label: 'Stem' }]} />);

  await userEvent.press(screen.getByLabelText('Unit'));

  expect(listTransforms(screen.getByText('Stem'))).toContainEqual({ translateY: -32 });
});
