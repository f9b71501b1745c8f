import { expect, test } from 'vitest';
import * as z from 'zod';
import { listRoutes } from './common';
import { contract } from './contract';

const STAFF_FIELD_PATTERN =
  /joinCode|inviteUrl|capacity|plan|limit|usage|phone|email|guardian|rollNumber|adjustments/i;
/** These answer with the caller's own email, phone and memberships. */
const OWN_ACCOUNT_ROUTE_NAMES = ['account.get', 'auth.signInWithGoogle'];

function listStaffFields(routeName) {
  const [resource, action] = routeName.split('.');
  const fieldNames = [];
  z.toJSONSchema(contract[resource][action]['~orpc'].outputSchema, {
    unrepresentable: 'any',
    override: ({ jsonSchema }) => fieldNames.push(...Object.keys(jsonSchema.properties ?? {})),
  });
  return fieldNames.filter((name) => STAFF_FIELD_PATTERN.test(name)).map((name) => `${routeName}: ${name}`);
}

test('no response to a student or the public has a join code, a plan or a contact field', () => {
  const routeNames = listRoutes(contract)
    .filter(({ meta: { access } }) => typeof access === 'string' || access.student)
    .map(({ name }) => name)
    .filter((name) => !OWN_ACCOUNT_ROUTE_NAMES.includes(name));
  expect(routeNames.flatMap(listStaffFields)).toEqual([]);
});

test('the check finds the nested join code in a response to staff', () => {
  expect(listStaffFields('batches.list')).toContain('batches.list: joinCode');
});
