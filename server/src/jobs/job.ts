import { createScope } from '../access/crossWorkspace';
import type { Runtime, Scope } from '../scope';

const JOB_TIMEOUT_MS = 30 * 60_000;

/**
 * A periodic sweep over stored facts. It may be interrupted or run twice, so it must be idempotent, and it
 * must catch up on whatever became due while the server was down.
 */
export interface Job {
  name: string;
  intervalSeconds: number;
  run: (scope: Scope) => Promise<void>;
}

export function runJob(runtime: Runtime, job: Job): Promise<void> {
  return job.run(createScope(runtime, JOB_TIMEOUT_MS));
}

export type JobObserver = (jobName: string, outcome: 'succeeded' | 'failed') => void;
