import * as z from 'zod';
import { defineRoute, idSchema, WORKSPACE_PATH, workspaceParamsSchema } from '../common';

/** A rate is null when there is nothing to count, and when the caller's role may not see it. */
const ratesSchema = z.object({
  submissionPercent: z.number().nullable(),
  attendancePercent: z.number().nullable(),
});

const strugglingStudentSchema = z.object({
  studentId: z.string(),
  studentName: z.string(),
  batchTitles: z.array(z.string()),
  attendancePercent: z.number().nullable(),
  missedCount: z.number().nullable(),
  averagePercent: z.number().nullable(),
});

const progressSchema = ratesSchema.extend({
  batches: z.array(ratesSchema.extend({ id: z.string(), title: z.string() })),
  strugglingCount: z.number(),
  /** The first 50, those with the most concerns first. */
  strugglingStudents: z.array(strugglingStudentSchema),
});
export type Progress = z.infer<typeof progressSchema>;

export const analyticsContract = {
  /** The active students at the end of each of the last 12 months, oldest first. */
  listStudentCounts: defineRoute('GET', `${WORKSPACE_PATH}/analytics/student-counts`, {
    access: { staff: 'students.manage' },
  })
    .input(workspaceParamsSchema)
    .output(z.array(z.object({ month: z.string(), studentCount: z.number() }))),
  /** Covers the last 30 days of one batch, or of every batch that the caller reaches. */
  getProgress: defineRoute('GET', `${WORKSPACE_PATH}/analytics/progress`, {
    access: { staff: 'students.view' },
  })
    .input(workspaceParamsSchema.extend({ batchId: idSchema.optional() }))
    .output(progressSchema),
};
