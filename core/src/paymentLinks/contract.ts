import * as z from 'zod';
import {
  createOptionalSchema,
  createTextSchema,
  defineRoute,
  emptyResponseSchema,
  idSchema,
  instantSchema,
  studentParamsSchema,
  toValidationMessage,
  WORKSPACE_PATH,
  workspaceParamsSchema,
} from '../common';

export const paymentMethodSchema = z.enum(['upi', 'razorpay', 'none']);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

const upiIdSchema = z
  .string()
  .trim()
  .regex(/^[\w.-]{2,64}@[a-z][a-z0-9]{1,31}$/i, toValidationMessage('paymentLinks.settings.invalidUpiId'));
const razorpayKeyIdSchema = z
  .string()
  .trim()
  .regex(/^rzp_(test|live)_\w{6,40}$/, toValidationMessage('paymentLinks.settings.invalidKeyId'));

/** Only the fields of the chosen method are read. A blank secret keeps the stored one. */
export const paymentSettingsFieldsSchema = z.object({
  method: paymentMethodSchema,
  upiId: createOptionalSchema(upiIdSchema),
  keyId: createOptionalSchema(razorpayKeyIdSchema),
  keySecret: createOptionalSchema(createTextSchema(8, 200)),
  webhookSecret: createOptionalSchema(createTextSchema(8, 200)),
});
export type PaymentSettingsFields = z.output<typeof paymentSettingsFieldsSchema>;

const paymentSettingsSchema = z.object({
  method: paymentMethodSchema,
  upiId: z.string().nullable(),
  keyId: z.string().nullable(),
  webhookUrl: z.string(),
});
export type PaymentSettings = z.infer<typeof paymentSettingsSchema>;

/** A payer's word that they paid by UPI. It is not money until staff confirm it. */
const paymentReportSchema = z.object({
  id: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  amountInr: z.number(),
  reference: z.string(),
  reportedAt: instantSchema,
});
export type PaymentReport = z.infer<typeof paymentReportSchema>;

const SETTINGS_PATH = `${WORKSPACE_PATH}/payment-settings`;
const LINKS_PATH = `${WORKSPACE_PATH}/payment-links`;
const REPORTS_PATH = `${WORKSPACE_PATH}/payment-reports`;
const payerAccess = { staff: 'fees.manage', student: 'linked' } as const;
const reportMeta = { access: { staff: 'fees.manage' }, write: 'serial' } as const;
const reportParamsSchema = workspaceParamsSchema.extend({ reportId: idSchema });

export const paymentLinksContract = {
  getSettings: defineRoute('GET', SETTINGS_PATH, { access: { staff: 'workspace.manage' } })
    .input(workspaceParamsSchema)
    .output(paymentSettingsSchema),
  saveSettings: defineRoute('PUT', SETTINGS_PATH, { access: { staff: 'workspace.manage' } })
    .input(workspaceParamsSchema.extend(paymentSettingsFieldsSchema.shape))
    .output(emptyResponseSchema),
  getAvailability: defineRoute('GET', `${LINKS_PATH}/availability`, { access: payerAccess })
    .input(workspaceParamsSchema)
    .output(z.object({ isAvailable: z.boolean() })),
  /** A student has one link, so a repeated request returns the same address. */
  create: defineRoute('POST', LINKS_PATH, { access: payerAccess, write: 'idempotent' })
    .input(studentParamsSchema)
    .output(z.object({ url: z.string(), amountInr: z.number() })),
  /** Answers with the oldest pending reports. */
  listReports: defineRoute('GET', REPORTS_PATH, { access: { staff: 'fees.manage' } })
    .input(workspaceParamsSchema.extend({ studentId: idSchema.optional() }))
    .output(z.array(paymentReportSchema)),
  confirmReport: defineRoute('POST', `${REPORTS_PATH}/{reportId}/confirm`, reportMeta)
    .input(reportParamsSchema)
    .output(emptyResponseSchema),
  rejectReport: defineRoute('POST', `${REPORTS_PATH}/{reportId}/reject`, reportMeta)
    .input(reportParamsSchema)
    .output(emptyResponseSchema),
};
