import { DAY_MS } from '@tuition/core/common';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  listReadDifferences,
  loadSnapshots,
  startServerFromSnapshot,
} from '../../../dev/testing/dataSnapshot';
import { features } from '../features/registry';

const jobNames = features.flatMap(({ jobs = [] }) => jobs.map(({ name }) => name));

describe.each(await loadSnapshots())('data stored by commit $commit', (snapshot) => {
  let server;
  beforeAll(async () => {
    server = await startServerFromSnapshot(snapshot);
  });
  beforeEach(() => server.clock.setTime(snapshot.savedAt));
  afterAll(() => server.stop());

  test.each(snapshot.reads)('$routeName returns the same records and numbers', async (read) => {
    expect(await listReadDifferences(server.url, read)).toEqual([]);
  });

  // These change the data, so they follow the reads.
  test.each(jobNames)('the job %s processes it two months later', async (jobName) => {
    server.clock.advanceTime(60 * DAY_MS);
    await expect(server.runJob(jobName)).resolves.toBeUndefined();
  });
});
