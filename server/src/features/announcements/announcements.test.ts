import {
  addActiveStudent,
  addBatch,
  addMember,
  createClassroom,
  listNotifications,
  setValidUntil,
  startTestServer,
} from '@tuition/dev/testing';
import { afterAll, expect, test } from 'vitest';
import { createScope, loadWorkspaceScope } from '../../access/crossWorkspace';
import { announcementsFeature } from './feature';

const server = await startTestServer();
afterAll(() => server.stop());

const fields = { title: 'Holiday', body: 'No class on Friday.' };

async function createTwoBatches() {
  const maths = await createClassroom(server);
  const science = await addBatch(maths, { subject: 'Science' });
  return {
    maths,
    science,
    owner: maths.owner,
    workspaceId: maths.workspaceId,
    mathsStudent: await addActiveStudent(maths, 'Aarav Mehta'),
    scienceStudent: await addActiveStudent(science, 'Meera Iyer'),
  };
}

async function listTitles(student) {
  return (await student.api.announcements.listForStudent({})).items.map(({ title }) => title);
}

async function listReceiptNames(staff, params, status) {
  return (await staff.api.announcements.listReceipts({ ...params, status })).items.map(
    ({ studentName }) => studentName,
  );
}

test('a batch announcement reaches only that batch', async () => {
  const { owner, maths, mathsStudent, scienceStudent } = await createTwoBatches();
  await owner.api.announcements.send({ ...maths.params, ...fields });
  expect(await listTitles(mathsStudent)).toEqual(['Holiday']);
  expect(await listTitles(scienceStudent)).toEqual([]);
});

test('a student cannot open another batch’s announcement', async () => {
  const { owner, maths, scienceStudent } = await createTwoBatches();
  const { id: announcementId } = await owner.api.announcements.send({ ...maths.params, ...fields });
  const { workspaceId, studentId } = scienceStudent.params;
  await expect(
    scienceStudent.api.announcements.getForStudent({ workspaceId, studentId, announcementId }),
  ).rejects.toMatchObject({ status: 404 });
});

test('an expired student sees no announcements', async () => {
  const { owner, workspaceId, maths, mathsStudent } = await createTwoBatches();
  await setValidUntil(maths, mathsStudent, '2020-01-31');
  await owner.api.announcements.send({ workspaceId, ...fields });
  expect(await listTitles(mathsStudent)).toEqual([]);
});

test('a student of two institutes gets one list, newest first', async () => {
  const { owner, workspaceId, mathsStudent } = await createTwoBatches();
  const otherClassroom = await createClassroom(server);
  await addActiveStudent(otherClassroom, mathsStudent);
  await owner.api.announcements.send({ workspaceId, ...fields });
  await otherClassroom.owner.api.announcements.send({ ...otherClassroom.params, ...fields, title: 'Test' });
  expect(await listTitles(mathsStudent)).toEqual(['Test', 'Holiday']);
});

test('a student in two batches is notified once of a workspace announcement', async () => {
  const { owner, workspaceId, science, mathsStudent } = await createTwoBatches();
  await addActiveStudent(science, mathsStudent);
  await owner.api.announcements.send({ workspaceId, ...fields });
  const notifications = await listNotifications(server, mathsStudent);
  expect(notifications.filter(({ kind }) => kind === 'announcements')).toHaveLength(1);
});

test('a teacher cannot announce to the whole workspace', async () => {
  const { workspaceId, maths } = await createTwoBatches();
  const teacher = await addMember(maths, 'teacher', [maths.batchId]);
  await expect(teacher.api.announcements.send({ workspaceId, ...fields })).rejects.toMatchObject({
    status: 403,
  });
});

test('a teacher cannot delete someone else’s announcement', async () => {
  const { owner, workspaceId, maths } = await createTwoBatches();
  const teacher = await addMember(maths, 'teacher', [maths.batchId]);
  const { id: announcementId } = await owner.api.announcements.send({ ...maths.params, ...fields });
  await expect(teacher.api.announcements.delete({ workspaceId, announcementId })).rejects.toMatchObject({
    status: 403,
  });
});

test('receipts name who has and who has not read', async () => {
  const { owner, workspaceId, mathsStudent } = await createTwoBatches();
  const { id: announcementId } = await owner.api.announcements.send({ workspaceId, ...fields });
  await mathsStudent.api.announcements.markRead({ workspaceId, announcementId });
  expect(await listReceiptNames(owner, { workspaceId, announcementId }, 'read')).toEqual(['Aarav Mehta']);
  expect(await listReceiptNames(owner, { workspaceId, announcementId }, 'unread')).toEqual(['Meera Iyer']);
});

test('the unread list pages past a run of readers', async () => {
  const classroom = await createClassroom(server);
  const { owner, workspaceId } = classroom;
  const { id: announcementId } = await owner.api.announcements.send({ workspaceId, ...fields });
  for (const name of ['Asha', 'Bala', 'Chitra', 'Dev']) {
    const reader = await addActiveStudent(classroom, name);
    await reader.api.announcements.markRead({ workspaceId, announcementId });
  }
  for (const name of ['Yash', 'Zoya']) await addActiveStudent(classroom, name);

  const request = { workspaceId, announcementId, status: 'unread', limit: 1 };
  const firstPage = await owner.api.announcements.listReceipts(request);
  const lastPage = await owner.api.announcements.listReceipts({ ...request, cursor: firstPage.nextCursor });
  expect([firstPage, lastPage]).toMatchObject([
    { items: [{ studentName: 'Yash' }] },
    { items: [{ studentName: 'Zoya' }], nextCursor: null },
  ]);
});

test('a teacher’s receipts name only their own students', async () => {
  const { owner, workspaceId, maths } = await createTwoBatches();
  const teacher = await addMember(maths, 'teacher', [maths.batchId]);
  const { id: announcementId } = await owner.api.announcements.send({ workspaceId, ...fields });
  expect(await listReceiptNames(teacher, { workspaceId, announcementId }, 'unread')).toEqual(['Aarav Mehta']);
});

test('concurrent reads by one student count once', async () => {
  const { owner, workspaceId, mathsStudent } = await createTwoBatches();
  const { id: announcementId } = await owner.api.announcements.send({ workspaceId, ...fields });
  await Promise.all(
    [1, 2, 3].map(() => mathsStudent.api.announcements.markRead({ workspaceId, announcementId })),
  );
  expect(await owner.api.announcements.get({ workspaceId, announcementId })).toMatchObject({
    readCount: 1,
    recipientCount: 2,
  });
});

test('Student Home carries the three newest announcements', async () => {
  const { owner, maths, mathsStudent } = await createTwoBatches();
  for (const title of ['A', 'B', 'C', 'D'])
    await owner.api.announcements.send({ ...maths.params, ...fields, title });
  const { profiles } = await mathsStudent.api.home.getStudentHome();
  expect(profiles[0].announcements.map(({ title }) => title)).toEqual(['D', 'C', 'B']);
});

test('erasing a person removes the announcements that they wrote', async () => {
  const { owner, workspaceId, maths, mathsStudent } = await createTwoBatches();
  const manager = await addMember(maths, 'manager');
  await manager.api.announcements.send({ workspaceId, ...fields, title: 'Fees' });
  await owner.api.announcements.send({ workspaceId, ...fields });
  const scope = await loadWorkspaceScope(createScope(server.runtime), workspaceId);
  await announcementsFeature.erasePerson(scope, { userId: manager.userId, studentIds: [] });
  expect(await listTitles(mathsStudent)).toEqual(['Holiday']);
});
