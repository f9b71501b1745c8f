import { getDateInZone } from '@tuition/core/common';
import { getEffectiveStatus } from '@tuition/core/enrolments';
import { enrolmentCollection, getCollection, type EnrolmentDocument } from '../../access';
import { getUnscopedCollection, runInEachWorkspace } from '../../access/crossWorkspace';
import type { Job } from '../../jobs/job';
import type { WorkspaceScope } from '../../scope';
import { runSerialTransaction } from '../../writes';
import { recordActivity } from '../activity';
import { setEnrolmentStatus } from './saveEnrolments';

/** Sets `validUntil` on an active or expired enrolment, and moves it to the status that the date implies. */
export async function setExpiryDate(
  scope: WorkspaceScope,
  enrolment: EnrolmentDocument,
  validUntil: string | null,
): Promise<void> {
  const currentStatus = getEffectiveStatus(enrolment, scope.today);
  await setEnrolmentStatus(scope, [enrolment], currentStatus);
  await getCollection(scope, enrolmentCollection).updateOne({ _id: enrolment._id }, { $set: { validUntil } });
  const newStatus = getEffectiveStatus({ status: 'active', validUntil }, scope.today);
  await setEnrolmentStatus(scope, [{ ...enrolment, status: currentStatus, validUntil }], newStatus);
  await recordActivity(scope, [
    {
      category: 'students',
      studentId: enrolment.studentId,
      message: validUntil
        ? { key: 'enrolments.activity.expirySet', params: { date: validUntil } }
        : { key: 'enrolments.activity.expiryCleared' },
    },
  ]);
}

async function expireLapsedEnrolments(scope: WorkspaceScope): Promise<void> {
  const lapsed = await getCollection(scope, enrolmentCollection).find({
    status: 'active',
    validUntil: { $lt: scope.today },
  });
  await setEnrolmentStatus(scope, lapsed, 'expired');
}

export const expireEnrolmentsJob: Job = {
  name: 'expire-enrolments',
  // Each workspace's day ends in its own time zone, so the daily step is looked for every ten minutes.
  intervalSeconds: 600,
  async run(scope) {
    // No time zone is more than a day ahead of UTC.
    const candidates = await getUnscopedCollection(scope, enrolmentCollection).find(
      { status: 'active', validUntil: { $lte: getDateInZone(scope.now, 'UTC') } },
      { fields: ['workspaceId'] },
    );
    await runInEachWorkspace(
      scope.runtime,
      candidates.map((enrolment) => enrolment.workspaceId),
      (workspaceScope) => runSerialTransaction(workspaceScope, expireLapsedEnrolments),
    );
  },
};
