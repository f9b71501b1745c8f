import { canAccessBatch, hasPermission } from '@tuition/core/access';
import { getEffectiveStatus } from '@tuition/core/enrolments';
import type { CallerScope, StaffScope } from '../../scope';
import type { FileDocument, FileUse } from './store';

export function canReadAsStaff({ member }: CallerScope, use: FileUse): boolean {
  if (!member || !hasPermission(member.role, use.staffPermission)) return false;
  return use.batchId === null || canAccessBatch(member, use.batchId);
}

function canReadAsStudent(scope: CallerScope, { students, batchId }: FileUse): boolean {
  if (students === 'none') return false;
  if (students !== 'active')
    return scope.enrolments.some(({ studentId }) => studentId === students.studentId);
  return scope.enrolments.some(
    (enrolment) =>
      (batchId === null || enrolment.batchId === batchId) &&
      getEffectiveStatus(enrolment, scope.today) === 'active',
  );
}

export function canReadFile(scope: CallerScope, file: FileDocument): boolean {
  if (file.uses.length === 0) return file.uploadedBy === scope.userId;
  return file.uses.some((use) => canReadAsStaff(scope, use) || canReadAsStudent(scope, use));
}

/** The owner may delete any file. Other staff may delete their own uploads, while they reach every use. */
export function canDeleteFile(scope: StaffScope, file: FileDocument): boolean {
  if (hasPermission(scope.member.role, 'workspace.manage')) return true;
  return file.uploadedBy === scope.userId && file.uses.every((use) => canReadAsStaff(scope, use));
}
