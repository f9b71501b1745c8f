import {
  addActiveStudent,
  addBatch,
  addMember,
  createClassroom,
  setValidUntil,
  startTestServer,
} from '@tuition/dev/testing';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
server.clock.setTime(new Date('2037-06-10T06:00:00Z'));
afterAll(() => server.stop());

const NEXT_BATCH = { grade: 'Class 11', feeMonthlyInr: 1800 };

async function createTwoBatches(targetFields = {}) {
  const source = await createClassroom(server);
  const target = await addBatch(source, { name: 'Evening', feeMonthlyInr: 2000, ...targetFields });
  return { source, target, student: await addActiveStudent(source) };
}

function moveEnrolment(enrolmentId, { owner, workspaceId, batchId }) {
  return owner.api.enrolments.move({ workspaceId, enrolmentId, targetBatchId: batchId });
}

async function listActive({ owner, workspaceId, batchId }) {
  return (await owner.api.enrolments.list({ workspaceId, batchId, status: 'active' })).items;
}

async function getDuesInr({ owner, workspaceId }) {
  return (await owner.api.home.getTutorHome({ workspaceId })).feeDuesInr;
}

test('a moved student is active in the target batch alone', async () => {
  const { source, target, student } = await createTwoBatches();
  await moveEnrolment(student.enrolmentId, target);
  expect(await listActive({ ...source, batchId: undefined })).toMatchObject([{ batchId: target.batchId }]);
});

test('a move does not bill the month twice', async () => {
  const { target, student } = await createTwoBatches();
  await moveEnrolment(student.enrolmentId, target);
  expect(await getDuesInr(target)).toBe(1500);
});

test('moving back does not bill the month again', async () => {
  const { source, target, student } = await createTwoBatches();
  await moveEnrolment(student.enrolmentId, target);
  await moveEnrolment((await listActive(target))[0].id, source);
  expect(await getDuesInr(source)).toBe(1500);
});

test('a move keeps the expiry date', async () => {
  const { source, target, student } = await createTwoBatches();
  await setValidUntil(source, student, '2037-09-30');
  await moveEnrolment(student.enrolmentId, target);
  expect(await listActive(target)).toMatchObject([{ validUntil: '2037-09-30' }]);
});

test('a move to a full batch leaves the student where they were', async () => {
  const { source, target, student } = await createTwoBatches({ capacity: 1 });
  await addActiveStudent(target, 'Zoya Khan');
  await expect(moveEnrolment(student.enrolmentId, target)).rejects.toThrow('Batch is full');
  expect(await listActive(source)).toHaveLength(1);
});

test("a move to another workspace's batch answers 404", async () => {
  const { source, student } = await createTwoBatches();
  const { batchId } = await createClassroom(server);
  await expect(moveEnrolment(student.enrolmentId, { ...source, batchId })).rejects.toMatchObject({
    status: 404,
  });
});

test("promoting creates next year's batch with the students", async () => {
  const { source } = await createTwoBatches();
  const { batchId } = await source.owner.api.enrolments.promote({ ...source.params, target: NEXT_BATCH });
  expect(await source.owner.api.batches.get({ ...source.params, batchId })).toMatchObject({
    title: 'Class 11 Maths',
    activeCount: 1,
    admission: { feeMonthlyInr: 1800 },
  });
});

test('promoting leaves the excluded students behind', async () => {
  const { source, target, student } = await createTwoBatches();
  await addActiveStudent(source, 'Zoya Khan');
  await source.owner.api.enrolments.promote({
    ...source.params,
    target: { batchId: target.batchId },
    excludedEnrolmentIds: [student.enrolmentId],
  });
  expect(await listActive(source)).toMatchObject([{ studentName: 'Aarav Mehta' }]);
});

test('a manager cannot create a batch by promoting', async () => {
  const { source } = await createTwoBatches();
  const manager = await addMember(source, 'manager');
  await expect(
    manager.api.enrolments.promote({ ...source.params, target: NEXT_BATCH }),
  ).rejects.toMatchObject({ status: 403 });
});
