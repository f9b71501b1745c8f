import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { startTestServer } from '@tuition/dev/testing';
import { afterAll, expect, test } from 'vitest';
import { buildDatabaseUrl, startMongod } from '../../dev/support/startMongod';
import { findDataViolations } from '../../faults/checks/findDataViolations';
import { Journal } from '../../faults/workload/Journal';
import { createCourse, Workload } from '../../faults/workload/Workload';
import { createDiskFileStore } from '../adapters/diskFileStore';

const directory = await mkdtemp(path.join(tmpdir(), 'tuition-backup-'));
const [sourceMongod, targetMongod] = await Promise.all(
  ['source', 'target'].map((name) => startMongod(path.join(directory, name))),
);
const target = {
  MONGODB_URL: buildDatabaseUrl(targetMongod.url, 'tuition'),
  FILES_DIR: path.join(directory, 'files'),
};

function runScript(name: string, environment: object) {
  return promisify(execFile)(`server/deploy/${name}`, [path.join(directory, 'backup')], {
    env: { PATH: process.env.PATH, ...environment },
  });
}

const source = await startTestServer({ mongodbUrl: buildDatabaseUrl(sourceMongod.url, 'tuition') });
const { mongodbUrl, secretKey } = source.runtime.settings;
const course = await createCourse(source);
const workload = new Workload([source.url]);
await workload.playStudent(course);
await source.runJob('fan-out-notifications');
await source.runJob('mark-finished-attempts');
const journalBeforeBackup = new Journal();
journalBeforeBackup.facts.push(...workload.journal.facts);

const backup = runScript('backup.sh', { MONGODB_URL: mongodbUrl, FILES_DIR: source.filesDirectory });
while (backup.child.exitCode === null) await workload.playStudent(course);
await backup;
await source.stop();

await runScript('restore.sh', target);
const restored = await startTestServer({
  mongodbUrl: target.MONGODB_URL,
  secretKey,
  startTime: source.clock.now(),
  services: { fileStore: createDiskFileStore(target.FILES_DIR) },
});
const violations = await findDataViolations(restored, journalBeforeBackup);

afterAll(async () => {
  await restored.stop();
  await Promise.all([sourceMongod.stop(), targetMongod.stop()]);
  await rm(directory, { recursive: true });
});

test('every write and file from before the backup is restored', () => {
  expect(violations.filter((violation) => violation.startsWith('Lost'))).toEqual([]);
});

test('the totals are consistent although writes continued during the backup', () => {
  expect(violations.filter((violation) => violation.startsWith('Wrong total'))).toEqual([]);
});

test('the restored server accepts new writes from an earlier session', async () => {
  await expect(
    new Workload([restored.url]).playStudent({ ...course, server: restored }),
  ).resolves.toBeUndefined();
});

test('a restore over existing data fails', async () => {
  await expect(runScript('restore.sh', target)).rejects.toThrow('duplicate key');
});
