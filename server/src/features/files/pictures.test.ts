import {
  createCameraPhoto,
  createClassroom,
  isUpright,
  readHeicPhoto,
  startTestServer,
  uploadFile,
} from '@tuition/dev/testing';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { MAX_PARALLEL_DECODES, MAX_QUEUED_DECODES, normalizeImage } from './normalizeImage';

const server = await startTestServer();
afterAll(() => server.stop());
const sidewaysPhoto = await createCameraPhoto({ width: 600, height: 800 });

async function storePicture(picture) {
  const { owner, workspaceId } = await createClassroom(server);
  const fileId = await uploadFile(owner, workspaceId, picture);
  async function downloadVariant(variant) {
    const { body } = await owner.api.files.download({ workspaceId, fileId, variant });
    return Buffer.from(await body.arrayBuffer());
  }
  const { items, usedBytes } = await owner.api.files.list({ workspaceId });
  return {
    file: items[0],
    usedBytes,
    bytes: await downloadVariant('full'),
    thumbnail: await downloadVariant('thumbnail'),
  };
}

async function createPng(width, height) {
  const image = sharp({ create: { width, height, channels: 4, background: 'transparent' } });
  return {
    name: 'diagram.png',
    mimeType: 'image/png',
    buffer: await image.png({ compressionLevel: 1 }).toBuffer(),
  };
}

test('a photo with EXIF orientation 6 is stored upright', async () => {
  expect(await sharp(sidewaysPhoto.buffer).metadata()).toMatchObject({ width: 800, orientation: 6 });
  const { file, bytes } = await storePicture(sidewaysPhoto);
  expect(file).toMatchObject({ width: 600, height: 800 });
  expect(await isUpright(bytes)).toBe(true);
});

test('a stored photo has no EXIF data, and so no location', async () => {
  expect((await sharp(sidewaysPhoto.buffer).metadata()).exif).toBeDefined();
  expect((await sharp((await storePicture(sidewaysPhoto)).bytes).metadata()).exif).toBeUndefined();
});

test('a stored photo has a thumbnail', async () => {
  const { thumbnail } = await storePicture(sidewaysPhoto);
  expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 240, height: 320 });
});

test('the quota counts the stored size of a picture', async () => {
  const { usedBytes, bytes } = await storePicture(sidewaysPhoto);
  expect(usedBytes).toBe(bytes.length);
});

test('a HEIC photo is stored as a JPEG of the same page', async () => {
  const { file, bytes } = await storePicture(await readHeicPhoto());
  expect(file).toMatchObject({ name: 'IMG_0007.jpg', mime: 'image/jpeg', width: 900, height: 1200 });
  const [red] = (await sharp(bytes).stats()).channels;
  expect(red.mean).toBeGreaterThan(240);
  expect(red.min).toBeLessThan(60);
});

test('transparency is stored as white', async () => {
  const { bytes } = await storePicture(await createPng(40, 40));
  expect((await sharp(bytes).stats()).channels.map((channel) => channel.min)).toEqual([255, 255, 255]);
});

test('a large picture is scaled down to 2,400 pixels', async () => {
  expect((await storePicture(await createPng(4_800, 200))).file).toMatchObject({ width: 2_400, height: 100 });
});

test('a picture above the pixel limit is refused with the limit', async () => {
  await expect(storePicture(await createPng(10_000, 5_001))).rejects.toThrow('at most 50 megapixels');
});

test.each([
  { format: 'JPEG', loadPhoto: async () => sidewaysPhoto },
  { format: 'HEIC', loadPhoto: readHeicPhoto },
])('a truncated $format is refused', async ({ loadPhoto }) => {
  const photo = await loadPhoto();
  const buffer = photo.buffer.subarray(0, photo.buffer.length / 2);
  await expect(storePicture({ ...photo, buffer })).rejects.toThrow('This picture cannot be read');
});

test('SVG is not decoded', async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  await expect(normalizeImage(svg, { maxEdgePixels: 9 })).rejects.toMatchObject({ status: 415 });
});

test('pictures beyond the decode queue are refused with 503', async () => {
  const { buffer } = await createPng(8, 8);
  const results = await Promise.allSettled(
    Array.from({ length: MAX_PARALLEL_DECODES + MAX_QUEUED_DECODES + 3 }, () =>
      normalizeImage(buffer, { maxEdgePixels: 8 }),
    ),
  );
  expect(results.filter((result) => result.reason?.status === 503)).toHaveLength(3);
});
