import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, userEvent } from '@testing-library/react-native';

import { renderWithKit } from '../../test/renderWithKit';
import { Button, Screen } from '../components';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

const Stack = createNativeStackNavigator();

function ListScreen() {
  return <Screen title="List" />;
}

function FormScreen({ route }) {
  const leaveScreen = useUnsavedChangesGuard(route.params.isDirty);
  return <Screen title="Form" footer={<Button label="Save" onPress={() => leaveScreen()} />} />;
}

function renderForm(params) {
  return renderWithKit(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Form', params }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Form" component={FormScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

test('an unedited form closes without a question', async () => {
  await renderForm({ isDirty: false });

  await pressButton('Back');

  expect(screen.queryByText('Form')).toBeNull();
});

test('an edited form stays open when the user keeps editing', async () => {
  await renderForm({ isDirty: true });

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByText('Form')).toBeOnTheScreen();
});

test('an edited form closes when the user discards the changes', async () => {
  await renderForm({ isDirty: true });

  await pressButton('Back');
  await pressButton('Discard changes');

  expect(screen.queryByText('Form')).toBeNull();
});

test('leaveScreen closes an edited form without a question', async () => {
  await renderForm({ isDirty: true });

  await pressButton('Save');

  expect(screen.queryByText('Form')).toBeNull();
});
