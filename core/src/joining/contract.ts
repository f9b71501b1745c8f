import * as z from 'zod';
import { batchSummarySchema } from '../batches';
import { defineRoute, personNameSchema, studentBatchParamsSchema, toValidationMessage } from '../common';
import { parseJoinCode } from './joinCode';

export const joinCodeFieldsSchema = z.object({
  code: z
    .string()
    .max(1000)
    .transform(parseJoinCode)
    .pipe(z.string(toValidationMessage('joining.codeFormat'))),
});

/** `studentName` selects the caller's Student of that name in the workspace, or creates one. */
export const joinFieldsSchema = joinCodeFieldsSchema.extend({ studentName: personNameSchema });

const joinPreviewSchema = z.object({
  workspaceId: z.string(),
  workspaceName: z.string(),
  city: z.string(),
  logoPath: z.string().nullable(),
  batch: batchSummarySchema,
  feeMonthlyInr: z.number(),
  isFull: z.boolean(),
  /** The caller's own Students in this workspace. */
  students: z.array(z.object({ id: z.string(), name: z.string(), isEnrolled: z.boolean() })),
});
export type JoinPreview = z.infer<typeof joinPreviewSchema>;

export const joiningContract = {
  preview: defineRoute('GET', '/join', { access: 'account' })
    .input(joinCodeFieldsSchema)
    .output(joinPreviewSchema),
  join: defineRoute('POST', '/join', { access: 'account', write: 'manual' })
    .input(joinFieldsSchema)
    .output(studentBatchParamsSchema),
};
