import { createInstitute, startTestServer } from '@tuition/dev/testing';
import { afterAll, expect, test } from 'vitest';
import { getCollection } from '../access';
import { createScope, loadWorkspaceScope } from '../access/crossWorkspace';
import { createId, defineTenantCollection } from './index';

const server = await startTestServer();
afterAll(() => server.stop());

const definition = defineTenantCollection('batchedRows', { indexes: [] });

async function createRows(ranks) {
  const { workspaceId } = await createInstitute(server);
  const rows = getCollection(await loadWorkspaceScope(createScope(server.runtime), workspaceId), definition);
  await rows.insertMany(ranks.map((rank) => ({ _id: createId(), rank })));
  return rows;
}

const READS = [
  (rows) => rows.find({}, { sort: { rank: -1 }, limit: 2, fields: ['rank'] }),
  (rows) => rows.find({ rank: 9 }),
  (rows) => rows.findOne({}, { sort: { rank: 1 } }),
  (rows) => rows.findOne({ rank: 9 }),
  (rows) => rows.countDocuments({}, { limit: 2 }),
  (rows) => rows.countDocuments({ rank: 9 }),
  (rows) => rows.aggregate([{ $group: { _id: null, total: { $sum: '$rank' } } }]),
];

test('parallel reads return what sequential reads return', async () => {
  const rows = await createRows([2, 3, 1]);
  const expected = [];
  for (const read of READS) expected.push(await read(rows));
  expect(await Promise.all(READS.map((read) => read(rows)))).toEqual(expected);
});

test('parallel reads reach only their own workspace', async () => {
  await createRows([7]);
  const rows = await createRows([1]);
  expect(await Promise.all([rows.countDocuments({}), rows.find({}), rows.aggregate([])])).toMatchObject([
    1,
    [{ rank: 1 }],
    [{ rank: 1 }],
  ]);
});

test('parallel reads are one database command', async () => {
  const rows = await createRows([1]);
  const { database } = server.runtime;
  await database.command({ profile: 2 });
  await Promise.all(READS.map((read) => read(rows)));
  await database.command({ profile: 0 });
  const filter = { ns: `${database.databaseName}.${definition.name}` };
  expect(await database.collection('system.profile').countDocuments(filter)).toBe(1);
});
