import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getInboxRank, getStatusAfterReply } from './status';

test.each([
  ['unanswered', 'staff', 'answered'],
  ['unanswered', 'asker', 'unanswered'],
  ['unanswered', 'classmate', 'unanswered'],
  ['answered', 'asker', 'unanswered'],
  ['answered', 'classmate', 'answered'],
  ['resolved', 'asker', 'resolved'],
  ['resolved', 'staff', 'resolved'],
] as const)('a doubt that is %s, after a reply by %s, is %s', (status, authorRole, expected) => {
  expect(getStatusAfterReply(status, authorRole)).toBe(expected);
});

test('the inbox ranks by status before time', () => {
  const instant = fc.date({ min: new Date('1990-01-01'), max: new Date('2100-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(instant, instant, (first, second) => {
      expect(getInboxRank('unanswered', first)).toBeLessThan(getInboxRank('answered', second));
      expect(getInboxRank('answered', first)).toBeLessThan(getInboxRank('resolved', second));
    }),
  );
});
