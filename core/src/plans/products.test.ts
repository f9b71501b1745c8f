import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { buildAccountToken, parseAccountToken } from './products';

const workspaceIds = fc.stringMatching(/^[0-9a-f]{24}$/);

test('an account token is a valid UUID', () => {
  fc.assert(
    fc.property(workspaceIds, (id) => {
      expect(z.uuid().safeParse(buildAccountToken(id)).success).toBe(true);
    }),
  );
});

test('an account token gives back its workspace id, also in the upper case that iOS uses', () => {
  fc.assert(
    fc.property(workspaceIds, (id) => {
      expect(parseAccountToken(buildAccountToken(id).toUpperCase())).toBe(id);
    }),
  );
});

test.each([null, '', 'abc', '7e3fb20b-4cdb-47cc-936d-99d65f608138'])('%j names no workspace', (token) => {
  expect(parseAccountToken(token)).toBeNull();
});
