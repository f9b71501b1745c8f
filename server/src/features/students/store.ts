import type { StudentFields } from '@tuition/core/enrolments';
import { defineTenantCollection, type TenantDocument } from '../../db';

interface PersonalLink {
  tokenHash: string;
  expiresAt: Date;
  /** Set by a sign-in, so that only a retry of that request gets the session again. */
  redemption: { requestKeyHash: string; sessionId: string } | null;
}

/** A person on a workspace's roll. Enrolments, fees, attendance and marks belong to a Student, not to a login. */
export interface StudentDocument extends TenantDocument, StudentFields {
  /** `name` normalised for ordering and comparison. */
  sortName: string;
  /** Derived from the student's fields by `buildSearchTerms`. */
  searchTerms: string[];
  userId: string | null;
  /** True when `userId` is a login that exists only through a personal link. */
  hasLinkLogin: boolean;
  personalLink: PersonalLink | null;
  /** True from a first request by code until a first admission. An applicant has no history. */
  isApplicant: boolean;
  /** The guardian's latest answer on the parents' page. */
  consent?: { isGiven: boolean; guardianName: string; at: Date };
  /** Keyed hashes of the imported rows that named the student. They identify the student after any edit. */
  importKeys?: string[];
  /** The plan counts a student once while this is above zero. */
  activeEnrolmentCount: number;
  createdAt: Date;
}

export const studentCollection = defineTenantCollection<StudentDocument>('students', {
  indexes: [
    { key: { sortName: 1, _id: 1 } },
    { key: { searchTerms: 1 } },
    { key: { 'consent.isGiven': 1, sortName: 1, _id: 1 } },
  ],
  crossWorkspaceIndexes: [{ key: { userId: 1 } }, { key: { 'personalLink.tokenHash': 1 }, sparse: true }],
});
