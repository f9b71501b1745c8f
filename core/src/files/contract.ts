import * as z from 'zod';
import {
  createTextSchema,
  defineDownloadRoute,
  defineRoute,
  idSchema,
  toValidationMessage,
  WORKSPACE_PATH,
  workspaceParamsSchema,
} from '../common';

export const MAX_FILE_BYTES = 25 * 1024 ** 2;
export const PDF_MIME_TYPE = 'application/pdf';
const ALLOWED_MIME_TYPES = new Set([
  PDF_MIME_TYPE,
  'image/jpeg',
  'image/png',
  'image/webp',
  'image/heic',
  'image/heif',
]);

export function isAllowedMimeType(mime: string): boolean {
  return ALLOWED_MIME_TYPES.has(mime);
}

export const uploadFieldsSchema = z.object({
  name: createTextSchema(1, 255),
  mime: z.string().refine(isAllowedMimeType, toValidationMessage('files.wrongType')),
  sizeBytes: z
    .int()
    .min(1, toValidationMessage('files.empty'))
    .max(MAX_FILE_BYTES, toValidationMessage('files.tooLarge')),
});

export const fileReferenceSchema = z.object({
  id: z.string(),
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
});

/** A stored file, as embedded in the content, submission or message that uses it. */
export type FileReference = z.infer<typeof fileReferenceSchema>;

export const fileIdsSchema = z.array(idSchema).max(30);

const FILE_PATH = `${WORKSPACE_PATH}/files/{fileId}`;
const fileParamsSchema = workspaceParamsSchema.extend({ fileId: idSchema });
const uploaderAccess = { staff: 'workspace.view', student: 'active' } as const;

/** `uploadPath` is relative to the server's origin. It is null once the bytes have arrived. */
const uploadTicketSchema = z.object({ fileId: z.string(), uploadPath: z.string().nullable() });

export const filesContract = {
  createUpload: defineRoute('POST', `${WORKSPACE_PATH}/files`, { access: uploaderAccess, write: 'serial' })
    .input(workspaceParamsSchema.extend(uploadFieldsSchema.shape))
    .output(uploadTicketSchema),
  renewUpload: defineRoute('POST', `${FILE_PATH}/upload-url`, { access: uploaderAccess, write: 'idempotent' })
    .input(fileParamsSchema)
    .output(uploadTicketSchema),
  download: defineDownloadRoute(FILE_PATH, { access: { staff: 'workspace.view', student: 'linked' } }).input(
    fileParamsSchema,
  ),
};
