import * as z from 'zod';
import {
  BATCH_PATH,
  batchParamsSchema,
  createPageSchema,
  createTextSchema,
  defineRoute,
  emptyResponseSchema,
  idResponseSchema,
  idSchema,
  instantSchema,
  pageRequestShape,
  STUDENT_BATCH_PATH,
  studentBatchParamsSchema,
  toValidationMessage,
  WORKSPACE_PATH,
  workspaceParamsSchema,
} from '../common';

const MAX_MEETING_STUDENTS = 50;
const MAX_MEETING_STAFF = 25;

export const LIVE_END_REASONS = ['endedByHost', 'hostAbsent', 'mediaFailure'] as const;
const endReasonSchema = z.enum(LIVE_END_REASONS);
export type LiveEndReason = z.infer<typeof endReasonSchema>;

const sessionSummarySchema = z.object({
  id: z.string(),
  /** Null for a meeting. */
  batchId: z.string().nullable(),
  title: z.string(),
  state: z.enum(['live', 'ended']),
  startedAt: instantSchema,
  durationSeconds: z.number(),
});

const staffSessionSchema = sessionSummarySchema.extend({ guestCount: z.number() });
export type StaffLiveSession = z.infer<typeof staffSessionSchema>;

/** A running class or meeting that a student may join. */
export const joinableSessionSchema = sessionSummarySchema.pick({ id: true, batchId: true, title: true });
export type JoinableSession = z.infer<typeof joinableSessionSchema>;

/** `isEnabled` is false when the server has no media server in its settings. */
const staffSessionPageSchema = createPageSchema(staffSessionSchema).extend({ isEnabled: z.boolean() });
const personSchema = z.object({ id: z.string(), name: z.string() });

export const meetingFieldsSchema = z
  .object({
    title: createTextSchema(1, 80),
    studentIds: z.array(idSchema).max(MAX_MEETING_STUDENTS),
    staffUserIds: z.array(idSchema).max(MAX_MEETING_STAFF),
  })
  .refine(({ studentIds, staffUserIds }) => studentIds.length + staffUserIds.length > 0, {
    path: ['studentIds'],
    error: toValidationMessage('live.meetings.noInvitees'),
  });
export type MeetingFields = z.infer<typeof meetingFieldsSchema>;

const sessionParamsSchema = workspaceParamsSchema.extend({ liveSessionId: idSchema });
export type LiveSessionParams = z.infer<typeof sessionParamsSchema>;

const SESSION_PATH = `${WORKSPACE_PATH}/live-sessions/{liveSessionId}`;
const hostMeta = { access: { staff: 'live.host' } } as const;

export const liveContract = {
  listClasses: defineRoute('GET', `${BATCH_PATH}/live-sessions`, hostMeta)
    .input(batchParamsSchema.extend(pageRequestShape))
    .output(staffSessionPageSchema),
  /** Answers with the running session when the batch already has one. */
  startClass: defineRoute('POST', `${BATCH_PATH}/live-sessions`, hostMeta)
    .input(batchParamsSchema)
    .output(idResponseSchema),
  listMeetings: defineRoute('GET', `${WORKSPACE_PATH}/meetings`, { access: { staff: 'workspace.view' } })
    .input(workspaceParamsSchema.extend(pageRequestShape))
    .output(staffSessionPageSchema),
  listInvitees: defineRoute('GET', `${WORKSPACE_PATH}/meeting-invitees`, hostMeta)
    .input(workspaceParamsSchema.extend({ search: createTextSchema(0, 80).default('') }))
    .output(
      z.object({
        staff: z.array(personSchema),
        students: z.array(personSchema.extend({ batchTitle: z.string() })),
        hasMoreStudents: z.boolean(),
      }),
    ),
  startMeeting: defineRoute('POST', `${WORKSPACE_PATH}/meetings`, hostMeta)
    .input(meetingFieldsSchema.safeExtend(workspaceParamsSchema.shape))
    .output(idResponseSchema),
  getAttendance: defineRoute('GET', `${SESSION_PATH}/attendance`, { access: { staff: 'workspace.view' } })
    .input(sessionParamsSchema)
    .output(
      sessionSummarySchema.extend({
        endReason: endReasonSchema.nullable(),
        items: z.array(
          personSchema.extend({ isHost: z.boolean(), joinedAt: instantSchema, attendedSeconds: z.number() }),
        ),
      }),
    ),
  end: defineRoute('POST', `${SESSION_PATH}/end`, hostMeta)
    .input(sessionParamsSchema)
    .output(emptyResponseSchema),
  /** Issues the role token that opens the room's socket: for the Student `studentId`, or else as staff. */
  createToken: defineRoute('POST', `${SESSION_PATH}/tokens`, {
    access: { staff: 'workspace.view', student: 'linked' },
    write: 'idempotent',
  })
    .input(sessionParamsSchema.extend({ studentId: idSchema.optional() }))
    .output(z.object({ token: z.string() })),
  listForStudent: defineRoute('GET', `${STUDENT_BATCH_PATH}/live-sessions`, {
    access: { student: 'enrolled' },
  })
    .input(studentBatchParamsSchema.extend(pageRequestShape))
    .output(createPageSchema(sessionSummarySchema.extend({ attendedSeconds: z.number().nullable() }))),
  /** The batch's running class, and the running meetings that the student is invited to. */
  listJoinable: defineRoute('GET', `${STUDENT_BATCH_PATH}/joinable-sessions`, {
    access: { student: 'linked' },
  })
    .input(studentBatchParamsSchema)
    .output(z.array(joinableSessionSchema)),
};
