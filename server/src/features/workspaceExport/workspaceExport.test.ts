import { buffer as readBuffer } from 'node:stream/consumers';
import { MINUTE_MS } from '@tuition/core/common';
import { createClassroom, createWorksheetPdf, startTestServer, uploadFile } from '@tuition/dev/testing';
import { afterAll, afterEach, expect, test } from 'vitest';
import { fromBufferPromise } from 'yauzl';
import { addRollStudent } from '../../../../dev/support/roll';
import { toPathSegment } from './streamArchive';

const server = await startTestServer();
afterAll(() => server.stop());
afterEach(() => server.clock.resetTime());

async function createDownloadUrl({ owner, workspaceId }, includesFiles = true) {
  return (
    server.url + (await owner.api.workspaceExport.createDownload({ workspaceId, includesFiles })).downloadPath
  );
}

async function downloadEntries(institute, includesFiles) {
  const response = await fetch(await createDownloadUrl(institute, includesFiles));
  const archive = await fromBufferPromise(Buffer.from(await response.arrayBuffer()));
  const entries = [];
  for await (const entry of archive.eachEntry())
    entries.push({
      path: entry.fileName,
      bytes: await readBuffer(await archive.openReadStreamPromise(entry)),
    });
  return entries;
}

async function downloadRollText(institute) {
  return (await downloadEntries(institute)).find(({ path }) => path === 'Students.csv').bytes.toString();
}

function filterStoredFiles(entries) {
  return entries.filter(({ path }) => path.startsWith('Files/'));
}

test('the exported roll imports into another workspace', async () => {
  const [classroom, { owner, workspaceId }] = await Promise.all([
    createClassroom(server),
    createClassroom(server),
  ]);
  const fields = {
    name: 'श्रद्धा त्रिपाठी',
    rollNumber: '7',
    phone: '+971501234567',
    guardianName: 'Sunil',
    guardianPhone: '+919000000203',
  };
  await addRollStudent(classroom, fields);
  const { sampleRows } = await owner.api.imports.preview({
    workspaceId,
    source: { text: await downloadRollText(classroom) },
  });
  expect(sampleRows).toMatchObject([{ ...fields, batchTitle: 'Class 10 Maths' }]);
});

test('a name that looks like a formula stays text', async () => {
  const classroom = await createClassroom(server);
  await addRollStudent(classroom, { name: '=1+1' });
  expect(await downloadRollText(classroom)).toContain("\n'=1+1,");
});

test('no two entries have one path', async () => {
  const paths = (await downloadEntries(await createClassroom(server))).map(({ path }) => path);
  expect(paths).toEqual([...new Set(paths)]);
});

test("the archive has the workspace's own stored files, byte for byte", async () => {
  const classrooms = await Promise.all([createClassroom(server), createClassroom(server)]);
  const worksheet = await createWorksheetPdf();
  for (const { owner, workspaceId } of classrooms) await uploadFile(owner, workspaceId, worksheet);
  expect(filterStoredFiles(await downloadEntries(classrooms[0]))).toEqual([
    { path: expect.stringMatching(/ worksheet\.pdf$/), bytes: worksheet.buffer },
  ]);
});

test('stored files can be left out', async () => {
  const classroom = await createClassroom(server);
  await uploadFile(classroom.owner, classroom.workspaceId, await createWorksheetPdf());
  expect(filterStoredFiles(await downloadEntries(classroom, false))).toEqual([]);
});

test('a file name cannot leave its directory', () => {
  expect(toPathSegment('../..\\notes.pdf')).toBe('.._.._notes.pdf');
});

test('the URL expires after 15 minutes', async () => {
  const url = await createDownloadUrl(await createClassroom(server));
  server.clock.advanceTime(16 * MINUTE_MS);
  expect((await fetch(url)).status).toBe(410);
});

test('the URL ends with its session', async () => {
  const classroom = await createClassroom(server);
  const url = await createDownloadUrl(classroom);
  await classroom.owner.api.auth.signOut();
  expect((await fetch(url)).status).toBe(401);
});
