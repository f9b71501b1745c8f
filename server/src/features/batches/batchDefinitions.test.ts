import { addBatch, createClassroom, DEFAULT_BATCH_FIELDS, startTestServer } from '@tuition/dev/testing';
import { afterAll, expect, test } from 'vitest';
import { createScope, loadWorkspaceScope } from '../../access/crossWorkspace';
import { runTransaction } from '../../writes';
import { getBatchDefinitions } from './batchDefinitions';
import { createBatch } from './createBatch';

const server = await startTestServer();
afterAll(() => server.stop());

function loadScope({ workspaceId }) {
  return loadWorkspaceScope(createScope(server.runtime), workspaceId);
}

async function listDefinitions(classroom) {
  return [...(await getBatchDefinitions(await loadScope(classroom))).values()];
}

async function createCachedClassroom() {
  const classroom = await createClassroom(server);
  await listDefinitions(classroom);
  return classroom;
}

test('an unchanged workspace reuses its definitions', async () => {
  const classroom = await createClassroom(server);
  const [definition] = await listDefinitions(classroom);
  expect((await listDefinitions(classroom))[0]).toBe(definition);
});

test('a new batch is seen at once', async () => {
  const classroom = await createCachedClassroom();
  await addBatch(classroom);
  expect(await listDefinitions(classroom)).toHaveLength(2);
});

test('an edit is seen at once', async () => {
  const classroom = await createCachedClassroom();
  await classroom.owner.api.batches.update({ ...classroom.params, ...DEFAULT_BATCH_FIELDS, name: 'Evening' });
  expect(await listDefinitions(classroom)).toMatchObject([{ name: 'Evening' }]);
});

test('archiving is seen at once', async () => {
  const classroom = await createCachedClassroom();
  await classroom.owner.api.batches.setArchived({ ...classroom.params, archived: true });
  expect(await listDefinitions(classroom)).toMatchObject([{ archived: true }]);
});

test('a batch of a transaction that rolls back is never cached', async () => {
  const classroom = await createClassroom(server);
  const transaction = runTransaction(await loadScope(classroom), async (scope) => {
    await createBatch(scope, DEFAULT_BATCH_FIELDS);
    await getBatchDefinitions(scope);
    throw new Error('Rollback');
  });
  await expect(transaction).rejects.toThrow('Rollback');
  expect(await listDefinitions(classroom)).toHaveLength(1);
});
