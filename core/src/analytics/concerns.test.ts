import { expect, test } from 'vitest';
import { findConcerns } from './concerns';

const NO_FIGURES = { presentCount: 0, absentCount: 0, missedCount: 0, averagePercent: null };
const NO_CONCERNS = { attendancePercent: null, missedCount: null, averagePercent: null };

test.each([
  [{}, {}],
  [{ absentCount: 3 }, {}],
  [{ absentCount: 4 }, { attendancePercent: 0 }],
  [{ presentCount: 3, absentCount: 1 }, {}],
  [{ presentCount: 7, absentCount: 3 }, { attendancePercent: 70 }],
  [{ missedCount: 1 }, {}],
  [{ missedCount: 2 }, { missedCount: 2 }],
  [{ averagePercent: 40 }, {}],
  [{ averagePercent: 39.6 }, { averagePercent: 39 }],
  [{ averagePercent: 0 }, { averagePercent: 0 }],
])('the figures %j raise the concerns %j', (figures, concerns) => {
  expect(findConcerns({ ...NO_FIGURES, ...figures })).toEqual({ ...NO_CONCERNS, ...concerns });
});
