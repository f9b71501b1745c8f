import type { Permission } from '@tuition/core/access';
import type { FileReference, FileUseKind, FileVariant } from '@tuition/core/files';
import { defineTenantCollection, type TenantDocument } from '../../db';

/** One place where a file is used, and who may read it there. */
export interface FileUse {
  kind: FileUseKind;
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
  /** The SHA-256 of the first valid upload. Its URL accepts no other bytes afterwards. */
  uploadHash?: string;
  /** Set on a stored picture. */
  dimensions?: { width: number; height: number };
  /** A `deleted` document stays while it has uses, so that their readers can be told what happened. */
  state: 'reserved' | 'stored' | 'deleted';
  uploadedBy: string;
  uses: FileUse[];
  createdAt: Date;
  /** When the sweep job next checks whether the file is unused or deleted. */
  sweepAt?: Date;
}

const partialFilterExpression = { state: 'stored' };

export const fileCollection = defineTenantCollection<FileDocument>('files', {
  indexes: [
    { key: { 'uses.ownerId': 1 } },
    { key: { uploadedBy: 1 } },
    { key: { createdAt: 1, _id: 1 }, partialFilterExpression },
    { key: { sizeBytes: 1, _id: 1 }, partialFilterExpression },
    { key: { 'uses.kind': 1, createdAt: 1, _id: 1 }, partialFilterExpression },
    { key: { 'uses.batchId': 1, createdAt: 1, _id: 1 }, partialFilterExpression },
  ],
  crossWorkspaceIndexes: [{ key: { sweepAt: 1 }, sparse: true }],
});

/** One per workspace, whose id it shares. */
interface StorageAlertDocument extends TenantDocument {
  /** The date on which the owner was last told that the quota is full. */
  alertedOn: string;
}

export const storageAlertCollection = defineTenantCollection<StorageAlertDocument>('storageAlerts', {
  indexes: [{ key: {} }],
});

export function getObjectKey(
  file: Pick<FileDocument, '_id' | 'workspaceId'>,
  variant: FileVariant = 'full',
): string {
  const key = `${file.workspaceId}/${file._id}`;
  return variant === 'full' ? key : `${key}-${variant}`;
}

export function toFileReference({ _id, name, mime, sizeBytes, dimensions }: FileDocument): FileReference {
  return { id: _id, name, mime, sizeBytes, ...dimensions };
}
