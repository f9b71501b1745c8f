import { MAX_FILE_BYTES } from '@tuition/core/files';
import { addActiveStudent, createClassroom, signInUser, startTestServer } from '@tuition/dev/testing';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
server.runtime.requestLimiter.points = 20;

async function countRefusals(requestCount, status, sendRequest) {
  const results = await Promise.allSettled(Array.from({ length: requestCount }, () => sendRequest()));
  return results.filter((result) => result.reason?.status === status).length;
}

test('requests past the limit of a session get 429', async () => {
  const { api } = await signInUser(server, 'Aarav');
  expect(await countRefusals(25, 429, () => api.account.get())).toBe(5);
});

test('an exhausted session does not limit another at the same address', async () => {
  const [first, second] = await Promise.all([signInUser(server, 'Aarav'), signInUser(server, 'Diya')]);
  await countRefusals(25, 429, () => first.api.account.get());
  expect((await second.api.account.get()).name).toBe('Diya');
});

test('a student cannot reserve more than 150 MB of unattached uploads', async () => {
  const classroom = await createClassroom(server);
  const { api } = await addActiveStudent(classroom);
  const upload = {
    workspaceId: classroom.workspaceId,
    name: 'scan.pdf',
    mime: 'application/pdf',
    sizeBytes: MAX_FILE_BYTES,
  };
  expect(await countRefusals(8, 413, () => api.files.createUpload(upload))).toBe(2);
});
