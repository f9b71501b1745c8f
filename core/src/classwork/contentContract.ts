import * as z from 'zod';
import {
  BATCH_PATH,
  batchParamsSchema,
  createIntegerSchema,
  createOptionalSchema,
  createPageSchema,
  createTextSchema,
  defineRoute,
  emptyResponseSchema,
  idResponseSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  pageRequestShape,
  STUDENT_BATCH_PATH,
  studentBatchParamsSchema,
  toValidationMessage,
} from '../common';
import { fileIdsSchema, fileReferenceSchema } from '../files';
import { richTextHtmlSchema, richTextSchema } from '../richText';
import { contentTypeSchema } from './contentType';
import {
  CONTENT_PATH,
  contentParamsSchema,
  STUDENT_CONTENT_PATH,
  studentContentParamsSchema,
} from './params';
import { submissionSchema, submissionSummarySchema } from './submissionsContract';

export const MAX_VIDEO_COUNT = 10;

const contentStateSchema = z.enum(['draft', 'scheduled', 'published']);
export type ContentState = z.infer<typeof contentStateSchema>;

/** How students answer: not at all (material), by uploading work, on paper in class, or in an exam's questions. */
export const answerModeSchema = z.enum(['none', 'upload', 'paper', 'questions']);
export type AnswerMode = z.infer<typeof answerModeSchema>;

const videoUrlSchema = createTextSchema(0, 500).regex(
  /^(https:\/\/[\w-]+(\.[\w-]+)+([/?#]\S*)?)?$/i,
  toValidationMessage('content.invalidVideoUrl'),
);

export const contentFieldsSchema = z.object({
  type: contentTypeSchema,
  title: createTextSchema(1, 120),
  topic: createTextSchema(0, 60).default(''),
  body: richTextHtmlSchema.default(''),
  /** Blank entries are dropped. */
  videoUrls: z.array(videoUrlSchema).max(MAX_VIDEO_COUNT).default([]),
  answerMode: answerModeSchema.exclude(['none', 'questions']).default('upload'),
  dueAt: createOptionalSchema(instantInputSchema),
  maxMarks: createOptionalSchema(createIntegerSchema(1, 10_000)),
  /** Ignored once the item is published. */
  state: contentStateSchema.default('published'),
  /** Required when `state` is `scheduled`. */
  publishAt: createOptionalSchema(instantInputSchema),
  /** Each of these batches gets its own copy. */
  otherBatchIds: z.array(idSchema).max(20).default([]),
});
export type ContentFields = z.output<typeof contentFieldsSchema>;

export const contentSummarySchema = z.object({
  id: z.string(),
  batchId: z.string(),
  type: contentTypeSchema,
  title: z.string(),
  topic: z.string(),
  answerMode: answerModeSchema,
  dueAt: instantSchema.nullable(),
  maxMarks: z.number().nullable(),
  state: contentStateSchema,
  /** The planned time of a scheduled item, and the last save of a draft. */
  publishedAt: instantSchema,
});
export type ContentSummary = z.infer<typeof contentSummarySchema>;

const contentSchema = contentSummarySchema.extend({
  /** Sanitised HTML. */
  body: z.string(),
  bodyBlocks: richTextSchema,
  videoUrls: z.array(z.string()),
  attachments: z.array(fileReferenceSchema),
});
export type Content = z.infer<typeof contentSchema>;

const staffMeta = { access: { staff: 'classwork.manage' } } as const;
const writeShape = { ...contentFieldsSchema.shape, attachmentIds: fileIdsSchema.default([]) };
const listShape = {
  ...pageRequestShape,
  type: contentTypeSchema.optional(),
  topic: createTextSchema(0, 60).optional(),
  /** Matches any part of a title or a topic. */
  search: createTextSchema(0, 80).optional(),
};

export const contentContract = {
  list: defineRoute('GET', `${BATCH_PATH}/content`, staffMeta)
    .input(batchParamsSchema.extend({ ...listShape, state: contentStateSchema.optional() }))
    .output(createPageSchema(contentSummarySchema)),
  listTopics: defineRoute('GET', `${BATCH_PATH}/topics`, {
    access: { staff: 'classwork.manage', student: 'enrolled' },
  })
    .input(batchParamsSchema)
    .output(z.array(z.string())),
  get: defineRoute('GET', CONTENT_PATH, staffMeta).input(contentParamsSchema).output(contentSchema),
  create: defineRoute('POST', `${BATCH_PATH}/content`, staffMeta)
    .input(batchParamsSchema.extend(writeShape))
    .output(idResponseSchema),
  update: defineRoute('PUT', CONTENT_PATH, staffMeta)
    .input(contentParamsSchema.extend(writeShape))
    .output(emptyResponseSchema),
  remove: defineRoute('DELETE', CONTENT_PATH, staffMeta)
    .input(contentParamsSchema)
    .output(emptyResponseSchema),
  listForStudent: defineRoute('GET', `${STUDENT_BATCH_PATH}/content`, { access: { student: 'enrolled' } })
    .input(studentBatchParamsSchema.extend(listShape))
    .output(
      createPageSchema(contentSummarySchema.extend({ submission: submissionSummarySchema.nullable() })),
    ),
  getForStudent: defineRoute('GET', STUDENT_CONTENT_PATH, { access: { student: 'active' } })
    .input(studentContentParamsSchema)
    .output(contentSchema.extend({ submission: submissionSchema.nullable() })),
};
