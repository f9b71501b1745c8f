import { addDaysToDate, addMonthsToMonth, DAY_MS, getWeekday } from '../common';

/** Both dates are included. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

export function buildDateRange(firstDate: string, dayCount: number): DateRange {
  return { firstDate, lastDate: addDaysToDate(firstDate, dayCount - 1) };
}

/** Returns the week, Monday to Sunday, that contains `date`. */
export function getWeekRange(date: string): DateRange {
  return buildDateRange(addDaysToDate(date, -((getWeekday(date) + 6) % 7)), 7);
}

export function getMonthRange(month: string): DateRange {
  return { firstDate: `${month}-01`, lastDate: addDaysToDate(`${addMonthsToMonth(month, 1)}-01`, -1) };
}

export function countDays({ firstDate, lastDate }: DateRange): number {
  return (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS + 1;
}

export function listDates(range: DateRange): string[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDaysToDate(range.firstDate, index));
}

export function isDateInRange(date: string, { firstDate, lastDate }: DateRange): boolean {
  return firstDate <= date && date <= lastDate;
}
