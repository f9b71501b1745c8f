import {
  addActiveStudent,
  addBatch,
  addPendingStudent,
  createClassroom,
  signInUser,
  startTestServer,
} from '@tuition/dev/testing';
import { afterAll, expect, test } from 'vitest';
import { addRollStudent } from '../../../../dev/support/roll';

const server = await startTestServer();
afterAll(() => server.stop());

async function listRequests({ owner, params }) {
  return (await owner.api.enrolments.list({ ...params, status: 'pending' })).items;
}

function approveAs({ owner, workspaceId }, { enrolmentId }, { studentId }) {
  return owner.api.enrolments.approve({ workspaceId, enrolmentId, matchingStudentId: studentId });
}

test.each([
  ['Kabir Rao', 'kabir  RAO', true],
  ['Kabir Rao', 'Kabir', true],
  ['Kabir Rao', 'Kabir Suresh Rao', true],
  ['श्रद्धा त्रिपाठी', 'Shraddha Tripathi', true],
  ['Kabir Rao', 'Kabir Khan', false],
  ['Kabir Rao', 'Tara Rao', false],
])('the roll entry "%s" matches the applicant "%s": %s', async (name, applicantName, isMatch) => {
  const classroom = await createClassroom(server);
  const { studentId } = await addRollStudent(classroom, { name });
  await addPendingStudent(classroom, applicantName);
  expect(await listRequests(classroom)).toMatchObject([{ matchingStudentIds: isMatch ? [studentId] : [] }]);
});

test("a roll entry with the applicant's email matches under any name", async () => {
  const classroom = await createClassroom(server);
  const user = await signInUser(server, 'Bunty');
  const { studentId } = await addRollStudent(classroom, { email: user.email });
  await addPendingStudent(classroom, user);
  expect(await listRequests(classroom)).toMatchObject([{ matchingStudentIds: [studentId] }]);
});

test("approving as the roll entry gives it the applicant's login", async () => {
  const classroom = await createClassroom(server);
  const entry = await addRollStudent(classroom);
  const applicant = await addPendingStudent(classroom, 'Kabir');
  await approveAs(classroom, applicant, entry);
  expect((await applicant.api.account.get()).students).toMatchObject([{ studentId: entry.studentId }]);
});

test('approving as the roll entry takes no second seat', async () => {
  const classroom = await createClassroom(server);
  const entry = await addRollStudent(classroom);
  await approveAs(classroom, await addPendingStudent(classroom, 'Kabir'), entry);
  expect(await classroom.owner.api.batches.get(classroom.params)).toMatchObject({
    activeCount: 1,
    admission: { pendingCount: 0 },
  });
});

test("the applicant's other requests pass to the roll entry", async () => {
  const classroom = await createClassroom(server);
  const science = await addBatch(classroom, { subject: 'Science' });
  const entry = await addRollStudent(classroom);
  const applicant = await addPendingStudent(classroom, 'Kabir');
  await addPendingStudent(science, applicant);
  await approveAs(classroom, applicant, entry);
  expect(await listRequests(science)).toMatchObject([{ studentId: entry.studentId }]);
});

test('a student with a history is never merged', async () => {
  const classroom = await createClassroom(server);
  const entry = await addRollStudent(classroom);
  const student = await addActiveStudent(await addBatch(classroom, { subject: 'Science' }), 'Kabir Rao');
  const request = await addPendingStudent(classroom, student);
  await expect(approveAs(classroom, request, entry)).rejects.toMatchObject({ status: 409 });
});

test('a roll entry with an account of its own cannot be taken', async () => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom, 'Kabir Rao');
  const applicant = await addPendingStudent(classroom, 'Kabir Rao');
  await expect(approveAs(classroom, applicant, student)).rejects.toMatchObject({ status: 409 });
});

test('"approve all" leaves a request that has a match', async () => {
  const classroom = await createClassroom(server);
  await addRollStudent(classroom);
  await addPendingStudent(classroom, 'Kabir Rao');
  await addPendingStudent(classroom, 'Zoya Khan');
  expect(await classroom.owner.api.enrolments.approveAll(classroom.params)).toEqual({
    approvedCount: 1,
    remainingCount: 0,
    matchedCount: 1,
  });
});
