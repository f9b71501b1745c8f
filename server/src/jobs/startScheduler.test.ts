import { startTestServer } from '@tuition/dev/testing';
import { range } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startScheduler } from './startScheduler';

const server = await startTestServer();
afterAll(() => server.stop());

test('schedulers that start together share one schedule for each job', async () => {
  const jobs = range(20).map((index) => ({
    name: `job-${index}`,
    intervalSeconds: 3_600,
    run: async () => {},
  }));
  const stopFunctions = await Promise.all(range(4).map(() => startScheduler(server.runtime, jobs)));
  for (const stopScheduler of stopFunctions) onTestFinished(stopScheduler);
  expect(await server.runtime.database.collection('jobs').countDocuments()).toBe(jobs.length);
});
