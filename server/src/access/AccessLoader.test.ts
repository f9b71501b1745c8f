import {
  addActiveStudent,
  createClassroom,
  getStoredCollection,
  startTestServer,
} from '@tuition/dev/testing';
import { afterAll, expect, test } from 'vitest';
import { sessionCollection } from './store';

const server = await startTestServer();
afterAll(() => server.stop());

const [firstClassroom, secondClassroom] = [await createClassroom(server), await createClassroom(server)];
const student = await addActiveStudent(firstClassroom);

async function buildQuery({ userId }, { params }) {
  const session = await getStoredCollection(server, sessionCollection).findOneOrThrow({ userId });
  return {
    ...params,
    userId,
    sessionId: session._id,
    includesMember: true,
    includesEnrolments: true,
    includesLinkedEnrolments: true,
  };
}

const queries = await Promise.all(
  [firstClassroom.owner, secondClassroom.owner, student].flatMap((user) =>
    [firstClassroom, secondClassroom].map((classroom) => buildQuery(user, classroom)),
  ),
);

function loadTogether(concurrentQueries) {
  return Promise.all(concurrentQueries.map((query) => server.runtime.accessLoader.load(query)));
}

test('concurrent queries return what each returns alone', async () => {
  const expected = [];
  for (const query of queries) expected.push(await server.runtime.accessLoader.load(query));
  expect(await loadTogether(queries)).toEqual(expected);
});

test("a revoked session does not borrow a concurrent request's session", async () => {
  const [, revoked] = await loadTogether([queries[0], { ...queries[0], sessionId: 'revoked' }]);
  expect(revoked.session).toBeUndefined();
});

test('concurrent queries are one database command', async () => {
  const { database } = server.runtime;
  await database.command({ profile: 2 });
  await loadTogether(queries);
  await database.command({ profile: 0 });
  const readFilter = { $or: [{ op: 'query' }, { 'command.aggregate': { $exists: true } }] };
  expect(await database.collection('system.profile').countDocuments(readFilter)).toBe(1);
});
