import * as z from 'zod';
import {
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
} from '../common';
import { fileIdsSchema, fileReferenceSchema } from '../files';
import {
  CONTENT_PATH,
  contentParamsSchema,
  STUDENT_CONTENT_PATH,
  studentContentParamsSchema,
} from './params';

const submissionStatusSchema = z.enum(['submitted', 'late', 'evaluated']);
export type SubmissionStatus = z.infer<typeof submissionStatusSchema>;

export const submissionSummarySchema = z.object({
  id: z.string(),
  studentName: z.string(),
  status: submissionStatusSchema,
  isLate: z.boolean(),
  marks: z.number().nullable(),
  submittedAt: instantSchema,
});
export type SubmissionSummary = z.infer<typeof submissionSummarySchema>;

export const submissionSchema = submissionSummarySchema.extend({
  text: z.string(),
  files: z.array(fileReferenceSchema),
  feedback: z.string(),
  version: z.number(),
});
export type Submission = z.infer<typeof submissionSchema>;

export const evaluationFieldsSchema = z.object({
  marks: createOptionalSchema(marksSchema),
  feedback: createTextSchema(0, 5_000).default(''),
});

const SUBMISSION_PATH = `${CONTENT_PATH}/submissions/{submissionId}`;
const submissionParamsSchema = contentParamsSchema.extend({ submissionId: idSchema });

export const submissionsContract = {
  list: defineRoute('GET', `${CONTENT_PATH}/submissions`, { access: { staff: 'classwork.manage' } })
    .input(contentParamsSchema.extend(pageRequestShape))
    .output(createPageSchema(submissionSummarySchema)),
  get: defineRoute('GET', SUBMISSION_PATH, { access: { staff: 'classwork.manage' } })
    .input(submissionParamsSchema)
    .output(submissionSchema.extend({ contentTitle: z.string(), maxMarks: z.number().nullable() })),
  evaluate: defineRoute('PUT', `${SUBMISSION_PATH}/evaluation`, { access: { staff: 'classwork.manage' } })
    .input(submissionParamsSchema.extend({ ...evaluationFieldsSchema.shape, version: z.int().min(1) }))
    .output(emptyResponseSchema),
  submit: defineRoute('POST', `${STUDENT_CONTENT_PATH}/submission`, { access: { student: 'active' } })
    .input(
      studentContentParamsSchema
        .extend({
          text: createTextSchema(0, 20_000).default(''),
          fileIds: fileIdsSchema.default([]),
          /** The device's clock when the student pressed Submit. It never decides lateness. */
          savedAt: createOptionalSchema(instantInputSchema),
        })
        .refine((work) => work.text !== '' || work.fileIds.length > 0, {
          path: ['text'],
          error: toValidationMessage('submissions.emptyWork'),
        }),
    )
    .output(idResponseSchema),
};
