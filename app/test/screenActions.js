import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { runAndSettle, TEST_CREDENTIALS } from './renderApp';

export function typeText(label, text) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Waits for the control, presses it, and waits for the queries that the press invalidates. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await runAndSettle(() => fireEvent.press(control));
}

/** Unlike `pressControl`, does not wait for the handler, which waits for the dialog's answer. */
export async function openDialog(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export function waitForRoute({ navigation }, name) {
  return waitFor(() =>
    expect(navigation.isReady() && navigation.getCurrentRoute().name).toBe(name),
  );
}

/** Submits the Welcome screen. */
export async function signIn(credentials = TEST_CREDENTIALS) {
  await typeText('E-mail', credentials.email);
  await typeText('Password', credentials.password);
  await fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}
