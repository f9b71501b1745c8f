import {
  addActiveStudent,
  addBatch,
  addMember,
  createAssignment,
  createClassroom,
  createWorksheetPdf,
  getStoredCollection,
  listNotifications,
  startTestServer,
  submitPages,
  uploadFile,
} from '@tuition/dev/testing';
import { addHours } from 'date-fns';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createScope, loadWorkspaceScope } from '../../access/crossWorkspace';
import { runTransaction } from '../../writes';
import { buildSubmission } from './buildSubmission';
import { removeContent } from './removeContent';
import { contentCollection, submissionCollection } from './store';

const server = await startTestServer();
afterAll(() => server.stop());

const assignmentFields = { type: 'assignment', title: 'Quadratics', maxMarks: 20 };
const getTimeInHours = (hourCount) => addHours(server.clock.now(), hourCount).toISOString();
let classroom, student, api;

beforeEach(async () => {
  classroom = await createClassroom(server);
  student = await addActiveStudent(classroom);
  api = classroom.owner.api;
});

async function listStudentTitles(query = {}) {
  const { items } = await student.api.content.listForStudent({ ...student.params, ...query });
  return items.map(({ title }) => title);
}

async function countNotifications(user, kind) {
  return (await listNotifications(server, user)).filter((notification) => notification.kind === kind).length;
}

async function runJobAfterHours(name, hourCount) {
  server.clock.setTime(getTimeInHours(hourCount));
  await server.runJob(name);
}

async function uploadWorksheet() {
  return uploadFile(classroom.owner, classroom.workspaceId, await createWorksheetPdf());
}

function downloadFile(user, fileId) {
  return user.api.files.download({ workspaceId: classroom.workspaceId, fileId });
}

describe.each(['draft', 'scheduled'])('a %s item', (state) => {
  const createHiddenItem = (fields) =>
    createAssignment(classroom, { state, publishAt: getTimeInHours(2), dueAt: getTimeInHours(9), ...fields });

  test('is in none of the student’s lists', async () => {
    await createHiddenItem({ topic: 'Algebra' });
    expect(await listStudentTitles({ state })).toEqual([]);
    expect(await student.api.content.listTopics(classroom.params)).toEqual([]);
    expect((await student.api.home.getStudentHome()).profiles[0].dueWork).toEqual([]);
  });

  test('cannot be opened or answered by a student', async () => {
    const params = { ...(await createHiddenItem()), ...student.params };
    await expect(student.api.content.getForStudent(params)).rejects.toMatchObject({ status: 404 });
    await expect(student.api.submissions.submit({ ...params, text: 'x' })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('keeps its files from students until it is published', async () => {
    const attachmentIds = [await uploadWorksheet()];
    const params = await createHiddenItem({ attachmentIds });
    await expect(downloadFile(student, attachmentIds[0])).rejects.toMatchObject({ status: 404 });
    await api.content.update({ ...params, ...assignmentFields, attachmentIds });
    await expect(downloadFile(student, attachmentIds[0])).resolves.toBeDefined();
  });
});

describe('scheduling', () => {
  test('an item is not published early', async () => {
    await createAssignment(classroom, { state: 'scheduled', publishAt: getTimeInHours(2) });
    await runJobAfterHours('publish-scheduled-content', 1);
    expect(await listStudentTitles()).toEqual([]);
  });

  test('an item and its files are published at its time', async () => {
    const attachmentIds = [await uploadWorksheet()];
    await createAssignment(classroom, { state: 'scheduled', publishAt: getTimeInHours(2), attachmentIds });
    await runJobAfterHours('publish-scheduled-content', 2);
    expect(await listStudentTitles()).toEqual(['Quadratics']);
    await expect(downloadFile(student, attachmentIds[0])).resolves.toBeDefined();
  });

  test('overlapping job runs notify the batch once', async () => {
    await createAssignment(classroom, { state: 'scheduled', publishAt: getTimeInHours(2) });
    await Promise.all([
      runJobAfterHours('publish-scheduled-content', 3),
      server.runJob('publish-scheduled-content'),
    ]);
    expect(await countNotifications(student, 'content')).toBe(1);
  });

  test('a time in the past is refused', async () => {
    await expect(
      createAssignment(classroom, { state: 'scheduled', publishAt: getTimeInHours(-1) }),
    ).rejects.toThrow('still to come');
  });

  test('a due time before the publishing time is refused', async () => {
    const fields = { state: 'scheduled', publishAt: getTimeInHours(5), dueAt: getTimeInHours(4) };
    await expect(createAssignment(classroom, fields)).rejects.toThrow('after the publishing time');
  });
});

describe('several batches', () => {
  test('a copy keeps its files when the original is removed', async () => {
    const otherBatch = await addBatch(classroom);
    const otherStudent = await addActiveStudent(otherBatch, 'Kabir Rao');
    const attachmentIds = [await uploadWorksheet()];
    await api.content.remove(
      await createAssignment(classroom, { attachmentIds, otherBatchIds: [otherBatch.batchId] }),
    );
    await expect(downloadFile(otherStudent, attachmentIds[0])).resolves.toBeDefined();
    await expect(downloadFile(student, attachmentIds[0])).rejects.toMatchObject({ status: 404 });
  });

  test('a teacher cannot send to a batch that is not theirs', async () => {
    const teacher = await addMember(classroom, 'teacher', [classroom.batchId]);
    const otherBatchIds = [(await addBatch(classroom)).batchId];
    await expect(
      teacher.api.content.create({ ...classroom.params, ...assignmentFields, otherBatchIds }),
    ).rejects.toThrow('not yours');
  });

  test('another workspace’s batch is refused', async () => {
    const otherBatchIds = [(await createClassroom(server)).batchId];
    await expect(createAssignment(classroom, { otherBatchIds })).rejects.toThrow('not yours');
  });
});

describe('lists', () => {
  test.each([
    [{ search: 'MOTION' }, ['Laws of motion (2)']],
    [{ search: 'alge' }, ['Quadratics']],
    [{ search: '(2' }, ['Laws of motion (2)']],
    [{ search: '.*' }, []],
    [{ topic: 'Algebra' }, ['Quadratics']],
    [{ type: 'material' }, ['Laws of motion (2)']],
  ])('the query %o finds %o', async (query, expectedTitles) => {
    await createAssignment(classroom, { topic: 'Algebra' });
    await createAssignment(classroom, { type: 'material', title: 'Laws of motion (2)' });
    expect(await listStudentTitles(query)).toEqual(expectedTitles);
  });

  test('a student’s list continues at its cursor', async () => {
    for (const title of ['First', 'Second', 'Third']) await createAssignment(classroom, { title });
    const { nextCursor } = await student.api.content.listForStudent({ ...student.params, limit: 2 });
    expect(await listStudentTitles({ cursor: nextCursor })).toEqual(['First']);
  });

  test('a student’s list does not hold a classmate’s submission', async () => {
    await submitPages(await addActiveStudent(classroom, 'Kabir Rao'), await createAssignment(classroom));
    expect((await student.api.content.listForStudent(student.params)).items).toMatchObject([
      { submission: null },
    ]);
  });
});

describe('editing and removing', () => {
  test('the body is stored sanitised', async () => {
    const params = await createAssignment(classroom, { body: '<p onclick="x()">Hi</p><script>x()</script>' });
    expect((await api.content.get(params)).body).toBe('<p>Hi</p>');
  });

  test('a video link must be HTTPS', async () => {
    await expect(createAssignment(classroom, { videoUrls: ['javascript:alert(1)'] })).rejects.toThrow(
      'https://',
    );
  });

  test('correcting a title does not notify the batch again', async () => {
    await api.content.update({ ...(await createAssignment(classroom)), ...assignmentFields, title: 'Roots' });
    expect(await countNotifications(student, 'content')).toBe(1);
  });

  test.each([
    [{ maxMarks: 10 }, 'already has 15 marks'],
    [{ maxMarks: null }, 'already has 15 marks'],
    [{ type: 'material' }, 'cannot change'],
    [{ answerMode: 'paper' }, 'cannot change'],
  ])('the change %o is refused once work is marked', async (changes, expectedMessage) => {
    const params = await submitPages(student, await createAssignment(classroom));
    await api.submissions.evaluate({ ...params, marks: 15, version: 1 });
    await expect(api.content.update({ ...params, ...assignmentFields, ...changes })).rejects.toThrow(
      expectedMessage,
    );
  });

  test('removing an item takes its work off the list to evaluate', async () => {
    await api.content.remove(await submitPages(student, await createAssignment(classroom)));
    expect((await api.submissions.listPending({ workspaceId: classroom.workspaceId })).items).toEqual([]);
  });

  test('a submission that races with the removal does not outlive the item', async () => {
    const params = await createAssignment(classroom);
    await Promise.allSettled([
      student.api.submissions.submit({ ...params, ...student.params, text: 'x = 2' }),
      api.content.remove(params),
    ]);
    await runJobAfterHours('sync-submissions', 1);
    expect(
      await getStoredCollection(server, submissionCollection).countDocuments({ contentId: params.contentId }),
    ).toBe(0);
  });
});

describe('a submission that commits after a change to its item, in a process that then crashes', () => {
  async function storeOutdatedSubmission(changeItem) {
    const params = await createAssignment(classroom);
    const submissions = getStoredCollection(server, submissionCollection);
    const filter = { contentId: params.contentId };
    const content = await getStoredCollection(server, contentCollection).findOneOrThrow({
      _id: params.contentId,
    });
    await changeItem(params);
    await submissions.insertOne({
      ...buildSubmission(content, student.studentId),
      workspaceId: params.workspaceId,
    });
    await runJobAfterHours('sync-submissions', 1);
    return submissions.find(filter);
  }

  test('follows the edit', async () => {
    const submissions = await storeOutdatedSubmission((params) =>
      api.content.update({ ...params, type: 'assignment', title: 'Roots', maxMarks: 50 }),
    );
    expect(submissions).toMatchObject([{ contentTitle: 'Roots', maxMarks: 50 }]);
  });

  test('follows the removal', async () => {
    expect(await storeOutdatedSubmission((params) => api.content.remove(params))).toEqual([]);
  });
});

test('a submission that commits during a removal is deleted without waiting for the job', async () => {
  const params = await createAssignment(classroom);
  const scope = await loadWorkspaceScope(createScope(server.runtime), params.workspaceId);
  await runTransaction(scope, async (transactionScope) => {
    await removeContent(transactionScope, params);
    await student.api.submissions.submit({ ...params, ...student.params, text: 'x = 2' });
    // A later request is answered after the submission's own repair has read the item.
    await api.content.get(params);
  });
  await expect
    .poll(
      () => getStoredCollection(server, submissionCollection).countDocuments({ contentId: params.contentId }),
      { timeout: 10_000 },
    )
    .toBe(0);
});

describe('reminders', () => {
  test('the reminder before the due time goes once, only to those who have not submitted', async () => {
    const classmate = await addActiveStudent(classroom, 'Kabir Rao');
    await submitPages(classmate, await createAssignment(classroom, { dueAt: getTimeInHours(72) }));
    await runJobAfterHours('remind-due-work', 49);
    await runJobAfterHours('remind-due-work', 1);
    expect(await countNotifications(student, 'workReminders')).toBe(1);
    expect(await countNotifications(classmate, 'workReminders')).toBe(0);
  });

  test('the reminder moves with the due date', async () => {
    const params = await createAssignment(classroom, { dueAt: getTimeInHours(72) });
    await api.content.update({ ...params, ...assignmentFields, dueAt: getTimeInHours(120) });
    await runJobAfterHours('remind-due-work', 49);
    expect(await countNotifications(student, 'workReminders')).toBe(0);
    await runJobAfterHours('remind-due-work', 48);
    expect(await countNotifications(student, 'workReminders')).toBe(1);
  });

  test('a reminder that was missed until after the due time is dropped', async () => {
    await createAssignment(classroom, { dueAt: getTimeInHours(72) });
    await runJobAfterHours('remind-due-work', 73);
    expect(await countNotifications(student, 'workReminders')).toBe(0);
  });

  test('"Remind the rest" includes a student who owes a correction', async () => {
    const params = await submitPages(student, await createAssignment(classroom));
    await api.submissions.evaluate({ ...params, outcome: 'returned', feedback: 'Redo Q2', version: 1 });
    expect(await api.submissions.remind(params)).toMatchObject({ remindedCount: 1 });
  });

  test('"Remind the rest" works once an hour', async () => {
    const params = await createAssignment(classroom);
    await api.submissions.remind(params);
    await expect(api.submissions.remind(params)).rejects.toThrow('less than an hour ago');
    server.clock.setTime(getTimeInHours(1.1));
    await api.submissions.remind(params);
    expect(await countNotifications(student, 'workReminders')).toBe(2);
  });
});
