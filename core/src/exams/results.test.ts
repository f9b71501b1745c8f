import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MARKING_PRESETS } from './marking';
import { getDistribution, getStanding, listWeakChapters } from './results';

const toFrequencies = (totals) => totals.map((marks) => ({ marks, count: 1 }));

test.each([
  [12, 1, 100],
  [8, 2, 75],
  [-1, 4, 25],
])('among 12, 8, 8 and -1, a total of %d has rank %d and percentile %d', (marks, rank, percentile) => {
  expect(getStanding(marks, toFrequencies([12, 8, 8, -1]))).toEqual({ rank, percentile, studentCount: 4 });
});

test.each([
  [-1, -20],
  [0, 0],
  [3.99, 0],
  [4, 20],
  [20, 80],
])('%d of 20 lies in the band from %d percent', (marks, expected) => {
  expect(getDistribution(toFrequencies([marks]), 20).find(({ count }) => count === 1).fromPercent).toBe(
    expected,
  );
});

test('the distribution counts every student once', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -180, max: 720 })), (totals) => {
      expect(sumBy(getDistribution(toFrequencies(totals), 720), ({ count }) => count)).toBe(totals.length);
    }),
  );
});

test('weak chapters have under half of their marks, weakest first', () => {
  const questions = Object.entries({ Optics: 1, Waves: -2, Heat: 2, '': 0 }).map(([chapter, marks]) => ({
    chapter,
    marks,
    status: 'counted',
    marking: MARKING_PRESETS.jeeAdvanced,
  }));
  expect(listWeakChapters(questions).map(({ name }) => name)).toEqual(['Waves', 'Optics']);
});
