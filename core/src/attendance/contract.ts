import * as z from 'zod';
import {
  BATCH_PATH,
  batchParamsSchema,
  defineDownloadRoute,
  defineRoute,
  emptyResponseSchema,
  idSchema,
  instantSchema,
  monthSchema,
  spreadsheetFormatSchema,
  STUDENT_PATH,
  studentParamsSchema,
  toValidationMessage,
  WORKSPACE_PATH,
  workspaceParamsSchema,
} from '../common';
import { CLASS_PATH, classParamsSchema, timetableClassSchema } from '../timetable';

const rosterSchema = timetableClassSchema.extend({
  /** Where `isPresent` comes from. `incomplete` is a saved roster that has since gained a student. */
  source: z.enum(['default', 'live', 'incomplete', 'saved']),
  /** 0 until attendance is saved. */
  version: z.number(),
  students: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      isPresent: z.boolean(),
      /** Given to staff who manage students. */
      guardianPhone: z.string().nullish(),
    }),
  ),
});
export type Roster = z.infer<typeof rosterSchema>;

const studentIdsSchema = z.array(idSchema).max(5_000);
const attendanceInputSchema = classParamsSchema
  .extend({
    presentIds: studentIdsSchema,
    absentIds: studentIdsSchema,
    /** The `version` of the roster that the member saw. */
    version: z.int().min(0).default(0),
  })
  .refine(
    ({ presentIds, absentIds }) => {
      const studentIds = [...presentIds, ...absentIds];
      return studentIds.length > 0 && new Set(studentIds).size === studentIds.length;
    },
    { path: ['presentIds'], error: toValidationMessage('attendance.errors.markEachOnce') },
  );

const totalsShape = { presentCount: z.number(), absentCount: z.number() };
const heldClassShape = { classKey: z.string(), startsAt: instantSchema };

const registerSchema = z.object({
  batchTitle: z.string(),
  classes: z.array(z.object({ ...heldClassShape, ...totalsShape })),
  students: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      /** One per entry of `classes`: true for present, and null when the student was not on that roster. */
      marks: z.array(z.boolean().nullable()),
      ...totalsShape,
    }),
  ),
});
export type Register = z.infer<typeof registerSchema>;

const batchAttendanceSchema = z.object({
  batchId: z.string(),
  batchTitle: z.string(),
  classes: z.array(z.object({ ...heldClassShape, isPresent: z.boolean() })),
  ...totalsShape,
});

const registerParamsSchema = batchParamsSchema.extend({ month: monthSchema });
const ATTENDANCE_PATH = `${CLASS_PATH}/attendance`;
const staffMeta = { access: { staff: 'attendance.manage' } } as const;

export const attendanceContract = {
  getRoster: defineRoute('GET', ATTENDANCE_PATH, staffMeta).input(classParamsSchema).output(rosterSchema),
  /** The app keeps these on the device, so that attendance can be taken without a connection. */
  listTodaysRosters: defineRoute('GET', `${WORKSPACE_PATH}/attendance/today`, staffMeta)
    .input(workspaceParamsSchema)
    .output(z.array(rosterSchema)),
  save: defineRoute('PUT', ATTENDANCE_PATH, staffMeta)
    .input(attendanceInputSchema)
    .output(emptyResponseSchema),
  delete: defineRoute('DELETE', ATTENDANCE_PATH, staffMeta)
    .input(classParamsSchema)
    .output(emptyResponseSchema),
  getRegister: defineRoute('GET', `${BATCH_PATH}/register`, staffMeta)
    .input(registerParamsSchema)
    .output(registerSchema),
  exportRegister: defineDownloadRoute(`${BATCH_PATH}/register/export`, staffMeta).input(
    registerParamsSchema.extend({ format: spreadsheetFormatSchema }),
  ),
  getForStudent: defineRoute('GET', `${STUDENT_PATH}/attendance`, {
    access: { staff: 'attendance.manage', student: 'linked' },
  })
    .input(studentParamsSchema.extend({ month: monthSchema }))
    .output(z.array(batchAttendanceSchema)),
};
