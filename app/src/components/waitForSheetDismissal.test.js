import { Platform } from 'react-native';

const { waitForSheetDismissal } = jest.requireActual('./waitForSheetDismissal');

const FRAME_MS = 17;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('outlasts two frames on iOS only', async () => {
  const onResolve = jest.fn();
  waitForSheetDismissal().then(onResolve);

  await jest.advanceTimersByTimeAsync(2 * FRAME_MS);

  expect(onResolve).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});

test('resolves without any event from the Modal', async () => {
  const dismissal = waitForSheetDismissal();

  await jest.runAllTimersAsync();

  await expect(dismissal).resolves.toBeUndefined();
});
