import type { Permission } from '@tuition/core/access';
import { defineTenantCollection, type TenantDocument } from '../../db';

/** One place where a file is used, and who may read it there. */
export interface FileUse {
  kind: 'content' | 'submission' | 'doubt' | 'announcement' | 'question' | 'logo';
  /** The id of the document that uses the file. */
  ownerId: string;
  /** What the Files screen shows for this use. It must not name a student. */
  label: string;
  /** Null when the use is not tied to one batch. */
  batchId: string | null;
  staffPermission: Permission;
  /** `active` is every active student of the batch, or of the workspace when `batchId` is null. */
  students: 'none' | 'active' | { studentId: string };
}

export interface FileDocument extends TenantDocument {
  name: string;
  mime: string;
  /** The bytes counted against the quota: as declared while `reserved`, as stored afterwards. */
  sizeBytes: number;
  state: 'reserved' | 'stored';
  uploadedBy: string;
  uses: FileUse[];
  createdAt: Date;
}

export const fileCollection = defineTenantCollection<FileDocument>('files', {
  indexes: [{ key: { 'uses.ownerId': 1 } }],
});

export function getObjectKey(file: Pick<FileDocument, '_id' | 'workspaceId'>): string {
  return `${file.workspaceId}/${file._id}`;
}
