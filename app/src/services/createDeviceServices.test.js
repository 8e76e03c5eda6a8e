import { createTestServices } from '../../test/createTestServices';
import { createFakeClock } from '../../test/fakes/createFakeClock';
import { createInMemoryServer } from '../../test/inMemoryServer/createInMemoryServer';
import { createDeviceServices } from './createDeviceServices';
import { unavailableBilling } from './unavailableBilling';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({}));

const API_URL = 'https://api.example.com';

function createServices() {
  return createDeviceServices({ apiUrl: API_URL, billing: unavailableBilling });
}

test('provides every service that the screens are tested with', () => {
  const { setOnline: _setOnline, ...testServices } = createTestServices({
    server: createInMemoryServer(),
    clock: createFakeClock(0),
  });

  expect(Object.keys(createServices()).sort()).toEqual(Object.keys(testServices).sort());
});

test('sends requests to apiUrl', () => {
  expect(createServices().httpClient.defaults.baseURL).toBe(API_URL);
});
