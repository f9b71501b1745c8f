import { expect, test } from 'vitest';
import { formatReceiptNumber, getFinancialYear } from './receipts';
import { getAgeBucket, getFeeStatus } from './records';

test.each([
  [1500, 0, true, 'due'],
  [1500, 1000, true, 'partial'],
  [1500, 1500, true, 'paid'],
  [0, 0, true, 'waived'],
  [1500, 0, false, 'upcoming'],
])('due %i, paid %i, posted %s is %s', (dueInr, paidInr, isPosted, expected) => {
  expect(getFeeStatus({ dueInr, paidInr, isPosted })).toBe(expected);
});

test.each([
  ['2037-01-31', 'upTo30'],
  ['2037-02-01', 'upTo60'],
  ['2037-03-03', 'upTo90'],
  ['2037-04-01', 'upTo90'],
  ['2037-04-02', 'over90'],
])('on %s a due of 1 January is in the bucket %s', (today, expected) => {
  expect(getAgeBucket('2037-01-01', today)).toBe(expected);
});

test.each([
  ['2027-03-31', '2026-27/0042'],
  ['2027-04-01', '2027-28/0042'],
])('receipt 42 dated %s is numbered %s', (date, expected) => {
  expect(formatReceiptNumber(getFinancialYear(date), 42)).toBe(expected);
});
