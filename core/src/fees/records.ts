import * as z from 'zod';
import { DAY_MS } from '../common';
import type { Translate } from '../i18n';

export const feeRecordSchema = z.object({
  id: z.string(),
  kind: z.enum(['monthly', 'charge', 'opening']),
  /** The batch's title for a monthly fee, and the staff's own words for a charge. */
  title: z.string(),
  instalment: z.object({ number: z.number(), count: z.number() }).nullable(),
  month: z.string(),
  dueOn: z.string(),
  /** False until `dueOn`. Only a posted record is owed. */
  isPosted: z.boolean(),
  dueInr: z.number(),
  paidInr: z.number(),
  balanceInr: z.number(),
});
export type FeeRecord = z.infer<typeof feeRecordSchema>;

export type FeeStatus = 'upcoming' | 'due' | 'partial' | 'paid' | 'waived';

export function getFeeStatus(record: Pick<FeeRecord, 'dueInr' | 'paidInr' | 'isPosted'>): FeeStatus {
  if (record.dueInr === 0) return 'waived';
  if (record.paidInr >= record.dueInr) return 'paid';
  if (record.paidInr > 0) return 'partial';
  return record.isPosted ? 'due' : 'upcoming';
}

export type FeePurpose = Pick<FeeRecord, 'kind' | 'title' | 'instalment' | 'month'>;

/** Says what a record is for, such as "Class 10 Maths, January 2027" or "JEE course (2 of 3)". */
export function describeFeeRecord(
  { kind, title, instalment, month }: FeePurpose,
  translate: Translate,
): string {
  if (kind === 'opening') return translate('fees.openingBalance');
  if (kind === 'monthly') return translate('fees.monthlyFeeFor', { batch: title, month });
  if (!instalment) return title;
  return translate('fees.instalmentOf', { title, number: instalment.number, total: instalment.count });
}

export const ageBucketSchema = z.enum(['upTo30', 'upTo60', 'upTo90', 'over90']);
type AgeBucket = z.infer<typeof ageBucketSchema>;

export function getAgeBucket(dueOn: string, today: string): AgeBucket {
  const ageDays = (Date.parse(today) - Date.parse(dueOn)) / DAY_MS;
  if (ageDays <= 30) return 'upTo30';
  if (ageDays <= 60) return 'upTo60';
  return ageDays <= 90 ? 'upTo90' : 'over90';
}
