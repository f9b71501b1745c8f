import * as z from 'zod';
import { instantSchema } from '../common';
import { paymentModeSchema } from './fields';
import { feeRecordSchema } from './records';

const ledgerEntrySchema = z.object({
  id: z.string(),
  kind: z.enum(['payment', 'refund', 'reversal']),
  /** Negative for a refund. A reversal has the opposite sign of the entry that it reverses. */
  amountInr: z.number(),
  mode: paymentModeSchema,
  paidOn: z.string(),
  /** Null for a refund. A reversal repeats the number of the receipt that it cancels. */
  receiptNumber: z.string().nullable(),
  isReversed: z.boolean(),
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export const staffLedgerEntrySchema = ledgerEntrySchema.extend({
  note: z.string(),
  reference: z.string().nullable(),
  /** Null for a payment that a gateway verified. */
  recordedByName: z.string().nullable(),
  recordedAt: instantSchema,
});
export type StaffLedgerEntry = z.infer<typeof staffLedgerEntrySchema>;

const changeSchema = z.object({ reason: z.string(), byName: z.string().nullable(), at: instantSchema });

const staffFeeRecordSchema = feeRecordSchema.extend({
  createdByName: z.string().nullable(),
  createdAt: instantSchema,
  adjustments: z.array(changeSchema.extend({ fromInr: z.number(), toInr: z.number() })),
});
export type StaffFeeRecord = z.infer<typeof staffFeeRecordSchema>;

const enrolmentTermsSchema = z.object({
  enrolmentId: z.string(),
  batchTitle: z.string(),
  batchFeeInr: z.number(),
  ownFeeInr: z.number().nullable(),
  concessionInr: z.number(),
  netFeeInr: z.number(),
  validUntil: z.string().nullable(),
  lastChange: changeSchema.nullable(),
});
export type EnrolmentTerms = z.infer<typeof enrolmentTermsSchema>;

/** What a student sees. Both lists are newest first. */
export const statementSchema = z.object({
  balanceInr: z.number(),
  creditInr: z.number(),
  owingSince: z.string().nullable(),
  /** What extends, by a month, each validity that has ended or is about to end. */
  renewalInr: z.number(),
  records: z.array(feeRecordSchema),
  entries: z.array(ledgerEntrySchema),
});
export type Statement = z.infer<typeof statementSchema>;

export const staffStatementSchema = statementSchema.extend({
  studentName: z.string(),
  /** The guardian's phone, or else the student's. */
  phone: z.string().nullable(),
  terms: z.array(enrolmentTermsSchema),
  records: z.array(staffFeeRecordSchema),
  entries: z.array(staffLedgerEntrySchema),
});
export type StaffStatement = z.infer<typeof staffStatementSchema>;
