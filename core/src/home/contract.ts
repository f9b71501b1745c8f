import * as z from 'zod';
import { studentAnnouncementSchema } from '../announcements';
import { studentBatchSchema } from '../batches';
import { contentSummarySchema, pendingSubmissionSchema, submissionSummarySchema } from '../classwork';
import { defineRoute, WORKSPACE_PATH, workspaceParamsSchema } from '../common';
import { monthlyRevenueSchema } from '../fees';
import { joinableSessionSchema } from '../live';
import { staffClassSchema, timetableClassSchema } from '../timetable';

/** A null section is one that the caller's role may not see. */
const tutorHomeSchema = z.object({
  batchCount: z.number(),
  /** The running batch that the setup checklist adds students to. Null when there is none. */
  firstBatchId: z.string().nullable(),
  activeStudentCount: z.number(),
  todaysClasses: z.array(staffClassSchema),
  joinRequestCount: z.number().nullable(),
  feeDuesInr: z.number().nullable(),
  /** Also null on a plan without analytics. */
  revenueByMonth: z.array(monthlyRevenueSchema).nullable(),
  pendingSubmissions: z
    .object({
      count: z.number(),
      oldest: z.array(pendingSubmissionSchema),
    })
    .nullable(),
});
export type TutorHome = z.infer<typeof tutorHomeSchema>;

/** One Student that is linked to the login. */
const studentProfileSchema = z.object({
  workspaceId: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  batches: z.array(studentBatchSchema),
  liveSessions: z.array(joinableSessionSchema),
  nextClass: timetableClassSchema.nullable(),
  announcements: z.array(studentAnnouncementSchema),
  dueWork: z.array(contentSummarySchema.extend({ submission: submissionSummarySchema.nullable() })),
  feeBalanceInr: z.number(),
});
export type StudentProfile = z.infer<typeof studentProfileSchema>;

export const homeContract = {
  getTutorHome: defineRoute('GET', `${WORKSPACE_PATH}/home`, { access: { staff: 'workspace.view' } })
    .input(workspaceParamsSchema)
    .output(tutorHomeSchema),
  getStudentHome: defineRoute('GET', '/study/home', { access: 'anySession' }).output(
    z.object({ profiles: z.array(studentProfileSchema) }),
  ),
};
