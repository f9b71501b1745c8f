import * as z from 'zod';
import {
  createOptionalSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  positiveRupeesSchema,
  rupeesSchema,
  spreadsheetFormatSchema,
} from '../common';

export const MAX_INSTALMENT_COUNT = 24;

const noteSchema = createTextSchema(0, 200).default('');

export const paymentModeSchema = z.enum(['cash', 'online']);
export type PaymentMode = z.infer<typeof paymentModeSchema>;

export const transferFieldsSchema = z.object({
  amountInr: positiveRupeesSchema,
  mode: paymentModeSchema,
  paidOn: dateSchema,
  note: noteSchema,
});
/** What a payment and a refund have in common. */
export type TransferFields = z.output<typeof transferFieldsSchema>;

export const paymentFieldsSchema = transferFieldsSchema.extend({
  /** The due to fill first. Null fills the oldest. */
  feeRecordId: createOptionalSchema(idSchema),
  extendsValidity: z.boolean().default(true),
});
export type PaymentFields = z.output<typeof paymentFieldsSchema>;

export const reversalFieldsSchema = z.object({ reason: createTextSchema(1, 200) });

export const chargeFieldsSchema = z.object({
  title: createTextSchema(1, 60),
  instalments: z
    .array(z.object({ amountInr: positiveRupeesSchema, dueOn: dateSchema }))
    .min(1)
    .max(MAX_INSTALMENT_COUNT),
});
export type ChargeFields = z.output<typeof chargeFieldsSchema>;

/** A `dueInr` of 0 waives the due. */
export const adjustmentFieldsSchema = z.object({ dueInr: rupeesSchema, reason: noteSchema });
export type AdjustmentFields = z.output<typeof adjustmentFieldsSchema>;

export const termsFieldsSchema = z.object({
  /** Replaces the batch's fee from next month. */
  ownFeeInr: createOptionalSchema(rupeesSchema),
  concessionInr: rupeesSchema,
  reason: noteSchema,
});
export type TermsFields = z.output<typeof termsFieldsSchema>;

export const feeExportFieldsSchema = z.object({
  sheet: z.enum(['payments', 'dues']),
  format: spreadsheetFormatSchema,
  fromDate: dateSchema,
  toDate: dateSchema,
});
