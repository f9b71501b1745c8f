import { randomUUID } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { listRoutes } from '@tuition/core/common';
import { contract } from '@tuition/core/contract';
import { liveRequestSchemas } from '@tuition/core/live';
import {
  addActiveStudent,
  connectSocket,
  createAccessFixture,
  createClassroom,
  joinRoom,
  startLiveClass,
  startTestServer,
} from '@tuition/dev/testing';
import { partition } from 'es-toolkit';
import { get } from 'es-toolkit/compat';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { mutateInput, unusualJsonArbitrary, unusualTextArbitrary } from '../../../dev/testing/mutateInput';

const caseModules = import.meta.glob('../features/**/*.cases.ts', { eager: true });
const cases = Object.assign({}, ...Object.values(caseModules).map((module) => module.accessCases));

const server = await startTestServer();
afterAll(() => server.stop());

function getSeed(name) {
  return fc.readConfigureGlobal().seed + crc32(name);
}

/** A refused request may still count toward a rate limit. */
async function hashStoredData(ignoredCollections = []) {
  const collections = server.runtime.collections
    .map(({ name }) => name)
    .filter((name) => !['rateLimits', 'socketEvents', ...ignoredCollections].includes(name));
  return (await server.runtime.database.command({ dbHash: 1, collections })).collections;
}

function isPathParameter(route, field) {
  return route.path.includes(`{${field}}`);
}

async function sendRequest(route, token, input, rawBody) {
  const path = route.path.replace(/\{(\w+)\}/g, (_match, field) => encodeURIComponent(input[field]));
  const fields = Object.entries(input).filter(
    ([field, value]) => !isPathParameter(route, field) && value !== undefined,
  );
  const isRead = route.method === 'GET';
  const response = await fetch(`${server.url}/api${path}?${isRead ? new URLSearchParams(fields) : ''}`, {
    method: route.method,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'idempotency-key': randomUUID(),
    },
    ...(!isRead && { body: rawBody ?? JSON.stringify(Object.fromEntries(fields)) }),
  });
  await response.arrayBuffer();
  return response.status;
}

/** Mutates a valid request of a caller who may use the route, and sorts the results by the route's schema. */
async function generateRequests(route) {
  const fixture = await createAccessFixture(server);
  const caller = cases[route.name].allowed.find((name) => name !== 'anonymous');
  const schema = get(contract, route.name)['~orpc'].inputSchema;
  const omittedFields = Object.fromEntries(
    Object.keys(schema?.shape ?? {}).map((field) => [field, undefined]),
  );
  const validInput = { ...omittedFields, ...(await cases[route.name].buildInput?.(fixture, caller)) };
  const mutations = mutateInput(
    validInput,
    ([field]) =>
      route.method === 'GET' || isPathParameter(route, field) ? unusualTextArbitrary : unusualJsonArbitrary,
    getSeed(route.name),
  );
  const [unusual, malformed] = partition(mutations, ({ input }) => schema.safeParse(input).success);
  if (route.method !== 'GET')
    malformed.push({ description: 'truncated JSON', input: validInput, rawBody: '{"a":' });
  return { token: fixture[caller].token, unusual, malformed };
}

test.each(listRoutes(contract))('$name survives generated bad input', async (route) => {
  const { token, unusual, malformed } = await generateRequests(route);
  const failures = [];

  const hashesBefore = await hashStoredData();
  for (const { description, input, rawBody } of malformed) {
    const status = await sendRequest(route, token, input, rawBody);
    if (status < 400 || status >= 500) failures.push(`${description}: ${status}`);
  }
  expect(await hashStoredData()).toEqual(hashesBefore);

  // The schema accepts these, so they may succeed.
  for (const { description, input } of unusual) {
    if ((await sendRequest(route, token, input)) === 500) failures.push(`${description}: 500`);
  }
  expect(failures).toEqual([]);
});

test.each(Object.entries(liveRequestSchemas))(
  'the socket event %s refuses malformed payloads and changes nothing',
  async (name, schema) => {
    const classroom = await createClassroom(server);
    const student = await addActiveStudent(classroom);
    const host = await joinRoom(classroom.owner, await startLiveClass(classroom));
    const validPayload = schema.parse({
      offerSdp: 'v=0',
      answerSdp: 'v=0',
      feedId: 'feed',
      quality: 'high',
      hasAudio: true,
      videoSource: 'camera',
      isRaised: true,
      key: randomUUID(),
      text: 'Hello',
      participantId: student.studentId,
      canSpeak: true,
      canShowVideo: true,
    });
    const payloads = mutateInput({ payload: validPayload }, () => unusualJsonArbitrary, getSeed(name))
      .map(({ input }) => input.payload)
      .filter((payload) => !schema.safeParse(payload).success);

    // The heartbeat writes to the participants at any time, so their state is compared through the view.
    const stateBefore = { view: host.view, hashes: await hashStoredData(['liveParticipants']) };
    for (const payload of payloads)
      await expect(host.sendRequest(name, payload)).rejects.toThrow('BAD_REQUEST');
    expect({ view: host.view, hashes: await hashStoredData(['liveParticipants']) }).toEqual(stateBefore);
  },
);

test('the change socket refuses a malformed token', async () => {
  await fc.assert(
    fc.asyncProperty(unusualJsonArbitrary, async (token) => {
      await expect(connectSocket(server.url, { token })).rejects.toThrow('UNAUTHORIZED');
    }),
    { numRuns: 25 },
  );
});
