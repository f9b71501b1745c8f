import type { Page, Request } from '@playwright/test';
import { noop } from 'es-toolkit';
import { navigateInApp } from '../../dev/testing/navigateInApp';

/** A screen that requests nothing. */
const NEUTRAL_PATH = '/unsent';
const QUIET_SAMPLE_COUNT = 5;

/** Runs in the page. It is true when the document changes during a frame and the idle time after it. */
async function isDocumentChanging(): Promise<boolean> {
  let hasChanged = false;
  const observer = new MutationObserver(() => (hasChanged = true));
  observer.observe(document, { subtree: true, childList: true });
  await new Promise(requestAnimationFrame);
  await indexedDB.databases();
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 200 }));
  observer.disconnect();
  return hasChanged;
}

/** Resolves once the page has stopped rendering and `countRunningRequests` returns 0. */
async function waitUntilSettled(page: Page, countRunningRequests: () => number): Promise<void> {
  let quietSampleCount = 0;
  while (quietSampleCount < QUIET_SAMPLE_COUNT) {
    const isBusy = (await page.evaluate(isDocumentChanging)) || countRunningRequests() > 0;
    quietSampleCount = isBusy ? 0 : quietSampleCount + 1;
  }
}

/**
 * Starts the app and opens `path` with the API held, until the screen has sent all that it can. Returns the
 * path and query of each read that the screen sends only after the responses arrive.
 */
export async function listDependentRequests(page: Page, path: string): Promise<string[]> {
  const runningRequests = new Set<Request>();
  const readUrls = new Set<string>();
  const countRunningRequests = () => runningRequests.size;
  page.on('request', (request) => {
    runningRequests.add(request);
    const { pathname, search } = new URL(request.url());
    if (request.method() === 'GET' && pathname.startsWith('/api/')) readUrls.add(pathname + search);
  });
  page.on('requestfinished', (request) => runningRequests.delete(request));
  page.on('requestfailed', (request) => runningRequests.delete(request));
  await page.goto(NEUTRAL_PATH);
  await page.getByRole('heading', { level: 1, name: 'Unsent work' }).waitFor();
  await waitUntilSettled(page, countRunningRequests);

  let releaseRequests: () => void;
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route('**/api/**', async (route) => {
    runningRequests.delete(route.request());
    await released;
    if (route.request().failure()) return;
    runningRequests.add(route.request());
    await route.continue().catch(noop);
  });
  await navigateInApp(page, path);
  await waitUntilSettled(page, countRunningRequests);
  const independentCount = readUrls.size;
  releaseRequests();
  await waitUntilSettled(page, countRunningRequests);
  return [...readUrls].slice(independentCount);
}
