/** Stores what this commit writes through every endpoint, and what it reads back, for later commits to open. */
import { execFileSync } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { listRoutes } from '@tuition/core/common';
import { contract } from '@tuition/core/contract';
import { groupBy, partition } from 'es-toolkit';
import { createAccessFixture, type AccessCases, type AccessFixture } from '../testing/accessFixture';
import { callRoute, saveSnapshot, SNAPSHOT_SECRET_KEY, type RouteCall } from '../testing/dataSnapshot';
import startTestDatabase from '../testing/startTestDatabase';
import { startTestServer } from '../testing/startTestServer';

const FEATURES_URL = new URL('../../server/src/features/', import.meta.url);
/** In the future, so that no TTL index deletes a restored document. */
const START_TIME = '2037-06-15T05:00:00Z';
/** These sign their caller out, or need a time slot that another case of the same caller takes. */
const ISOLATED_ROUTE_NAMES = [
  'auth.signOut',
  'auth.signOutEverywhere',
  'account.delete',
  'attendance.delete',
  'attendance.getRoster',
  'timetable.moveClass',
  'timetable.cancelClass',
  'timetable.restoreClass',
];

async function loadAccessCases(): Promise<AccessCases> {
  const fileNames = (await readdir(FEATURES_URL, { recursive: true })).filter((name) =>
    name.endsWith('access.cases.ts'),
  );
  const modules = await Promise.all(fileNames.map((name) => import(new URL(name, FEATURES_URL).href)));
  return Object.assign({}, ...modules.map((module) => module.accessCases));
}

async function prepareCall(
  fixture: AccessFixture,
  cases: AccessCases,
  routeName: string,
): Promise<RouteCall> {
  const { allowed = [], buildInput } = cases[routeName] ?? {};
  const caller = allowed.find((name) => name === 'owner' || name === 'student') ?? allowed[0];
  if (!caller) throw new Error(`No access case allows a caller for ${routeName}`);
  const input = await buildInput?.(fixture, caller);
  return { routeName, input, token: caller === 'anonymous' ? undefined : fixture[caller].token };
}

const commit = execFileSync('git', ['rev-parse', '--short', 'HEAD'], { encoding: 'utf8' }).trim();
if (execFileSync('git', ['status', '--porcelain', 'core', 'server']).length > 0)
  throw new Error(
    'Commit the changes in core/ and server/ first: a snapshot is named after the code that wrote it',
  );

const stopDatabase = await startTestDatabase();
const server = await startTestServer({ secretKey: SNAPSHOT_SECRET_KEY, startTime: new Date(START_TIME) });
const cases = await loadAccessCases();
const calls: RouteCall[] = [];

// Each part of the contract gets one workspace, which its writes fill and its reads then cover.
for (const routes of Object.values(groupBy(listRoutes(contract), ({ name }) => name.replace(/\..*/, '')))) {
  const sharedFixture = await createAccessFixture(server);
  const [readRoutes, writeRoutes] = partition(routes, ({ method }) => method === 'GET');
  for (const { name, method } of [...writeRoutes, ...readRoutes]) {
    const needsOwnFixture = cases[name]?.isDestructive || ISOLATED_ROUTE_NAMES.includes(name);
    const call = await prepareCall(
      needsOwnFixture ? await createAccessFixture(server) : sharedFixture,
      cases,
      name,
    );
    if (method === 'GET') calls.push(call);
    else await callRoute(server.url, call);
  }
}
await server.runJob('fan-out-notifications');

// Some responses depend on the time, so they are recorded and later repeated at one instant.
server.clock.freezeTime();
const reads = [];
for (const call of calls) reads.push({ ...call, response: await callRoute(server.url, call) });
console.log(`Saved ${await saveSnapshot(server, commit, reads)}`);
await server.stop();
await stopDatabase?.();
