import { once } from 'node:events';
import {
  connectSocket,
  createClassroom,
  createTestDatabaseUrl,
  startDatabaseProxy,
  startTestServer,
} from '@tuition/dev/testing';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startScheduler } from '../jobs/startScheduler';
import { createMetrics } from './createMetrics';

const proxy = await startDatabaseProxy(createTestDatabaseUrl());
const server = await startTestServer({ mongodbUrl: proxy.url });
const metrics = createMetrics({ runtime: server.runtime, httpServer: server.runtime.sockets.httpServer });
await once(metrics.httpServer.listen(0, '127.0.0.1'), 'listening');
const classroom = await createClassroom(server);
afterAll(async () => {
  metrics.httpServer.close();
  await server.stop();
  proxy.stop();
});

async function readMetrics() {
  return (await fetch(`http://127.0.0.1:${metrics.httpServer.address().port}/metrics`)).text();
}

async function getStatus(path: string) {
  return (await fetch(`${server.url}${path}`)).status;
}

test('the server is ready while the database answers', async () => {
  await expect.poll(() => getStatus('/readyz')).toBe(200);
});

test('the server is alive but not ready while the database is stalled', async () => {
  onTestFinished(proxy.stallCommands());
  expect([await getStatus('/healthz'), await getStatus('/readyz')]).toEqual([200, 503]);
});

test('a request is counted under its route name and status', async () => {
  expect(await readMetrics()).toContain('duration_seconds_count{route="batches.create",status="200"} 1');
});

test('no part of a URL becomes a label', async () => {
  await getStatus('/unknown/secret-token');
  const text = await readMetrics();
  expect(text).toContain('{route="other",status="404"}');
  expect(text).not.toContain('secret-token');
});

test('connected sockets are counted', async () => {
  const socket = await connectSocket(server.url, { token: classroom.owner.token });
  onTestFinished(() => void socket.close());
  expect(await readMetrics()).toContain('tuition_connected_sockets 1');
});

test('a job run is counted', async () => {
  const job = { name: 'sample', intervalSeconds: 3_600, run: async () => {} };
  onTestFinished(await startScheduler(server.runtime, [job], metrics.recordJobRun));
  await expect.poll(readMetrics).toContain('tuition_job_runs_total{name="sample",outcome="succeeded"} 1');
});

test('the public port serves no metrics', async () => {
  expect(await getStatus('/metrics')).toBe(404);
});
