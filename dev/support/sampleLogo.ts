import sharp from 'sharp';
import type { SampleFile } from './sampleFiles';

/** Draws a sun rising from an open book. */
export async function createSampleLogo(): Promise<SampleFile> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
    <rect width="256" height="256" fill="#fff6e0"/><circle cx="128" cy="140" r="52" fill="#f29d1f"/>
    <path d="M128 42v26M62 72l18 18M194 72l-18 18" stroke="#f29d1f" stroke-width="12" stroke-linecap="round"/>
    <path d="M36 144q52-14 92 14q40-28 92-14v50q-52-14-92 14q-40-28-92-14z" fill="#1f4f8a"/></svg>`;
  return { name: 'logo.png', mimeType: 'image/png', buffer: await sharp(Buffer.from(svg)).png().toBuffer() };
}
