import { sortBy } from 'es-toolkit';
import { MINUTE_MS } from '../common';
import type { ContentSummary } from './contentContract';

const HOUR_MS = 60 * MINUTE_MS;
/** In order of preference. */
const REMINDER_LEAD_TIMES_MS = [24 * HOUR_MS, 3 * HOUR_MS];

/** Returns when to remind students of work that opens at `opensAt`: never in the first half of the time allowed. */
export function getReminderTime(opensAt: Date, dueAt: Date): Date | null {
  const allowedMs = dueAt.getTime() - opensAt.getTime();
  const leadTimeMs = REMINDER_LEAD_TIMES_MS.find((candidateMs) => candidateMs * 2 <= allowedMs);
  return leadTimeMs === undefined ? null : new Date(dueAt.getTime() - leadTimeMs);
}

/** Increments the last number in `title`, keeping leading zeros: "DPP 09" becomes "DPP 10". */
export function getNextTitle(title: string): string {
  const match = /^(.*?)(\d{1,6})(\D*)$/s.exec(title);
  if (!match) return `${title} 2`;
  const [, prefix = '', digits = '', suffix = ''] = match;
  return prefix + String(Number(digits) + 1).padStart(digits.length, '0') + suffix;
}

/** Work without a maximum takes no marks. Other work takes 0 to the maximum. */
export function areMarksInRange(marks: number | null, maxMarks: number | null): boolean {
  return maxMarks === null ? marks === null : marks !== null && marks >= 0 && marks <= maxMarks;
}

/** Sorts `items` by the entry of `positions` at the same index. An item without one uses its index. */
export function orderByPositions<Item>(items: Item[], positions: number[]): Item[] {
  const positioned = items.map((item, index) => ({ item, position: positions[index] ?? index }));
  return sortBy(positioned, ['position']).map(({ item }) => item);
}

/** A timed test cannot be started after its due date. All other work is accepted late. */
export function isClosedTest(
  { type, answerMode, dueAt }: Pick<ContentSummary, 'type' | 'answerMode'> & { dueAt: Date | string | null },
  now: Date,
): boolean {
  return type === 'test' && answerMode === 'questions' && dueAt !== null && new Date(dueAt) <= now;
}

/** Sorts by the distance of the due date from `now`, before or after. Work without a due date comes last. */
export function sortByUrgency<Item extends { dueAt: string | null }>(items: Item[], now: Date): Item[] {
  return sortBy(items, [
    ({ dueAt }) => (dueAt === null ? Infinity : Math.abs(Date.parse(dueAt) - now.getTime())),
  ]);
}
