import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPhone, parsePhone } from './phone';

test.each([
  ['9000000101', '+919000000101'],
  ['+91-90000 00101', '+919000000101'],
  ['09000000101', '+919000000101'],
  ['919000000101', '+919000000101'],
  ['9190000001', '+919190000001'],
  ['९००००००१०१', '+919000000101'],
  ['\u202A+91 90000 00101\u202C', '+919000000101'],
  ['(020) 2612 3456', '+912026123456'],
  ['+971 50 123 4567', '+971501234567'],
  ['00971501234567', '+971501234567'],
])('parsePhone reads %s as %s', (text, expected) => {
  expect(parsePhone(text)).toBe(expected);
});

test.each(['', '90000', '900000010', '90000001011', '+91900000010', '9.00E+09', 'call me'])(
  'parsePhone rejects "%s"',
  (text) => {
    expect(parsePhone(text)).toBeNull();
  },
);

test('a formatted number parses to itself', () => {
  fc.assert(
    fc.property(fc.integer({ min: 6_000_000_000, max: 9_999_999_999 }), (nationalNumber) => {
      expect(parsePhone(formatPhone(`+91${nationalNumber}`))).toBe(`+91${nationalNumber}`);
    }),
  );
});
