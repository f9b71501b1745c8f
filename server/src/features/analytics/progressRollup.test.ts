import { DAY_MS, MINUTE_MS } from '@tuition/core/common';
import {
  addActiveStudent,
  addBatch,
  addExtraClass,
  createAssignment,
  createClassroom,
  getServerDate,
  getStoredCollection,
  recordPaperTest,
  startTestServer,
} from '@tuition/dev/testing';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { createExam, RIGHT_ANSWERS, sitExam } from '../../../../dev/support/exams';
import { runSetPlanCommand } from '../plans';
import { batchProgressCollection, studentProgressCollection } from './store';

const HOUR_MS = 60 * MINUTE_MS;

const server = await startTestServer();
afterAll(() => server.stop());

function getTimeFromNow(offsetMs) {
  return new Date(server.clock.now().getTime() + offsetMs).toISOString();
}

function submitText(student, { contentId }) {
  return student.api.submissions.submit({ ...student.params, contentId, text: 'x = 2' });
}

/** Gives each of `CHANGES` its own student or item, so that they apply in any order. */
async function createFixture() {
  server.clock.setTime('2037-03-10T08:00:00+05:30');
  const classroom = await createClassroom(server, { plan: 'growth' });
  const { owner, workspaceId } = classroom;
  const otherClassroom = await addBatch(classroom, { subject: 'Science' });
  const archivableClassroom = await addBatch(classroom, { subject: 'English' });
  const [student, leavingStudent, movingStudent, erasableStudent] = await Promise.all(
    ['Aarav', 'Kabir', 'Meera', 'Zoya'].map((name) => addActiveStudent(classroom, name)),
  );
  await addActiveStudent(archivableClassroom, student);

  const createDueWork = () => createAssignment(classroom, { dueAt: getTimeFromNow(HOUR_MS) });
  const [pastWork, removableWork, postponableWork, submittedWork] = [
    await createDueWork(),
    await createDueWork(),
    await createDueWork(),
    await createDueWork(),
  ];
  await createAssignment(classroom, { dueAt: getTimeFromNow(4 * HOUR_MS) });
  const { id: submissionId } = await submitText(student, submittedWork);
  await submitText(erasableStudent, submittedWork);
  await owner.api.enrolments.remove({ workspaceId, enrolmentId: erasableStudent.enrolmentId });
  const paperTest = await recordPaperTest(classroom, {}, [{ studentId: student.studentId, marks: 5 }]);
  const practiceSet = await createExam(classroom, { type: 'dpp', closesAt: null });
  const heldClass = await addExtraClass(classroom, getServerDate(server, -1));
  const attendance = { presentIds: [], absentIds: [student.studentId] };
  await owner.api.attendance.save({ ...heldClass, ...attendance });
  await owner.api.attendance.save({
    ...(await addExtraClass(classroom, getServerDate(server, -30))),
    ...attendance,
  });
  server.clock.advanceTime(2 * HOUR_MS);

  return {
    api: owner.api,
    workspaceId,
    classroom,
    otherClassroom,
    archivableClassroom,
    student,
    leavingStudent,
    movingStudent,
    erasableStudent,
    pastWork,
    removableWork,
    postponableWork,
    submission: { ...submittedWork, submissionId },
    paperTest,
    practiceSet,
    heldClass,
  };
}

const CHANGES = {
  'saving attendance': async ({ api, classroom, student }) =>
    api.attendance.save({
      ...(await addExtraClass(classroom, getServerDate(server))),
      presentIds: [student.studentId],
      absentIds: [],
    }),
  'deleting attendance': ({ api, heldClass }) => api.attendance.delete(heldClass),
  'a late submission': ({ student, pastWork }) => submitText(student, pastWork),
  'an evaluation': ({ api, submission }) => api.submissions.evaluate({ ...submission, marks: 7, version: 1 }),
  'a change of marks': ({ api, paperTest, student: { studentId } }) =>
    api.marks.record({ ...paperTest, entries: [{ studentId, marks: 9 }] }),
  'a change of maximum marks': ({ api, paperTest }) =>
    api.content.update({ ...paperTest, type: 'test', answerMode: 'paper', title: 'Unit test', maxMarks: 50 }),
  'a practice set': ({ student, practiceSet }) => sitExam(student, practiceSet, RIGHT_ANSWERS),
  'deleting work': ({ api, removableWork }) => api.content.remove(removableWork),
  'postponing work': ({ api, postponableWork }) =>
    api.content.update({
      ...postponableWork,
      type: 'assignment',
      title: 'Roots',
      dueAt: getTimeFromNow(9 * DAY_MS),
    }),
  'new work that falls due': async ({ classroom }) => {
    await createAssignment(classroom, { dueAt: getTimeFromNow(5 * MINUTE_MS) });
    server.clock.advanceTime(10 * MINUTE_MS);
  },
  'a second enrolment': ({ otherClassroom, student }) => addActiveStudent(otherClassroom, student),
  'a removal': ({ api, workspaceId, leavingStudent: { enrolmentId } }) =>
    api.enrolments.remove({ workspaceId, enrolmentId }),
  'a move': ({ api, workspaceId, otherClassroom, movingStudent: { enrolmentId } }) =>
    api.enrolments.move({ workspaceId, enrolmentId, targetBatchId: otherClassroom.batchId }),
  'archiving a batch': ({ api, archivableClassroom }) =>
    api.batches.setArchived({ ...archivableClassroom.params, archived: true }),
  'an erasure': async ({ erasableStudent }) => {
    await erasableStudent.api.account.delete();
    server.clock.advanceTime(11 * MINUTE_MS);
    await server.runJob('erase-accounts');
  },
  'a due time passing': () => server.clock.advanceTime(3 * HOUR_MS),
  'a day passing': () => server.clock.advanceTime(DAY_MS),
};

async function readRollup({ api, workspaceId }) {
  const response = await api.analytics.getProgress({ workspaceId });
  const sort = { _id: 1 } as const;
  return {
    response,
    batches: await getStoredCollection(server, batchProgressCollection).find(
      { workspaceId },
      { fields: ['totals'], sort },
    ),
    rows: await getStoredCollection(server, studentProgressCollection).find({ workspaceId }, { sort }),
  };
}

async function rebuildRollup(fixture) {
  const { workspaceId } = fixture;
  await getStoredCollection(server, studentProgressCollection).deleteMany({ workspaceId });
  await getStoredCollection(server, batchProgressCollection).deleteMany({ workspaceId });
  return readRollup(fixture);
}

test.each(Object.keys(CHANGES))('the rollup follows %s', async (changeName) => {
  const fixture = await createFixture();
  const previousRollup = await readRollup(fixture);
  await CHANGES[changeName](fixture);
  const rollup = await readRollup(fixture);
  expect(rollup).not.toEqual(previousRollup);
  expect(rollup).toEqual(await rebuildRollup(fixture));
});

test('the rollup equals a rebuild after any sequence of changes', async () => {
  const sequences = fc.shuffledSubarray(Object.keys(CHANGES), { minLength: 8 });
  await fc.assert(
    fc.asyncProperty(sequences, async (changeNames) => {
      const fixture = await createFixture();
      for (const changeName of changeNames) {
        await readRollup(fixture);
        await CHANGES[changeName](fixture);
      }
      expect(await readRollup(fixture)).toEqual(await rebuildRollup(fixture));
    }),
    { numRuns: 4 },
  );
});

test('a refresh that runs during writes misses none of them', async () => {
  const fixture = await createFixture();
  const changeNames = [
    'saving attendance',
    'a late submission',
    'an evaluation',
    'a change of marks',
    'a move',
  ];
  await Promise.all(changeNames.flatMap((changeName) => [readRollup(fixture), CHANGES[changeName](fixture)]));
  expect(await readRollup(fixture)).toEqual(await rebuildRollup(fixture));
});

test('the rollup follows a change that was made while the plan had lapsed', async () => {
  const fixture = await createFixture();
  await readRollup(fixture);
  await runSetPlanCommand(server.runtime, [fixture.workspaceId, 'basic']);
  await CHANGES['an evaluation'](fixture);
  await runSetPlanCommand(server.runtime, [fixture.workspaceId, 'growth']);
  expect(await readRollup(fixture)).toEqual(await rebuildRollup(fixture));
});

test('the rollup follows a move to a time zone where it is already tomorrow', async () => {
  const fixture = await createFixture();
  const { api, workspaceId } = fixture;
  server.clock.advanceTime(9 * HOUR_MS);
  await readRollup(fixture);
  await api.workspaces.updateSettings({
    workspaceId,
    name: 'Sunrise',
    city: 'Sydney',
    timeZone: 'Australia/Sydney',
  });
  expect(await readRollup(fixture)).toEqual(await rebuildRollup(fixture));
});

test.each([
  { plan: 'growth', rowCount: 2 },
  { plan: 'basic', rowCount: 0 },
] as const)('the job stores $rowCount rows for a student on $plan', async ({ plan, rowCount }) => {
  const classroom = await createClassroom(server, { plan });
  const { studentId } = await addActiveStudent(classroom);
  await server.runJob('refresh-progress');
  expect(await getStoredCollection(server, studentProgressCollection).countDocuments({ studentId })).toBe(
    rowCount,
  );
});
