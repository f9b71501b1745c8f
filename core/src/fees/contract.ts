import * as z from 'zod';
import {
  BATCH_PATH,
  batchParamsSchema,
  createPageSchema,
  createTextSchema,
  dateSchema,
  defineDownloadRoute,
  defineRoute,
  emptyResponseSchema,
  idResponseSchema,
  idSchema,
  monthSchema,
  pageRequestShape,
  STUDENT_PATH,
  studentParamsSchema,
  WORKSPACE_PATH,
  workspaceParamsSchema,
} from '../common';
import {
  adjustmentFieldsSchema,
  chargeFieldsSchema,
  feeExportFieldsSchema,
  paymentFieldsSchema,
  reversalFieldsSchema,
  termsFieldsSchema,
  transferFieldsSchema,
} from './fields';
import { ageBucketSchema, feeRecordSchema } from './records';
import { staffLedgerEntrySchema, staffStatementSchema, statementSchema } from './statement';

const payerSchema = z.object({
  studentId: z.string(),
  studentName: z.string(),
  /** The guardian's phone, or else the student's. */
  phone: z.string().nullable(),
});
export type Payer = z.infer<typeof payerSchema>;

const studentDuesSchema = payerSchema.extend({
  id: z.string(),
  balanceInr: z.number(),
  owingSince: z.string(),
});
export type StudentDues = z.infer<typeof studentDuesSchema>;

const studentFeeRecordSchema = feeRecordSchema.extend(payerSchema.shape);
export type StudentFeeRecord = z.infer<typeof studentFeeRecordSchema>;

const totalsByModeShape = { cashInr: z.number(), onlineInr: z.number() };
const dayCollectionSchema = createPageSchema(
  staffLedgerEntrySchema.extend({ studentId: z.string(), studentName: z.string() }),
).extend({
  ...totalsByModeShape,
  /** `userId` and `name` are null for payments that a gateway verified. */
  byStaff: z.array(
    z.object({ userId: z.string().nullable(), name: z.string().nullable(), ...totalsByModeShape }),
  ),
});
export type DayCollection = z.infer<typeof dayCollectionSchema>;

/** `collectedInr` is the money received in the month, less refunds, whichever month it paid for. */
export const monthlyRevenueSchema = z.object({
  month: z.string(),
  dueInr: z.number(),
  collectedInr: z.number(),
});
export type MonthlyRevenue = z.infer<typeof monthlyRevenueSchema>;

const billedTotalsShape = { dueInr: z.number(), paidInr: z.number() };
const revenueSchema = z.object({
  byMonth: z.array(monthlyRevenueSchema),
  /** For the requested month. `batchId` is null for the charges that belong to no batch. */
  byBatch: z.array(
    z.object({ batchId: z.string().nullable(), batchTitle: z.string(), ...billedTotalsShape }),
  ),
  duesByAge: z.array(z.object({ bucket: ageBucketSchema, balanceInr: z.number() })),
});
export type Revenue = z.infer<typeof revenueSchema>;

const recordedPaymentSchema = idResponseSchema.extend({
  receiptNumber: z.string(),
  /** `isActive` is false when the batch or the plan had no room for an expired student. */
  extensions: z.array(z.object({ enrolmentId: z.string(), validUntil: z.string(), isActive: z.boolean() })),
});
export type RecordedPayment = z.infer<typeof recordedPaymentSchema>;

const FEES_PATH = `${WORKSPACE_PATH}/fees`;
const ACCOUNT_PATH = `${FEES_PATH}/students/{studentId}`;
const readMeta = { access: { staff: 'fees.manage' } } as const;
const writeMeta = { ...readMeta, write: 'serial' } as const;
const searchRequestShape = { search: createTextSchema(0, 80).default(''), ...pageRequestShape };

export const feesContract = {
  listDues: defineRoute('GET', `${FEES_PATH}/dues`, readMeta)
    .input(workspaceParamsSchema.extend(searchRequestShape))
    .output(createPageSchema(studentDuesSchema).extend({ totalInr: z.number() })),
  listRecords: defineRoute('GET', `${FEES_PATH}/records`, readMeta)
    .input(
      workspaceParamsSchema.extend({
        month: monthSchema.optional(),
        batchId: idSchema.optional(),
        ...searchRequestShape,
      }),
    )
    .output(createPageSchema(studentFeeRecordSchema).extend(billedTotalsShape)),
  getDayCollection: defineRoute('GET', `${FEES_PATH}/collection`, readMeta)
    .input(workspaceParamsSchema.extend({ date: dateSchema, ...pageRequestShape }))
    .output(dayCollectionSchema),
  getRevenue: defineRoute('GET', `${FEES_PATH}/revenue`, readMeta)
    .input(workspaceParamsSchema.extend({ month: monthSchema.optional() }))
    .output(revenueSchema),
  exportSheet: defineDownloadRoute(`${FEES_PATH}/export`, { ...readMeta, timeoutMs: 60_000 }).input(
    workspaceParamsSchema.extend(feeExportFieldsSchema.shape),
  ),

  getStatement: defineRoute('GET', ACCOUNT_PATH, readMeta)
    .input(studentParamsSchema)
    .output(staffStatementSchema),
  getOwnStatement: defineRoute('GET', `${STUDENT_PATH}/fees`, { access: { student: 'linked' } })
    .input(studentParamsSchema)
    .output(statementSchema),
  downloadReceipt: defineDownloadRoute(`${ACCOUNT_PATH}/payments/{paymentId}/receipt`, {
    access: { staff: 'fees.manage', student: 'linked' },
  }).input(studentParamsSchema.extend({ paymentId: idSchema })),

  recordPayment: defineRoute('POST', `${ACCOUNT_PATH}/payments`, writeMeta)
    .input(studentParamsSchema.extend(paymentFieldsSchema.shape))
    .output(recordedPaymentSchema),
  recordRefund: defineRoute('POST', `${ACCOUNT_PATH}/refunds`, writeMeta)
    .input(studentParamsSchema.extend(transferFieldsSchema.shape))
    .output(idResponseSchema),
  reverseEntry: defineRoute('POST', `${ACCOUNT_PATH}/entries/{entryId}/reversal`, writeMeta)
    .input(studentParamsSchema.extend({ entryId: idSchema, ...reversalFieldsSchema.shape }))
    .output(idResponseSchema),
  addCharge: defineRoute('POST', `${ACCOUNT_PATH}/charges`, writeMeta)
    .input(studentParamsSchema.extend(chargeFieldsSchema.shape))
    .output(emptyResponseSchema),
  addBatchCharge: defineRoute('POST', `${BATCH_PATH}/charges`, { ...writeMeta, timeoutMs: 30_000 })
    .input(batchParamsSchema.extend(chargeFieldsSchema.shape))
    .output(z.object({ studentCount: z.number() })),
  adjustRecord: defineRoute('PUT', `${ACCOUNT_PATH}/records/{feeRecordId}/amount`, writeMeta)
    .input(studentParamsSchema.extend({ feeRecordId: idSchema, ...adjustmentFieldsSchema.shape }))
    .output(emptyResponseSchema),
  setTerms: defineRoute('PUT', `${ACCOUNT_PATH}/terms/{enrolmentId}`, writeMeta)
    .input(studentParamsSchema.extend({ enrolmentId: idSchema, ...termsFieldsSchema.shape }))
    .output(emptyResponseSchema),
};
