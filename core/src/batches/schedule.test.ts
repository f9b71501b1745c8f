import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scheduleSchema, shiftSlot } from './schedule';

const sundayEvening = { day: 0, start: '18:00', end: '19:00' };

test('an 18:00 class in India is at 16:30 in Dubai', () => {
  expect(shiftSlot(sundayEvening, 240 - 330)).toEqual({ day: 0, start: '16:30', end: '17:30' });
});

test('shifting a slot and shifting it back restores it', () => {
  fc.assert(
    fc.property(fc.nat(6), fc.integer({ min: -1400, max: 1400 }), (day, offsetMinutes) => {
      const slot = { ...sundayEvening, day };
      expect(shiftSlot(shiftSlot(slot, offsetMinutes), -offsetMinutes)).toEqual(slot);
    }),
  );
});

test('rejects overlapping slots', () => {
  const result = scheduleSchema.safeParse([sundayEvening, { day: 0, start: '18:30', end: '20:00' }]);
  expect(result.error?.issues[0].message).toBe('batches.overlappingSlots');
});

test('rejects a slot that ends before it starts', () => {
  const result = scheduleSchema.safeParse([{ day: 1, start: '18:00', end: '06:00' }]);
  expect(result.error?.issues[0].message).toBe('batches.endBeforeStart');
});
