import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { openTestDatabase } from '../../../dev/testing/openTestDatabase';
import { defineGlobalCollection } from './definition';
import { syncIndexes } from './syncIndexes';

const key = { code: 1 };

function applyIndexes(database, indexes) {
  return syncIndexes(database, [defineGlobalCollection('items', indexes)]);
}

async function listIndexes(database) {
  return (await database.collection('items').indexes()).filter(({ name }) => name !== '_id_');
}

test.each([
  ['uniqueness', { key }, { key, unique: true }],
  ['expiry', { key, expireAfterSeconds: 60 }, { key, expireAfterSeconds: 120 }],
  [
    'filter',
    { key, partialFilterExpression: { state: 'a' } },
    { key, partialFilterExpression: { state: 'b' } },
  ],
  ['key', { key }, { key: { code: 1, state: -1 } }],
])('an index whose %s changes is replaced', async (_description, previousIndex, index) => {
  const database = openTestDatabase();
  await applyIndexes(database, [previousIndex]);
  await applyIndexes(database, [index]);
  expect(await listIndexes(database)).toMatchObject([index]);
});

test('an index that is no longer declared is dropped', async () => {
  const database = openTestDatabase();
  await applyIndexes(database, [{ key, unique: true }]);
  await applyIndexes(database, []);
  expect(await listIndexes(database)).toEqual([]);
});

test('an unchanged index is not rebuilt', async () => {
  const database = openTestDatabase(undefined, { monitorCommands: true });
  await applyIndexes(database, [{ key }]);
  const commandNames: string[] = [];
  database.client.on('commandStarted', ({ commandName }) => commandNames.push(commandName));
  await applyIndexes(database, [{ key }]);
  expect(commandNames).toEqual(['listIndexes']);
});

test('four concurrent starts replace an index', async () => {
  const database = openTestDatabase();
  await applyIndexes(database, [{ key }]);
  await database.collection('items').insertMany(range(100).map((code) => ({ code })));
  await Promise.all(range(4).map(() => applyIndexes(database, [{ key, unique: true }])));
  expect(await listIndexes(database)).toMatchObject([{ key, unique: true }]);
});
