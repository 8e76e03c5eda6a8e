import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// Feedback is optional: a device that cannot vibrate must not fail the action that asked for it.
function ignoreError() {}

export const haptics = {
  notifySuccess: () => notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
  notifySelection: () => selectionAsync().catch(ignoreError),
};
