import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { runAndSettle, TEST_CREDENTIALS } from './renderApp';

export function typeText(label, text) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Waits for the control, presses it, and waits for the queries that the press invalidates. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await runAndSettle(() => fireEvent.press(control));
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
