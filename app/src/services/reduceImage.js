import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// About 170 dots an inch for an A4 page. Bounding the shorter side keeps a long receipt legible.
const MAX_SHORTER_SIDE_PIXELS = 1400;
const JPEG_QUALITY = 0.7;

/** Returns the URI of a temporary JPEG copy of `sourceUri`, scaled down if it is large. */
export async function reduceImage(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  if (Math.min(original.width, original.height) > MAX_SHORTER_SIDE_PIXELS) {
    const shorterSide = original.width < original.height ? 'width' : 'height';
    context.resize({ [shorterSide]: MAX_SHORTER_SIDE_PIXELS });
  }
  const reduced = await context.renderAsync();
  const { uri } = await reduced.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded photo takes about 50 MB of native memory, which garbage collection frees late.
  [reduced, original, context].forEach((sharedObject) => sharedObject.release());
  return uri;
}
