import * as z from 'zod';
import {
  BATCH_PATH,
  batchParamsSchema,
  createIntegerSchema,
  createOptionalSchema,
  createPageSchema,
  createTextSchema,
  defineRoute,
  idResponseSchema,
  instantInputSchema,
  instantSchema,
  pageRequestShape,
  STUDENT_BATCH_PATH,
  studentBatchParamsSchema,
} from '../common';
import { fileIdsSchema, fileReferenceSchema } from '../files';
import {
  CONTENT_PATH,
  contentParamsSchema,
  STUDENT_CONTENT_PATH,
  studentContentParamsSchema,
} from './params';
import { submissionSchema, submissionSummarySchema } from './submissionsContract';

export const contentTypeSchema = z.enum(['material', 'dpp', 'assignment', 'test']);
export type ContentType = z.infer<typeof contentTypeSchema>;

export const contentFieldsSchema = z.object({
  type: contentTypeSchema,
  title: createTextSchema(1, 120),
  body: createTextSchema(0, 50_000).default(''),
  dueAt: createOptionalSchema(instantInputSchema),
  maxMarks: createOptionalSchema(createIntegerSchema(1, 10_000)),
});

export const contentSummarySchema = z.object({
  id: z.string(),
  batchId: z.string(),
  type: contentTypeSchema,
  title: z.string(),
  dueAt: instantSchema.nullable(),
  maxMarks: z.number().nullable(),
  publishedAt: instantSchema,
});
export type ContentSummary = z.infer<typeof contentSummarySchema>;

const contentSchema = contentSummarySchema.extend({
  body: z.string(),
  attachments: z.array(fileReferenceSchema),
});
export type Content = z.infer<typeof contentSchema>;

export const contentContract = {
  list: defineRoute('GET', `${BATCH_PATH}/content`, { access: { staff: 'classwork.manage' } })
    .input(batchParamsSchema.extend(pageRequestShape))
    .output(createPageSchema(contentSummarySchema)),
  get: defineRoute('GET', CONTENT_PATH, { access: { staff: 'classwork.manage' } })
    .input(contentParamsSchema)
    .output(contentSchema),
  create: defineRoute('POST', `${BATCH_PATH}/content`, { access: { staff: 'classwork.manage' } })
    .input(
      batchParamsSchema.extend({ ...contentFieldsSchema.shape, attachmentIds: fileIdsSchema.default([]) }),
    )
    .output(idResponseSchema),
  listForStudent: defineRoute('GET', `${STUDENT_BATCH_PATH}/content`, { access: { student: 'enrolled' } })
    .input(studentBatchParamsSchema.extend(pageRequestShape))
    .output(
      createPageSchema(contentSummarySchema.extend({ submission: submissionSummarySchema.nullable() })),
    ),
  getForStudent: defineRoute('GET', STUDENT_CONTENT_PATH, { access: { student: 'active' } })
    .input(studentContentParamsSchema)
    .output(contentSchema.extend({ submission: submissionSchema.nullable() })),
};
