import * as z from 'zod';
import {
  createPageSchema,
  createTextSchema,
  defineDownloadRoute,
  defineRoute,
  emptyResponseSchema,
  idSchema,
  instantSchema,
  pageRequestShape,
  toValidationMessage,
  WORKSPACE_PATH,
  workspaceParamsSchema,
} from '../common';
import { isAllowedMimeType, MAX_ATTACHMENT_COUNT, MAX_FILE_BYTES } from './limits';

export const uploadFieldsSchema = z.object({
  name: createTextSchema(1, 255),
  sizeBytes: z
    .int()
    .min(1, toValidationMessage('files.empty'))
    .max(MAX_FILE_BYTES, toValidationMessage('files.tooLarge')),
  mime: z.string().refine(isAllowedMimeType, toValidationMessage('files.wrongType')),
});

export const fileReferenceSchema = z.object({
  id: z.string(),
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  /** The pixel size of a picture, which is stored upright. A PDF has none. */
  width: z.number().optional(),
  height: z.number().optional(),
});

/** A stored file, as embedded in the content, submission or message that uses it. */
export type FileReference = z.infer<typeof fileReferenceSchema>;

export const fileIdsSchema = z.array(idSchema).max(MAX_ATTACHMENT_COUNT);

const fileUseKindSchema = z.enum(['content', 'submission', 'doubt', 'announcement', 'question', 'logo']);
export type FileUseKind = z.infer<typeof fileUseKindSchema>;

const fileVariantSchema = z.enum(['full', 'thumbnail']);
export type FileVariant = z.infer<typeof fileVariantSchema>;

/** `newest` and `largest` order all files. Each other view lists one kind of use, newest first. */
export const FILE_LIST_VIEWS = ['newest', 'largest', 'content', 'submission', 'doubt'] as const;
export type FileListView = (typeof FILE_LIST_VIEWS)[number];

const listedFileSchema = fileReferenceSchema.extend({
  createdAt: instantSchema,
  uses: z.array(z.object({ kind: fileUseKindSchema, label: z.string(), batchTitle: z.string().nullable() })),
  canDelete: z.boolean(),
});

const FILES_PATH = `${WORKSPACE_PATH}/files`;
const FILE_PATH = `${FILES_PATH}/{fileId}`;
const OLD_UPLOADS_PATH = `${WORKSPACE_PATH}/old-student-uploads`;
const fileParamsSchema = workspaceParamsSchema.extend({ fileId: idSchema });
const oldUploadsParamsSchema = workspaceParamsSchema.extend({
  ageMonths: z.coerce.number<number>().int().min(1).max(120),
});
const fileTotalsSchema = z.object({ fileCount: z.number(), sizeBytes: z.number() });
const uploaderAccess = { staff: 'workspace.view', student: 'active' } as const;

/** `uploadPath` is relative to the server's origin. It is null once the bytes have arrived. */
const uploadTicketSchema = z.object({ fileId: z.string(), uploadPath: z.string().nullable() });

export const filesContract = {
  createUpload: defineRoute('POST', FILES_PATH, { access: uploaderAccess, write: 'serial' })
    .input(workspaceParamsSchema.extend(uploadFieldsSchema.shape))
    .output(uploadTicketSchema),
  renewUpload: defineRoute('POST', `${FILE_PATH}/upload-url`, { access: uploaderAccess, write: 'idempotent' })
    .input(fileParamsSchema)
    .output(uploadTicketSchema),
  download: defineDownloadRoute(FILE_PATH, { access: { staff: 'workspace.view', student: 'linked' } }).input(
    fileParamsSchema.extend({ variant: fileVariantSchema.default('full') }),
  ),
  list: defineRoute('GET', FILES_PATH, { access: { staff: 'classwork.manage' } })
    .input(
      workspaceParamsSchema.extend({ view: z.enum(FILE_LIST_VIEWS).default('newest'), ...pageRequestShape }),
    )
    .output(createPageSchema(listedFileSchema).extend({ usedBytes: z.number(), quotaBytes: z.number() })),
  delete: defineRoute('DELETE', FILE_PATH, { access: { staff: 'classwork.manage' }, write: 'serial' })
    .input(fileParamsSchema)
    .output(emptyResponseSchema),
  /** Totals the files of submissions and doubts that are older than `ageMonths`. */
  measureOldUploads: defineRoute('GET', OLD_UPLOADS_PATH, { access: { staff: 'workspace.manage' } })
    .input(oldUploadsParamsSchema)
    .output(fileTotalsSchema),
  /** Deletes a bounded number of those files. Repeat it while `hasMore` is true. */
  deleteOldUploads: defineRoute('POST', `${OLD_UPLOADS_PATH}/deletions`, {
    access: { staff: 'workspace.manage' },
    write: 'serial',
  })
    .input(oldUploadsParamsSchema)
    .output(fileTotalsSchema.extend({ hasMore: z.boolean() })),
};
