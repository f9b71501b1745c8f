import { expect } from '@playwright/test';
import { findAxeProblems, findContrastProblems } from './findAxeProblems';
import { findKeyboardProblems } from './findKeyboardProblems';
import { findLayoutProblems } from './findLayoutProblems';

export const SMALL_PHONE = { name: '320px', width: 320, height: 568, colorScheme: 'light', fontSize: '100%' };
// axe measures contrast only in the viewport, so these are tall enough to show a screen without scrolling.
const TALL_PHONE = { ...SMALL_PHONE, name: 'phone-dark', height: 1800, colorScheme: 'dark' };
const DESKTOP = { ...SMALL_PHONE, name: 'desktop', width: 1024, height: 1400 };
export const LARGE_TEXT = { ...SMALL_PHONE, name: 'large-text', width: 360, height: 740, fontSize: '200%' };

export const PHONE_AUDITS = [
  { display: SMALL_PHONE, checks: [findAxeProblems, findLayoutProblems] },
  { display: LARGE_TEXT, checks: [findLayoutProblems] },
  { display: TALL_PHONE, checks: [findContrastProblems, findKeyboardProblems] },
];
const DESKTOP_AUDITS = [
  { display: { ...DESKTOP, name: 'desktop-dark', colorScheme: 'dark' }, checks: [findContrastProblems] },
  { display: DESKTOP, checks: [findAxeProblems, findLayoutProblems] },
];

/** Runs in the page. It is true when nothing is loading and the document has not changed for two frames. */
async function isPageIdle(): Promise<boolean> {
  let hasChanged = false;
  const observer = new MutationObserver(() => (hasChanged = true));
  observer.observe(document, { subtree: true, childList: true, attributes: true });
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
  await new Promise((resolve) => setTimeout(resolve));
  observer.disconnect();
  const spinners = [...document.querySelectorAll('[role="progressbar"]:not([aria-valuenow])')];
  return (
    !hasChanged &&
    document.fonts.status === 'loaded' &&
    !spinners.some((spinner) => spinner.checkVisibility())
  );
}

export async function waitUntilIdle(page): Promise<void> {
  await expect.poll(() => page.evaluate(isPageIdle), { intervals: [0], message: page.url() }).toBe(true);
}

/** `fontSize` is the browser's font size setting, which the app follows as it follows a phone's font scale. */
export async function setDisplay(page, { width, height, colorScheme, fontSize }): Promise<void> {
  await Promise.all([
    page.setViewportSize({ width, height }),
    page.emulateMedia({ colorScheme }),
    page.evaluate((value) => document.documentElement.style.setProperty('font-size', value), fontSize),
  ]);
  await waitUntilIdle(page);
}

/**
 * Runs each audit on what `page` shows, and reports the problems without ending the test. With SCREENSHOTS set,
 * it saves the layouts in `screenshots/accessibility`.
 */
export async function auditScreen(page, name, audits = [...PHONE_AUDITS, ...DESKTOP_AUDITS]): Promise<void> {
  const problems: string[] = [];
  for (const { display, checks } of audits) {
    await setDisplay(page, display);
    if (process.env.SCREENSHOTS && checks.includes(findLayoutProblems))
      await page.screenshot({
        path: `screenshots/accessibility/${display.name}/${name.replaceAll(/\W+/g, '-')}.png`,
      });
    for (const findProblems of checks) {
      if ((await findProblems(page)).length === 0) continue;
      // A list lays its rows out over several frames, so a problem counts only when it is found again.
      await waitUntilIdle(page);
      problems.push(...(await findProblems(page)).map((problem) => `${name} (${display.name}) ${problem}`));
    }
  }
  await setDisplay(page, SMALL_PHONE);
  expect.soft(problems, name).toEqual([]);
}
