import * as z from 'zod';
import { slotSchema } from '../batches';
import {
  BATCH_PATH,
  batchParamsSchema,
  createOptionalSchema,
  createTextSchema,
  dateSchema,
  defineRoute,
  emptyResponseSchema,
  idResponseSchema,
  idSchema,
  instantSchema,
  STUDENT_PATH,
  studentParamsSchema,
  timeOfDaySchema,
  toValidationMessage,
  WORKSPACE_PATH,
  workspaceParamsSchema,
} from '../common';
import { countDays } from './dateRanges';

const MAX_HOLIDAY_DAYS = 92;

/** The class's first date, then its weekly start time or, for an extra class, an id. */
const classKeySchema = z
  .string()
  .regex(/^\d{4}-\d\d-\d\d_(\d{4}|[0-9a-f]{24})$/)
  .refine((classKey) => dateSchema.safeParse(classKey.split('_')[0]).success);

export const CLASS_PATH = `${BATCH_PATH}/classes/{classKey}`;
export const classParamsSchema = batchParamsSchema.extend({ classKey: classKeySchema });
export type ClassParams = z.infer<typeof classParamsSchema>;

export const timetableClassSchema = z.object({
  batchId: z.string(),
  classKey: z.string(),
  batchTitle: z.string(),
  subject: z.string(),
  colorIndex: z.number(),
  /** In the workspace's time zone. */
  time: z.object({ date: z.string(), start: z.string(), end: z.string() }),
  startsAt: instantSchema,
  endsAt: instantSchema,
  status: z.enum(['weekly', 'extra', 'moved', 'cancelled']),
  /** The weekly start of a class that was moved. */
  movedFrom: instantSchema.nullable(),
  note: z.string(),
});
export type TimetableClass = z.infer<typeof timetableClassSchema>;

export const staffClassSchema = timetableClassSchema.extend({
  studentCount: z.number(),
  attendance: z.object({ presentCount: z.number(), absentCount: z.number() }).nullable(),
});
export type StaffClass = z.infer<typeof staffClassSchema>;

const weekClassSchema = staffClassSchema.extend({ clashingBatchTitle: z.string().nullable() });
export type WeekClass = z.infer<typeof weekClassSchema>;

const holidaySummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  firstDate: z.string(),
  lastDate: z.string(),
  /** Null for every batch. */
  batchTitle: z.string().nullable(),
});
export type HolidaySummary = z.infer<typeof holidaySummarySchema>;

const classTimeShape = { date: dateSchema, start: timeOfDaySchema, end: timeOfDaySchema };
export const classNoteFieldsSchema = z.object({ note: createTextSchema(0, 120).default('') });
export const classFieldsSchema = classNoteFieldsSchema
  .extend({ batchId: idSchema, ...classTimeShape })
  .refine(({ start, end }) => start < end, {
    path: ['end'],
    error: toValidationMessage('batches.endBeforeStart'),
  });
export type ClassFields = z.output<typeof classFieldsSchema>;

export const holidayFieldsSchema = z
  .object({
    name: createTextSchema(1, 60),
    firstDate: dateSchema,
    lastDate: dateSchema,
    batchId: createOptionalSchema(idSchema),
  })
  .refine(({ firstDate, lastDate }) => firstDate <= lastDate, {
    path: ['lastDate'],
    error: toValidationMessage('timetable.holidays.endsBeforeStart'),
  })
  .refine((range) => countDays(range) <= MAX_HOLIDAY_DAYS, {
    path: ['lastDate'],
    error: toValidationMessage('timetable.holidays.tooLong'),
  });

/** With `studentId` the feed holds that Student's classes, and without it the member's. */
const feedParamsSchema = workspaceParamsSchema.extend({ studentId: idSchema.optional() });
export type FeedParams = z.infer<typeof feedParamsSchema>;

const TIMETABLE_PATH = `${WORKSPACE_PATH}/timetable`;
const HOLIDAYS_PATH = `${WORKSPACE_PATH}/holidays`;
const FEED_PATH = `${WORKSPACE_PATH}/calendar-feed`;
const viewMeta = { access: { staff: 'workspace.view' } } as const;
const changeMeta = { access: { staff: 'timetable.manage' } } as const;
const holidayMeta = { access: { staff: 'holidays.manage' } } as const;
const feedMeta = { access: { staff: 'workspace.view', student: 'linked' } } as const;

export const timetableContract = {
  getWeek: defineRoute('GET', TIMETABLE_PATH, viewMeta)
    .input(workspaceParamsSchema.extend({ date: dateSchema }))
    .output(z.object({ classes: z.array(weekClassSchema), holidays: z.array(holidaySummarySchema) })),
  getWeekForStudent: defineRoute('GET', `${STUDENT_PATH}/timetable`, { access: { student: 'linked' } })
    .input(studentParamsSchema.extend({ date: dateSchema }))
    .output(z.object({ classes: z.array(timetableClassSchema), holidays: z.array(holidaySummarySchema) })),

  addClass: defineRoute('POST', `${BATCH_PATH}/classes`, changeMeta)
    .input(classFieldsSchema.safeExtend(workspaceParamsSchema.shape))
    .output(z.object({ classKey: z.string() })),
  moveClass: defineRoute('POST', `${CLASS_PATH}/move`, changeMeta)
    .input(classFieldsSchema.safeExtend(classParamsSchema.shape))
    .output(emptyResponseSchema),
  cancelClass: defineRoute('POST', `${CLASS_PATH}/cancel`, changeMeta)
    .input(classParamsSchema.extend(classNoteFieldsSchema.shape))
    .output(emptyResponseSchema),
  restoreClass: defineRoute('POST', `${CLASS_PATH}/restore`, changeMeta)
    .input(classParamsSchema)
    .output(emptyResponseSchema),

  /** The classes of other batches that the batch's teacher has at that time. */
  listClashes: defineRoute('GET', `${BATCH_PATH}/clashes`, changeMeta)
    .input(batchParamsSchema.extend(classTimeShape))
    .output(z.array(timetableClassSchema)),
  /** The weekly schedules of the other batches of the batch's teacher. A new batch has no `batchId`. */
  listTeacherSchedules: defineRoute('GET', `${TIMETABLE_PATH}/teacher-schedules`, {
    access: { staff: 'batches.manage' },
  })
    .input(workspaceParamsSchema.extend({ batchId: idSchema.optional() }))
    .output(z.array(z.object({ id: z.string(), title: z.string(), schedule: z.array(slotSchema) }))),

  listHolidays: defineRoute('GET', HOLIDAYS_PATH, viewMeta)
    .input(workspaceParamsSchema)
    .output(z.array(holidaySummarySchema)),
  addHoliday: defineRoute('POST', HOLIDAYS_PATH, holidayMeta)
    .input(holidayFieldsSchema.safeExtend(workspaceParamsSchema.shape))
    .output(idResponseSchema),
  removeHoliday: defineRoute('DELETE', `${HOLIDAYS_PATH}/{holidayId}`, holidayMeta)
    .input(workspaceParamsSchema.extend({ holidayId: idSchema }))
    .output(emptyResponseSchema),

  getFeed: defineRoute('GET', FEED_PATH, feedMeta)
    .input(feedParamsSchema)
    .output(z.object({ calendarName: z.string(), url: z.string().nullable() })),
  createFeed: defineRoute('PUT', FEED_PATH, feedMeta).input(feedParamsSchema).output(emptyResponseSchema),
  revokeFeed: defineRoute('POST', `${FEED_PATH}/revoke`, feedMeta)
    .input(feedParamsSchema)
    .output(emptyResponseSchema),
};
