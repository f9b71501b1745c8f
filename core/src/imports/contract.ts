import * as z from 'zod';
import { defineRoute, idSchema, WORKSPACE_PATH, workspaceParamsSchema } from '../common';
import type { MessageKey } from '../i18n';

export const MAX_IMPORT_ROWS = 10_000;
export const MAX_IMPORT_COLUMNS = 100;
export const MAX_IMPORT_MEGABYTES = 4;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 ** 2;

export const importFieldSchema = z.enum([
  'name',
  'lastName',
  'rollNumber',
  'phone',
  'email',
  'guardianName',
  'guardianPhone',
  'grade',
  'batch',
  'joinedOn',
  'monthlyFee',
  'balance',
  'status',
]);
export type ImportField = z.infer<typeof importFieldSchema>;

export const dateOrderSchema = z.enum(['dayFirst', 'monthFirst']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

/** The server stores no upload, so the preview and the import each carry the whole source. */
const importRequestSchema = workspaceParamsSchema.extend({
  source: z.union([z.object({ fileBase64: z.string() }), z.object({ text: z.string() })]),
  /** The batch of the rows that name none. */
  batchId: idSchema.optional(),
  // Each of these is inferred from the source when it is omitted.
  sheetIndex: z.int().min(0).optional(),
  fields: z.array(importFieldSchema.nullable()).max(MAX_IMPORT_COLUMNS).optional(),
  hasHeader: z.boolean().optional(),
  dateOrder: dateOrderSchema.optional(),
});
export type ImportRequest = z.infer<typeof importRequestSchema>;

const messageSchema = z.object({
  key: z.string() as z.ZodType<MessageKey, MessageKey>,
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

const problemSchema = z.object({
  /** As a spreadsheet numbers it: the first row of the file is 1. */
  rowNumber: z.number(),
  name: z.string(),
  message: messageSchema,
});
export type ImportProblem = z.infer<typeof problemSchema>;

const importSummarySchema = z.object({
  newStudentCount: z.number(),
  /** Students on the roll who gain a batch, or a detail that was empty. */
  updatedStudentCount: z.number(),
  unchangedStudentCount: z.number(),
  /** New students whose row names no batch. */
  withoutBatchCount: z.number(),
  newBatchCount: z.number(),
  balanceInr: z.number(),
  problemRowCount: z.number(),
  /** Rows whose status says that the student has left. */
  inactiveRowCount: z.number(),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

const importPreviewSchema = z.object({
  sheetNames: z.array(z.string()),
  sheetIndex: z.number(),
  hasHeader: z.boolean(),
  /** Null when no date of the source depends on it. */
  dateOrder: dateOrderSchema.nullable(),
  columns: z.array(
    z.object({
      title: z.string(),
      example: z.string(),
      field: importFieldSchema.nullable(),
      isAadhaar: z.boolean(),
    }),
  ),
  summary: importSummarySchema,
  /** Limits that the import would exceed. Nothing can be imported while there is one. */
  blockers: z.array(z.object({ message: messageSchema, isPlanLimit: z.boolean() })),
  problems: z.array(problemSchema),
  batches: z.array(
    z.object({ title: z.string(), isNew: z.boolean(), feeMonthlyInr: z.number(), studentCount: z.number() }),
  ),
  /** The first rows that change something, as they were understood. */
  sampleRows: z.array(
    z.object({
      rowNumber: z.number(),
      name: z.string(),
      rollNumber: z.string().nullable(),
      phone: z.string().nullable(),
      email: z.string().nullable(),
      guardianName: z.string().nullable(),
      guardianPhone: z.string().nullable(),
      batchTitle: z.string().nullable(),
      joinedOn: z.string().nullable(),
      feeInr: z.number().nullable(),
      balanceInr: z.number(),
    }),
  ),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

const importMeta = {
  access: { staff: 'students.manage' },
  timeoutMs: 55_000,
  // Base64 and JSON escapes enlarge the source.
  maxBodyBytes: MAX_IMPORT_BYTES * 1.5,
} as const;

export const importsContract = {
  preview: defineRoute('POST', `${WORKSPACE_PATH}/imports/preview`, { ...importMeta, write: 'idempotent' })
    .input(importRequestSchema)
    .output(importPreviewSchema),
  commit: defineRoute('POST', `${WORKSPACE_PATH}/imports`, { ...importMeta, write: 'external' })
    .input(importRequestSchema)
    .output(importSummarySchema),
};
