import {
  addActiveStudent,
  addBatch,
  addMember,
  addPendingStudent,
  createAssignment,
  createClassroom,
  startTestServer,
  submitPages,
} from '@tuition/dev/testing';
import { addHours } from 'date-fns';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

const getTimeInHours = (hourCount) => addHours(server.clock.now(), hourCount).toISOString();
let classroom, student, api;

beforeEach(async () => {
  classroom = await createClassroom(server);
  student = await addActiveStudent(classroom);
  api = classroom.owner.api;
});

async function submitText(params, fields = {}, author = student) {
  const { id } = await author.api.submissions.submit({
    ...params,
    ...author.params,
    text: 'x = 2',
    ...fields,
  });
  return { ...params, submissionId: id };
}

async function createSubmission(contentFields, workFields) {
  return submitText(await createAssignment(classroom, contentFields), workFields);
}

function returnWork(params, fields) {
  return api.submissions.evaluate({
    ...params,
    outcome: 'returned',
    feedback: 'Redo Q2',
    version: 1,
    ...fields,
  });
}

describe('lateness', () => {
  test('the server’s clock decides, and the phone’s time is shown beside it', async () => {
    const savedAt = getTimeInHours(-3);
    const params = await createSubmission({ dueAt: getTimeInHours(-1) }, { savedAt });
    expect(await api.submissions.get(params)).toMatchObject({ status: 'late', savedAt });
  });

  test('a phone whose clock shows 1970 can still submit', async () => {
    const params = await createSubmission({}, { savedAt: '1970-01-01T00:00:00Z' });
    expect(await api.submissions.get(params)).toMatchObject({ status: 'submitted', savedAt: null });
  });

  test('the tutor can excuse it', async () => {
    const params = await createSubmission({ dueAt: getTimeInHours(-1) });
    await api.submissions.setExcused({ ...params, isExcused: true });
    expect(await api.submissions.get(params)).toMatchObject({
      status: 'submitted',
      isLate: false,
      isExcused: true,
    });
  });

  test('it stays visible after evaluation', async () => {
    const params = await createSubmission({ dueAt: getTimeInHours(-1) });
    await api.submissions.evaluate({ ...params, marks: 17.5, version: 1 });
    expect(await api.submissions.get(params)).toMatchObject({
      status: 'evaluated',
      isLate: true,
      marks: 17.5,
    });
  });

  test.each([
    { dueInHours: -1, movedToHours: 1, expectedStatus: 'submitted' },
    { dueInHours: 1, movedToHours: -1, expectedStatus: 'late' },
  ])(
    'moving the due date makes the work $expectedStatus',
    async ({ dueInHours, movedToHours, expectedStatus }) => {
      const params = await createSubmission({ dueAt: getTimeInHours(dueInHours) });
      await api.content.update({
        ...params,
        type: 'assignment',
        title: 'Quadratics',
        dueAt: getTimeInHours(movedToHours),
      });
      expect((await api.submissions.get(params)).status).toBe(expectedStatus);
    },
  );

  test('replacing punctual work after the due date makes it late', async () => {
    const params = await createSubmission({ dueAt: getTimeInHours(1) });
    server.clock.setTime(getTimeInHours(2));
    await submitText(params);
    expect((await api.submissions.get(params)).status).toBe('late');
  });

  test('a correction of punctual work is not late', async () => {
    const params = await createSubmission({ dueAt: getTimeInHours(1) });
    server.clock.setTime(getTimeInHours(2));
    await returnWork(params);
    await submitText(params);
    expect((await api.submissions.get(params)).status).toBe('submitted');
  });
});

describe('evaluating', () => {
  test.each([20.01, -1, 1.234, null])('the marks %s out of 20 are refused', async (marks) => {
    await expect(
      api.submissions.evaluate({ ...(await createSubmission()), marks, version: 1 }),
    ).rejects.toMatchObject({
      data: { fields: { marks: expect.anything() } },
    });
  });

  test('marks for an outdated version are refused', async () => {
    const params = await submitText(await createSubmission());
    await expect(api.submissions.evaluate({ ...params, marks: 10, version: 1 })).rejects.toThrow(
      'newer version',
    );
  });

  test('of a simultaneous evaluation and resubmission, exactly one succeeds', async () => {
    const params = await createSubmission();
    const results = await Promise.allSettled([
      submitText(params),
      api.submissions.evaluate({ ...params, marks: 10, version: 1 }),
    ]);
    expect(results.map(({ status }) => status).toSorted()).toEqual(['fulfilled', 'rejected']);
  });

  test('evaluated work cannot be submitted again', async () => {
    const params = await createSubmission();
    await api.submissions.evaluate({ ...params, marks: 10, version: 1 });
    await expect(submitText(params)).rejects.toThrow('already evaluated');
  });

  test('returned work is due again', async () => {
    const params = await createSubmission({ dueAt: getTimeInHours(5) });
    const listDueWork = async () => (await student.api.home.getStudentHome()).profiles[0].dueWork;
    expect(await listDueWork()).toEqual([]);
    await returnWork(params);
    expect(await listDueWork()).toMatchObject([{ title: 'Quadratics' }]);
  });

  test('returning needs feedback', async () => {
    await expect(returnWork(await createSubmission(), { feedback: ' ' })).rejects.toThrow(
      'what the student should correct',
    );
  });

  test('a teacher cannot reach a submission through their own batch’s path', async () => {
    const { batchId } = await addBatch(classroom);
    const teacher = await addMember(classroom, 'teacher', [batchId]);
    const params = { ...(await createSubmission()), batchId };
    await expect(teacher.api.submissions.get(params)).rejects.toMatchObject({ status: 404 });
    await expect(teacher.api.submissions.evaluate({ ...params, marks: 1, version: 1 })).rejects.toMatchObject(
      { status: 404 },
    );
  });

  test('saved comments belong to one tutor', async () => {
    const { workspaceId } = classroom;
    const teacher = await addMember(classroom, 'teacher');
    await api.submissions.setComments({ workspaceId, comments: ['Neat work.'] });
    expect(await api.submissions.getComments({ workspaceId })).toEqual({ comments: ['Neat work.'] });
    expect(await teacher.api.submissions.getComments({ workspaceId })).toEqual({ comments: null });
  });
});

describe('annotations', () => {
  async function returnAnnotatedPage() {
    const params = await submitPages(student, await createAssignment(classroom));
    const { files } = await api.submissions.get(params);
    const annotations = [{ fileId: files[0].id, kind: 'tick', points: [[500, 250]] }];
    await returnWork(params, { annotations });
    return { params, files, annotations };
  }

  test('the student receives them beside the original photo', async () => {
    const { params, files, annotations } = await returnAnnotatedPage();
    const { submission } = await student.api.content.getForStudent({ ...params, ...student.params });
    expect(submission).toMatchObject({ files, annotations });
  });

  test('they go with a page that is replaced', async () => {
    const { params } = await returnAnnotatedPage();
    await submitPages(student, params);
    expect((await api.submissions.get(params)).annotations).toEqual([]);
  });
});

describe('lists', () => {
  async function createMixedRoster() {
    const [kabir] = await Promise.all([
      addActiveStudent(classroom, 'Kabir Rao'),
      addActiveStudent(classroom, 'Zoya Khan'),
      addPendingStudent(classroom, 'Pooja Shah'),
    ]);
    const params = await createSubmission({ dueAt: getTimeInHours(1) });
    await api.submissions.evaluate({ ...params, marks: 10, version: 1 });
    server.clock.setTime(getTimeInHours(2));
    return submitText(params, {}, kabir);
  }

  test.each([
    ['all', ['Aarav Mehta', 'Kabir Rao', 'Zoya Khan']],
    ['evaluated', ['Aarav Mehta']],
    ['late', ['Kabir Rao']],
    ['notSubmitted', ['Zoya Khan']],
  ])('the filter "%s" lists and counts %o', async (filter, expectedNames) => {
    const { items, counts } = await api.submissions.list({ ...(await createMixedRoster()), filter });
    expect(items.map(({ studentName }) => studentName)).toEqual(expectedNames);
    expect(counts[filter]).toBe(expectedNames.length);
  });

  test('the roster continues at its cursor', async () => {
    const params = await createMixedRoster();
    const { nextCursor } = await api.submissions.list({ ...params, limit: 2 });
    expect(await api.submissions.list({ ...params, cursor: nextCursor })).toMatchObject({
      items: [{ studentName: 'Zoya Khan' }],
      nextCursor: null,
    });
  });

  test('the queue returns from the last student to a skipped one', async () => {
    const firstParams = await createSubmission();
    const lastParams = await submitText(firstParams, {}, await addActiveStudent(classroom, 'Kabir Rao'));
    expect(await api.submissions.get(lastParams)).toMatchObject({
      nextSubmissionId: firstParams.submissionId,
      otherPendingCount: 1,
    });
  });

  test('Tutor Home counts all pending work and names the oldest five', async () => {
    for (const title of ['A', 'B', 'C', 'D', 'E', 'F']) await createSubmission({ title });
    const { pendingSubmissions } = await api.home.getTutorHome({ workspaceId: classroom.workspaceId });
    expect(pendingSubmissions).toMatchObject({
      count: 6,
      oldest: ['A', 'B', 'C', 'D', 'E'].map((contentTitle) => ({ contentTitle, studentName: 'Aarav Mehta' })),
    });
  });

  test('a teacher’s pending work leaves out other batches', async () => {
    await createSubmission();
    const teacher = await addMember(classroom, 'teacher', [(await addBatch(classroom)).batchId]);
    const { workspaceId } = classroom;
    expect((await teacher.api.submissions.listPending({ workspaceId })).items).toEqual([]);
    expect((await teacher.api.home.getTutorHome({ workspaceId })).pendingSubmissions.count).toBe(0);
  });
});
