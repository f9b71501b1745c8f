import fc from 'fast-check';
import { expect, test } from 'vitest';
import { areMarksInRange, getNextTitle, getReminderTime, orderByPositions, sortByUrgency } from './rules';

const HOUR_MS = 3_600_000;

test.each([
  { allowedHours: 72, expectedHour: 48 },
  { allowedHours: 48, expectedHour: 24 },
  { allowedHours: 14, expectedHour: 11 },
  { allowedHours: 6, expectedHour: 3 },
  { allowedHours: 5, expectedHour: null },
  { allowedHours: -24, expectedHour: null },
])(
  'work with $allowedHours hours allowed is reminded at hour $expectedHour',
  ({ allowedHours, expectedHour }) => {
    expect(getReminderTime(new Date(0), new Date(allowedHours * HOUR_MS))).toEqual(
      expectedHour && new Date(expectedHour * HOUR_MS),
    );
  },
);

test.each([
  ['DPP 1', 'DPP 2'],
  ['DPP 09', 'DPP 10'],
  ['Set 007', 'Set 008'],
  ['Class 10, day 9 (algebra)', 'Class 10, day 10 (algebra)'],
  ['Kinematics', 'Kinematics 2'],
])('the title after "%s" is "%s"', (title, expected) => {
  expect(getNextTitle(title)).toBe(expected);
});

test.each([
  [0, 20, true],
  [20, 20, true],
  [20.01, 20, false],
  [-1, 20, false],
  [null, 20, false],
  [null, null, true],
  [5, null, false],
])('marks %s out of %s are in range: %s', (marks, maxMarks, expected) => {
  expect(areMarksInRange(marks, maxMarks)).toBe(expected);
});

test('positions restore the page order from any permutation', () => {
  const pages = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h', 'i', 'j', 'k', 'l'];
  fc.assert(
    fc.property(fc.shuffledSubarray(pages, { minLength: pages.length }), (shuffled) => {
      const positions = shuffled.map((page) => pages.indexOf(page));
      expect(orderByPositions(shuffled, positions)).toEqual(pages);
    }),
  );
});

test('work that is due tomorrow is more urgent than work that is long overdue or undated', () => {
  const [yesterday, tomorrow, lastWeek] = ['2037-01-09T18:00Z', '2037-01-11T18:00Z', '2037-01-02T18:00Z'];
  const items = [null, lastWeek, tomorrow, yesterday].map((dueAt) => ({ dueAt }));
  const sortedItems = sortByUrgency(items, new Date('2037-01-10T12:00Z'));
  expect(sortedItems.map(({ dueAt }) => dueAt)).toEqual([yesterday, tomorrow, lastWeek, null]);
});
