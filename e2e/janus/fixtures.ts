import { fileURLToPath } from 'node:url';
import { startTestServer } from '@tuition/dev/testing';
import { startJanus, type Janus } from '../../dev/support/startJanus';
import { serveWebBuild } from '../../server/src/http/serveWebBuild';
import { test as baseTest } from '../support';
import { recordPeerConnections } from './mediaStats';

/** The production entry point, which hands in the browser's own WebRTC. */
const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('../../dist/web', import.meta.url));

export const test = baseTest.extend<{ janus: Janus }>({
  // Playwright reads a fixture's dependencies from this pattern, so it must be there even when empty.
  // oxlint-disable-next-line no-empty-pattern
  async janus({}, provide) {
    const janus = await startJanus();
    await provide(janus);
    janus.stop();
  },

  async server({ janus: { liveRoom } }, provide) {
    const server = await startTestServer({
      services: { liveRoom },
      webApp: serveWebBuild(WEB_BUILD_DIRECTORY),
    });
    await server.startJobs();
    await provide(server);
    await server.stop();
  },

  async openDevice({ openDevice }, provide) {
    await provide(async (user, path, options) => {
      const page = await openDevice(user, path, options);
      await page.evaluate(recordPeerConnections);
      return page;
    });
  },
});
