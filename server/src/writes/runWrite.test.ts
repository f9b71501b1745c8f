import { randomUUID } from 'node:crypto';
import { createInstitute, DEFAULT_BATCH_FIELDS, startTestServer } from '@tuition/dev/testing';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

function createBatchWithKey({ owner, workspaceId }, idempotencyKey, fields = {}) {
  return owner.api.batches.create(
    { workspaceId, ...DEFAULT_BATCH_FIELDS, ...fields },
    { context: { idempotencyKey } },
  );
}

test('parallel requests with one key take effect once and get the same response', async () => {
  const institute = await createInstitute(server);
  const key = randomUUID();
  const responses = await Promise.all(Array.from({ length: 6 }, () => createBatchWithKey(institute, key)));
  const batches = await institute.owner.api.batches.list({ workspaceId: institute.workspaceId });
  expect(batches).toHaveLength(1);
  expect(responses).toEqual(Array(6).fill({ id: batches[0].id }));
});

test('a key that is reused with another input is refused', async () => {
  const institute = await createInstitute(server);
  const key = randomUUID();
  await createBatchWithKey(institute, key);
  await expect(createBatchWithKey(institute, key, { subject: 'Physics' })).rejects.toMatchObject({
    status: 409,
  });
});

test('a write without a key is refused', async () => {
  await expect(createBatchWithKey(await createInstitute(server), '')).rejects.toThrow('Idempotency-Key');
});

test('a repeated external write calls the service once', async () => {
  const options = { context: { idempotencyKey: randomUUID() } };
  await server.anonymousApi.auth.requestCode({ email: 'once@example.com' }, options);
  await server.anonymousApi.auth.requestCode({ email: 'once@example.com' }, options);
  expect(server.mailCatcher.mails.filter((mail) => mail.to === 'once@example.com')).toHaveLength(1);
});
