import { getEffectiveStatus } from '@tuition/core/enrolments';
import {
  addActiveStudent,
  addBatch,
  addPendingStudent,
  createApiClient,
  createClassroom,
  getStoredCollection,
  setValidUntil,
  startTestServer,
} from '@tuition/dev/testing';
import fc from 'fast-check';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { enrolmentCollection, workspaceCollection } from '../../access';

const server = await startTestServer();
const peer = await server.startPeer();
afterAll(() => server.stop());
beforeEach(() => server.clock.setTime('2037-01-15T06:00:00Z'));

async function addPendingStudents(classroom, studentCount) {
  const students = [];
  for (let index = 0; index < studentCount; index++)
    students.push(await addPendingStudent(classroom, `Student ${index}`));
  return students;
}

/** Alternates between two servers, so that the per-process queue cannot be what holds the limit. */
async function approveInParallel({ owner, workspaceId }, students) {
  const clients = [owner.api, createApiClient(peer.url, owner.token)];
  const results = await Promise.allSettled(
    students.map(({ enrolmentId }, index) =>
      clients[index % 2].enrolments.approve({ workspaceId, enrolmentId }),
    ),
  );
  return results.filter((result) => result.status === 'rejected').map((result) => result.reason.code);
}

function setCountedStudents({ workspaceId }, studentCount) {
  return getStoredCollection(server, workspaceCollection).updateOne(
    { _id: workspaceId },
    { $set: { 'usage.students': studentCount } },
  );
}

async function getActiveStudentCount({ owner, workspaceId }) {
  return (await owner.api.home.getTutorHome({ workspaceId })).activeStudentCount;
}

test('50 parallel approvals for 5 seats in the batch admit 5', async () => {
  const classroom = await createClassroom(server, { capacity: 5 });
  const errorCodes = await approveInParallel(classroom, await addPendingStudents(classroom, 50));
  expect(errorCodes).toEqual(Array(45).fill('CONFLICT'));
  expect(await getActiveStudentCount(classroom)).toBe(5);
});

test('50 parallel approvals for 5 seats in the plan admit 5', async () => {
  const classroom = await createClassroom(server, { capacity: 100 });
  await setCountedStudents(classroom, 45);
  const errorCodes = await approveInParallel(classroom, await addPendingStudents(classroom, 50));
  expect(errorCodes).toEqual(Array(45).fill('PLAN_LIMIT'));
  expect((await classroom.owner.api.batches.get(classroom.params)).activeCount).toBe(5);
});

test('the plan counts a student in two batches once', async () => {
  const classroom = await createClassroom(server);
  await addActiveStudent(await addBatch(classroom), await addActiveStudent(classroom));
  expect(await getActiveStudentCount(classroom)).toBe(1);
});

test('approve-all admits the earliest requests that fit', async () => {
  const classroom = await createClassroom(server, { capacity: 2 });
  await addPendingStudents(classroom, 3);
  expect(await classroom.owner.api.enrolments.approveAll(classroom.params)).toMatchObject({
    approvedCount: 2,
    remainingCount: 1,
    matchedCount: 0,
  });
  const { items } = await classroom.owner.api.enrolments.list({ ...classroom.params, status: 'pending' });
  expect(items).toMatchObject([{ studentName: 'Student 2' }]);
});

test('approve-all names the plan limit when nobody fits', async () => {
  const classroom = await createClassroom(server);
  await addPendingStudent(classroom);
  await setCountedStudents(classroom, 50);
  await expect(classroom.owner.api.enrolments.approveAll(classroom.params)).rejects.toMatchObject({
    code: 'PLAN_LIMIT',
  });
});

test('access lasts through the validUntil day and ends without the job', async () => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  const { id: contentId } = await classroom.owner.api.content.create({
    ...classroom.params,
    type: 'material',
    title: 'Notes',
  });
  await setValidUntil(classroom, student, '2037-01-31');
  server.clock.setTime('2037-01-31T23:58:00+05:30');
  expect((await student.api.content.getForStudent({ ...student.params, contentId })).title).toBe('Notes');
  server.clock.setTime('2037-02-01T00:00:00+05:30');
  await expect(student.api.content.getForStudent({ ...student.params, contentId })).rejects.toMatchObject({
    status: 403,
  });
});

test('the expiry job frees the seat of a lapsed enrolment only', async () => {
  const classroom = await createClassroom(server);
  await setValidUntil(classroom, await addActiveStudent(classroom), '2037-01-31');
  await setValidUntil(classroom, await addActiveStudent(classroom), '2037-02-01');
  server.clock.setTime('2037-02-01T00:05:00+05:30');
  await server.runJob('expire-enrolments');
  expect(await getActiveStudentCount(classroom)).toBe(1);
});

test('a future expiry date makes an expired student active again', async () => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  await setValidUntil(classroom, student, '2037-01-01');
  await setValidUntil(classroom, student, '2037-03-31');
  expect((await student.api.batches.getForStudent(student.params)).status).toBe('active');
});

test('pages list students with equal names once each', async () => {
  const classroom = await createClassroom(server);
  for (const name of ['zoya', 'Amit', 'Amit', 'Amit', 'bela']) await addPendingStudent(classroom, name);
  const names = [];
  let cursor;
  do {
    const page = await classroom.owner.api.enrolments.list({
      ...classroom.params,
      status: 'pending',
      limit: 2,
      cursor,
    });
    names.push(...page.items.map((enrolment) => enrolment.studentName));
    cursor = page.nextCursor;
  } while (cursor);
  expect(names).toEqual(['Amit', 'Amit', 'Amit', 'bela', 'zoya']);
});

test('the counters equal a recount after any parallel status changes', async () => {
  const maths = await createClassroom(server, { capacity: 2 });
  const science = await addBatch(maths, { capacity: 2 });
  const mathsStudents = await addPendingStudents(maths, 3);
  const students = [
    ...mathsStudents,
    ...(await Promise.all(mathsStudents.map((student) => addPendingStudent(science, student)))),
  ];
  const { owner, workspaceId } = maths;
  const operation = fc.record({
    name: fc.constantFrom('approve', 'reject', 'remove', 'setExpiry'),
    enrolmentId: fc.constantFrom(...students.map((student) => student.enrolmentId)),
    validUntil: fc.constantFrom(null, '2037-01-01', '2037-06-30'),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(operation, { maxLength: 6 }), async (operations) => {
      await Promise.allSettled(
        operations.map(({ name, ...input }) => owner.api.enrolments[name]({ workspaceId, ...input })),
      );
      const enrolments = await getStoredCollection(server, enrolmentCollection).find({ workspaceId });
      const active = enrolments.filter(
        (enrolment) => getEffectiveStatus(enrolment, '2037-01-15') === 'active',
      );
      expect(await getActiveStudentCount(maths)).toBe(
        new Set(active.map((enrolment) => enrolment.studentId)).size,
      );
      for (const batch of await owner.api.batches.list({ workspaceId })) {
        expect(active.filter((enrolment) => enrolment.batchId === batch.id)).toHaveLength(batch.activeCount);
        expect(batch.activeCount).toBeLessThanOrEqual(2);
      }
    }),
    { numRuns: 25 },
  );
});
