import type { Readable } from 'node:stream';
import { JPEG_MIME_TYPE } from '@tuition/core/files';
import { createDownloadResponse } from './download';

const CACHE_SECONDS = 7 * 86_400;

/** Builds the response for a JPEG whose URL changes when its content does, so that a device may cache it. */
export function createImageResponse(name: string, body: Readable | Buffer) {
  const response = createDownloadResponse({ name, mime: JPEG_MIME_TYPE, body });
  return {
    ...response,
    headers: { ...response.headers, 'cache-control': `private, max-age=${CACHE_SECONDS}, immutable` },
  };
}
