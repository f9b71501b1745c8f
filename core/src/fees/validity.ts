import { addDaysToDate, addMonthsToMonth, getMonthOfDate } from '../common';

const MAX_EXTENSION_MONTH_COUNT = 1_200;
const LAST_SUPPORTED_DATE = '2099-12-31';

/** The part of one payment that counts toward one enrolment's validity. */
interface ValidityPayment {
  paymentId: string;
  amountInr: number;
  /** The part of `amountInr` that was refunded or reversed. */
  withdrawnInr: number;
  /** The price of one month when it was paid. It is above 0. */
  feeInr: number;
  recordedOn: string;
}

/** An expiry date that staff set, and the payments since. The current expiry date follows from them. */
export interface ValidityHistory {
  baseDate: string;
  payments: ValidityPayment[];
}

function getLastDateOfMonth(month: string): string {
  return addDaysToDate(`${addMonthsToMonth(month, 1)}-01`, -1);
}

/** Returns the day of `month` on which a period ends. A `baseDate` at a month's end stays at months' ends. */
function getPeriodEnd(baseDate: string, month: string): string {
  const lastDate = getLastDateOfMonth(month);
  const sameDay = `${month}-${baseDate.slice(8)}`;
  return baseDate === getLastDateOfMonth(getMonthOfDate(baseDate)) || sameDay > lastDate ? lastDate : sameDay;
}

function addPeriods(baseDate: string, validUntil: string, monthCount: number, today: string): string {
  let firstMonth = addMonthsToMonth(getMonthOfDate(validUntil), 1);
  if (validUntil < today) {
    // Periods that have wholly lapsed are skipped.
    const currentMonth = getMonthOfDate(today);
    firstMonth = addMonthsToMonth(currentMonth, getPeriodEnd(baseDate, currentMonth) < today ? 1 : 0);
  }
  const lastMonth = addMonthsToMonth(firstMonth, Math.min(monthCount, MAX_EXTENSION_MONTH_COUNT) - 1);
  const periodEnd = getPeriodEnd(baseDate, lastMonth);
  return periodEnd < LAST_SUPPORTED_DATE ? periodEnd : LAST_SUPPORTED_DATE;
}

/** Extends `baseDate` by a month for each full fee. `remainderInr` is what is paid toward the next month. */
export function computeValidity({ baseDate, payments }: ValidityHistory) {
  let validUntil = baseDate;
  let remainderInr = 0;
  for (const { amountInr, withdrawnInr, feeInr, recordedOn } of payments) {
    if (amountInr === withdrawnInr) continue;
    remainderInr += amountInr - withdrawnInr;
    const monthCount = Math.floor(remainderInr / feeInr);
    remainderInr %= feeInr;
    if (monthCount > 0) validUntil = addPeriods(baseDate, validUntil, monthCount, recordedOn);
  }
  return { validUntil, remainderInr };
}

/** Returns a history that yields `validUntil`. When staff have set a new date, only the part payments carry over. */
export function rebaseValidity(history: ValidityHistory | null, validUntil: string): ValidityHistory {
  if (!history) return { baseDate: validUntil, payments: [] };
  const computed = computeValidity(history);
  if (computed.validUntil === validUntil) return history;

  const payments: ValidityPayment[] = [];
  let { remainderInr } = computed;
  for (const payment of [...history.payments].reverse()) {
    const amountInr = Math.min(remainderInr, payment.amountInr - payment.withdrawnInr);
    // The newest payment's fee exceeds the whole remainder, so the carried parts cannot add a month.
    const feeInr = payments[0]?.feeInr ?? payment.feeInr;
    if (amountInr > 0) payments.unshift({ ...payment, amountInr, feeInr, withdrawnInr: 0 });
    remainderInr -= amountInr;
  }
  return { baseDate: validUntil, payments };
}
