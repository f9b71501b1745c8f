import { JPEG_MIME_TYPE } from '@tuition/core/files';
import { encodeWithinLimit, type PhotoEncoding } from '../../src/ports/photoEncoding';

async function encodeJpeg(bitmap: ImageBitmap, { width, height, quality }: PhotoEncoding) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context for a canvas of ${width}x${height}`);
  // JPEG has no transparency, which would otherwise turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, JPEG_MIME_TYPE, quality));
  if (!blob) throw new Error(`Encoding a canvas of ${width}x${height} failed`);
  return { blob, width, height, sizeBytes: blob.size };
}

/** Converts a picture to a small, upright JPEG without metadata. Returns null when the browser cannot decode it. */
export async function shrinkPhoto(file: Blob) {
  const bitmap = await createImageBitmap(file).catch(() => null);
  if (!bitmap) return null;
  try {
    return await encodeWithinLimit(bitmap, (encoding) => encodeJpeg(bitmap, encoding));
  } finally {
    bitmap.close();
  }
}
