import type { PaymentFields } from '@tuition/core/fees';
import { defineTenantCollection, type TenantDocument } from '../../db';

/** One month's due of one enrolment. `paidInr` and `balanceInr` follow from the payment rows. */
export interface FeeRecordDocument extends TenantDocument {
  enrolmentId: string;
  studentId: string;
  batchId: string;
  month: string;
  dueInr: number;
  paidInr: number;
  balanceInr: number;
}

export const feeRecordCollection = defineTenantCollection<FeeRecordDocument>('feeRecords', {
  indexes: [
    { key: { enrolmentId: 1, month: 1 }, unique: true },
    { key: { batchId: 1, month: -1, _id: -1 } },
    { key: { balanceInr: 1 }, partialFilterExpression: { balanceInr: { $gt: 0 } } },
  ],
});

/** A payment row is never edited. */
export interface PaymentDocument extends TenantDocument, PaymentFields {
  studentId: string;
  feeRecordId: string;
  recordedBy: string;
  recordedAt: Date;
}

export const paymentCollection = defineTenantCollection<PaymentDocument>('payments', {
  indexes: [{ key: { studentId: 1 } }],
});
