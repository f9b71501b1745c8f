import * as z from 'zod';
import {
  BATCH_PATH,
  batchParamsSchema,
  createOptionalSchema,
  createPageSchema,
  createTextSchema,
  defineRoute,
  emptyResponseSchema,
  idResponseSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  marksSchema,
  pageRequestShape,
  toValidationMessage,
  WORKSPACE_PATH,
  workspaceParamsSchema,
} from '../common';
import { fileIdsSchema, fileReferenceSchema } from '../files';
import { annotationsSchema } from './annotations';
import {
  CONTENT_PATH,
  contentParamsSchema,
  STUDENT_CONTENT_PATH,
  studentContentParamsSchema,
} from './params';

export const MAX_ANSWER_LENGTH = 20_000;
export const MAX_FEEDBACK_LENGTH = 5_000;

export const submissionSummarySchema = z.object({
  id: z.string(),
  status: z.enum(['submitted', 'late', 'returned', 'evaluated']),
  /** Stays true after evaluation. False once the tutor excuses it. */
  isLate: z.boolean(),
  marks: z.number().nullable(),
  maxMarks: z.number().nullable(),
  /** Null for marks that were recorded without submitted work. */
  submittedAt: instantSchema.nullable(),
});
export type SubmissionSummary = z.infer<typeof submissionSummarySchema>;

export const pendingSubmissionSchema = submissionSummarySchema.extend({
  batchId: z.string(),
  contentId: z.string(),
  contentTitle: z.string(),
  studentName: z.string(),
});
export type PendingSubmission = z.infer<typeof pendingSubmissionSchema>;

export const submissionSchema = submissionSummarySchema.extend({
  text: z.string(),
  files: z.array(fileReferenceSchema),
  annotations: annotationsSchema,
  feedback: z.string(),
  version: z.number(),
  isExcused: z.boolean(),
  /** The device's time, for work that waited on the device before it reached the server. */
  savedAt: instantSchema.nullable(),
  reviewedAt: instantSchema.nullable(),
});
export type Submission = z.infer<typeof submissionSchema>;

export const rosterFilterSchema = z.enum([
  'all',
  'submitted',
  'late',
  'notSubmitted',
  'returned',
  'evaluated',
]);
export type RosterFilter = z.infer<typeof rosterFilterSchema>;

/** `id` is the Student's id. */
const rosterRowSchema = z.object({
  id: z.string(),
  studentName: z.string(),
  submission: submissionSummarySchema.nullable(),
});

export const evaluationFieldsSchema = z.object({
  /** `returned` asks the student for a correction. It needs feedback and ignores `marks`. */
  outcome: z.enum(['evaluated', 'returned']).default('evaluated'),
  marks: createOptionalSchema(marksSchema),
  feedback: createTextSchema(0, MAX_FEEDBACK_LENGTH).default(''),
  annotations: annotationsSchema.default([]),
});

export const savedCommentSchema = createTextSchema(1, 200);
export const savedCommentsSchema = z.array(savedCommentSchema).max(40);

const staffMeta = { access: { staff: 'classwork.manage' } } as const;
const SUBMISSION_PATH = `${CONTENT_PATH}/submissions/{submissionId}`;
const submissionParamsSchema = contentParamsSchema.extend({ submissionId: idSchema });

export const submissionsContract = {
  list: defineRoute('GET', `${CONTENT_PATH}/submissions`, staffMeta)
    .input(contentParamsSchema.extend({ ...pageRequestShape, filter: rosterFilterSchema.default('all') }))
    .output(
      createPageSchema(rosterRowSchema).extend({
        counts: z.record(rosterFilterSchema, z.number()),
        firstPendingId: z.string().nullable(),
      }),
    ),
  listPending: defineRoute('GET', `${WORKSPACE_PATH}/pending-submissions`, staffMeta)
    .input(workspaceParamsSchema.extend(pageRequestShape))
    .output(createPageSchema(pendingSubmissionSchema)),
  countPending: defineRoute('GET', `${BATCH_PATH}/pending-submission-counts`, staffMeta)
    .input(batchParamsSchema)
    .output(z.object({ countsByContentId: z.record(z.string(), z.number()) })),
  get: defineRoute('GET', SUBMISSION_PATH, staffMeta)
    .input(submissionParamsSchema)
    .output(
      submissionSchema.extend({
        studentName: z.string(),
        contentTitle: z.string(),
        /** The next of the same item's submissions that wait to be evaluated, and how many others wait. */
        nextSubmissionId: z.string().nullable(),
        otherPendingCount: z.number(),
        canSuggest: z.boolean(),
      }),
    ),
  evaluate: defineRoute('PUT', `${SUBMISSION_PATH}/evaluation`, { ...staffMeta, maxBodyBytes: 2 * 1024 ** 2 })
    .input(submissionParamsSchema.extend({ ...evaluationFieldsSchema.shape, version: z.int().min(0) }))
    .output(emptyResponseSchema),
  setExcused: defineRoute('PUT', `${SUBMISSION_PATH}/excused`, staffMeta)
    .input(submissionParamsSchema.extend({ isExcused: z.boolean() }))
    .output(emptyResponseSchema),
  // `idempotent` stores no response, so the draft is saved nowhere.
  suggest: defineRoute('POST', `${SUBMISSION_PATH}/suggestion`, {
    ...staffMeta,
    write: 'idempotent',
    timeoutMs: 75_000,
  })
    .input(submissionParamsSchema)
    .output(z.object({ marks: z.number().nullable(), feedback: z.string() })),
  remind: defineRoute('POST', `${CONTENT_PATH}/reminders`, staffMeta)
    .input(contentParamsSchema)
    .output(z.object({ remindedCount: z.number(), withoutLoginCount: z.number() })),
  /** `comments` is null until the caller has changed the app's starting set. */
  getComments: defineRoute('GET', `${WORKSPACE_PATH}/saved-comments`, staffMeta)
    .input(workspaceParamsSchema)
    .output(z.object({ comments: z.array(z.string()).nullable() })),
  setComments: defineRoute('PUT', `${WORKSPACE_PATH}/saved-comments`, { ...staffMeta, write: 'idempotent' })
    .input(workspaceParamsSchema.extend({ comments: savedCommentsSchema }))
    .output(emptyResponseSchema),
  submit: defineRoute('POST', `${STUDENT_CONTENT_PATH}/submission`, { access: { student: 'active' } })
    .input(
      studentContentParamsSchema
        .extend({
          text: createTextSchema(0, MAX_ANSWER_LENGTH).default(''),
          fileIds: fileIdsSchema.default([]),
          /** The page position of each of `fileIds`, when they are not already in page order. */
          filePositions: z.array(z.int().min(0)).max(100).default([]),
          /** The device's clock when the student pressed Submit. It never decides lateness. */
          savedAt: createOptionalSchema(instantInputSchema).catch(null),
        })
        .refine((work) => work.text !== '' || work.fileIds.length > 0, {
          path: ['text'],
          error: toValidationMessage('submissions.emptyWork'),
        }),
    )
    .output(idResponseSchema),
};
