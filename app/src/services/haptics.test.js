import { notificationAsync } from 'expo-haptics';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn().mockRejectedValue(new Error('No vibrator')),
}));

test('does not fail on a device that cannot vibrate', async () => {
  await expect(haptics.notifySuccess()).resolves.toBeUndefined();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});
