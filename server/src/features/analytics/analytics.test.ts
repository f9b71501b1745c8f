import { DAY_MS, MINUTE_MS } from '@tuition/core/common';
import {
  addActiveStudent,
  addBatch,
  addMember,
  createAssignment,
  createClassroom,
  createInstitute,
  recordPaperTest,
  signInUser,
  startTestServer,
} from '@tuition/dev/testing';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { playStrugglingStudent } from '../../../../dev/support/strugglingStudent';

const server = await startTestServer();
afterAll(() => server.stop());

async function createPlayedClassroom() {
  const classroom = await createClassroom(server, { plan: 'growth' });
  await playStrugglingStudent(classroom, server.clock);
  return classroom;
}

test.each(['getProgress', 'listStudentCounts'])('%s is refused on Basic', async (routeName) => {
  const { owner, workspaceId } = await createClassroom(server);
  await expect(owner.api.analytics[routeName]({ workspaceId })).rejects.toMatchObject({ code: 'PLAN_LIMIT' });
});

test('each batch has its submission and attendance rates', async () => {
  const { owner, workspaceId, batchId } = await createPlayedClassroom();
  const rates = { submissionPercent: 50, attendancePercent: 63 };
  expect(await owner.api.analytics.getProgress({ workspaceId })).toMatchObject({
    ...rates,
    batches: [{ id: batchId, ...rates }],
  });
});

test('a student who is falling behind is listed with the reasons', async () => {
  const { owner, workspaceId } = await createPlayedClassroom();
  expect((await owner.api.analytics.getProgress({ workspaceId })).strugglingStudents).toMatchObject([
    { studentName: 'Kabir Rao', attendancePercent: 25, missedCount: 2, averagePercent: 25 },
  ]);
});

test('a manager receives attendance but no work or marks', async () => {
  const classroom = await createPlayedClassroom();
  const manager = await addMember(classroom, 'manager');
  expect(await manager.api.analytics.getProgress({ workspaceId: classroom.workspaceId })).toMatchObject({
    submissionPercent: null,
    strugglingStudents: [{ attendancePercent: 25, missedCount: null, averagePercent: null }],
  });
});

test('a teacher receives only the assigned batches', async () => {
  const classroom = await createPlayedClassroom();
  const { batchId, workspaceId } = await addBatch(classroom, { subject: 'Science' });
  const teacher = await addMember(classroom, 'teacher', [batchId]);
  expect(await teacher.api.analytics.getProgress({ workspaceId })).toMatchObject({
    batches: [{ id: batchId }],
    strugglingStudents: [],
  });
});

test('work that is not yet due is not expected', async () => {
  const classroom = await createPlayedClassroom();
  await createAssignment(classroom, {
    dueAt: new Date(server.clock.now().getTime() + 10 * MINUTE_MS).toISOString(),
  });
  expect(await classroom.owner.api.analytics.getProgress(classroom.params)).toMatchObject({
    submissionPercent: 50,
  });
});

test('a student has not missed the work that fell due before they joined', async () => {
  const classroom = await createPlayedClassroom();
  await addActiveStudent(classroom, 'Zoya Khan');
  expect(await classroom.owner.api.analytics.getProgress(classroom.params)).toMatchObject({
    strugglingCount: 1,
  });
});

describe('a student with 2, 6 and 13 marks out of 20 in three batches', () => {
  let classrooms;
  beforeAll(async () => {
    const institute = await createInstitute(server, { plan: 'growth' });
    const user = await signInUser(server, 'Kabir Rao');
    classrooms = [];
    for (const marks of [2, 6, 13]) {
      const classroom = await addBatch(institute);
      const { studentId } = await addActiveStudent(classroom, user);
      await recordPaperTest(classroom, {}, [{ studentId, marks }]);
      classrooms.push(classroom);
    }
  });

  async function listAverages(user, batchId?) {
    const progress = await user.api.analytics.getProgress({
      workspaceId: classrooms[0].workspaceId,
      batchId,
    });
    return progress.strugglingStudents.map(({ averagePercent }) => averagePercent);
  }

  test('averages 35% over every batch', async () => {
    expect(await listAverages(classrooms[0].owner)).toEqual([35]);
  });

  test('averages 30% in the second batch', async () => {
    expect(await listAverages(classrooms[0].owner, classrooms[1].batchId)).toEqual([30]);
  });

  test('averages 20% for the teacher of the first two', async () => {
    const teacher = await addMember(classrooms[0], 'teacher', [classrooms[0].batchId, classrooms[1].batchId]);
    expect(await listAverages(teacher)).toEqual([20]);
  });
});

test('records older than 30 days no longer count', async () => {
  const { owner, workspaceId } = await createPlayedClassroom();
  server.clock.advanceTime(31 * DAY_MS);
  expect(await owner.api.analytics.getProgress({ workspaceId })).toMatchObject({
    attendancePercent: null,
    strugglingCount: 0,
  });
});

test('student counts follow the workspace’s months and carry over a month with no sample', async () => {
  server.clock.setTime('2037-02-01T01:00:00+05:30');
  const classroom = await createClassroom(server, { plan: 'growth' });
  await addActiveStudent(classroom);
  await server.runJob('sample-student-counts');
  server.clock.setTime('2037-04-10T12:00:00+05:30');
  await addActiveStudent(classroom);
  expect(
    await classroom.owner.api.analytics.listStudentCounts({ workspaceId: classroom.workspaceId }),
  ).toEqual([
    { month: '2037-02', studentCount: 1 },
    { month: '2037-03', studentCount: 1 },
    { month: '2037-04', studentCount: 2 },
  ]);
});
