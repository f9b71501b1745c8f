import { DAY_MS, MINUTE_MS } from '@tuition/core/common';
import { MARKING_PRESETS } from '@tuition/core/exams';
import {
  addActiveStudent,
  addBatch,
  createClassroom,
  createWorksheetPdf,
  startTestServer,
  uploadFile,
} from '@tuition/dev/testing';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { buildAnswers, buildExamFields, createExam, sitExam } from '../../../../dev/support/exams';

const server = await startTestServer();
afterAll(() => server.stop());

let classroom, student;
beforeEach(async () => {
  server.clock.setTime('2037-03-25T06:00:00Z');
  classroom = await createClassroom(server);
  student = await addActiveStudent(classroom);
});

const publishExam = async (fields) => ({
  ...(await createExam(classroom, fields)),
  studentId: student.studentId,
});
const getAttempt = async (params) => (await student.api.exams.getForStudent(params)).attempt;
const saveAnswers = (params, values, revision) =>
  student.api.exams.saveAnswers({ ...params, answers: buildAnswers(values, revision) });

async function startExam(fields) {
  const params = await publishExam(fields);
  await student.api.exams.start(params);
  return params;
}

async function getMinutesLeft(params) {
  const { attempt, serverTime } = await student.api.exams.getForStudent(params);
  return Math.round((Date.parse(attempt.endsAt) - Date.parse(serverTime)) / MINUTE_MS);
}

async function getMarkedAttempt(params) {
  await server.runJob('mark-finished-attempts');
  return (await classroom.owner.api.exams.listAttempts(params)).items[0];
}

describe('the clock', () => {
  test('a test cannot start before it opens', async () => {
    await expect(startExam({ opensAt: '2037-03-25T07:00:00Z' })).rejects.toThrow('not opened');
  });

  test('a test cannot start after it closes', async () => {
    const params = await publishExam();
    server.clock.advanceTime(DAY_MS);
    await expect(student.api.exams.start(params)).rejects.toThrow('has closed');
  });

  test('starting again at minute 12 of 30 leaves 18 minutes', async () => {
    const params = await startExam();
    server.clock.advanceTime(12 * MINUTE_MS);
    await student.api.exams.start(params);
    expect(await getMinutesLeft(params)).toBe(18);
  });

  test('a late start ends at the closing time', async () => {
    expect((await getAttempt(await startExam({ closesAt: '2037-03-25T06:10:00Z' }))).endsAt).toBe(
      '2037-03-25T06:10:00.000Z',
    );
  });

  test('a longer duration extends a running attempt', async () => {
    const params = await startExam();
    await classroom.owner.api.exams.updateSchedule({
      ...params,
      title: 'Mock',
      closesAt: '2037-03-26T06:00:00Z',
      durationMinutes: 45,
    });
    expect(await getMinutesLeft(params)).toBe(45);
  });

  test('an attempt that is never submitted is marked when its time ends', async () => {
    const params = await startExam();
    await saveAnswers(params, ['B']);
    server.clock.advanceTime(30 * MINUTE_MS);
    expect(await getMarkedAttempt(params)).toMatchObject({ isFinished: true, marks: 4 });
  });
});

describe('answers', () => {
  test('a delayed request does not overwrite a newer answer', async () => {
    const params = await startExam();
    await saveAnswers(params, ['A'], 2);
    await saveAnswers(params, ['D', 'C'], 1);
    expect((await getAttempt(params)).answers).toMatchObject({ 0: { value: 'A' }, 1: { value: 'C' } });
  });

  test('a request that is repeated after the submission is not a late answer', async () => {
    const params = await publishExam();
    await sitExam(student, params, ['B']);
    await saveAnswers(params, ['B']);
    expect((await getAttempt(params)).hasLateAnswers).toBe(false);
  });

  test('a submission without answers ends the attempt', async () => {
    const params = await publishExam();
    await sitExam(student, params, []);
    expect(await getMarkedAttempt(params)).toMatchObject({ isFinished: true, marks: 0 });
  });

  async function answerLate() {
    const params = await startExam();
    server.clock.advanceTime(30 * MINUTE_MS);
    await saveAnswers(params, ['B']);
    return params;
  }

  test('an answer that arrives after the end is kept apart', async () => {
    expect(await getMarkedAttempt(await answerLate())).toMatchObject({ marks: 0, lateAnswerCount: 1 });
  });

  test.each([
    [true, 4],
    [false, 0],
  ])('a late answer with isAccepted %s leaves %d marks', async (isAccepted, marks) => {
    const params = await answerLate();
    const { id: attemptId } = await getMarkedAttempt(params);
    await classroom.owner.api.exams.resolveLateAnswers({ ...params, attemptId, isAccepted });
    expect(await getMarkedAttempt(params)).toMatchObject({ marks, lateAnswerCount: 0 });
  });
});

describe('the paper', () => {
  test('is refused before the student starts', async () => {
    await expect(
      student.api.exams.getPaperPage({ ...(await publishExam()), pageIndex: 0 }),
    ).rejects.toMatchObject({ status: 403 });
  });

  test("is not found through another batch's path", async () => {
    const { contentId } = await createExam(await addBatch(classroom));
    await expect(student.api.exams.start({ ...student.params, contentId })).rejects.toMatchObject({
      status: 404,
    });
  });

  test('has no key and no solution', async () => {
    const params = await startExam();
    const responses = JSON.stringify([
      await student.api.exams.getForStudent({ ...params, position: 0 }),
      await student.api.exams.getPaperPage({ ...params, pageIndex: 0 }),
    ]);
    expect(responses).toContain('SI unit of force');
    expect(responses).not.toMatch(/"key"|±|mass times/);
  });

  test('as a PDF is downloadable only once the test has begun', async () => {
    const { owner, workspaceId } = classroom;
    const fileId = await uploadFile(owner, workspaceId, await createWorksheetPdf());
    const sections = [{ name: 'Physics', ...MARKING_PRESETS.jeeMain, answerKey: 'BCD' }];
    const params = await publishExam({ source: 'pdf', paperFileIds: [fileId], sections });
    await expect(student.api.files.download({ workspaceId, fileId })).rejects.toMatchObject({ status: 404 });
    await student.api.exams.start(params);
    await expect(student.api.files.download({ workspaceId, fileId })).resolves.toBeDefined();
  });

  test('has a file id that a classmate who has not started neither receives nor can derive', async () => {
    const { owner, workspaceId } = classroom;
    const classmate = await addActiveStudent(classroom, 'Zoya Khan');
    const fileId = await uploadFile(owner, workspaceId, await createWorksheetPdf());
    const sections = [{ name: 'Physics', ...MARKING_PRESETS.jeeMain, answerKey: 'BCD' }];
    const params = await publishExam({ source: 'pdf', paperFileIds: [fileId], sections });
    await student.api.exams.start(params);
    const exam = await classmate.api.exams.getForStudent({ ...params, ...classmate.params });
    // Characters 8 to 17 are the same in all sequential ids of one process.
    expect(JSON.stringify([exam, params])).not.toContain(fileId.slice(8, 18));
  });

  test('is shuffled differently for each student, and stably for one', async () => {
    const classmate = await addActiveStudent(classroom, 'Zoya Khan');
    const { sections } = await buildExamFields(classroom, '1. Find x\nAns: 2\n'.repeat(20));
    const { contentId } = await publishExam({ sections, shuffles: true });
    const getOrder = async ({ api, params }) =>
      (await api.exams.getForStudent({ ...params, contentId })).questions.map(({ index }) => index);
    const order = await getOrder(student);
    expect(new Set(order)).toEqual(new Set(range(20)));
    expect(await getOrder(student)).toEqual(order);
    expect(await getOrder(classmate)).not.toEqual(order);
  });
});

describe('the question at a position', () => {
  const getQuestionAt = async (params, position) =>
    (await student.api.exams.getForStudent({ ...params, position })).questionAtPosition;

  test('is omitted before the student starts', async () => {
    expect(await getQuestionAt(await publishExam(), 0)).toBeUndefined();
  });

  test.each([undefined, 3])('is omitted for position %s of three questions', async (position) => {
    expect(await getQuestionAt(await startExam(), position)).toBeUndefined();
  });

  test("follows the student's order, and has that question's page", async () => {
    const text = range(20).map((number) => `1. Find ${number} + x\nAns: 2`);
    const { sections } = await buildExamFields(classroom, text.join('\n'));
    const params = await startExam({ sections, shuffles: true });
    const { questions } = await student.api.exams.getForStudent(params);
    const position = questions.findIndex(({ index }) => index === 17);
    expect(await getQuestionAt(params, position)).toEqual({
      index: 17,
      page: await student.api.exams.getPaperPage({ ...params, pageIndex: 1 }),
      solution: null,
    });
  });

  test('has its solution after the release, also for an absent student', async () => {
    const params = await publishExam();
    await classroom.owner.api.exams.release(params);
    expect((await getQuestionAt(params, 0)).solution).toEqual(
      await student.api.exams.getSolution({ ...params, index: 0 }),
    );
  });

  test('of a practice set has its solution only when it is answered', async () => {
    const params = await startExam({ type: 'dpp' });
    await saveAnswers(params, ['A']);
    expect((await getQuestionAt(params, 0)).solution).toMatchObject({ key: ['B'], outcome: 'wrong' });
    expect((await getQuestionAt(params, 1)).solution).toBeNull();
  });
});

describe('a practice set', () => {
  test('unlocks only the solution of an answered question', async () => {
    const params = await startExam({ type: 'dpp' });
    await saveAnswers(params, ['A']);
    expect(await student.api.exams.getSolution({ ...params, index: 0 })).toMatchObject({
      key: ['B'],
      outcome: 'wrong',
    });
    await expect(student.api.exams.getSolution({ ...params, index: 1 })).rejects.toMatchObject({
      status: 403,
    });
  });

  test('keeps the first answer', async () => {
    const params = await startExam({ type: 'dpp' });
    await saveAnswers(params, ['A'], 1);
    await saveAnswers(params, ['B'], 2);
    expect((await getAttempt(params)).answers[0].value).toBe('A');
  });

  test('gives its result on submission, also after its due time', async () => {
    const params = await publishExam({ type: 'dpp' });
    server.clock.advanceTime(2 * DAY_MS);
    await sitExam(student, params, ['B']);
    expect((await student.api.exams.getForStudent(params)).result).toMatchObject({
      marks: 4,
      standing: null,
    });
  });
});
