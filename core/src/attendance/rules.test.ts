import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countAttendance, getAttendancePercentage, hasAttendedLiveClass } from './rules';

test.each([
  [0, 0, null],
  [3, 0, 100],
  [0, 3, 0],
  [2, 1, 67],
  [999, 1, 99],
  [1, 999, 1],
])('%i present and %i absent is %s per cent', (presentCount, absentCount, expected) => {
  expect(getAttendancePercentage({ presentCount, absentCount })).toBe(expected);
});

test('classes before joining do not change the totals', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean()), (marks) => {
      expect(countAttendance([null, null, ...marks])).toEqual(countAttendance(marks));
    }),
  );
});

test.each([
  [300, 3600, true],
  [299, 3600, false],
  [150, 600, true],
  [149, 600, false],
])('%i s of a %i s live class counts as present: %s', (attendedSeconds, roomSeconds, expected) => {
  expect(hasAttendedLiveClass(attendedSeconds, roomSeconds)).toBe(expected);
});
