import { enrolmentCollection, getCollection } from '../../access';
import type { WorkspaceScope } from '../../scope';

/** True when each of `studentIds`, which must be distinct, has an enrolment of any status in the batch. */
export async function areEnrolled(
  scope: WorkspaceScope,
  batchId: string,
  studentIds: string[],
): Promise<boolean> {
  const enrolledCount = await getCollection(scope, enrolmentCollection).countDocuments({
    studentId: { $in: studentIds },
    batchId,
  });
  return enrolledCount === studentIds.length;
}
