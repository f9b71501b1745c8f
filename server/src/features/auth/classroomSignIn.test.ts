import { findSignInCode, startTestServer } from '@tuition/dev/testing';
import { chunk } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function signIn(email) {
  await server.anonymousApi.auth.requestCode({ email });
  return server.anonymousApi.auth.verifyCode({ email, code: findSignInCode(server.mailCatcher, email) });
}

test('a classroom of 200 behind one address signs in within the rate limits', async () => {
  const emails = Array.from({ length: 200 }, (_, index) => `student${index}@example.com`);
  const sessions = [];
  for (const group of chunk(emails, 50)) sessions.push(...(await Promise.all(group.map(signIn))));
  expect(new Set(sessions.map((session) => session.userId)).size).toBe(200);
});
