import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** The picture upright, no longer than `maxSide`, as `image/jpeg` or `image/png`. It reads HEIC too. */
export async function redraw(file, { maxSide, mime, quality }) {
  const context = ImageManipulator.manipulate(file.uri);
  const original = await context.renderAsync();
  const longSide = original.width > original.height ? 'width' : 'height';
  const image =
    original[longSide] > maxSide ? await context.resize({ [longSide]: maxSide }).renderAsync() : original;
  const format = mime === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri, width, height } = await image.saveAsync({ format, compress: quality });
  // Each holds a full bitmap outside JavaScript's heap.
  new Set([context, original, image]).forEach((native) => native.release());
  return { ...file, uri, mime, width, height, sizeBytes: new File(uri).size };
}
