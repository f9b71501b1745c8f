import { delay } from 'es-toolkit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { runWithStallTimeout, STALL_TIMEOUT_MS } from './runWithStallTimeout';

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers());

async function runTransfer(gapsMs) {
  const outcome = runWithStallTimeout(async ({ signal, reportActivity }) => {
    for (const gapMs of gapsMs) {
      await delay(gapMs, { signal });
      reportActivity();
    }
    return 'completed';
  }).catch(() => 'aborted');
  await vi.runAllTimersAsync();
  return outcome;
}

test('a slow transfer continues while bytes move', async () => {
  expect(await runTransfer(Array.from({ length: 10 }, () => STALL_TIMEOUT_MS - 1))).toBe('completed');
});

test('a transfer is aborted when it stalls part of the way', async () => {
  expect(await runTransfer([1_000, STALL_TIMEOUT_MS + 1])).toBe('aborted');
});
