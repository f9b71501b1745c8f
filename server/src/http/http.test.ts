import { listRoutes } from '@tuition/core/common';
import { contract } from '@tuition/core/contract';
import { startTestServer } from '@tuition/dev/testing';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

test('the OpenAPI document describes every route', async () => {
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
  const operationIds = Object.values(paths).flatMap((methods) =>
    Object.values(methods).map(({ operationId }) => operationId),
  );
  expect(operationIds.toSorted()).toEqual(
    listRoutes(contract)
      .map(({ name }) => name)
      .toSorted(),
  );
});

test.each([
  ['malformed JSON', '{"email":', 'errors.malformedBody'],
  ['deep nesting', '['.repeat(5000) + ']'.repeat(5000), 'errors.malformedBody'],
  ['an oversized body', JSON.stringify({ email: 'x'.repeat(300_000) }), 'errors.tooLarge'],
  ['a query operator in a text field', '{"email":{"$gt":""}}', 'validation.invalid'],
])('refuses %s', async (_description, body, expectedMessageKey) => {
  const response = await fetch(`${server.url}/api/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'idempotency-key': crypto.randomUUID() },
    body,
  });
  expect((await response.json()).data.message.key).toBe(expectedMessageKey);
});
