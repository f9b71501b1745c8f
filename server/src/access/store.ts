import type { Role } from '@tuition/core/access';
import type { UserKind } from '@tuition/core/account';
import type { EnrolmentStatus } from '@tuition/core/enrolments';
import type { Plan } from '@tuition/core/workspaces';
import {
  defineGlobalCollection,
  defineTenantCollection,
  type BaseDocument,
  type TenantDocument,
} from '../db';

export interface UserDocument extends BaseDocument {
  /** The identity that created the login, such as `email:asha@example.com`. */
  authId: string;
  email: string | null;
  name: string;
  kind: UserKind | null;
  /** The `sub` claim of the linked Google account. */
  googleSubject?: string;
  phone?: string | null;
  photoId?: string | null;
  /** The language of the device that was used last. Absent means English. */
  languageCode?: string;
  /** The teams that the person has left, where their posts may remain. */
  formerWorkspaceIds?: string[];
  createdAt: Date;
  /** Set when the person deletes the account. A job then erases it. */
  deletedAt?: Date;
  /** Incremented by `lockUser`. */
  lockCount?: number;
}

export const userCollection = defineGlobalCollection<UserDocument>('users', [
  { key: { authId: 1 }, unique: true },
  { key: { email: 1 }, unique: true, partialFilterExpression: { email: { $gt: '' } } },
  { key: { googleSubject: 1 }, unique: true, sparse: true },
  { key: { deletedAt: 1 }, sparse: true },
]);

export interface SessionDocument extends BaseDocument {
  userId: string;
  /** A restricted session fails the `account` access rule. */
  isRestricted: boolean;
  createdAt: Date;
  expiresAt: Date;
}

export const sessionCollection = defineGlobalCollection<SessionDocument>('sessions', [
  { key: { userId: 1 } },
  { key: { expiresAt: 1 }, expireAfterSeconds: 0 },
]);

/** `workspaceId` equals `_id`, so that a workspace is scoped like every document that it owns. */
export interface WorkspaceDocument extends TenantDocument {
  name: string;
  city: string;
  /** An image in the file store, under the key `{workspaceId}/{logoFileId}`. */
  logoFileId: string | null;
  ownerId: string;
  timeZone: string;
  plan: Plan;
  planExpiresAt: Date | null;
  /** The counters that plan limits are enforced on. */
  usage: { batches: number; students: number; storageBytes: number; teamMembers: number };
  /** Changes with every batch's definition. It is absent until the first change. */
  batchRevision?: string;
  createdAt: Date;
}

export const workspaceCollection = defineTenantCollection<WorkspaceDocument>('workspaces', {
  indexes: [{ key: {} }],
  // The class reminder job reads the distinct time zones every minute.
  crossWorkspaceIndexes: [{ key: { ownerId: 1 } }, { key: { timeZone: 1 } }],
});

export interface MemberDocument extends TenantDocument {
  userId: string;
  role: Role;
  /** The batches of a teacher. Other roles reach every batch. */
  batchIds: string[];
}

export const memberCollection = defineTenantCollection<MemberDocument>('members', {
  indexes: [{ key: { userId: 1 }, unique: true }],
  crossWorkspaceIndexes: [{ key: { userId: 1 } }],
});

/** The guard checks that a requested batch belongs to the workspace. The batches feature defines the rest. */
export const BATCH_COLLECTION_NAME = 'batches';

export interface EnrolmentDocument extends TenantDocument {
  batchId: string;
  studentId: string;
  /** Copied from the Student, so that the guard and lists need no second read. */
  userId: string | null;
  studentName: string;
  studentSortName: string;
  status: EnrolmentStatus;
  validUntil: string | null;
  joinedAt: Date;
}

export interface LinkedEnrolment extends EnrolmentDocument {
  workspace: WorkspaceDocument;
}

export const enrolmentCollection = defineTenantCollection<EnrolmentDocument>('enrolments', {
  indexes: [
    { key: { studentId: 1, batchId: 1 }, unique: true },
    { key: { batchId: 1, status: 1, studentSortName: 1, _id: 1 } },
    { key: { status: 1, studentSortName: 1, _id: 1 } },
  ],
  crossWorkspaceIndexes: [
    { key: { userId: 1, workspaceId: 1 } },
    { key: { validUntil: 1 }, partialFilterExpression: { status: 'active' } },
  ],
});
