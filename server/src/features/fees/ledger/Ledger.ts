import { getMonthOfDate } from '@tuition/core/common';
import type { EnrolmentDocument } from '../../../access';
import { createId, type BaseDocument } from '../../../db';
import { createError, createNotFoundError } from '../../../errors';
import type { WorkspaceScope } from '../../../scope';
import type { StudentDocument } from '../../students';
import type { BillingTerms, FeeAccountDocument, FeeRecordDocument } from '../store';

export type LedgerStudent = Pick<
  StudentDocument,
  '_id' | 'name' | 'rollNumber' | 'phone' | 'guardianPhone' | 'isApplicant'
>;

export interface LedgerEnrolment extends EnrolmentDocument {
  batchTitle: string;
  batchFeeInr: number;
  isBatchArchived: boolean;
  /** The same object as in `account.terms`. */
  terms: BillingTerms;
}

/** One student's fees in memory. Operations mutate it, and `saveLedgers` writes the difference. */
export interface Ledger {
  student: LedgerStudent;
  account: FeeAccountDocument;
  enrolments: LedgerEnrolment[];
  /** Every record with a balance, and any other that the loader was asked for. */
  records: FeeRecordDocument[];
  /** `records` as they were loaded. They share their arrays, so replace a record's array and never mutate it. */
  storedRecordsById: Map<string, FeeRecordDocument>;
}

export function buildAccount(scope: WorkspaceScope, studentId: string): FeeAccountDocument {
  return {
    _id: studentId,
    workspaceId: scope.workspace._id,
    terms: [],
    credits: [],
    balanceInr: 0,
    owingSince: null,
    nextPostingOn: null,
    version: 0,
  };
}

export function buildTerms(scope: WorkspaceScope, enrolmentId: string): BillingTerms {
  return {
    enrolmentId,
    isActive: false,
    nextMonth: getMonthOfDate(scope.today),
    ownFeeInr: null,
    concessionInr: 0,
    lastChange: null,
    validity: null,
    previousEnrolmentId: null,
    remindedValidUntil: null,
  };
}

export function buildRecord(
  scope: WorkspaceScope,
  fields: Pick<FeeRecordDocument, 'kind' | 'studentId' | 'dueOn' | 'dueInr'> & Partial<FeeRecordDocument>,
): FeeRecordDocument {
  return {
    _id: createId(),
    workspaceId: scope.workspace._id,
    enrolmentId: null,
    batchId: null,
    title: '',
    instalment: null,
    month: getMonthOfDate(fields.dueOn),
    isPosted: fields.dueOn <= scope.today,
    grossInr: fields.dueInr,
    concessionInr: 0,
    paidInr: 0,
    balanceInr: fields.dueInr,
    allocations: [],
    adjustments: [],
    createdBy: scope.userId,
    createdAt: scope.now,
    ...fields,
  };
}

/** Throws a 404 error when none of `documents` has that `id`. */
export function getById<Stored extends BaseDocument>(documents: Stored[], id: string): Stored {
  const document = documents.find((candidate) => candidate._id === id);
  if (!document) throw createNotFoundError();
  return document;
}

/** An applicant's record may yet be merged into another Student's, so it must hold no money. */
export function requireAdmittedStudent({ student }: Ledger): void {
  if (student.isApplicant) throw createError('CONFLICT', 'fees.notAdmitted');
}

export function getGrossFeeInr({ terms, batchFeeInr }: LedgerEnrolment): number {
  return terms.ownFeeInr ?? batchFeeInr;
}

export function getNetFeeInr(enrolment: LedgerEnrolment): number {
  return Math.max(0, getGrossFeeInr(enrolment) - enrolment.terms.concessionInr);
}
