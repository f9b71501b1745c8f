import * as z from 'zod';
import { toValidationMessage } from './errors';

const MAX_MARKS = 10_000;

/** Adds marks in integer hundredths, so that the total has no floating-point error. */
export function sumMarks(marksList: readonly number[]): number {
  return marksList.reduce((total, marks) => total + Math.round(marks * 100), 0) / 100;
}

/** Non-negative marks with at most two decimals, given as a number or as typed text. */
export const marksSchema = z
  .union([z.number(), z.string().trim()])
  .refine((value) => /^(\d+|\d*\.\d{1,2})$/.test(String(value)), toValidationMessage('validation.marks'))
  .transform(Number)
  .pipe(z.number().max(MAX_MARKS));
