import { MAX_REPLIES_PER_DOUBT } from '@tuition/core/doubts';
import {
  addActiveStudent,
  addBatch,
  addMember,
  createClassroom,
  createNotebookPhoto,
  getStoredCollection,
  listNotifications,
  startTestServer,
  uploadFile,
} from '@tuition/dev/testing';
import { afterAll, expect, test } from 'vitest';
import { createScope, loadWorkspaceScope } from '../../access/crossWorkspace';
import { doubtsFeature } from './feature';
import { doubtCollection } from './store';

const server = await startTestServer();
afterAll(() => server.stop());

async function createDoubt(fields = {}) {
  const classroom = await createClassroom(server);
  const asker = await addActiveStudent(classroom, 'Aarav Mehta');
  const classmate = await addActiveStudent(classroom, 'Meera Iyer');
  const { id: doubtId } = await asker.api.doubts.ask({ ...asker.params, text: 'Why?', ...fields });
  return {
    classroom,
    owner: classroom.owner,
    asker,
    classmate,
    doubtId,
    staffParams: { ...classroom.params, doubtId },
    askerParams: { ...asker.params, doubtId },
    classmateParams: { ...classmate.params, doubtId },
  };
}

async function listDoubtNotifications(user) {
  return (await listNotifications(server, user)).filter(({ kind }) => kind === 'doubts');
}

test('a thread lists its replies in order, with their authors', async () => {
  const { owner, classmate, staffParams, classmateParams } = await createDoubt();
  await classmate.api.doubts.reply({ ...classmateParams, text: 'Same here' });
  await owner.api.doubts.reply({ ...staffParams, text: 'Factorise' });
  expect(await classmate.api.doubts.getThread(classmateParams)).toMatchObject({
    status: 'answered',
    question: { authorName: 'Aarav Mehta', text: 'Why?', isMine: false },
    replies: [
      { authorName: 'Meera Iyer', text: 'Same here', isMine: true, isFromStaff: false },
      { authorName: 'Asha Verma', text: 'Factorise', isMine: false, isFromStaff: true },
    ],
  });
});

test('a doubt needs text or a photo', async () => {
  const { asker } = await createDoubt();
  await expect(asker.api.doubts.ask({ ...asker.params, text: '  ' })).rejects.toMatchObject({
    data: { message: { key: 'doubts.emptyPost' } },
  });
});

test('a private doubt is listed for its asker and not for a classmate', async () => {
  const { asker, classmate } = await createDoubt({ isPrivate: true });
  expect((await asker.api.doubts.listForStudent(asker.params)).items).toHaveLength(1);
  expect((await classmate.api.doubts.listForStudent(classmate.params)).items).toEqual([]);
});

test('a classmate cannot open a private doubt', async () => {
  const { classmate, classmateParams } = await createDoubt({ isPrivate: true });
  await expect(classmate.api.doubts.getThread(classmateParams)).rejects.toMatchObject({ status: 404 });
});

test('a student who omits studentId is not treated as staff', async () => {
  const { classmate, staffParams } = await createDoubt({ isPrivate: true });
  await expect(classmate.api.doubts.getThread(staffParams)).rejects.toMatchObject({ status: 403 });
});

test('staff cannot reply in a student’s name', async () => {
  const { owner, askerParams } = await createDoubt();
  await expect(owner.api.doubts.reply({ ...askerParams, text: 'Thanks' })).rejects.toMatchObject({
    status: 403,
  });
});

test.each([
  [false, 'fulfilled'],
  [true, 'rejected'],
])('with isPrivate %s, a classmate’s download of the photo is %s', async (isPrivate, expected) => {
  const {
    classroom: { workspaceId },
    asker,
    classmate,
  } = await createDoubt();
  const fileId = await uploadFile(asker, workspaceId, await createNotebookPhoto());
  await asker.api.doubts.ask({ ...asker.params, fileIds: [fileId], isPrivate });
  const [download] = await Promise.allSettled([classmate.api.files.download({ workspaceId, fileId })]);
  expect(download.status).toBe(expected);
});

test('the inbox lists unanswered doubts first, longest wait first, across pages', async () => {
  const { classroom, owner, asker, staffParams } = await createDoubt({ text: 'resolved' });
  await owner.api.doubts.setResolved({ ...staffParams, isResolved: true });
  await asker.api.doubts.ask({ ...asker.params, text: 'older' });
  await asker.api.doubts.ask({ ...asker.params, text: 'newer' });
  const { id: doubtId } = await asker.api.doubts.ask({ ...asker.params, text: 'answered' });
  await owner.api.doubts.reply({ ...classroom.params, doubtId, text: 'Factorise' });

  const request = { workspaceId: classroom.workspaceId, limit: 3 };
  const firstPage = await owner.api.doubts.listInbox(request);
  const secondPage = await owner.api.doubts.listInbox({ ...request, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items].map(({ excerpt }) => excerpt)).toEqual([
    'older',
    'newer',
    'answered',
    'resolved',
  ]);
  expect(firstPage.unansweredCount).toBe(2);
});

test('a teacher’s inbox holds only their own batches', async () => {
  const { classroom } = await createDoubt();
  const teacher = await addMember(classroom, 'teacher', [(await addBatch(classroom)).batchId]);
  expect(await teacher.api.doubts.listInbox({ workspaceId: classroom.workspaceId })).toMatchObject({
    items: [],
    unansweredCount: 0,
  });
});

test('a reopened doubt is unanswered again', async () => {
  const { owner, asker, staffParams, askerParams } = await createDoubt();
  await owner.api.doubts.setResolved({ ...staffParams, isResolved: true });
  await asker.api.doubts.setResolved({ ...askerParams, isResolved: false });
  expect((await owner.api.doubts.getThread(staffParams)).status).toBe('unanswered');
});

test.each(['setResolved', 'delete'])('a classmate cannot call %s', async (action) => {
  const { classmate, classmateParams } = await createDoubt();
  await expect(classmate.api.doubts[action]({ ...classmateParams, isResolved: true })).rejects.toMatchObject({
    status: 403,
  });
});

test('a student cannot delete someone else’s reply', async () => {
  const { owner, asker, staffParams, askerParams } = await createDoubt();
  const { id: replyId } = await owner.api.doubts.reply({ ...staffParams, text: 'Factorise' });
  await expect(asker.api.doubts.deleteReply({ ...askerParams, replyId })).rejects.toMatchObject({
    status: 403,
  });
});

test('a repeated reply is stored once', async () => {
  const { owner, staffParams } = await createDoubt();
  const options = { context: { idempotencyKey: 'one-reply-sent-twice' } };
  await owner.api.doubts.reply({ ...staffParams, text: 'Factorise' }, options);
  await owner.api.doubts.reply({ ...staffParams, text: 'Factorise' }, options);
  expect((await owner.api.doubts.getThread(staffParams)).replies).toHaveLength(1);
});

test('a reply past the limit is refused', async () => {
  const { owner, doubtId, staffParams } = await createDoubt();
  await getStoredCollection(server, doubtCollection).updateOne(
    { _id: doubtId },
    { $set: { replyCount: MAX_REPLIES_PER_DOUBT } },
  );
  await expect(owner.api.doubts.reply({ ...staffParams, text: 'One more' })).rejects.toMatchObject({
    status: 409,
  });
});

test('a new doubt notifies only the staff who answer that batch', async () => {
  const { classroom, doubtId } = await createDoubt();
  const { workspaceId, batchId } = classroom;
  const teacher = await addMember(classroom, 'teacher', [batchId]);
  const unassignedTeacher = await addMember(classroom, 'teacher');
  const manager = await addMember(classroom, 'manager');
  expect(await listDoubtNotifications(teacher)).toMatchObject([
    { text: 'New doubt in Class 10 Maths', path: `/w/${workspaceId}/batches/${batchId}/doubts/${doubtId}` },
  ]);
  expect(await listDoubtNotifications(unassignedTeacher)).toEqual([]);
  expect(await listDoubtNotifications(manager)).toEqual([]);
});

test('a reply notifies the asker and no classmate', async () => {
  const { owner, asker, classmate, staffParams } = await createDoubt();
  await owner.api.doubts.reply({ ...staffParams, text: 'Factorise' });
  expect(await listDoubtNotifications(asker)).toMatchObject([{ text: 'Your tutor replied to your doubt' }]);
  expect(await listDoubtNotifications(classmate)).toEqual([]);
});

test('erasing a person removes their doubts and replies and keeps the rest', async () => {
  const { classroom, owner, classmate, classmateParams } = await createDoubt();
  await classmate.api.doubts.reply({ ...classmateParams, text: 'Same here' });
  await classmate.api.doubts.ask({ ...classmate.params, text: 'How?' });
  const scope = await loadWorkspaceScope(createScope(server.runtime), classroom.workspaceId);
  await doubtsFeature.erasePerson(scope, { userId: classmate.userId, studentIds: [classmate.studentId] });
  expect((await owner.api.doubts.listInbox(classroom.params)).items).toMatchObject([
    { excerpt: 'Why?', replyCount: 0 },
  ]);
});

test('the export lists each doubt above its replies', async () => {
  const { classroom, owner, staffParams } = await createDoubt();
  await owner.api.doubts.reply({ ...staffParams, text: 'Factorise' });
  const [sheet] = doubtsFeature.listExportSheets(
    await loadWorkspaceScope(createScope(server.runtime), classroom.workspaceId),
  );
  const rows = [];
  for await (const row of sheet.rows) rows.push(row.slice(1));
  expect(rows).toEqual([
    ['Class 10 Maths', 'Doubt', 'Aarav Mehta', 'Why?', 'Answered'],
    ['Class 10 Maths', 'Reply', 'Asha Verma', 'Factorise', null],
  ]);
});
