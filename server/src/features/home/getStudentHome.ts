import { getEffectiveStatus } from '@tuition/core/enrolments';
import { groupBy } from 'es-toolkit';
import {
  enrolmentCollection,
  WORKSPACE_STAGES,
  type EnrolmentDocument,
  type WorkspaceDocument,
} from '../../access';
import { createWorkspaceScope, getUnscopedCollection } from '../../access/crossWorkspace';
import type { AccountScope } from '../../scope';
import { listRecentAnnouncements } from '../announcements';
import { batchCollection, toStudentBatch, type BatchDocument } from '../batches';
import { listDueWork } from '../classwork';
import { buildFeeAccountLookup } from '../fees';
import { buildRunningSessionsLookup, selectJoinableSessions, type SessionAudience } from '../live';
import { listClasses } from '../timetable';

/** A week and a day, so that a weekly class that has just ended still has a successor in range. */
const NEXT_CLASS_WINDOW_DAYS = 8;

interface JoinedEnrolment extends EnrolmentDocument {
  workspace: WorkspaceDocument;
  batch: BatchDocument;
  runningSessions: SessionAudience[];
  feeAccounts: { balanceInr: number }[];
}

async function getProfile(accountScope: AccountScope, enrolments: JoinedEnrolment[]) {
  const [{ workspace, studentId, studentName, runningSessions, feeAccounts }] = enrolments as [
    JoinedEnrolment,
  ];
  const scope = createWorkspaceScope(accountScope, workspace);
  const activeBatches = enrolments
    .filter((enrolment) => getEffectiveStatus(enrolment, scope.today) === 'active')
    .map((enrolment) => enrolment.batch);
  const [upcomingClasses, dueWork, announcements] = await Promise.all([
    listClasses(scope, activeBatches, NEXT_CLASS_WINDOW_DAYS),
    listDueWork(
      scope,
      studentId,
      activeBatches.map((batch) => batch._id),
    ),
    listRecentAnnouncements(scope, studentId, activeBatches),
  ]);
  return {
    workspaceId: workspace._id,
    studentId,
    studentName,
    batches: enrolments.map((enrolment) => toStudentBatch(scope, enrolment.batch, enrolment)),
    liveSessions: selectJoinableSessions(scope, runningSessions, enrolments),
    nextClass: upcomingClasses.find(({ endsAt }) => endsAt > scope.now) ?? null,
    dueWork,
    announcements,
    feeBalanceInr: feeAccounts[0]?.balanceInr ?? 0,
  };
}

export async function getStudentHome(scope: AccountScope) {
  const enrolments = await getUnscopedCollection(scope, enrolmentCollection).aggregate<JoinedEnrolment>([
    { $match: { userId: scope.userId } },
    ...WORKSPACE_STAGES,
    { $lookup: { from: batchCollection.name, localField: 'batchId', foreignField: '_id', as: 'batch' } },
    { $unwind: '$batch' },
    buildRunningSessionsLookup(),
    buildFeeAccountLookup(),
  ]);
  const enrolmentsByStudent = Object.values(groupBy(enrolments, (enrolment) => enrolment.studentId));
  return { profiles: await Promise.all(enrolmentsByStudent.map((group) => getProfile(scope, group))) };
}
