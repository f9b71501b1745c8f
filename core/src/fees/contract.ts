import * as z from 'zod';
import {
  BATCH_PATH,
  batchParamsSchema,
  createPageSchema,
  createTextSchema,
  dateSchema,
  defineRoute,
  idResponseSchema,
  idSchema,
  pageRequestShape,
  positiveRupeesSchema,
  WORKSPACE_PATH,
  workspaceParamsSchema,
} from '../common';

export const paymentModeSchema = z.enum(['cash', 'online']);

export const paymentFieldsSchema = z.object({
  amountInr: positiveRupeesSchema,
  mode: paymentModeSchema,
  paidOn: dateSchema,
  note: createTextSchema(0, 200).default(''),
});
export type PaymentFields = z.output<typeof paymentFieldsSchema>;

const feeRecordSchema = z.object({
  id: z.string(),
  studentName: z.string(),
  month: z.string(),
  dueInr: z.number(),
  paidInr: z.number(),
  balanceInr: z.number(),
});
export type FeeRecord = z.infer<typeof feeRecordSchema>;

export const feesContract = {
  listRecords: defineRoute('GET', `${BATCH_PATH}/fee-records`, { access: { staff: 'fees.manage' } })
    .input(batchParamsSchema.extend(pageRequestShape))
    .output(createPageSchema(feeRecordSchema)),
  recordPayment: defineRoute('POST', `${WORKSPACE_PATH}/payments`, {
    access: { staff: 'fees.manage' },
    write: 'serial',
  })
    .input(workspaceParamsSchema.extend({ ...paymentFieldsSchema.shape, feeRecordId: idSchema }))
    .output(idResponseSchema),
};
