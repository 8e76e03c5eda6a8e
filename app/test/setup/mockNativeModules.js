import '@shopify/flash-list/jestSetup';
import { Platform, View } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Gesture Handler asks for the UI runtime on import, and Jest has none.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

// Jest's Modal closes synchronously.
jest.mock('../../src/components/waitForSheetDismissal', () => ({
  waitForSheetDismissal: jest.fn(async () => {}),
}));

// Animated then jumps to its end value. Its frames would otherwise update state outside `act`.
jest.spyOn(Platform, 'isDisableAnimations', 'get').mockReturnValue(true);

// The dropdown renders its options only after it has measured its own position.
View.prototype.measureInWindow = (onMeasure) => onMeasure(0, 0, 390, 48);
