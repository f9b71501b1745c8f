/** Returns the URL path that the relative `path` has for a Student, or for staff when `studentId` is null. */
export function buildRecipientPath(workspaceId: string, studentId: string | null, path: string): string {
  return studentId ? `/s/${workspaceId}/${studentId}${path}` : `/w/${workspaceId}${path}`;
}
