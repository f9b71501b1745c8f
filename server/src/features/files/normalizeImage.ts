import { readFile } from 'node:fs/promises';
import {
  HEIC_MIME_TYPES,
  isAllowedMimeType,
  JPEG_MIME_TYPE,
  MAX_IMAGE_MEGAPIXELS,
  PDF_MIME_TYPE,
} from '@tuition/core/files';
import { fileTypeFromBuffer, fileTypeFromFile } from 'file-type';
import PQueue from 'p-queue';
import sharp, { type Sharp } from 'sharp';
import { createError, createUnavailableError, hasErrorCode } from '../../errors';
import { decodeHeic } from './decodeHeic';

const JPEG_QUALITY = 72;
export const MAX_PARALLEL_DECODES = 2;
export const MAX_QUEUED_DECODES = 60;

/** Shared by the whole process, because what it bounds is the process's memory. */
const decodeQueue = new PQueue({ concurrency: MAX_PARALLEL_DECODES });
// No input is read twice, and the cache would keep deleted temporary files open.
sharp.cache(false);

interface ImageOptions {
  maxEdgePixels: number;
  /** Crops to a centred square. */
  isSquare?: boolean;
}

export interface NormalizedImage {
  bytes: Buffer;
  mime: string;
  width: number;
  height: number;
}

async function openImage(source: Buffer | string): Promise<Sharp> {
  const isPath = typeof source === 'string';
  const mime = (await (isPath ? fileTypeFromFile(source) : fileTypeFromBuffer(source)))?.mime ?? '';
  if (!isAllowedMimeType(mime) || mime === PDF_MIME_TYPE) throw new Error(`Type "${mime}" is not a picture`);

  const { width, height } = await sharp(source, { limitInputPixels: false }).metadata();
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1_000_000)
    throw createError('PAYLOAD_TOO_LARGE', 'files.tooManyPixels', { megapixels: MAX_IMAGE_MEGAPIXELS });
  // Some phone cameras write JPEGs that decode fully but with warnings.
  if (!HEIC_MIME_TYPES.includes(mime)) return sharp(source, { failOn: 'error' }).autoOrient();

  const { data, ...dimensions } = await decodeHeic(isPath ? await readFile(source) : source);
  return sharp(data, { raw: { ...dimensions, channels: 4 } });
}

async function convertImage(source: Buffer | string, options: ImageOptions): Promise<NormalizedImage> {
  const { maxEdgePixels, isSquare } = options;
  try {
    const { data, info } = await (
      await openImage(source)
    )
      .resize(
        maxEdgePixels,
        maxEdgePixels,
        isSquare ? { fit: 'cover' } : { fit: 'inside', withoutEnlargement: true },
      )
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer({ resolveWithObject: true });
    return { bytes: data, mime: JPEG_MIME_TYPE, width: info.width, height: info.height };
  } catch (error) {
    if (hasErrorCode(error, 'PAYLOAD_TOO_LARGE')) throw error;
    throw createError('UNSUPPORTED_MEDIA_TYPE', 'files.imageUnreadable');
  }
}

/**
 * Converts a JPEG, PNG, WebP or HEIC picture, given as bytes or as a file path, to an upright JPEG without
 * metadata. Throws 413 or 415 with a message for the user, and 503 while too many pictures are queued.
 */
export async function normalizeImage(
  source: Buffer | string,
  options: ImageOptions,
): Promise<NormalizedImage> {
  if (decodeQueue.size >= MAX_QUEUED_DECODES) throw createUnavailableError();
  return decodeQueue.add(() => convertImage(source, options));
}

/** Scales down the output of `normalizeImage`, which is small and valid, and so is not queued. */
export function createThumbnail(image: NormalizedImage, maxEdgePixels: number): Promise<Buffer> {
  return sharp(image.bytes)
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}
