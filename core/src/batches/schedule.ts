import * as z from 'zod';
import { formatTimeOfDay, parseTimeOfDay, timeOfDaySchema, toValidationMessage } from '../common';

const MINUTES_PER_DAY = 1440;

export const slotSchema = z.object({
  day: z.int().min(0).max(6),
  start: timeOfDaySchema,
  end: timeOfDaySchema,
});

/** One weekly class, in the workspace's time zone. Day 0 is Sunday. */
export type Slot = z.infer<typeof slotSchema>;

/** A class that starts as another ends does not overlap it. */
export function haveOverlappingTimes(first: Omit<Slot, 'day'>, second: Omit<Slot, 'day'>): boolean {
  return first.start < second.end && second.start < first.end;
}

export function areSlotsOverlapping(first: Slot, second: Slot): boolean {
  return first.day === second.day && haveOverlappingTimes(first, second);
}

function hasOverlappingSlots(slots: Slot[]): boolean {
  return slots.some((slot, index) =>
    slots.slice(index + 1).some((other) => areSlotsOverlapping(slot, other)),
  );
}

export const scheduleSchema = z
  .array(slotSchema)
  .max(28, { abort: true })
  .refine(
    (slots) => slots.every((slot) => slot.start < slot.end),
    toValidationMessage('batches.endBeforeStart'),
  )
  .refine((slots) => !hasOverlappingSlots(slots), toValidationMessage('batches.overlappingSlots'));

/** Converts a slot to a time zone that is `offsetMinutes` ahead of the slot's own. */
export function shiftSlot(slot: Slot, offsetMinutes: number): Slot {
  const startMinute = parseTimeOfDay(slot.start) + offsetMinutes;
  return {
    day: (slot.day + Math.floor(startMinute / MINUTES_PER_DAY) + 7) % 7,
    start: formatTimeOfDay(startMinute),
    end: formatTimeOfDay(parseTimeOfDay(slot.end) + offsetMinutes),
  };
}

/** The days that share one start and end time. */
export interface Timing {
  days: number[];
  start: string;
  end: string;
}

export function groupSlotsByTime(slots: Slot[]): Timing[] {
  const timings: Timing[] = [];
  for (const { day, start, end } of slots) {
    const timing = timings.find((candidate) => candidate.start === start && candidate.end === end);
    if (timing) timing.days.push(day);
    else timings.push({ days: [day], start, end });
  }
  return timings;
}
