import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createApiClient,
  createTestDatabaseUrl,
  findSignInCode,
  startMailCatcher,
} from '@tuition/dev/testing';
import getPort from 'get-port';
import { afterAll, expect, test } from 'vitest';
import { ManagedProcess } from '../dev/support/ManagedProcess';

const NPM_START_ARGUMENTS = ['start', '--silent', '--no-update-notifier'];

const mailCatcher = await startMailCatcher();
const sharedEnvironment = {
  ...mailCatcher.environment,
  PUBLIC_URL: 'https://tuition.example',
  MONGODB_URL: createTestDatabaseUrl(),
  SECRET_KEY: randomUUID(),
  FILES_DIR: await mkdtemp(path.join(tmpdir(), 'tuition-files-')),
};

async function startServer(environment = {}) {
  const port = await getPort({ host: '127.0.0.1' });
  const npm = new ManagedProcess('npm', NPM_START_ARGUMENTS, {
    ...sharedEnvironment,
    ...environment,
    PORT: `${port}`,
  });
  await npm.start();
  await npm.waitForOutput('Server is listening');
  return { npm, port, url: `http://127.0.0.1:${port}` };
}

async function runUntilExit(environment) {
  const npm = new ManagedProcess('npm', NPM_START_ARGUMENTS, environment);
  await npm.start();
  return { exitCode: await npm.waitForExit(), lines: npm.outputLines };
}

async function readBuiltFiles(directory: string, extension: string) {
  const names = (await readdir(directory, { recursive: true })).filter((name) => name.endsWith(extension));
  return Promise.all(names.map((name) => readFile(path.join(directory, name), 'utf8')));
}

const metricsPort = await getPort({ host: '127.0.0.1' });
const server = await startServer({ METRICS_PORT: `${metricsPort}` });
afterAll(async () => {
  await server.npm.stop('SIGTERM');
  await Promise.all([mailCatcher.stop(), rm(sharedEnvironment.FILES_DIR, { recursive: true })]);
});

test('a screen URL serves the web app and its script', async () => {
  const html = await (await fetch(`${server.url}/sign-in`)).text();
  const [scriptPath] = html.match(/\/assets\/[\w.-]+\.js/);
  const response = await fetch(`${server.url}${scriptPath}`, { method: 'HEAD' });
  expect(response.headers.get('content-type')).toContain('javascript');
});

test('a code that is sent over SMTP signs a user in', async () => {
  const email = 'asha@example.com';
  const { auth } = createApiClient(server.url);
  await auth.requestCode({ email });
  const { token } = await auth.verifyCode({ email, code: findSignInCode(mailCatcher, email) });
  expect(await createApiClient(server.url, token).account.get()).toMatchObject({ email });
});

test('METRICS_PORT serves the metrics', async () => {
  const response = await fetch(`http://127.0.0.1:${metricsPort}/metrics`);
  expect(await response.text()).toContain('process_resident_memory_bytes');
});

test('the server bundle is built only from core and server', async () => {
  const sourceMaps = await readBuiltFiles('dist/server', '.map');
  const sources = sourceMaps.flatMap((text) => JSON.parse(text).sources);
  const directories = sources.map((source) => source.split('/').find((segment) => segment !== '..'));
  expect(new Set(directories)).toEqual(new Set(['core', 'server']));
});

test.each([
  ['dev/web/standInPush.ts', 'dev:pushToken'],
  ['dev/app/stubWebRtc.tsx', 's=stub room'],
  ['dev/app/localPlanBilling.ts', 'On a phone this opens'],
])('the web bundle does not contain %s', async (sourcePath, distinctiveText) => {
  expect(await readFile(sourcePath, 'utf8')).toContain(distinctiveText);
  const scripts = await readBuiltFiles('dist/web', '.js');
  expect(scripts.some((script) => script.includes(distinctiveText))).toBe(false);
});

test('every missing setting is named in one message', async () => {
  expect(await runUntilExit({})).toEqual({
    exitCode: 1,
    lines: [
      'Invalid settings (see docs/settings.md):',
      '  PUBLIC_URL: is required',
      '  MONGODB_URL: is required',
      '  SECRET_KEY: is required',
      '  SMTP_HOST: is required',
      '  MAIL_FROM: is required',
      '  FILES_DIR: is required',
    ],
  });
});

test('a port that is in use is refused with one message', async () => {
  expect(await runUntilExit({ ...sharedEnvironment, PORT: `${server.port}` })).toEqual({
    exitCode: 1,
    lines: [expect.stringContaining('EADDRINUSE')],
  });
});

test('SIGTERM lets a running request finish before the process exits', async () => {
  const { npm, url } = await startServer();
  const request = createRequest(`${url}/api/auth/code`, {
    method: 'POST',
    headers: { expect: '100-continue', 'content-type': 'application/json', 'idempotency-key': randomUUID() },
  });
  await once(request, 'continue');

  npm.sendSignal('SIGTERM');
  await npm.waitForOutput('Server is shutting down');
  const [response] = await once(request.end(JSON.stringify({ email: 'late@example.com' })), 'response');

  expect([response.statusCode, await npm.waitForExit()]).toEqual([200, 0]);
});
