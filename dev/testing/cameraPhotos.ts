import { readFile } from 'node:fs/promises';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import type { SampleFile } from '../support/sampleFiles';

const WORKING_LINES = [
  'Q3. A train covers 360 km at a uniform speed of x km/h.',
  '360/x − 360/(x + 5) = 1, so x² + 5x − 1800 = 0',
  'D = b² − 4ac = 25 + 7200 = 7225 and √D = 85',
  'x = (−5 ± 85)/2 = 40 or −45, so the speed is 40 km/h',
];

/** A full page in uneven light on a textured table, with a red mark in its top left corner. */
function drawFullPage(width: number, height: number): Buffer {
  const lines = range(30).map((index) => {
    const y = 110 + index * 35;
    return `<path d="M40 ${y + 4}H860" stroke="#8fa6c4" stroke-width="0.7"/>
      <text x="${125 + (index % 3) * 9}" y="${y}">${WORKING_LINES[index % WORKING_LINES.length]}</text>`;
  });
  const grain = range(150).map(
    (index) =>
      `<path d="M${index * 6} 0l${(index * 37) % 23} 1200" stroke="#3d2814" stroke-width="${1 + (index % 3)}"/>`,
  );
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 900 1200">
    <linearGradient id="light" x2="1" y2="1"><stop stop-color="#ece7d8"/><stop offset="1" stop-color="#a39d8c"/></linearGradient>
    <rect width="900" height="1200" fill="#6b4a2b"/>${grain.join('')}
    <g transform="rotate(1.2 450 600)"><rect x="40" y="30" width="820" height="1140" fill="url(#light)"/>
    <g font-family="serif" font-style="italic" font-size="22" fill="#26357d">${lines.join('')}</g></g>
    <rect width="60" height="60" fill="red"/></svg>`);
}

/** A portrait page as a phone camera saves it: noisy, sideways with EXIF orientation 6, and with a location. */
export async function createCameraPhoto({ width = 3_000, height = 4_000 } = {}): Promise<SampleFile> {
  // Noise at half the resolution has the coarse grain of a small sensor, which scaling does not average away.
  const noiseSize = { width: width / 2, height: height / 2, channels: 3 } as const;
  const noise = await sharp({
    create: { ...noiseSize, background: 'grey', noise: { type: 'gaussian', sigma: 22 } },
  })
    .resize(width, height)
    .raw()
    .toBuffer();
  const { data, info } = await sharp(drawFullPage(width, height))
    .composite([{ input: noise, raw: { width, height, channels: 3 }, blend: 'overlay' }])
    .raw()
    .toBuffer({ resolveWithObject: true });
  const buffer = await sharp(data, { raw: { width, height, channels: info.channels } })
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '18/1 31/1 13/1' } })
    .jpeg({ quality: 92 })
    .toBuffer();
  return { name: 'IMG_2041.jpg', mimeType: 'image/jpeg', buffer };
}

/** True when the red mark of `createCameraPhoto` is in the top left corner of the stored pixels. */
export async function isUpright(photo: Buffer): Promise<boolean> {
  const [red = 0, green = 0] = await sharp(photo)
    .extract({ left: 4, top: 4, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return red > 200 && green < 60;
}

/** The page of `createNotebookPhoto`, encoded as HEVC with libheif and x265. */
export async function readHeicPhoto(): Promise<SampleFile> {
  const buffer = await readFile(new URL('notebookPage.heic', import.meta.url));
  return { name: 'IMG_0007.HEIC', mimeType: 'image/heic', buffer };
}
