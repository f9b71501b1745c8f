import { createId } from '../../db';
import type { WorkspaceScope } from '../../scope';
import type { StudentDocument } from './store';

export function normalizeName(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

export function buildStudent(
  scope: WorkspaceScope,
  fields: Pick<StudentDocument, 'name'> & Partial<StudentDocument>,
): StudentDocument {
  return {
    _id: createId(),
    workspaceId: scope.workspace._id,
    sortName: normalizeName(fields.name),
    phone: null,
    rollNumber: null,
    guardianName: null,
    guardianPhone: null,
    userId: null,
    activeEnrolmentCount: 0,
    createdAt: scope.now,
    ...fields,
  };
}
