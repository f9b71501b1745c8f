import * as z from 'zod';
import { toValidationMessage } from './errors';

const MAX_AMOUNT_INR = 1_00_00_000;

const RUPEE_TEXT_PATTERN = /^(-?)\s*(?:₹|rs\.?|inr)?\s*(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(\.\d+)?\s*(?:\/-)?$/i;

/** Parses `1500`, `1,500`, `₹1500`, `Rs. 1,500` and `1500/-`. Returns NaN for any other text. */
export function parseRupees(text: string): number {
  const match = RUPEE_TEXT_PATTERN.exec(text.trim());
  if (!match) return Number.NaN;
  const [, sign = '', digits = '', fraction = ''] = match;
  return Number(sign + digits.replaceAll(',', '') + fraction);
}

/** Formats an integer with Indian digit grouping: 1,50,000. */
export function formatInteger(value: number): string {
  return String(value).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

export function formatRupees(amountInr: number): string {
  return `${amountInr < 0 ? '-' : ''}₹${formatInteger(Math.abs(amountInr))}`;
}

/** Whole rupees from 0 to one crore, given as a number or as typed text. */
export const rupeesSchema = z
  .union([z.number(), z.string()])
  .transform((value) => (typeof value === 'string' ? parseRupees(value) : value))
  .pipe(
    z
      .number(toValidationMessage('validation.amount'))
      .min(0, toValidationMessage('validation.amountNegative'))
      .max(MAX_AMOUNT_INR, toValidationMessage('validation.amountTooLarge'))
      .int(toValidationMessage('validation.amountFractional')),
  );

export const positiveRupeesSchema = rupeesSchema.refine(
  (amountInr) => amountInr !== 0,
  toValidationMessage('validation.amountZero'),
);
