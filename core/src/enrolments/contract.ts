import * as z from 'zod';
import {
  BATCH_PATH,
  batchParamsSchema,
  createOptionalSchema,
  createPageSchema,
  createTextSchema,
  dateSchema,
  defineRoute,
  emptyResponseSchema,
  idResponseSchema,
  idSchema,
  pageRequestShape,
  rupeesSchema,
  studentBatchParamsSchema,
  WORKSPACE_PATH,
  workspaceParamsSchema,
} from '../common';
import { enrolmentStatusSchema } from './status';
import { studentFieldsSchema } from './studentFields';

export const enrolmentSchema = z.object({
  id: z.string(),
  batchId: z.string(),
  batchTitle: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  status: enrolmentStatusSchema,
  validUntil: z.string().nullable(),
});
export type Enrolment = z.infer<typeof enrolmentSchema>;

export const expiryFieldsSchema = z.object({ validUntil: dateSchema.nullable() });

export const newStudentFieldsSchema = studentFieldsSchema.extend({ batchId: createOptionalSchema(idSchema) });

/** What differs between a batch and the copy that it is promoted to. */
export const nextBatchFieldsSchema = z.object({
  grade: createTextSchema(0, 40),
  feeMonthlyInr: rupeesSchema,
});

const listedEnrolmentSchema = enrolmentSchema.extend({
  /** For a pending request, the roll entries that may be the same person. */
  matchingStudentIds: z.array(z.string()),
});
export type ListedEnrolment = z.infer<typeof listedEnrolmentSchema>;

const ENROLMENTS_PATH = `${WORKSPACE_PATH}/enrolments`;
const ENROLMENT_PATH = `${ENROLMENTS_PATH}/{enrolmentId}`;
const enrolmentParamsSchema = workspaceParamsSchema.extend({ enrolmentId: idSchema });
const seatChangeMeta = { access: { staff: 'students.manage' }, write: 'serial' } as const;

export const enrolmentsContract = {
  list: defineRoute('GET', ENROLMENTS_PATH, { access: { staff: 'students.view' } })
    .input(
      workspaceParamsSchema.extend({
        status: enrolmentStatusSchema,
        batchId: idSchema.optional(),
        ...pageRequestShape,
      }),
    )
    .output(createPageSchema(listedEnrolmentSchema)),
  approve: defineRoute('POST', `${ENROLMENT_PATH}/approve`, seatChangeMeta)
    .input(enrolmentParamsSchema.extend({ matchingStudentId: idSchema.optional() }))
    .output(emptyResponseSchema),
  approveAll: defineRoute('POST', `${ENROLMENTS_PATH}/approve-all`, { ...seatChangeMeta, timeoutMs: 30_000 })
    .input(workspaceParamsSchema.extend({ batchId: idSchema.optional() }))
    .output(z.object({ approvedCount: z.number(), remainingCount: z.number(), matchedCount: z.number() })),
  addStudent: defineRoute('POST', `${WORKSPACE_PATH}/students`, seatChangeMeta)
    .input(workspaceParamsSchema.extend(newStudentFieldsSchema.shape))
    .output(idResponseSchema),
  enrol: defineRoute('POST', ENROLMENTS_PATH, seatChangeMeta)
    .input(studentBatchParamsSchema)
    .output(emptyResponseSchema),
  move: defineRoute('POST', `${ENROLMENT_PATH}/move`, seatChangeMeta)
    .input(enrolmentParamsSchema.extend({ targetBatchId: idSchema }))
    .output(emptyResponseSchema),
  promote: defineRoute('POST', `${BATCH_PATH}/promote`, { ...seatChangeMeta, timeoutMs: 55_000 })
    .input(
      batchParamsSchema.extend({
        target: z.union([z.object({ batchId: idSchema }), nextBatchFieldsSchema]),
        excludedEnrolmentIds: z.array(idSchema).max(5_000).default([]),
      }),
    )
    .output(z.object({ batchId: z.string(), movedCount: z.number() })),
  reject: defineRoute('POST', `${ENROLMENT_PATH}/reject`, seatChangeMeta)
    .input(enrolmentParamsSchema)
    .output(emptyResponseSchema),
  remove: defineRoute('POST', `${ENROLMENT_PATH}/remove`, seatChangeMeta)
    .input(enrolmentParamsSchema)
    .output(emptyResponseSchema),
  setExpiry: defineRoute('PUT', `${ENROLMENT_PATH}/expiry`, seatChangeMeta)
    .input(enrolmentParamsSchema.extend(expiryFieldsSchema.shape))
    .output(emptyResponseSchema),
};
