import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { AppError } from '../domain/AppError';

/** @typedef {{uri: string, width: number, height: number}} Photo */

function toPhotos({ canceled, assets }) {
  return canceled ? [] : assets.map(({ uri, width, height }) => ({ uri, width, height }));
}

export const imagePicker = {
  /**
   * @returns {Promise<Photo | null>} null if the user cancels.
   * @throws {AppError} camera_denied
   */
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw new AppError('camera_denied', 'The camera permission is not granted.');
    const [photo] = toPhotos(await launchCameraAsync({ mediaTypes: ['images'] }));
    return photo ?? null;
  },

  /**
   * The system picker needs no permission.
   * @returns {Promise<Photo[]>} Empty if the user cancels.
   */
  async pickPhotos() {
    return toPhotos(
      await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        orderedSelection: true,
      }),
    );
  },
};
