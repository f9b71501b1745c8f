import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORT } from '../../dev/testing/chromium';

const GAP_WIDTH = 16;
const LAYOUT_DELAY_MS = 400;

async function takeScreenshot(page, viewport) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  return page.screenshot();
}

/** With SCREENSHOTS set, saves the screen at phone and desktop width, side by side, as `screenshots/{name}.png`. */
export async function captureScreen(page, name) {
  if (!process.env.SCREENSHOTS) return;
  const originalViewport = page.viewportSize();
  const phoneImage = await takeScreenshot(page, PHONE_VIEWPORT);
  const desktopImage = await takeScreenshot(page, DESKTOP_VIEWPORT);
  await page.setViewportSize(originalViewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await mkdir('screenshots', { recursive: true });
  await sharp(phoneImage)
    .extend({ right: DESKTOP_VIEWPORT.width + GAP_WIDTH, background: '#888' })
    .composite([{ input: desktopImage, left: PHONE_VIEWPORT.width + GAP_WIDTH, top: 0 }])
    .toFile(`screenshots/${name}.png`);
}
