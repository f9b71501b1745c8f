import * as z from 'zod';
import { toValidationMessage } from './errors';

const INDIA_PREFIX = '+91';
const INDIAN_NUMBER_PATTERN = /^(?:\+91|0091|091|91)?0?([1-9]\d{9})$/;
const FOREIGN_NUMBER_PATTERN = /^(?:\+|00)(?!91)([1-9]\d{7,14})$/;

/** Replaces the digits of Indian scripts with ASCII digits. In each of these Unicode blocks, zero is at 0x6. */
export function toAsciiDigits(text: string): string {
  return text.replace(/[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g, (digit) => String((digit.charCodeAt(0) % 16) - 6));
}

/** Returns the E.164 form of `text`, or null. A number without a country code is Indian. */
export function parsePhone(text: string): string | null {
  const compactText = toAsciiDigits(text).replace(/[\s().\u200E\u2010-\u2015\u202A-\u202E-]/g, '');
  const nationalNumber = INDIAN_NUMBER_PATTERN.exec(compactText)?.[1];
  if (nationalNumber) return INDIA_PREFIX + nationalNumber;
  const foreignNumber = FOREIGN_NUMBER_PATTERN.exec(compactText)?.[1];
  return foreignNumber ? `+${foreignNumber}` : null;
}

/** Formats an E.164 number for display: `90000 00101` in India, and unchanged elsewhere. */
export function formatPhone(phone: string): string {
  return phone.startsWith(INDIA_PREFIX) ? `${phone.slice(3, 8)} ${phone.slice(8)}` : phone;
}

/** A typed phone number, parsed to E.164. */
export const phoneSchema = z
  .string()
  .max(40)
  .transform(parsePhone)
  .pipe(z.string(toValidationMessage('students.invalidPhone')));
