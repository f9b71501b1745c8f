import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDaysToDate, getDateInZone, getInstantInZone } from './time';

test('the date in India changes at 18:30 UTC', () => {
  expect(getDateInZone(new Date('2027-01-31T18:29:59Z'), 'Asia/Kolkata')).toBe('2027-01-31');
  expect(getDateInZone(new Date('2027-01-31T18:30:00Z'), 'Asia/Kolkata')).toBe('2027-02-01');
});

test('the instant of a wall-clock time falls on the same date in that zone', () => {
  const timeZones = fc.constantFrom('Asia/Kolkata', 'Asia/Dubai', 'America/New_York', 'Australia/Sydney');
  fc.assert(
    fc.property(
      fc.nat(730),
      fc.constantFrom('00:00', '12:30', '23:59'),
      timeZones,
      (days, time, timeZone) => {
        const date = addDaysToDate('2027-01-01', days);
        expect(getDateInZone(getInstantInZone(date, time, timeZone), timeZone)).toBe(date);
      },
    ),
  );
});
