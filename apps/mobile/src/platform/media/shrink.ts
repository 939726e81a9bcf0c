import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

const LONGEST_SIDE = 1600;
/** Below this, a photo has usually been compressed already, and would only lose detail. */
const SMALL_BYTES = 150 * 1024;

async function redraw({ uri, mimeType }: ImagePickerAsset): Promise<string> {
  const bounds = { maxWidth: LONGEST_SIDE, maxHeight: LONGEST_SIDE };
  const context = ImageManipulator.manipulate(uri, bounds);
  const image = await context.renderAsync().finally(() => context.release());
  // JPEG would turn the clear parts of a diagram black.
  const format = mimeType === 'image/png' ? SaveFormat.WEBP : SaveFormat.JPEG;
  const saved = await image.saveAsync({ format, compress: 0.8 }).finally(() => image.release());
  return saved.uri;
}

/** A copy that costs less to send. What the device cannot decode is left for the server. */
export async function shrink(photo: ImagePickerAsset): Promise<string> {
  const { uri, mimeType, fileSize = Infinity } = photo;
  if (mimeType === 'image/gif' || fileSize < SMALL_BYTES) return uri;
  return redraw(photo).catch(() => uri);
}
