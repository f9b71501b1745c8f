import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@tuition/core/common';
import { createApiClient, findSignInCode, signInUser, startTestServer } from '@tuition/dev/testing';
import { afterAll, expect, test, vi } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
const { auth } = server.anonymousApi;

async function requestCode(email = `${randomUUID()}@example.com`) {
  await auth.requestCode({ email });
  return { email, code: findSignInCode(server.mailCatcher, email.trim().toLowerCase()) };
}

test('the mailed code opens a session for that address', async () => {
  const credentials = await requestCode();
  const { token } = await auth.verifyCode(credentials);
  expect(await createApiClient(server.url, token).account.get()).toMatchObject({
    email: credentials.email,
    kind: null,
  });
});

test('addresses are trimmed and compared without case', async () => {
  const first = await auth.verifyCode(await requestCode('asha@example.com'));
  const second = await auth.verifyCode(await requestCode('  Asha@Example.COM '));
  expect(second.userId).toBe(first.userId);
});

test('neither the code nor the address is stored in clear', async () => {
  const { email, code } = await requestCode();
  const stored = JSON.stringify(await server.runtime.database.collection('signInCodes').find().toArray());
  expect(stored).toContain('codeHash');
  expect(stored).not.toContain(`"${code}"`);
  expect(stored).not.toContain(email);
});

test('a code works once, even for parallel requests', async () => {
  const credentials = await requestCode();
  const results = await Promise.allSettled([1, 2, 3].map(() => auth.verifyCode(credentials)));
  expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(1);
});

test('a retry after a lost response receives the same session', async () => {
  const credentials = await requestCode();
  const options = { context: { idempotencyKey: randomUUID() } };
  const session = await auth.verifyCode(credentials, options);
  expect(await auth.verifyCode(credentials, options)).toEqual(session);
});

test('a code expires after ten minutes', async () => {
  const credentials = await requestCode();
  server.clock.advanceTime(10 * MINUTE_MS);
  await expect(auth.verifyCode(credentials)).rejects.toThrow('no longer works');
});

test('five wrong guesses invalidate the code', async () => {
  const { email, code } = await requestCode();
  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let attempt = 0; attempt < 5; attempt++) {
    await expect(auth.verifyCode({ email, code: wrongCode })).rejects.toThrow('not right');
  }
  await expect(auth.verifyCode({ email, code })).rejects.toThrow('no longer works');
});

test('an address gets five codes an hour', async () => {
  const results = await Promise.allSettled(
    Array.from({ length: 8 }, () => auth.requestCode({ email: 'busy@example.com' })),
  );
  expect(results.filter((result) => result.reason?.status === 429)).toHaveLength(3);
});

test('a mail failure is reported as sign-in unavailable', async () => {
  vi.spyOn(server.standIns.mailer, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));
  await expect(requestCode()).rejects.toThrow('Sign-in unavailable, retry');
});

test('signing out revokes that session only', async () => {
  const phone = await signInUser(server, 'Asha');
  const laptop = await signInUser(server, 'Asha', phone.email);
  await phone.api.auth.signOut();
  await expect(phone.api.account.get()).rejects.toMatchObject({ status: 401 });
  expect((await laptop.api.account.get()).id).toBe(phone.userId);
});

test('a session expires after 180 days', async () => {
  const user = await signInUser(server, 'Asha');
  server.clock.advanceTime(180 * DAY_MS);
  await expect(user.api.account.get()).rejects.toMatchObject({ status: 401 });
});
