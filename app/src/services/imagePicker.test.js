import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { imagePicker } from './imagePicker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const PHOTO = { uri: 'file:///invoice.jpg', width: 3000, height: 4000 };

test('returns the photo that was taken', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [PHOTO] });

  expect(await imagePicker.takePhoto()).toEqual(PHOTO);
});

test('returns null when the camera is cancelled', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.takePhoto()).toBeNull();
});

test('fails with camera_denied when the permission is refused', async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await expect(imagePicker.takePhoto()).rejects.toMatchObject({ code: 'camera_denied' });
});

test('returns every picked photo', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [PHOTO, PHOTO] });

  expect(await imagePicker.pickPhotos()).toEqual([PHOTO, PHOTO]);
});
