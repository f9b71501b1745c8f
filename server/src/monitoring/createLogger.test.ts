import {
  createInstitute,
  createWorksheetPdf,
  findSignInCode,
  startTestServer,
  uploadFile,
} from '@tuition/dev/testing';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import * as z from 'zod';
import { createError } from '../errors';
import { createLogger } from './createLogger';

const EMAIL = 'meera.iyer@example.com';
const NAME = 'Meera Iyer';

let output = '';
const logger = createLogger('debug', { write: (line) => (output += line) });
const server = await startTestServer({ logger });
afterAll(() => server.stop());
beforeEach(() => {
  output = '';
});

function logError(error: unknown) {
  logger.error({ err: error }, 'Operation failed');
  return JSON.parse(output).err;
}

test('a duplicate-key error is logged by its code, without the key', async () => {
  const users = server.runtime.database.collection('users');
  await users.insertOne({ authId: NAME });
  expect(logError(await users.insertOne({ authId: NAME }).catch((error) => error)).code).toBe(11000);
  expect(output).not.toContain(NAME);
});

test.each([
  ['a validation error', () => z.strictObject({}).parse({ [NAME]: 1 })],
  ['a JSON syntax error', () => JSON.parse(NAME)],
  ['an API error', () => Promise.reject(createError('CONFLICT', 'errors.tooManyRequests', { count: NAME }))],
  ['a property of an error', () => Promise.reject(Object.assign(new Error('Failed'), { body: NAME }))],
  ['a cause', () => Promise.reject(new Error('Failed', { cause: new SyntaxError(NAME) }))],
  ['an aggregated error', () => Promise.reject(new AggregateError([new SyntaxError(NAME)]))],
  ['a message that imitates a stack frame', () => Promise.reject(new SyntaxError(`Failed\n    at ${NAME}`))],
  ['a thrown object', () => Promise.reject({ description: NAME })],
])('a value in %s is not logged', async (_description, throwError) => {
  expect(await Promise.resolve().then(throwError).catch(logError)).toHaveProperty('type');
  expect(output).not.toContain(NAME);
});

test.each([
  EMAIL,
  '+91 98765 43210',
  '482913',
  `"${NAME}"`,
  'https://tuition.example/pay/k3J9x',
  '/api/uploads/k3J9x',
  'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl',
])('%s is redacted from a message', (value) => {
  expect(logError(new Error(`Rejected ${value} twice`)).message).toBe('Rejected [redacted] twice');
});

test('an error keeps its stack frames', () => {
  expect(logError(new Error('Failed')).stack[0]).toContain('createLogger.test.ts');
});

test('a sign-in logs nothing', async () => {
  await server.anonymousApi.auth.requestCode({ email: EMAIL });
  await server.anonymousApi.auth.verifyCode({
    email: EMAIL,
    code: findSignInCode(server.mailCatcher, EMAIL),
  });
  expect(output).toBe('');
});

test('a failed upload is logged without its signed URL', async () => {
  const { owner, workspaceId } = await createInstitute(server);
  const spy = vi.spyOn(server.standIns.fileStore, 'writeObject').mockRejectedValue(new Error('Write failed'));
  onTestFinished(() => spy.mockRestore());
  await expect(uploadFile(owner, workspaceId, await createWorksheetPdf())).rejects.toThrow('status 500');
  expect(output).toContain('Write failed');
  expect(output).not.toMatch(/api\/uploads|eyJ/);
});
