import * as z from 'zod';
import {
  createPageSchema,
  dateSchema,
  defineRoute,
  emptyResponseSchema,
  idSchema,
  pageRequestShape,
  WORKSPACE_PATH,
  workspaceParamsSchema,
} from '../common';
import { enrolmentStatusSchema } from './status';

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
    .output(createPageSchema(enrolmentSchema)),
  approve: defineRoute('POST', `${ENROLMENT_PATH}/approve`, seatChangeMeta)
    .input(enrolmentParamsSchema)
    .output(emptyResponseSchema),
  approveAll: defineRoute('POST', `${ENROLMENTS_PATH}/approve-all`, { ...seatChangeMeta, timeoutMs: 30_000 })
    .input(workspaceParamsSchema.extend({ batchId: idSchema.optional() }))
    .output(z.object({ approvedCount: z.number(), remainingCount: z.number() })),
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
