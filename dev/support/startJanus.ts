import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { mkdtemp, readdir, readFile, writeFile } from 'node:fs/promises';
import { networkInterfaces, tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { retry } from 'es-toolkit';
import getPort from 'get-port';
import { createJanusLiveRoom } from '../../server/adapters/janus/janusLiveRoom';
import { SetupError } from '../../server/src/settings';

const TEMPLATE_DIRECTORY = fileURLToPath(new URL('../../server/janus', import.meta.url));
/** The interface that `dev/scripts/isolateNetwork.sh` creates. */
const ISOLATED_INTERFACE = 'media0';

export type Janus = Awaited<ReturnType<typeof startJanus>>;

/** Writes the shipped configuration, with each `@NAME@` replaced by its entry in `values`, to a new directory. */
async function writeConfiguration(values: Record<string, string>): Promise<string> {
  const configDirectory = await mkdtemp(path.join(tmpdir(), 'tuition-janus-'));
  for (const fileName of await readdir(TEMPLATE_DIRECTORY)) {
    const template = await readFile(path.join(TEMPLATE_DIRECTORY, fileName), 'utf8');
    const text = template.replace(/@(\w+)@/g, (placeholder, name: string) => values[name] ?? placeholder);
    await writeFile(path.join(configDirectory, fileName), text);
  }
  return configDirectory;
}

/** Starts the installed Janus with the shipped configuration: its API on loopback, its media on `mediaInterface`. */
export async function startJanus(mediaInterface = ISOLATED_INTERFACE) {
  // Janus would silently use another interface.
  if (!networkInterfaces()[mediaInterface]) {
    throw new SetupError(`The network interface "${mediaInterface}" is not up. See docs/janus.md.`);
  }
  const apiPort = String(await getPort({ host: '127.0.0.1' }));
  const secrets = { JANUS_API_SECRET: randomUUID(), JANUS_ADMIN_KEY: randomUUID() };
  const environment = { ...secrets, JANUS_URL: `ws://127.0.0.1:${apiPort}` };
  const liveRoom = createJanusLiveRoom(environment);
  if (!liveRoom) throw new Error('The Janus adapter is off although JANUS_URL is set');
  const configDirectory = await writeConfiguration({
    ...secrets,
    API_PORT: apiPort,
    MEDIA_INTERFACE: mediaInterface,
  });
  let janusProcess: ChildProcess | undefined;

  const startProcess = async () => {
    const configPath = path.join(configDirectory, 'janus.jcfg');
    janusProcess = spawn('janus', [`--configs-folder=${configDirectory}`, `--config=${configPath}`], {
      stdio: process.env.JANUS_LOG ? 'inherit' : 'ignore',
    });
    await once(janusProcess, 'spawn').catch(() => {
      throw new SetupError('"janus" is not on PATH. Install it as docs/janus.md describes.');
    });
    await retry(() => liveRoom.checkHealth(), { retries: 300, delay: 100 });
  };

  async function killProcess(): Promise<void> {
    if (janusProcess?.kill('SIGKILL')) await once(janusProcess, 'exit');
  }

  function stop(): void {
    process.off('exit', stop);
    janusProcess?.kill('SIGKILL');
    rmSync(configDirectory, { recursive: true, force: true });
  }

  process.once('exit', stop);
  await startProcess();
  return { liveRoom, environment, getProcessId: () => janusProcess?.pid, startProcess, killProcess, stop };
}
