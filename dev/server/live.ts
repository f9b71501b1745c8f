/** The dev server with the installed Janus in place of the stub room. */
import { networkInterfaces } from 'node:os';
import { SetupError } from '../../server/src/settings';
import { startJanus } from '../support/startJanus';
import { startDevServer } from './startDevServer';

/** Janus refuses to carry media on the loopback interface. */
function findMediaInterface(): string {
  for (const [name, addresses] of Object.entries(networkInterfaces())) {
    if (addresses?.some(({ family, internal }) => family === 'IPv4' && !internal)) return name;
  }
  throw new SetupError('Janus needs a network interface other than loopback. See docs/janus.md.');
}

try {
  const mediaInterface = process.env.MEDIA_INTERFACE ?? findMediaInterface();
  const { liveRoom } = await startJanus(mediaInterface);
  console.log(`Janus is running, with its media on ${mediaInterface}`);
  process.env.VITE_HAS_MEDIA_SERVER = 'true';
  await startDevServer({ liveRoom });
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
