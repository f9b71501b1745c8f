import { MongoBackend } from '@agendajs/mongo-backend';
import { Agenda } from 'agenda';
import type { Runtime } from '../scope';
import { runJob, type Job, type JobObserver } from './job';

/** A job whose process died is taken over after this long. A running job renews its lock. */
const LOCK_LIFETIME_MS = 30_000;
const JOB_COLLECTION_NAME = 'jobs';

/** Runs each job on its interval, in one server process at a time. Returns the function that stops it. */
export async function startScheduler(
  runtime: Runtime,
  jobs: Job[],
  observer?: JobObserver,
): Promise<() => Promise<void>> {
  const { logger } = runtime;
  const logSchedulerError = (error: unknown) => logger.warn({ err: error }, 'Job scheduler operation failed');
  const agenda = new Agenda({
    backend: new MongoBackend({ mongo: runtime.database, collection: JOB_COLLECTION_NAME }),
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
        observer?.(job.name, 'succeeded');
      } catch (error) {
        logger.error({ err: error, job: job.name }, 'Job failed');
        observer?.(job.name, 'failed');
      } finally {
        clearInterval(heartbeat);
      }
    });
  }
  // agenda upserts a schedule by name, so processes that start together would each insert one.
  await runtime.database.collection(JOB_COLLECTION_NAME).createIndex({ name: 1, type: 1 }, { unique: true });
  await agenda.start();
  await Promise.all(jobs.map((job) => agenda.every(`${job.intervalSeconds} seconds`, job.name)));
  return async () => {
    await agenda.drain(10_000);
  };
}
