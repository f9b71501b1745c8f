import type { FeeRecord, LedgerEntry, TransferFields, ValidityHistory } from '@tuition/core/fees';
import { defineTenantCollection, type TenantDocument } from '../../db';

/** A part of one payment. Every rupee stays traceable to its payment, so a reversal undoes exactly that one. */
export interface Allocation {
  paymentId: string;
  amountInr: number;
}

export interface StaffChange {
  reason: string;
  by: string | null;
  at: Date;
}

/** One due: a month of one enrolment, or a dated charge. `title` is empty unless it is a charge. */
export interface FeeRecordDocument extends TenantDocument, Omit<FeeRecord, 'id'> {
  studentId: string;
  enrolmentId: string | null;
  batchId: string | null;
  /** The amount before any concession or adjustment. */
  grossInr: number;
  concessionInr: number;
  /** `paidInr` is their sum. */
  allocations: Allocation[];
  adjustments: (StaffChange & { fromInr: number; toInr: number })[];
  /** Null for a monthly fee. */
  createdBy: string | null;
  createdAt: Date;
}

/** What a list or a sheet shows of a record. */
export const LISTED_RECORD_FIELDS = [
  'studentId',
  'batchId',
  'kind',
  'title',
  'instalment',
  'month',
  'dueOn',
  'isPosted',
  'dueInr',
  'paidInr',
  'balanceInr',
] as const;

export const feeRecordCollection = defineTenantCollection<FeeRecordDocument>('feeRecords', {
  indexes: [
    { key: { enrolmentId: 1, month: 1 }, unique: true, partialFilterExpression: { kind: 'monthly' } },
    { key: { studentId: 1 } },
    { key: { kind: 1 }, partialFilterExpression: { kind: 'opening' } },
    { key: { month: 1, balanceInr: -1, _id: -1 } },
    { key: { batchId: 1, month: 1, balanceInr: -1, _id: -1 } },
  ],
});

/** How one enrolment is billed. */
export interface BillingTerms {
  enrolmentId: string;
  isActive: boolean;
  /** The first month that is not yet billed. */
  nextMonth: string;
  ownFeeInr: number | null;
  concessionInr: number;
  lastChange: StaffChange | null;
  validity: ValidityHistory | null;
  /** The enrolment that the student moved here from. Paying its dues extends this one. */
  previousEnrolmentId: string | null;
  /** The expiry date that the student was last reminded of. */
  remindedValidUntil: string | null;
}

/** One per Student, with the Student's `_id`. Every change to the student's ledger writes it. */
export interface FeeAccountDocument extends TenantDocument {
  terms: BillingTerms[];
  /** Money that no due has used yet. */
  credits: Allocation[];
  /** The unpaid part of the posted records. */
  balanceInr: number;
  owingSince: string | null;
  /** The next date on which a monthly fee or a charge falls due. */
  nextPostingOn: string | null;
  /** Incremented by every save, so that two transactions on one ledger always conflict. */
  version: number;
}

export const feeAccountCollection = defineTenantCollection<FeeAccountDocument>('feeAccounts', {
  indexes: [{ key: { owingSince: 1, _id: 1 } }],
  crossWorkspaceIndexes: [{ key: { nextPostingOn: 1, workspaceId: 1 } }],
});

/** A payment, a refund or a reversal. Its amounts are never edited, and their sum is the money held. */
export interface LedgerEntryDocument
  extends TenantDocument, TransferFields, Pick<LedgerEntry, 'kind' | 'receiptNumber'> {
  studentId: string;
  /** The UPI reference, or the gateway's payment id. */
  reference: string | null;
  /** Whose collection it counts in. A reversal takes this and `paidOn` from the entry that it reverses. */
  collectedBy: string | null;
  recordedBy: string | null;
  recordedAt: Date;
  /** On a payment: what its receipt says. */
  receipt?: { lines: { feeRecordId: string; amountInr: number }[]; balanceInr: number };
  /** On a refund: the credit that it paid out. */
  refundedCredits?: Allocation[];
  reversedEntryId?: string;
}

/** What a list or a sheet shows of an entry. */
export const LISTED_ENTRY_FIELDS = [
  'studentId',
  'kind',
  'amountInr',
  'mode',
  'paidOn',
  'note',
  'receiptNumber',
  'reference',
  'recordedBy',
  'recordedAt',
] as const;

export const ledgerEntryCollection = defineTenantCollection<LedgerEntryDocument>('payments', {
  indexes: [
    { key: { studentId: 1 } },
    { key: { paidOn: 1, recordedAt: 1, _id: 1 } },
    { key: { reference: 1 }, partialFilterExpression: { reference: { $gt: '' } } },
    { key: { reversedEntryId: 1 }, unique: true, partialFilterExpression: { kind: 'reversal' } },
  ],
});

/** One month's rollup for a batch, or for the whole workspace when `batchId` is null. */
export interface FeeTotalsDocument extends TenantDocument {
  batchId: string | null;
  month: string;
  /** The sums over the month's posted records. */
  dueInr: number;
  paidInr: number;
  /** The sum of the entries dated in the month. It is 0 for a batch. */
  collectedInr: number;
  /** Kept only for the whole workspace. */
  balanceByDueDate?: Record<string, number>;
}

export const feeTotalsCollection = defineTenantCollection<FeeTotalsDocument>('feeTotals', {
  indexes: [{ key: { batchId: 1, month: 1 }, unique: true }, { key: { month: 1 } }],
});

interface ReceiptCounterDocument extends TenantDocument {
  financialYear: number;
  receiptCount: number;
}

export const receiptCounterCollection = defineTenantCollection<ReceiptCounterDocument>('receiptCounters', {
  indexes: [{ key: { financialYear: 1 }, unique: true }],
});
