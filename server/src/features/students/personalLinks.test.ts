import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tuition/core/common';
import {
  addActiveStudent,
  createApiClient,
  createClassroom,
  listNotifications,
  signInUser,
  startTestServer,
} from '@tuition/dev/testing';
import { afterAll, afterEach, expect, test } from 'vitest';
import { addRollStudent, createLinkToken } from '../../../../dev/support/roll';

const server = await startTestServer();
afterAll(() => server.stop());
afterEach(() => server.clock.resetTime());

async function createLinkedRoll() {
  const classroom = await createClassroom(server);
  const student = await addRollStudent(classroom);
  return { classroom, student, token: await createLinkToken(classroom, student) };
}

async function signInByLink(token, idempotencyKey = randomUUID()) {
  const session = await server.anonymousApi.students.signInByLink({ token }, { context: { idempotencyKey } });
  return createApiClient(server.url, session.token);
}

test("a link signs in to the student's own batch", async () => {
  const { student, token } = await createLinkedRoll();
  const api = await signInByLink(token);
  expect(await api.batches.getForStudent(student)).toMatchObject({ status: 'active' });
});

test("a link's session cannot open a classmate's record", async () => {
  const { classroom, token } = await createLinkedRoll();
  const classmate = await addRollStudent(classroom, { name: 'Zoya Khan' });
  const api = await signInByLink(token);
  await expect(api.batches.getForStudent(classmate)).rejects.toMatchObject({ status: 403 });
});

test("a link's session cannot join by code", async () => {
  const { classroom, token } = await createLinkedRoll();
  const api = await signInByLink(token);
  await expect(api.joining.join({ code: classroom.joinCode, studentName: 'Zoya' })).rejects.toMatchObject({
    status: 403,
  });
});

test('of several devices that use one link at once, one signs in', async () => {
  const { token } = await createLinkedRoll();
  const results = await Promise.allSettled([signInByLink(token), signInByLink(token), signInByLink(token)]);
  expect(results.filter((result) => result.status === 'rejected')).toMatchObject([
    { reason: { status: 410 } },
    { reason: { status: 410 } },
  ]);
});

test('a retried sign-in gets a working session', async () => {
  const { token } = await createLinkedRoll();
  const idempotencyKey = randomUUID();
  await signInByLink(token, idempotencyKey);
  const api = await signInByLink(token, idempotencyKey);
  expect((await api.account.get()).name).toBe('Kabir Rao');
});

test('a link expires after seven days', async () => {
  const { token } = await createLinkedRoll();
  server.clock.advanceTime(7 * DAY_MS + 1_000);
  await expect(signInByLink(token)).rejects.toMatchObject({ status: 410 });
});

test('a new link replaces an unused one', async () => {
  const { classroom, student, token } = await createLinkedRoll();
  await createLinkToken(classroom, student);
  await expect(signInByLink(token)).rejects.toMatchObject({ status: 410 });
});

test('signing in by a new link ends the earlier session', async () => {
  const { classroom, student, token } = await createLinkedRoll();
  const earlierApi = await signInByLink(token);
  await signInByLink(await createLinkToken(classroom, student));
  await expect(earlierApi.account.get()).rejects.toMatchObject({ status: 401 });
});

test("revoking ends the link's session", async () => {
  const { classroom, student, token } = await createLinkedRoll();
  const api = await signInByLink(token);
  await classroom.owner.api.students.revokeAccess(student);
  await expect(api.account.get()).rejects.toMatchObject({ status: 401 });
});

test('revoking ends an unused link', async () => {
  const { classroom, student, token } = await createLinkedRoll();
  await classroom.owner.api.students.revokeAccess(student);
  await expect(signInByLink(token)).rejects.toMatchObject({ status: 410 });
});

test('a claimed link cannot be used again', async () => {
  const { token } = await createLinkedRoll();
  await (await signInUser(server, 'Sunita Rao')).api.students.claimLink({ token });
  await expect(signInByLink(token)).rejects.toMatchObject({ status: 410 });
});

test("a sibling's login claims a link and reaches that student", async () => {
  const { classroom, student, token } = await createLinkedRoll();
  const sibling = await addActiveStudent(classroom, 'Tara Rao');
  await sibling.api.students.claimLink({ token });
  expect(await sibling.api.batches.getForStudent(student)).toMatchObject({ status: 'active' });
});

test('revoking one student leaves a shared login with the sibling', async () => {
  const { classroom, student, token } = await createLinkedRoll();
  const sibling = await addActiveStudent(classroom, 'Tara Rao');
  await sibling.api.students.claimLink({ token });
  await classroom.owner.api.students.revokeAccess(student);
  expect((await sibling.api.home.getStudentHome()).profiles).toMatchObject([{ studentName: 'Tara Rao' }]);
});

test('a revoked login loses its notifications about that student', async () => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  expect(await listNotifications(server, student)).not.toEqual([]);
  await classroom.owner.api.students.revokeAccess(student.params);
  expect(await listNotifications(server, student)).toEqual([]);
});

test('a student who has an account gets no link', async () => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  await expect(createLinkToken(classroom, student.params)).rejects.toMatchObject({ status: 409 });
});
