import { AppError } from '../../src/domain/AppError';
import { chooseFiles } from './chooseFiles';

async function toPhoto(file) {
  const { width, height } = await createImageBitmap(file);
  return { uri: URL.createObjectURL(file), width, height };
}

/** The camera is a file chooser too. `?camera=denied` in the page's URL simulates a refusal. */
export const imagePicker = {
  async takePhoto() {
    if (new URLSearchParams(window.location.search).get('camera') === 'denied') {
      throw new AppError('camera_denied', 'The URL has the parameter camera=denied.');
    }
    const [file] = await chooseFiles({ accept: 'image/*' });
    return file ? toPhoto(file) : null;
  },

  async pickPhotos() {
    const chosenFiles = await chooseFiles({ accept: 'image/*', multiple: true });
    return Promise.all(chosenFiles.map(toPhoto));
  },
};
