export const MAX_FILE_BYTES = 25 * 1024 ** 2;
export const MAX_ATTACHMENT_COUNT = 30;
/** The largest picture that the server decodes. */
export const MAX_IMAGE_MEGAPIXELS = 50;

export const PDF_MIME_TYPE = 'application/pdf';
export const JPEG_MIME_TYPE = 'image/jpeg';
export const HEIC_MIME_TYPES = ['image/heic', 'image/heif'];
const ALLOWED_MIME_TYPES = new Set([
  PDF_MIME_TYPE,
  JPEG_MIME_TYPE,
  'image/png',
  'image/webp',
  ...HEIC_MIME_TYPES,
]);

export function isAllowedMimeType(mime: string): boolean {
  return ALLOWED_MIME_TYPES.has(mime);
}

/** Formats a size in binary units, with at most one decimal: `340 KB`, `2.5 MB`, `1 GB`. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  if (kilobytes < 1024) return `${kilobytes} KB`;
  const megabytes = Number((sizeBytes / 1024 ** 2).toFixed(1));
  if (megabytes < 1024) return `${megabytes} MB`;
  return `${Number((sizeBytes / 1024 ** 3).toFixed(1))} GB`;
}
