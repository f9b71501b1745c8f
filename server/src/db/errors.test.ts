import { createTestDatabaseUrl, startDatabaseProxy } from '@tuition/dev/testing';
import { expect, onTestFinished, test } from 'vitest';
import { openTestDatabase } from '../../../dev/testing/openTestDatabase';
import { isDatabaseUnavailableError } from './errors';

test('a bulk write that finds no server counts as unavailable', async () => {
  const proxy = await startDatabaseProxy(createTestDatabaseUrl());
  onTestFinished(() => proxy.stop());
  const items = openTestDatabase(proxy.url, { serverSelectionTimeoutMS: 2_000 }).collection('items');
  await items.insertOne({});
  onTestFinished(proxy.dropConnections());
  await expect(items.findOne()).rejects.toSatisfy(isDatabaseUnavailableError);
  await expect(items.insertMany([{}])).rejects.toSatisfy(isDatabaseUnavailableError);
});

test('a bulk write with a duplicate key does not count as unavailable', async () => {
  const insertion = openTestDatabase()
    .collection('items')
    .insertMany([{ _id: 1 }, { _id: 1 }]);
  await expect(insertion).rejects.not.toSatisfy(isDatabaseUnavailableError);
});
