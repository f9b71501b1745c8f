import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { DAY_MS } from '@tuition/core/common';
import type { TuitionServer } from '../../server/src/createServer';
import { runJob } from '../../server/src/jobs/job';
import type { AdjustableClock } from '../standIns/AdjustableClock';
import { importDirectory } from '../support/importDirectory';
import { createDemoInstitute, type DemoStep } from './demoInstitute';

const HISTORY_DAYS = 100;

/** Plays the demo's history through the API, on a temporary port so that nobody sees the clock move. */
export async function loadDemoData(server: TuitionServer, clock: AdjustableClock): Promise<void> {
  const listener = createServer((request, response) => server.httpServer.emit('request', request, response));
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;

  clock.setTime(new Date(Date.now() - HISTORY_DAYS * DAY_MS));
  const demo = await createDemoInstitute({ url, runtime: server.runtime });
  const stepModules = await importDirectory<{ demoSteps: DemoStep[] }>(new URL('steps/', import.meta.url));
  const steps = stepModules.flatMap((module) => module.demoSteps);
  for (const step of steps.toSorted((first, second) => second.daysAgo - first.daysAgo)) {
    clock.setTime(new Date(Date.now() - step.daysAgo * DAY_MS));
    for (const job of server.jobs) await runJob(server.runtime, job);
    await step.run(demo, clock.now());
  }
  clock.resetTime();
  listener.close();
}
