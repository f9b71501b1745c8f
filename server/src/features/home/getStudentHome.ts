import { getEffectiveStatus } from '@tuition/core/enrolments';
import { groupBy } from 'es-toolkit';
import type { LinkedEnrolment } from '../../access';
import { createWorkspaceScope } from '../../access/crossWorkspace';
import type { AccountScope, EnrolledAccountScope } from '../../scope';
import { listRecentAnnouncements } from '../announcements';
import { getBatchDefinitions, toStudentBatch } from '../batches';
import { listDueWork } from '../classwork';
import { getBalanceInr } from '../fees';
import { listJoinableSessions } from '../live';
import { listClasses } from '../timetable';

/** A week and a day, so that a weekly class that has just ended still has a successor in range. */
const NEXT_CLASS_WINDOW_DAYS = 8;

async function getProfile(accountScope: AccountScope, enrolments: LinkedEnrolment[]) {
  const [{ workspace, studentId, studentName }] = enrolments as [LinkedEnrolment];
  const scope = createWorkspaceScope(accountScope, workspace);
  const activeEnrolments = enrolments.filter(
    (enrolment) => getEffectiveStatus(enrolment, scope.today) === 'active',
  );
  const activeBatchIds = activeEnrolments.map((enrolment) => enrolment.batchId);
  const definitions = await getBatchDefinitions(scope);
  const activeBatches = activeBatchIds.flatMap((batchId) => definitions.get(batchId) ?? []);
  const [upcomingClasses, dueWork, announcements, liveSessions, feeBalanceInr] = await Promise.all([
    listClasses(scope, activeBatches, NEXT_CLASS_WINDOW_DAYS),
    listDueWork(scope, studentId, activeBatchIds),
    listRecentAnnouncements(scope, activeEnrolments),
    listJoinableSessions(scope, enrolments),
    getBalanceInr(scope, studentId),
  ]);
  return {
    workspaceId: workspace._id,
    studentId,
    studentName,
    batches: enrolments.flatMap((enrolment) => {
      const batch = definitions.get(enrolment.batchId);
      return batch ? [toStudentBatch(scope, batch, enrolment)] : [];
    }),
    liveSessions,
    nextClass: upcomingClasses.find(({ endsAt }) => endsAt > scope.now) ?? null,
    dueWork,
    announcements,
    feeBalanceInr,
  };
}

export async function getStudentHome(scope: EnrolledAccountScope) {
  const enrolmentsByStudent = Object.values(groupBy(scope.linkedEnrolments, ({ studentId }) => studentId));
  return { profiles: await Promise.all(enrolmentsByStudent.map((group) => getProfile(scope, group))) };
}
