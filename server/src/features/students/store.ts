import { defineTenantCollection, type TenantDocument } from '../../db';

/** A person on a workspace's roll. Enrolments, fees, attendance and marks belong to a Student, not to a login. */
export interface StudentDocument extends TenantDocument {
  name: string;
  /** `name` normalised for ordering and comparison. */
  sortName: string;
  phone: string | null;
  rollNumber: string | null;
  guardianName: string | null;
  guardianPhone: string | null;
  userId: string | null;
  /** The plan counts a student once while this is above zero. */
  activeEnrolmentCount: number;
  createdAt: Date;
}

export const studentCollection = defineTenantCollection<StudentDocument>('students', {
  indexes: [{ key: { sortName: 1, _id: 1 } }],
  crossWorkspaceIndexes: [{ key: { userId: 1 } }],
});
