import * as z from 'zod';
import {
  BATCH_PATH,
  batchParamsSchema,
  createIntegerSchema,
  createTextSchema,
  defineRoute,
  emptyResponseSchema,
  idResponseSchema,
  rupeesSchema,
  STUDENT_BATCH_PATH,
  studentBatchParamsSchema,
  WORKSPACE_PATH,
  workspaceParamsSchema,
} from '../common';
import { enrolmentStatusSchema } from '../enrolments';
import { scheduleSchema, slotSchema } from './schedule';

export const batchFieldsSchema = z.object({
  subject: createTextSchema(1, 60),
  grade: createTextSchema(0, 40),
  name: createTextSchema(0, 40).default(''),
  schedule: scheduleSchema,
  feeMonthlyInr: rupeesSchema,
  capacity: createIntegerSchema(1, 5_000),
});
export type BatchFields = z.output<typeof batchFieldsSchema>;

/** What everyone who can see a batch may know of it. */
export const batchSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  subject: z.string(),
  colorIndex: z.number(),
  schedule: z.array(slotSchema),
  utcOffsetMinutes: z.number(),
});
export type BatchSummary = z.infer<typeof batchSummarySchema>;

const staffBatchSchema = batchSummarySchema.extend({
  grade: z.string(),
  name: z.string(),
  capacity: z.number(),
  activeCount: z.number(),
  archived: z.boolean(),
  /** Null for a teacher. */
  admission: z
    .object({
      feeMonthlyInr: z.number(),
      joinCode: z.string(),
      inviteUrl: z.string(),
      pendingCount: z.number(),
    })
    .nullable(),
});
export type StaffBatch = z.infer<typeof staffBatchSchema>;

export const studentBatchSchema = batchSummarySchema.extend({
  workspaceName: z.string(),
  status: enrolmentStatusSchema,
  validUntil: z.string().nullable(),
  isArchived: z.boolean(),
});
export type StudentBatch = z.infer<typeof studentBatchSchema>;

export const batchesContract = {
  list: defineRoute('GET', `${WORKSPACE_PATH}/batches`, { access: { staff: 'workspace.view' } })
    .input(workspaceParamsSchema.extend({ state: z.enum(['running', 'archived']).default('running') }))
    .output(z.array(staffBatchSchema)),
  get: defineRoute('GET', BATCH_PATH, { access: { staff: 'workspace.view' } })
    .input(batchParamsSchema)
    .output(staffBatchSchema),
  create: defineRoute('POST', `${WORKSPACE_PATH}/batches`, {
    access: { staff: 'batches.manage' },
    write: 'serial',
  })
    .input(workspaceParamsSchema.extend(batchFieldsSchema.shape))
    .output(idResponseSchema),
  update: defineRoute('PUT', BATCH_PATH, { access: { staff: 'batches.manage' }, write: 'serial' })
    .input(batchParamsSchema.extend(batchFieldsSchema.shape))
    .output(idResponseSchema),
  setArchived: defineRoute('PUT', `${BATCH_PATH}/archived`, {
    access: { staff: 'batches.manage' },
    write: 'serial',
  })
    .input(batchParamsSchema.extend({ archived: z.boolean() }))
    .output(emptyResponseSchema),
  regenerateCode: defineRoute('POST', `${BATCH_PATH}/join-code`, {
    access: { staff: 'students.manage' },
    write: 'serial',
  })
    .input(batchParamsSchema)
    .output(emptyResponseSchema),
  getForStudent: defineRoute('GET', STUDENT_BATCH_PATH, { access: { student: 'linked' } })
    .input(studentBatchParamsSchema)
    .output(studentBatchSchema),
};
