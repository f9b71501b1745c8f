import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getAveragePercent, getPercent } from './percent';

test.each([
  [17.5, 20, 87.5],
  [1, 3, 33.3],
  [2, 3, 66.7],
  [-4, 80, -5],
])('%s out of %s is %s per cent', (marks, maxMarks, expected) => {
  expect(getPercent({ marks, maxMarks })).toBe(expected);
});

test('the average weighs each score by its maximum', () => {
  expect(
    getAveragePercent([
      { marks: 0, maxMarks: 10 },
      { marks: 90, maxMarks: 90 },
    ]),
  ).toBe(90);
});

test('no scores have no average', () => {
  expect(getAveragePercent([])).toBeNull();
});

test('the average lies between the lowest and the highest percentage', () => {
  const scoreArbitrary = fc.record({
    marks: fc.integer({ min: -1_000, max: 1_000 }).map((hundredths) => hundredths / 100),
    maxMarks: fc.integer({ min: 10, max: 720 }),
  });
  fc.assert(
    fc.property(fc.array(scoreArbitrary, { minLength: 1 }), (scores) => {
      const percents = scores.map(getPercent);
      expect(getAveragePercent(scores)).toBeGreaterThanOrEqual(Math.min(...percents));
      expect(getAveragePercent(scores)).toBeLessThanOrEqual(Math.max(...percents));
    }),
  );
});
