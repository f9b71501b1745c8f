import { fileURLToPath } from 'node:url';
import { test as baseTest, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { startTestServer, type SignedInUser, type TestServer } from '@tuition/dev/testing';
import { createDeviceContext } from '../../dev/testing/chromium';
import { shiftDate } from '../../dev/testing/shiftDate';
import { serveWebBuild } from '../../server/src/http/serveWebBuild';
import type { Services } from '../../server/src/ports/Services';

const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('../../dist/dev-web', import.meta.url));

interface DeviceOptions extends BrowserContextOptions {
  /** Set it to use `page.clock`, which cannot be installed on top of `shiftDate`. */
  hasFakeTimers?: boolean;
}

interface Fixtures {
  /** Replaces stand-ins of the story's server. Set it with `test.use`. */
  services: Partial<Services>;
  /** Replaces the database of the story's server. */
  mongodbUrl: string | undefined;
  server: TestServer;
  /** Opens `path` on a new device at the server's time, signed in as `user` when one is given. */
  openDevice: (user?: SignedInUser, path?: string, options?: DeviceOptions) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  services: [{}, { option: true }],
  mongodbUrl: [undefined, { option: true }],

  async server({ services, mongodbUrl }, provide) {
    const server = await startTestServer({
      services,
      mongodbUrl,
      webApp: serveWebBuild(WEB_BUILD_DIRECTORY),
    });
    await server.startJobs();
    await provide(server);
    await server.stop();
  },

  async openDevice({ browser, server }, provide) {
    const contexts = [];
    const pageErrors = [];
    await provide(async (user, path = '/', { hasFakeTimers, ...options } = {}) => {
      const context = await createDeviceContext(browser, server.url, user, options);
      contexts.push(context);
      if (hasFakeTimers) await context.clock.install({ time: server.clock.now() });
      else await context.addInitScript(shiftDate, server.clock.getOffsetMs());
      context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
