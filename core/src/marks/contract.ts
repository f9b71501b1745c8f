import * as z from 'zod';
import { answerModeSchema, CONTENT_PATH, contentParamsSchema, contentTypeSchema } from '../classwork';
import {
  BATCH_PATH,
  batchParamsSchema,
  createOptionalSchema,
  createPageSchema,
  defineDownloadRoute,
  defineRoute,
  idSchema,
  instantSchema,
  marksSchema,
  pageRequestShape,
  spreadsheetFormatSchema,
  STUDENT_PATH,
  studentParamsSchema,
} from '../common';

const studentMarkSchema = z.object({
  id: z.string(),
  batchId: z.string(),
  contentId: z.string(),
  title: z.string(),
  type: contentTypeSchema,
  answerMode: answerModeSchema.optional(),
  marks: z.number(),
  maxMarks: z.number(),
  feedback: z.string(),
  publishedAt: instantSchema,
});
export type StudentMark = z.infer<typeof studentMarkSchema>;

/** `id` is the Student's id. `marks` has one entry per column. `averagePercent` covers the whole batch history. */
const gradebookRowSchema = z.object({
  id: z.string(),
  studentName: z.string(),
  marks: z.array(z.number().nullable()),
  averagePercent: z.number().nullable(),
});

const gradebookColumnSchema = z.object({
  id: z.string(),
  title: z.string(),
  answerMode: answerModeSchema,
  maxMarks: z.number().nullable(),
});

const staffMeta = { access: { staff: 'classwork.manage' } } as const;

export const marksContract = {
  /** Blank `marks` clears a student's marks. */
  record: defineRoute('PUT', `${CONTENT_PATH}/marks`, { ...staffMeta, maxBodyBytes: 512 * 1024 })
    .input(
      contentParamsSchema.extend({
        entries: z
          .array(z.object({ studentId: idSchema, marks: createOptionalSchema(marksSchema) }))
          .max(5_000),
      }),
    )
    .output(z.object({ changedCount: z.number() })),
  /** Columns are the batch's marked items, newest first. */
  getGradebook: defineRoute('GET', `${BATCH_PATH}/gradebook`, staffMeta)
    .input(
      batchParamsSchema.extend({
        ...pageRequestShape,
        columnOffset: z.coerce.number<number>().int().min(0).max(10_000).default(0),
        columnCount: z.coerce.number<number>().int().min(1).max(20).default(6),
      }),
    )
    .output(
      createPageSchema(gradebookRowSchema).extend({
        columns: z.array(gradebookColumnSchema),
        hasOlderColumns: z.boolean(),
      }),
    ),
  exportGradebook: defineDownloadRoute(`${BATCH_PATH}/gradebook/export`, {
    ...staffMeta,
    timeoutMs: 60_000,
  }).input(batchParamsSchema.extend({ format: spreadsheetFormatSchema.default('xlsx') })),
  listForStudent: defineRoute('GET', `${STUDENT_PATH}/marks`, {
    access: { staff: 'classwork.manage', student: 'linked' },
  })
    .input(studentParamsSchema.extend(pageRequestShape))
    .output(createPageSchema(studentMarkSchema).extend({ averagePercent: z.number().nullable() })),
};
