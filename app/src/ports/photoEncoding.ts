export const MAX_PHOTO_BYTES = 400_000;

export interface PhotoEncoding {
  width: number;
  height: number;
  /** The JPEG quality, from 0 to 1. */
  quality: number;
}

/** At 1,800 pixels a notebook page has about 150 pixels an inch, which shows a pen stroke clearly. */
export const PREFERRED_PHOTO_STEP = { maxEdgePixels: 1_800, quality: 0.7 } as const;
/** Quality is lowered before size, because handwriting survives it better. */
const FALLBACK_STEPS = [
  { maxEdgePixels: 1_800, quality: 0.5 },
  { maxEdgePixels: 1_500, quality: 0.45 },
  { maxEdgePixels: 1_200, quality: 0.4 },
  { maxEdgePixels: 900, quality: 0.4 },
];

/** Encodes a photo of `size` with the best settings whose result is at most `MAX_PHOTO_BYTES`. */
export async function encodeWithinLimit<Result extends { sizeBytes: number }>(
  size: { width: number; height: number },
  encode: (encoding: PhotoEncoding) => Promise<Result>,
): Promise<Result> {
  function encodeStep({ maxEdgePixels, quality }: { maxEdgePixels: number; quality: number }) {
    const scale = Math.min(1, maxEdgePixels / Math.max(size.width, size.height));
    const scaleEdge = (pixels: number) => Math.max(1, Math.round(pixels * scale));
    return encode({ width: scaleEdge(size.width), height: scaleEdge(size.height), quality });
  }

  let result = await encodeStep(PREFERRED_PHOTO_STEP);
  for (const step of FALLBACK_STEPS) {
    if (result.sizeBytes <= MAX_PHOTO_BYTES) break;
    result = await encodeStep(step);
  }
  return result;
}
