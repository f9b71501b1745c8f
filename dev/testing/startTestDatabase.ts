import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startMongod } from '../support/startMongod';

/** The global setup of each test runner: starts a temporary mongod unless TEST_MONGODB_URL names one. */
export default async function startTestDatabase(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.TEST_MONGODB_URL) return undefined;
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'tuition-mongod-'));
  // A short history window makes mongod delete the files of dropped test databases promptly.
  const mongod = await startMongod(dataDirectory, [
    '--setParameter=minSnapshotHistoryWindowInSeconds=1',
    '--syncdelay=10',
    // TTL indexes follow the system's time, and would delete the sessions of a test that runs at an earlier date.
    '--setParameter=ttlMonitorEnabled=false',
  ]);
  process.env.TEST_MONGODB_URL = mongod.url;
  return async () => {
    await mongod.stop();
    await rm(dataDirectory, { recursive: true });
  };
}
