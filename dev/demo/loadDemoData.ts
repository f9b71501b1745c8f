import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { MINUTE_MS } from '@tuition/core/common';
import type { TuitionServer } from '../../server/src/createServer';
import { runJob } from '../../server/src/jobs/job';
import type { AdjustableClock } from '../standIns/AdjustableClock';
import { importDirectory } from '../support/importDirectory';
import type { RunningServer } from '../support/users';
import { createDemoInstitute, type DemoInstitute, type DemoStep } from './demoInstitute';
import { getDemoInstant } from './getDemoInstant';

const HISTORY_DAYS = 100;
const FIRST_STEP_TIME = '15:40';
const STEP_INTERVAL_MS = 47 * MINUTE_MS;

/** Spreads a past day's steps over its afternoon and evening, whatever the time at which the demo is loaded. */
function getStepTime(step: DemoStep, steps: DemoStep[], now: Date): Date {
  if (step.daysAgo === 0) return now;
  const indexInDay = steps.filter(({ daysAgo }) => daysAgo === step.daysAgo).indexOf(step);
  return new Date(
    getDemoInstant(now, -step.daysAgo, FIRST_STEP_TIME).getTime() + indexInDay * STEP_INTERVAL_MS,
  );
}

/** Creates the demo institute and plays its history through the API, with `clock` set back for each step. */
export async function playDemoHistory(
  server: RunningServer & Pick<TuitionServer, 'jobs'>,
  clock: AdjustableClock,
): Promise<DemoInstitute> {
  clock.setTime(getDemoInstant(clock.now(), -HISTORY_DAYS, FIRST_STEP_TIME));
  const demo = await createDemoInstitute(server);
  const stepModules = await importDirectory<{ demoSteps: DemoStep[] }>(new URL('steps/', import.meta.url));
  const steps = stepModules.flatMap((module) => module.demoSteps);
  for (const step of steps.toSorted((first, second) => second.daysAgo - first.daysAgo)) {
    clock.resetTime();
    clock.setTime(getStepTime(step, steps, clock.now()));
    for (const job of server.jobs) await runJob(server.runtime, job);
    await step.run(demo, clock.now());
  }
  clock.resetTime();
  return demo;
}

/** Plays the demo's history on a temporary port, so that nobody sees the clock move. */
export async function loadDemoData(server: TuitionServer, clock: AdjustableClock): Promise<void> {
  const listener = createServer((request, response) => server.httpServer.emit('request', request, response));
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  await playDemoHistory({ ...server, url }, clock);
  listener.close();
}
