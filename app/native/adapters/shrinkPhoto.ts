import { JPEG_MIME_TYPE } from '@tuition/core/files';
import { load as loadExifTags } from 'exifreader';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { Images, type Image } from 'react-native-nitro-image';
import type { PickedFile } from '../../src/ports/FilePicker';
import { encodeWithinLimit, MAX_PHOTO_BYTES } from '../../src/ports/photoEncoding';
import { convertUriToPath } from './fileStorage';

const DEGREES_BY_EXIF_ORIENTATION: Record<string, number> = { 3: 180, 6: 90, 8: 270 };

async function loadUprightImage(path: string): Promise<Image> {
  const image = await Images.loadFromFileAsync(path);
  // iOS applies the EXIF orientation when it decodes, and Android does not.
  if (Platform.OS === 'ios') return image;
  const bytes = Uint8Array.from((await BlobUtil.fs.readFile(path, 'ascii')) as number[]);
  const degrees = DEGREES_BY_EXIF_ORIENTATION[Number(loadExifTags(bytes.buffer).Orientation?.value)];
  if (!degrees) return image;
  return image.rotateAsync(degrees).finally(() => image.dispose());
}

/** Re-encodes, in place, a photo that the picker's own scaling left above `MAX_PHOTO_BYTES`. */
export async function shrinkPhoto(photo: PickedFile): Promise<PickedFile> {
  if (photo.sizeBytes <= MAX_PHOTO_BYTES) return photo;
  const path = convertUriToPath(photo.uri);
  const image = await loadUprightImage(path);
  try {
    return await encodeWithinLimit(image, async ({ width, height, quality }) => {
      const resizedImage = await image.resizeAsync(width, height);
      await resizedImage.saveToFileAsync(path, 'jpg', Math.round(quality * 100));
      const sizeBytes = Number((await BlobUtil.fs.stat(path)).size);
      return { ...photo, mime: JPEG_MIME_TYPE, width, height, sizeBytes };
    });
  } finally {
    image.dispose();
  }
}
