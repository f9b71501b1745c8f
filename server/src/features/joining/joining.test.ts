import { MINUTE_MS } from '@tuition/core/common';
import {
  addActiveStudent,
  addPendingStudent,
  createClassroom,
  signInUser,
  startTestServer,
} from '@tuition/dev/testing';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { createScope } from '../../access/crossWorkspace';
import { runTransaction } from '../../writes';
import { findBatchByCode } from './findBatchByCode';
import { joinBatch } from './joinBatch';

const server = await startTestServer();
afterAll(() => server.stop());
afterEach(() => vi.useRealTimers());

function previewWrongCodes(user, attemptCount) {
  return Promise.allSettled(
    Array.from({ length: attemptCount }, () => user.api.joining.preview({ code: 'AAAAAAAA' })),
  );
}

test('joining creates a pending enrolment', async () => {
  const student = await addPendingStudent(await createClassroom(server));
  expect((await student.api.batches.getForStudent(student.params)).status).toBe('pending');
});

test('parallel joins by one student create one enrolment', async () => {
  const classroom = await createClassroom(server);
  const user = await signInUser(server, 'Aarav');
  await Promise.all([1, 2, 3].map(() => addPendingStudent(classroom, user)));
  expect(
    (await classroom.owner.api.enrolments.list({ ...classroom.params, status: 'pending' })).items,
  ).toHaveLength(1);
});

test('a second name on one login is a second student', async () => {
  const classroom = await createClassroom(server);
  const brother = await addPendingStudent(classroom, 'Aarav Mehta');
  const sister = await addPendingStudent(classroom, { ...brother, name: 'Diya Mehta' });
  expect(sister.studentId).not.toBe(brother.studentId);
});

test('only ten of thirty parallel wrong codes are looked up', async () => {
  const results = await previewWrongCodes(await signInUser(server, 'Aarav'), 30);
  expect(results.filter((result) => result.reason.message === 'Code not found')).toHaveLength(10);
});

test('ten wrong codes lock joining for fifteen minutes', async () => {
  const { joinCode } = await createClassroom(server);
  const user = await signInUser(server, 'Aarav');
  await previewWrongCodes(user, 10);
  await expect(user.api.joining.preview({ code: joinCode })).rejects.toThrow('Try again in 15 minutes');
  vi.setSystemTime(Date.now() + 15 * MINUTE_MS + 1000);
  expect((await user.api.joining.preview({ code: joinCode })).workspaceName).toBe('Sunrise Classes');
});

test('the lockout does not affect another account at the same address', async () => {
  const { joinCode } = await createClassroom(server);
  await previewWrongCodes(await signInUser(server, 'Aarav'), 10);
  const classmate = await signInUser(server, 'Diya');
  expect((await classmate.api.joining.preview({ code: joinCode })).isFull).toBe(false);
});

test('a full batch refuses a join', async () => {
  const classroom = await createClassroom(server, { capacity: 1 });
  await addActiveStudent(classroom);
  await expect(addPendingStudent(classroom)).rejects.toThrow('Batch is full');
});

test('regenerating the code invalidates the old one', async () => {
  const classroom = await createClassroom(server);
  await classroom.owner.api.batches.regenerateCode(classroom.params);
  await expect(addPendingStudent(classroom)).rejects.toThrow('Code not found');
});

test('a removed student who joins again is pending in the same enrolment', async () => {
  const classroom = await createClassroom(server);
  const student = await addActiveStudent(classroom);
  await classroom.owner.api.enrolments.remove({
    workspaceId: classroom.workspaceId,
    enrolmentId: student.enrolmentId,
  });
  await addPendingStudent(classroom, student);
  const { items } = await classroom.owner.api.enrolments.list({ ...classroom.params, status: 'pending' });
  expect(items).toMatchObject([{ id: student.enrolmentId }]);
});

test('an owner who joins their own batch keeps the owner controls', async () => {
  const classroom = await createClassroom(server);
  await addActiveStudent(classroom, classroom.owner);
  expect((await classroom.owner.api.batches.get(classroom.params)).admission.joinCode).toBe(
    classroom.joinCode,
  );
});

test('a retry after the rejection does not ask again', async () => {
  const classroom = await createClassroom(server);
  const { owner, params, joinCode } = classroom;
  const user = await signInUser(server, 'Aarav');
  const options = { context: { idempotencyKey: crypto.randomUUID() } };
  const sendRequest = () => user.api.joining.join({ code: joinCode, studentName: 'Aarav' }, options);
  await sendRequest();
  const [request] = (await owner.api.enrolments.list({ ...params, status: 'pending' })).items;
  await owner.api.enrolments.reject({ workspaceId: params.workspaceId, enrolmentId: request.id });
  expect((await user.api.batches.getForStudent(await sendRequest())).status).toBe('rejected');
});

test('a right code is refused when it is sent together with ten wrong ones before it', async () => {
  const { joinCode } = await createClassroom(server);
  const scope = { ...createScope(server.runtime), userId: crypto.randomUUID(), sessionId: '' };
  const codes = [...Array(10).fill('AAAAAAAA'), joinCode];
  const results = await Promise.allSettled(codes.map((code) => findBatchByCode(scope, code)));
  expect(results.at(-1)).toMatchObject({ reason: { status: 429 } });
});

test('a retry after the code was regenerated gets the first response', async () => {
  const { owner, params, joinCode } = await createClassroom(server);
  const user = await signInUser(server, 'Aarav');
  const options = { context: { idempotencyKey: crypto.randomUUID() } };
  const sendRequest = () => user.api.joining.join({ code: joinCode, studentName: 'Aarav' }, options);
  const expected = await sendRequest();
  await owner.api.batches.regenerateCode(params);
  expect(await sendRequest()).toEqual(expected);
});

test('a batch that is archived after its code was checked takes no request', async () => {
  const classroom = await createClassroom(server);
  const { userId } = await signInUser(server, 'Aarav');
  const accountScope = { ...createScope(server.runtime), userId, sessionId: '' };
  const { batch, workspaceScope } = await findBatchByCode(accountScope, classroom.joinCode);
  await classroom.owner.api.batches.setArchived({ ...classroom.params, archived: true });
  await expect(
    runTransaction(workspaceScope, (scope) => joinBatch(scope, batch, 'Aarav')),
  ).rejects.toMatchObject({
    data: { message: { key: 'batches.archivedNotice' } },
  });
});
