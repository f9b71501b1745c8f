import { expect, test } from 'vitest';
import { encodeWithinLimit, MAX_PHOTO_BYTES } from './photoEncoding';

function encodePhoto(size, bytesPerPixel) {
  return encodeWithinLimit(size, async (encoding) => ({
    ...encoding,
    sizeBytes: encoding.width * encoding.height * encoding.quality * bytesPerPixel,
  }));
}

test.each([
  { size: { width: 3_000, height: 4_000 }, expected: { width: 1_350, height: 1_800 } },
  { size: { width: 640, height: 480 }, expected: { width: 640, height: 480 } },
  { size: { width: 9_000, height: 1 }, expected: { width: 1_800, height: 1 } },
])('a plain photo of $size is encoded at $expected', async ({ size, expected }) => {
  expect(await encodePhoto(size, 0.1)).toMatchObject(expected);
});

test('quality is lowered before size', async () => {
  expect(await encodePhoto({ width: 3_000, height: 4_000 }, 0.3)).toMatchObject({
    height: 1_800,
    quality: 0.5,
  });
});

test('a very noisy photo is scaled down until it fits', async () => {
  expect((await encodePhoto({ width: 3_000, height: 4_000 }, 1.5)).sizeBytes).toBeLessThanOrEqual(
    MAX_PHOTO_BYTES,
  );
});
