import { DAY_MS } from '@tuition/core/common';
import { MARKING_PRESETS } from '@tuition/core/exams';
import {
  addActiveStudent,
  createClassroom,
  createNotebookPhoto,
  getStoredCollection,
  listNotifications,
  startTestServer,
  uploadFile,
} from '@tuition/dev/testing';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createExam, QUESTION_FIELDS, RIGHT_ANSWERS, sitExam } from '../../../../dev/support/exams';
import { attemptCollection } from './store';

const server = await startTestServer();
afterAll(() => server.stop());

let classroom, student, params, api;
beforeEach(async () => {
  server.clock.setTime('2037-03-25T06:00:00Z');
  classroom = await createClassroom(server);
  student = await addActiveStudent(classroom);
  api = classroom.owner.api;
  params = { ...(await createExam(classroom)), studentId: student.studentId };
  await sitExam(student, params, ['A', 'AC', '']);
});

const getResult = async () => (await student.api.exams.getForStudent(params)).result;
const listMarks = async () => (await student.api.marks.listForStudent(params)).items;
const listNotificationKeys = async (user) =>
  (await listNotifications(server, user)).map(({ message }) => message.key);

async function addClassmate(name, values) {
  await sitExam(await addActiveStudent(classroom, name), params, values);
}

describe('before the release', () => {
  beforeEach(() => server.runJob('mark-finished-attempts'));

  test('no marks reach the student', async () => {
    expect(await getResult()).toBeNull();
    expect(await listMarks()).toEqual([]);
    expect((await student.api.content.getForStudent(params)).submission).toMatchObject({
      status: 'submitted',
      marks: null,
    });
    expect(await listNotificationKeys(student)).not.toContain('marks.recordedNotification');
  });

  test('a solution is refused', async () => {
    await expect(student.api.exams.getSolution({ ...params, index: 0 })).rejects.toMatchObject({
      status: 403,
    });
  });

  test('the test is due only for a student who has not sat it', async () => {
    const absentStudent = await addActiveStudent(classroom, 'Zoya Khan');
    const countDueWork = async (user) => (await user.api.home.getStudentHome()).profiles[0].dueWork.length;
    expect([await countDueWork(student), await countDueWork(absentStudent)]).toEqual([0, 1]);
  });

  test('a closed test is no longer due', async () => {
    const absentStudent = await addActiveStudent(classroom, 'Zoya Khan');
    server.clock.advanceTime(DAY_MS);
    expect((await absentStudent.api.home.getStudentHome()).profiles[0].dueWork).toEqual([]);
  });

  test('only a student who has not sat it is reminded', async () => {
    const absentStudent = await addActiveStudent(classroom, 'Zoya Khan');
    server.clock.setTime('2037-03-26T04:00:00Z');
    await server.runJob('remind-due-work');
    expect(await listNotificationKeys(absentStudent)).toContain('submissions.dueSoonNotification');
    expect(await listNotificationKeys(student)).not.toContain('submissions.dueSoonNotification');
  });

  test("the tutor sees each question's right answers", async () => {
    await addClassmate('Zoya Khan', RIGHT_ANSWERS);
    await server.runJob('mark-finished-attempts');
    const { questions, markedCount, averageMarks } = await api.exams.get(params);
    expect([questions.map(({ correctCount }) => correctCount), markedCount, averageMarks]).toEqual([
      [1, 2, 1],
      2,
      7.5,
    ]);
  });
});

describe('the release', () => {
  test('happens when the test closes, and fills the gradebook', async () => {
    server.clock.advanceTime(DAY_MS);
    await server.runJob('release-closed-exams');
    expect(await listMarks()).toMatchObject([{ marks: 3, maxMarks: 12 }]);
  });

  test('waits for the tutor when releasesAtClose is false', async () => {
    const manualParams = await createExam(classroom, { releasesAtClose: false });
    server.clock.advanceTime(DAY_MS);
    await server.runJob('release-closed-exams');
    expect((await api.exams.get(manualParams)).releasedAt).toBeNull();
  });

  test('ends a running attempt', async () => {
    const classmate = await addActiveStudent(classroom, 'Zoya Khan');
    const classmateParams = { ...params, ...classmate.params };
    await classmate.api.exams.start(classmateParams);
    await api.exams.release(params);
    expect((await classmate.api.exams.getForStudent(classmateParams)).attempt.isFinished).toBe(true);
  });

  test("grants a solution's picture", async () => {
    const { owner, workspaceId } = classroom;
    const fileId = await uploadFile(owner, workspaceId, await createNotebookPhoto());
    const { id } = await api.questions.create({
      workspaceId,
      ...QUESTION_FIELDS,
      solutionPictureIds: [fileId],
    });
    const examParams = await createExam(classroom, {
      sections: [{ name: 'Physics', ...MARKING_PRESETS.jeeMain, questionIds: [id] }],
    });
    await sitExam(student, examParams, ['B']);
    await expect(student.api.files.download({ workspaceId, fileId })).rejects.toMatchObject({ status: 404 });
    await api.exams.release(examParams);
    await expect(student.api.files.download({ workspaceId, fileId })).resolves.toBeDefined();
  });
});

describe('after the release', () => {
  beforeEach(async () => {
    await addClassmate('Zoya Khan', RIGHT_ANSWERS);
    await addClassmate('Kabir Rao', ['B', 'B', '']);
    await api.exams.release(params);
  });

  test('tied students share a rank', async () => {
    expect((await getResult()).standing).toEqual({ rank: 2, percentile: 66.67, studentCount: 3 });
    expect((await api.exams.listAttempts(params)).items.map(({ rank }) => rank)).toEqual([1, 2, 2]);
  });

  test('classmates appear only once the top ranks are published', async () => {
    expect((await getResult()).topRanks).toEqual([]);
    await api.exams.setTopRanks({ ...params, showsTopRanks: true });
    expect((await getResult()).topRanks[0]).toEqual({ rank: 1, studentName: 'Zoya Khan', marks: 12 });
  });

  test.each([
    [{ answer: 'A', status: 'counted' }, 8, 12],
    [{ answer: 'A or B', status: 'counted' }, 8, 12],
    [{ answer: 'B', status: 'dropped' }, 4, 8],
    [{ answer: 'B', status: 'bonus' }, 8, 12],
  ])('the correction %j gives %d of %d in the gradebook', async (correction, marks, maxMarks) => {
    await api.exams.correctKey({ ...params, index: 0, ...correction });
    expect(await listMarks()).toMatchObject([{ marks, maxMarks }]);
  });
});

test('the content editor refuses a test that has questions', async () => {
  await expect(api.content.update({ ...params, type: 'material', title: 'Notes' })).rejects.toMatchObject({
    status: 409,
  });
});

test('removing the test deletes its attempts', async () => {
  await api.content.remove(params);
  expect(
    await getStoredCollection(server, attemptCollection).countDocuments({ contentId: params.contentId }),
  ).toBe(0);
});
