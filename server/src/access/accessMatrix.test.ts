import { listRoutes } from '@tuition/core/common';
import { contract } from '@tuition/core/contract';
import { ALL_CALLERS, createAccessFixture, startTestServer } from '@tuition/dev/testing';
import { afterAll, expect, test } from 'vitest';

const caseModules = import.meta.glob('../features/**/*.cases.ts', { eager: true });
const cases = Object.assign({}, ...Object.values(caseModules).map((module) => module.accessCases));

const server = await startTestServer();
afterAll(() => server.stop());

async function getOutcome(fixture, routeName, caller) {
  const input = await cases[routeName].buildInput?.(fixture, caller);
  const api = caller === 'anonymous' ? server.anonymousApi : fixture[caller].api;
  const callRoute = routeName.split('.').reduce((client, name) => client[name], api);
  try {
    await callRoute(input);
    return 'allowed';
  } catch (error) {
    const isRefusal = caller !== 'outsider' && (error.status === 403 || error.status === 404);
    return isRefusal
      ? 'refused'
      : `${error.status} ${[401, 404].includes(error.status) ? error.code : error.message}`;
  }
}

function getExpectedOutcome(routeName, caller) {
  if (cases[routeName].allowed.includes(caller)) return 'allowed';
  if (caller === 'anonymous') return '401 UNAUTHORIZED';
  return caller === 'outsider' ? '404 NOT_FOUND' : 'refused';
}

test('every route has an access case', () => {
  const routeNames = listRoutes(contract).map((route) => route.name);
  expect(Object.keys(cases).toSorted()).toEqual(routeNames.toSorted());
});

test.each(Object.keys(cases))('%s admits exactly the expected callers', async (routeName) => {
  let fixture = await createAccessFixture(server);
  const outcomes = {};
  const expectedOutcomes = {};
  for (const caller of ALL_CALLERS) {
    outcomes[caller] = await getOutcome(fixture, routeName, caller);
    expectedOutcomes[caller] = getExpectedOutcome(routeName, caller);
    if (outcomes[caller] === 'allowed' && cases[routeName].isDestructive)
      fixture = await createAccessFixture(server);
  }
  expect(outcomes).toEqual(expectedOutcomes);
});
