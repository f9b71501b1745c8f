export const ROLES = ['owner', 'manager', 'teacher'] as const;
export type Role = (typeof ROLES)[number];

const ROLES_BY_PERMISSION = {
  'workspace.view': ['owner', 'manager', 'teacher'],
  'workspace.manage': ['owner'],
  'batches.manage': ['owner'],
  'students.view': ['owner', 'manager', 'teacher'],
  'students.manage': ['owner', 'manager'],
  'fees.manage': ['owner', 'manager'],
  'classwork.manage': ['owner', 'teacher'],
  'doubts.answer': ['owner', 'teacher'],
  'live.host': ['owner', 'teacher'],
  'attendance.manage': ['owner', 'manager', 'teacher'],
  'timetable.manage': ['owner', 'manager', 'teacher'],
  'holidays.manage': ['owner', 'manager'],
  'announcements.batch': ['owner', 'manager', 'teacher'],
  'announcements.workspace': ['owner', 'manager'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

/**
 * The enrolment that a student needs for an endpoint.
 * `linked`: any status. `enrolled`: active or expired. `active`: active and within `validUntil`.
 */
export type StudentAccessLevel = 'linked' | 'enrolled' | 'active';

/** A caller passes as staff or as a student. Staff is checked first. */
export type WorkspaceAccessRule =
  | { staff: Permission; student?: StudentAccessLevel }
  | { staff?: undefined; student: StudentAccessLevel };

/** `account` needs a full login. `anySession` also admits a session that is restricted to one student. */
export type AccessRule = 'public' | 'account' | 'anySession' | WorkspaceAccessRule;

export function getRolesWithPermission(permission: Permission): Role[] {
  return ROLES_BY_PERMISSION[permission];
}

export function hasPermission(role: Role, permission: Permission): boolean {
  return getRolesWithPermission(permission).includes(role);
}

export function canAccessBatch(member: { role: Role; batchIds: string[] }, batchId: string): boolean {
  return member.role !== 'teacher' || member.batchIds.includes(batchId);
}
