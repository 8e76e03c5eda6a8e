import TextRecognition from '@react-native-ml-kit/text-recognition';
import { NativeModules } from 'react-native';
import { AppError } from '../domain/AppError';

/**
 * Reads the lines of text of a local image with ML Kit, on the device.
 *
 * @param {string} imageUri
 * @returns {Promise<{ text: string, cornerPoints: { x: number, y: number }[] }[]>} In no particular
 *   order. Corners run clockwise from the top left of the text.
 * @throws {AppError} `text_recognition_unavailable` in a build without the native module, such as
 *   Expo Go; `text_recognition_failed` when ML Kit rejects the image.
 */
async function readText(imageUri) {
  if (!NativeModules.TextRecognition) {
    throw new AppError(
      'text_recognition_unavailable',
      'The native module TextRecognition is not linked in this build',
    );
  }
  try {
    const { blocks } = await TextRecognition.recognize(imageUri);
    return blocks
      .flatMap((block) => block.lines)
      .filter((line) => line.cornerPoints?.length === 4)
      .map(({ text, cornerPoints }) => ({ text, cornerPoints }));
  } catch (error) {
    throw new AppError('text_recognition_failed', `ML Kit rejected ${imageUri}: ${error.message}`);
  }
}

export const textReader = { readText };
