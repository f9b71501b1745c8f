import * as z from 'zod';
import {
  createPageSchema,
  createTextSchema,
  defineDownloadRoute,
  defineRoute,
  emptyResponseSchema,
  instantSchema,
  monthSchema,
  pageRequestShape,
  personNameSchema,
  studentParamsSchema,
  WORKSPACE_PATH,
  workspaceParamsSchema,
} from '../common';

export const consentStatusSchema = z.enum(['missing', 'withdrawn', 'given']);
export type ConsentStatus = z.infer<typeof consentStatusSchema>;

const consentSchema = z.object({ isGiven: z.boolean(), guardianName: z.string(), at: instantSchema });
export type Consent = z.infer<typeof consentSchema>;

/** The form on the parents' page. */
export const consentFormSchema = z.object({
  guardianName: personNameSchema,
  decision: z.enum(['give', 'withdraw']),
});
export type ConsentForm = z.infer<typeof consentFormSchema>;

/** `id` is the Student's id. */
const guardianSchema = z.object({
  id: z.string(),
  studentName: z.string(),
  guardianName: z.string().nullable(),
  guardianPhone: z.string().nullable(),
  consent: consentSchema.nullable(),
});
export type Guardian = z.infer<typeof guardianSchema>;

const GUARDIANS_PATH = `${WORKSPACE_PATH}/parents`;
const GUARDIAN_PATH = `${GUARDIANS_PATH}/{studentId}`;
const reportParamsSchema = studentParamsSchema.extend({ month: monthSchema });
// The link shows fees, so a teacher must not obtain it.
const staffMeta = { access: { staff: 'students.manage' } } as const;

export const parentsContract = {
  /** Lists the guardians of active students. */
  list: defineRoute('GET', GUARDIANS_PATH, staffMeta)
    .input(
      workspaceParamsSchema.extend({
        consent: consentStatusSchema.optional(),
        search: createTextSchema(0, 80).default(''),
        ...pageRequestShape,
      }),
    )
    .output(createPageSchema(guardianSchema)),
  get: defineRoute('GET', GUARDIAN_PATH, staffMeta)
    .input(studentParamsSchema)
    .output(guardianSchema.extend({ url: z.string().nullable(), consentHistory: z.array(consentSchema) })),
  /** Returns the student's current link, and creates it when there is none. */
  createLink: defineRoute('PUT', `${GUARDIAN_PATH}/link`, { ...staffMeta, write: 'idempotent' })
    .input(studentParamsSchema)
    .output(z.object({ url: z.string() })),
  revokeLink: defineRoute('DELETE', `${GUARDIAN_PATH}/link`, staffMeta)
    .input(studentParamsSchema)
    .output(emptyResponseSchema),
  getReportSummary: defineRoute('GET', `${GUARDIAN_PATH}/report`, staffMeta)
    .input(reportParamsSchema)
    .output(z.object({ attendancePercent: z.number().nullable(), marksPercent: z.number().nullable() })),
  downloadReportCard: defineDownloadRoute(`${GUARDIAN_PATH}/report-card`, staffMeta).input(
    reportParamsSchema,
  ),
};
