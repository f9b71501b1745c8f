import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS, MINUTE_MS } from '@tuition/core/common';
import { PLAN_LIMITS } from '@tuition/core/workspaces';
import {
  addActiveStudent,
  addBatch,
  addMember,
  createClassroom,
  createNotebookPhoto,
  createWorksheetPdf,
  getStoredCollection,
  listNotifications,
  startTestServer,
  uploadFile,
} from '@tuition/dev/testing';
import { afterAll, expect, test } from 'vitest';
import { workspaceCollection } from '../../access';
import { createScope, loadWorkspaceScope } from '../../access/crossWorkspace';
import { filesFeature } from './feature';
import { fileCollection } from './store';

const server = await startTestServer();
afterAll(() => server.stop());
const pdf = await createWorksheetPdf();
const photo = await createNotebookPhoto();

async function getUsedBytes({ owner, workspaceId }) {
  return (await owner.api.files.list({ workspaceId })).usedBytes;
}

async function listFileNames({ owner, workspaceId }, view = 'newest', user = owner) {
  return (await user.api.files.list({ workspaceId, view })).items.map((file) => file.name);
}

function listObjects({ workspaceId }) {
  return readdir(path.join(server.filesDirectory, workspaceId));
}

function reserveUpload(user, { workspaceId }) {
  return user.api.files.createUpload({
    workspaceId,
    name: 'notes.pdf',
    mime: pdf.mimeType,
    sizeBytes: 5_000,
  });
}

async function sweepAfter(durationMs) {
  server.clock.advanceTime(durationMs);
  await server.runJob('sweep-files');
}

/** Publishes an assignment with a PDF. */
async function publishWorksheet(classroom, author = classroom.owner) {
  const fileId = await uploadFile(author, classroom.workspaceId, pdf);
  const { id: contentId } = await author.api.content.create({
    ...classroom.params,
    type: 'assignment',
    title: 'Quadratics',
    attachmentIds: [fileId],
  });
  return { workspaceId: classroom.workspaceId, fileId, contentId };
}

/** Creates a classroom with a worksheet and one student's photo of the answers. */
async function createClassroomWithSubmission() {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  const worksheet = await publishWorksheet(classroom);
  const submission = { ...student.params, contentId: worksheet.contentId };
  await student.api.submissions.submit({
    ...submission,
    fileIds: [await uploadFile(student, classroom.workspaceId, photo)],
  });
  return { ...classroom, student, worksheet, submission };
}

test('the list says where a file is used and how full the quota is', async () => {
  const classroom = await createClassroom(server);
  await publishWorksheet(classroom);
  expect(await classroom.owner.api.files.list({ workspaceId: classroom.workspaceId })).toMatchObject({
    usedBytes: pdf.buffer.length,
    quotaBytes: 1024 ** 3,
    items: [
      {
        name: 'worksheet.pdf',
        uses: [{ kind: 'content', label: 'Quadratics', batchTitle: 'Class 10 Maths' }],
      },
    ],
  });
});

test.each([
  ['newest', ['worksheet.pdf', 'page.jpg', 'worksheet.pdf']],
  ['largest', ['page.jpg', 'worksheet.pdf', 'worksheet.pdf']],
  ['submission', ['page.jpg']],
])('the view %s lists %j', async (view, expectedNames) => {
  const classroom = await createClassroomWithSubmission();
  await publishWorksheet(classroom);
  expect(await listFileNames(classroom, view)).toEqual(expectedNames);
});

test("a teacher's list has only the files of their batches", async () => {
  const classroom = await createClassroomWithSubmission();
  const assignedBatch = await addBatch(classroom);
  await publishWorksheet(assignedBatch);
  const teacher = await addMember(classroom, 'teacher', [assignedBatch.batchId]);
  expect(await listFileNames(classroom, 'newest', teacher)).toEqual(['worksheet.pdf']);
});

test('a teacher can delete only their own uploads', async () => {
  const classroom = await createClassroom(server);
  const teacher = await addMember(classroom, 'teacher', [classroom.batchId]);
  await teacher.api.files.delete(await publishWorksheet(classroom, teacher));
  await expect(teacher.api.files.delete(await publishWorksheet(classroom))).rejects.toMatchObject({
    status: 403,
  });
});

test('parallel deletions of one file free its space once', async () => {
  const classroom = await createClassroom(server);
  const worksheet = await publishWorksheet(classroom);
  await Promise.allSettled([1, 2, 3].map(() => classroom.owner.api.files.delete(worksheet)));
  expect(await getUsedBytes(classroom)).toBe(0);
});

test('the sweep removes a deleted picture and its thumbnail from the file store', async () => {
  const classroom = await createClassroom(server);
  const { owner, workspaceId } = classroom;
  await owner.api.files.delete({ workspaceId, fileId: await uploadFile(owner, workspaceId, photo) });
  await sweepAfter(0);
  expect(await listObjects(classroom)).toEqual([]);
});

test('a student is told that an attachment was deleted', async () => {
  const { owner, student, worksheet } = await createClassroomWithSubmission();
  await owner.api.files.delete(worksheet);
  await sweepAfter(0);
  await expect(student.api.files.download(worksheet)).rejects.toThrow('This file was deleted');
});

test('a resubmission drops a page that staff had deleted', async () => {
  const { owner, student, workspaceId, submission } = await createClassroomWithSubmission();
  const listPages = async () => (await student.api.content.getForStudent(submission)).submission.files;
  const [{ id: fileId }] = await listPages();
  await owner.api.files.delete({ workspaceId, fileId });
  await student.api.submissions.submit({ ...submission, text: 'Corrected', fileIds: [fileId] });
  expect(await listPages()).toEqual([]);
});

test('a reservation whose bytes never arrive is given back after an hour', async () => {
  const classroom = await createClassroom(server);
  await reserveUpload(classroom.owner, classroom);
  await sweepAfter(50 * MINUTE_MS);
  expect(await getUsedBytes(classroom)).toBe(5_000);
  await sweepAfter(10 * MINUTE_MS);
  expect(await getUsedBytes(classroom)).toBe(0);
});

test('renewing an upload URL extends its reservation', async () => {
  const classroom = await createClassroom(server);
  const { fileId } = await reserveUpload(classroom.owner, classroom);
  server.clock.advanceTime(50 * MINUTE_MS);
  await classroom.owner.api.files.renewUpload({ workspaceId: classroom.workspaceId, fileId });
  await sweepAfter(50 * MINUTE_MS);
  expect(await getUsedBytes(classroom)).toBe(5_000);
});

test('after a day only attached uploads remain', async () => {
  const classroom = await createClassroom(server);
  const { fileId } = await publishWorksheet(classroom);
  await uploadFile(classroom.owner, classroom.workspaceId, photo);
  await sweepAfter(DAY_MS);
  expect(await getUsedBytes(classroom)).toBe(pdf.buffer.length);
  expect(await listObjects(classroom)).toEqual([fileId]);
});

test('a page that a resubmission drops gives its space back', async () => {
  const classroom = await createClassroomWithSubmission();
  await classroom.student.api.submissions.submit({ ...classroom.submission, text: 'Typed instead' });
  await sweepAfter(0);
  expect(await getUsedBytes(classroom)).toBe(pdf.buffer.length);
});

async function createClassroomWithFullQuota() {
  const classroom = await createClassroom(server);
  await getStoredCollection(server, workspaceCollection).updateOne(
    { _id: classroom.workspaceId },
    { $set: { 'usage.storageBytes': PLAN_LIMITS.basic.storageBytes } },
  );
  return { ...classroom, student: await addActiveStudent(classroom) };
}

test('a student who meets a full quota is not told about the plan', async () => {
  const classroom = await createClassroomWithFullQuota();
  const error = await reserveUpload(classroom.student, classroom).catch((reason) => reason);
  expect(error.data).toEqual({ message: { key: 'files.storageFullForStudent' } });
});

test("the owner is told once a day that students' uploads meet a full quota", async () => {
  server.clock.setTime('2037-03-02T06:00:00Z');
  const classroom = await createClassroomWithFullQuota();
  for (const durationMs of [0, MINUTE_MS, DAY_MS, MINUTE_MS]) {
    server.clock.advanceTime(durationMs);
    await expect(reserveUpload(classroom.student, classroom)).rejects.toMatchObject({ code: 'STORAGE_FULL' });
  }
  const notifications = await listNotifications(server, classroom.owner);
  expect(
    notifications.filter((notification) => notification.path === `/w/${classroom.workspaceId}/files`),
  ).toHaveLength(2);
});

async function createClassroomWithOldFiles(ageDays) {
  const classroom = await createClassroomWithSubmission();
  await getStoredCollection(server, fileCollection).updateMany(
    { workspaceId: classroom.workspaceId },
    { $set: { createdAt: new Date(server.clock.now().getTime() - ageDays * DAY_MS) } },
  );
  return classroom;
}

test.each([
  [3, 1],
  [6, 0],
])('of files that are 100 days old, an age of %d months counts %d', async (ageMonths, fileCount) => {
  const { owner, workspaceId } = await createClassroomWithOldFiles(100);
  expect(await owner.api.files.measureOldUploads({ workspaceId, ageMonths })).toMatchObject({ fileCount });
});

test("freeing space deletes students' old pages and keeps the tutor's content", async () => {
  const classroom = await createClassroomWithOldFiles(100);
  await classroom.owner.api.files.deleteOldUploads({ workspaceId: classroom.workspaceId, ageMonths: 3 });
  expect(await listFileNames(classroom)).toEqual(['worksheet.pdf']);
  expect(await getUsedBytes(classroom)).toBe(pdf.buffer.length);
});

test('erasing a person, even twice, removes their uploads and frees their space once', async () => {
  const classroom = await createClassroomWithSubmission();
  const scope = await loadWorkspaceScope(createScope(server.runtime), classroom.workspaceId);
  const person = { userId: classroom.student.userId, studentIds: [classroom.student.studentId] };
  await filesFeature.erasePerson(scope, person);
  await filesFeature.erasePerson(scope, person);
  expect(await listObjects(classroom)).toEqual([classroom.worksheet.fileId]);
  expect(await getUsedBytes(classroom)).toBe(pdf.buffer.length);
});

test('erasing a workspace empties its part of the file store', async () => {
  const classroom = await createClassroomWithSubmission();
  await filesFeature.eraseWorkspace(
    await loadWorkspaceScope(createScope(server.runtime), classroom.workspaceId),
  );
  expect(await listObjects(classroom)).toEqual([]);
});
