import { addDaysToDate, dateSchema } from '@tuition/core/common';
import type { DateOrder } from '@tuition/core/imports';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');
const SPREADSHEET_EPOCH = '1899-12-30';
const TIME_OF_DAY_PATTERN = /[t\s,]+\d{1,2}:\d\d.*$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;

function splitDate(text: string): string[] {
  const dateText = text
    .slice(0, 60)
    .toLowerCase()
    .replace(TIME_OF_DAY_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '');
  return dateText.replace(/(?<=\d)(st|nd|rd|th)\b/, '').match(/\d+|[^\d\s,./'-]+/g) ?? [];
}

/** A month-first spreadsheet leaves a dotted date as it was typed, which is day first. */
function hasAmbiguousOrder(text: string): boolean {
  return !/^\d\d?\.\d\d?\./.test(text) && /^\d\d? \d\d? \d+$/.test(splitDate(text).join(' '));
}

/** Returns month first only when a date requires it and none rules it out, and null when no date depends on it. */
export function inferDateOrder(texts: string[]): DateOrder | null {
  const dates = texts.filter(hasAmbiguousOrder).map(splitDate);
  if (dates.length === 0) return null;
  const hasDayAt = (index: number) => dates.some((parts) => Number(parts[index]) > 12);
  return hasDayAt(1) && !hasDayAt(0) ? 'monthFirst' : 'dayFirst';
}

function buildDate(year: string, month: string, day: string): string {
  const century = Number(year) < 90 ? '20' : '19';
  const monthNumber =
    month.length < 3 ? month : String(MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1);
  return `${year.length === 2 ? century + year : year}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function arrangeDate(text: string, order: DateOrder): string | null {
  if (/^\d{5}(\.\d+)?$/.test(text)) return addDaysToDate(SPREADSHEET_EPOCH, Number.parseInt(text));
  if (/^\d{8}$/.test(text)) return buildDate(text.slice(0, 4), text.slice(4, 6), text.slice(6));
  const parts = splitDate(text);
  if (parts.length !== 3) return null;
  const [first = '', second = '', third = ''] = parts;
  if (/^\d{4}$/.test(first)) return buildDate(first, second, third);
  const isMonthFirst = /^\D/.test(first) || (order === 'monthFirst' && hasAmbiguousOrder(text));
  return isMonthFirst ? buildDate(third, first, second) : buildDate(third, second, first);
}

/** Parses a date as people type it or a spreadsheet saves it. Returns `YYYY-MM-DD`, or null for no such date. */
export function parseDate(text: string, order: DateOrder): string | null {
  return dateSchema.safeParse(arrangeDate(text, order)).data ?? null;
}
