import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 120_000;

export async function waitUntil(description: string, isMet: () => boolean | Promise<boolean>): Promise<void> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await isMet())) {
    if (performance.now() > deadline)
      throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
