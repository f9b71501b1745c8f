import {
  addActiveStudent,
  addBatch,
  addMember,
  addPendingStudent,
  createClassroom,
  createInstitute,
  DEFAULT_BATCH_FIELDS,
  startTestServer,
} from '@tuition/dev/testing';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

test('twenty parallel creations on Basic make three batches', async () => {
  const institute = await createInstitute(server);
  const results = await Promise.allSettled(Array.from({ length: 20 }, () => addBatch(institute)));
  expect(results.filter((result) => result.reason?.code === 'PLAN_LIMIT')).toHaveLength(17);
  expect(await institute.owner.api.batches.list({ workspaceId: institute.workspaceId })).toHaveLength(3);
});

test('batches are listed by title, with Class 9 before Class 10', async () => {
  const institute = await createInstitute(server);
  for (const grade of ['JEE', 'Class 10', 'Class 9']) await addBatch(institute, { grade });
  const batches = await institute.owner.api.batches.list({ workspaceId: institute.workspaceId });
  expect(batches.map(({ title }) => title)).toEqual(['Class 9 Maths', 'Class 10 Maths', 'JEE Maths']);
});

test('an archived batch does not count against the limit until it is restored', async () => {
  const classroom = await createClassroom(server);
  await classroom.owner.api.batches.setArchived({ ...classroom.params, archived: true });
  await Promise.all([1, 2, 3].map(() => addBatch(classroom)));
  await expect(
    classroom.owner.api.batches.setArchived({ ...classroom.params, archived: false }),
  ).rejects.toMatchObject({ code: 'PLAN_LIMIT' });
});

test('archiving frees the seats of its students', async () => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  await addPendingStudent(classroom);
  await classroom.owner.api.batches.setArchived({ ...classroom.params, archived: true });
  expect(await classroom.owner.api.batches.get(classroom.params)).toMatchObject({
    activeCount: 0,
    admission: { pendingCount: 0 },
  });
  expect((await student.api.batches.getForStudent(student.params)).status).toBe('expired');
});

test('a join code has eight unambiguous characters', async () => {
  expect((await createClassroom(server)).joinCode).toMatch(/^[A-HJ-NP-Z2-9]{8}$/);
});

test('neither a teacher nor a student receives the join code', async () => {
  const classroom = await createClassroom(server);
  const teacher = await addMember(classroom, 'teacher', [classroom.batchId]);
  const student = await addActiveStudent(classroom);
  const responses = [
    await teacher.api.batches.get(classroom.params),
    await student.api.batches.getForStudent(student.params),
    await student.api.home.getStudentHome(),
  ];
  expect(JSON.stringify(responses)).not.toContain(classroom.joinCode);
});

test('a teacher lists only assigned batches', async () => {
  const classroom = await createClassroom(server);
  await addBatch(classroom);
  const teacher = await addMember(classroom, 'teacher', [classroom.batchId]);
  expect(await teacher.api.batches.list({ workspaceId: classroom.workspaceId })).toMatchObject([
    { id: classroom.batchId },
  ]);
});

test("another workspace's batch answers 404 under the caller's own workspace", async () => {
  const [own, foreign] = await Promise.all([createClassroom(server), createClassroom(server)]);
  const request = own.owner.api.enrolments.list({
    workspaceId: own.workspaceId,
    batchId: foreign.batchId,
    status: 'active',
  });
  await expect(request).rejects.toMatchObject({ status: 404 });
});

test('capacity cannot drop below the number of active students', async () => {
  const classroom = await createClassroom(server);
  await Promise.all([addActiveStudent(classroom), addActiveStudent(classroom)]);
  await expect(
    classroom.owner.api.batches.update({ ...classroom.params, ...DEFAULT_BATCH_FIELDS, capacity: 1 }),
  ).rejects.toThrow('already has 2 active students');
});
