/** Saves the README's pictures from the demo institute. Run `npm run build:dev-web` first. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { chromium, type ViewportSize } from '@playwright/test';
import sharp from 'sharp';
import { serveWebBuild } from '../../server/src/http/serveWebBuild';
import { listScreenVisits } from '../demo/screenVisits';
import {
  buildLaunchOptions,
  createDeviceContext,
  DESKTOP_VIEWPORT,
  PHONE_VIEWPORT,
} from '../testing/chromium';
import startTestDatabase from '../testing/startTestDatabase';
import { startTestServer } from '../testing/startTestServer';

const OUTPUT_DIRECTORY = 'docs/images';
const PHONE_SCREENS = ['staffTabs/Home', 'Evaluate', 'studentPageSections/fees', 'studentTabs/Home'];
const DESKTOP_SCREEN = 'Fees';
const GAP_WIDTH = 16;

const stopDatabase = await startTestDatabase();
const server = await startTestServer({
  webApp: serveWebBuild(path.resolve('dist/dev-web')),
  startTime: new Date(),
});
const visits = await listScreenVisits(await server.loadDemoData());
const browser = await chromium.launch(buildLaunchOptions());

async function captureVisit(screenName: string, viewport: ViewportSize): Promise<Buffer> {
  const visit = visits.find(({ name }) => name === screenName);
  if (!visit) throw new Error(`No screen visit is named "${screenName}"`);
  const page = await (await createDeviceContext(browser, server.url, visit.user, { viewport })).newPage();
  await page.goto(visit.path, { waitUntil: 'networkidle' });
  return page.screenshot();
}

const phoneImages: Buffer[] = [];
for (const screenName of PHONE_SCREENS) phoneImages.push(await captureVisit(screenName, PHONE_VIEWPORT));
const desktopImage = await captureVisit(DESKTOP_SCREEN, DESKTOP_VIEWPORT);

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await sharp(phoneImages, { join: { across: phoneImages.length, shim: GAP_WIDTH, background: '#fff' } })
  .png({ palette: true })
  .toFile(`${OUTPUT_DIRECTORY}/phone.png`);
await sharp(desktopImage).png({ palette: true }).toFile(`${OUTPUT_DIRECTORY}/desktop.png`);

await browser.close();
await server.stop();
await stopDatabase?.();
