import { MongoBackend } from '@agendajs/mongo-backend';
import { Agenda } from 'agenda';
import type { Runtime } from '../scope';
import { runJob, type Job } from './job';

/** A job whose process died is taken over after this long. A running job renews its lock. */
const LOCK_LIFETIME_MS = 30_000;

/** Runs each job on its interval, in one server process at a time. Returns the function that stops it. */
export async function startScheduler(runtime: Runtime, jobs: Job[]): Promise<() => Promise<void>> {
  const { logger } = runtime;
  const logSchedulerError = (error: unknown) => logger.warn({ err: error }, 'Job scheduler operation failed');
  const agenda = new Agenda({
    backend: new MongoBackend({ mongo: runtime.database, collection: 'jobs' }),
    processEvery: 1_000,
    defaultLockLifetime: LOCK_LIFETIME_MS,
  });
  agenda.on('error', logSchedulerError);

  for (const job of jobs) {
    agenda.define(job.name, async (execution) => {
      const heartbeat = setInterval(
        () => void execution.touch().catch(logSchedulerError),
        LOCK_LIFETIME_MS / 3,
      );
      try {
        await runJob(runtime, job);
      } catch (error) {
        logger.error({ err: error, job: job.name }, 'Job failed');
      } finally {
        clearInterval(heartbeat);
      }
    });
  }
  await agenda.start();
  await Promise.all(jobs.map((job) => agenda.every(`${job.intervalSeconds} seconds`, job.name)));
  return async () => {
    await agenda.drain(10_000);
  };
}
