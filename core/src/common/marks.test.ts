import { expect, test } from 'vitest';
import { marksSchema, sumMarks } from './marks';

test('fifty times 0.16 is exactly 8', () => {
  expect(sumMarks(Array(50).fill(0.16))).toBe(8);
});

test('accepts two decimals', () => {
  expect(marksSchema.parse(' 17.25 ')).toBe(17.25);
});

test.each(['', '-1', '1.234', '1e2', 0.001])('rejects "%s"', (value) => {
  expect(marksSchema.safeParse(value).success).toBe(false);
});
