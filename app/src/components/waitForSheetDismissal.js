import { Platform } from 'react-native';

// An unmounted Modal emits no `onDismiss`, so the wait is a delay of a few frames.
const IOS_DISMISSAL_DELAY_MS = 100;

/**
 * Await it between closing a sheet and closing its parent or presenting anything else. iOS ignores
 * either request while a Modal is being dismissed, and a parent left presented blocks all touches.
 */
export async function waitForSheetDismissal() {
  if (Platform.OS !== 'ios') return;
  await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_DELAY_MS));
}
