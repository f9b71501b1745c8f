import * as z from 'zod';
import { toValidationMessage } from './errors';

export const idSchema = z.string().regex(/^[0-9a-f]{24}$/);
export const idResponseSchema = z.object({ id: idSchema });
export const emptyResponseSchema = z.void();

function isSupportedYear(value: string): boolean {
  return value >= '1990' && value < '2100';
}

/** A calendar date, `YYYY-MM-DD`, in the workspace's time zone. */
export const dateSchema = z.iso
  .date(toValidationMessage('validation.date'))
  .refine(isSupportedYear, toValidationMessage('validation.date'));
export const monthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
  .refine(isSupportedYear, toValidationMessage('validation.date'));
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** An instant in a request: an ISO 8601 string. */
export const instantInputSchema = z.iso
  .datetime({ offset: true, error: toValidationMessage('validation.date') })
  .refine(isSupportedYear, toValidationMessage('validation.date'));

/** An instant in a response: the handler returns a Date and the client receives an ISO 8601 string. */
export const instantSchema = z.codec(z.date(), z.string(), {
  decode: (date) => date.toISOString(),
  encode: (text) => new Date(text),
});

export function createTextSchema(minLength: number, maxLength: number) {
  return z.string().trim().min(minLength).max(maxLength);
}

export const personNameSchema = createTextSchema(1, 80);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email(toValidationMessage('validation.email')));

/** An integer given as a number or as typed text, so that a form and the API share one schema. */
export function createIntegerSchema(minimum: number, maximum: number) {
  return z
    .union([z.number(), z.string().trim()])
    .refine((value) => /^-?\d+$/.test(String(value)), toValidationMessage('validation.wholeNumber'))
    .transform(Number)
    .pipe(z.number().min(minimum).max(maximum));
}

/** Parses an omitted value, null and blank text as null, and anything else with `schema`. */
export function createOptionalSchema<Schema extends z.ZodType>(schema: Schema) {
  return z
    .preprocess(
      (value: z.input<Schema> | null) => (typeof value === 'string' && value.trim() === '' ? null : value),
      schema.nullable(),
    )
    .optional()
    .transform((value) => value ?? null);
}
