import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';
import { ManagedProcess } from '../support/ManagedProcess';

async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'tuition-dev-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

async function runDevServer(environment: Record<string, string>) {
  const devServer = new ManagedProcess(process.execPath, ['--import=tsx', 'dev/server/main.ts'], {
    DATA_DIR: await createTemporaryDirectory(),
    ...environment,
  });
  await devServer.start();
  return { exitCode: await devServer.waitForExit(), lines: devServer.outputLines };
}

test('without mongod the dev server says what to install', async () => {
  expect(await runDevServer({ PATH: await createTemporaryDirectory() })).toEqual({
    exitCode: 1,
    lines: [expect.stringContaining('"mongod" is not on PATH. Install MongoDB')],
  });
}, 180_000);

test('with a standalone mongod the dev server says how to make a replica set', async () => {
  const port = await getPort({ host: '127.0.0.1' });
  const mongod = new ManagedProcess('mongod', [
    `--dbpath=${await createTemporaryDirectory()}`,
    '--bind_ip=127.0.0.1',
    `--port=${port}`,
  ]);
  await mongod.start();
  onTestFinished(() => mongod.stop('SIGTERM'));
  await mongod.waitForOutput('Waiting for connections');

  expect(await runDevServer({ MONGODB_URL: `mongodb://127.0.0.1:${port}/tuition` })).toEqual({
    exitCode: 1,
    lines: [expect.stringMatching(/is not a replica set.*--replSet rs0/)],
  });
}, 180_000);
