import type { Browser, BrowserContext, BrowserContextOptions, LaunchOptions } from '@playwright/test';
import type { Session } from '@tuition/core/auth';
import which from 'which';

export const PHONE_VIEWPORT = { width: 360, height: 740 };
export const DESKTOP_VIEWPORT = { width: 1280, height: 740 };

function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export function buildLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  // No host name resolves, so the browser can reach loopback only.
  return {
    executablePath: findChromium(),
    args: ['--disable-gpu', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1', ...extraArguments],
  };
}

/** Opens a browser context with a phone's screen in India, signed in when `session` is given. */
export function createDeviceContext(
  browser: Browser,
  serverUrl: string,
  session?: Session,
  options?: BrowserContextOptions,
): Promise<BrowserContext> {
  const localStorage = session
    ? [{ name: 'session', value: JSON.stringify({ userId: session.userId, token: session.token }) }]
    : [];
  return browser.newContext({
    baseURL: serverUrl,
    viewport: PHONE_VIEWPORT,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    serviceWorkers: 'block',
    storageState: { cookies: [], origins: [{ origin: serverUrl, localStorage }] },
    ...options,
    // Without this permission, each notification covers part of the screen as an in-app banner.
    permissions: ['notifications', ...(options?.permissions ?? [])],
  });
}
