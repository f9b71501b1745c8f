import type { EnrolmentStatus } from '@tuition/core/enrolments';
import { groupBy } from 'es-toolkit';
import { enrolmentCollection, getCollection, type EnrolmentDocument } from '../../access';
import { emitEvent } from '../../events';
import { resetSubscriptions, listUserChannels, publishChange } from '../../realtime';
import type { WorkspaceScope } from '../../scope';
import { recordActivity } from '../activity';
import { addBatchTitles } from '../batches';
import { queueNotifications } from '../notifications';
import { updateSeatCounters } from './updateSeatCounters';

async function notifyAdmittedStudents(
  scope: WorkspaceScope,
  enrolments: (EnrolmentDocument & { batchTitle: string })[],
) {
  const enrolmentsByBatchId = groupBy(
    enrolments.filter((enrolment) => enrolment.userId),
    (enrolment) => enrolment.batchId,
  );
  await queueNotifications(
    scope,
    Object.entries(enrolmentsByBatchId).map(([batchId, admitted]) => ({
      kind: 'enrolment',
      audience: { type: 'students', studentIds: admitted.map((enrolment) => enrolment.studentId) },
      message: { key: 'enrolments.approvedNotification', params: { batch: admitted[0]?.batchTitle ?? '' } },
      path: `/batches/${batchId}`,
    })),
  );
}

/**
 * The only way an enrolment's status changes. It keeps the counters, enforces capacity and the plan, and
 * emits the domain events. `enrolments` must have been read in the scope's transaction.
 */
export async function setEnrolmentStatus(
  scope: WorkspaceScope,
  enrolments: EnrolmentDocument[],
  status: EnrolmentStatus,
): Promise<void> {
  const changing = enrolments.filter((enrolment) => enrolment.status !== status);
  if (changing.length === 0) return;

  await updateSeatCounters(scope, changing, status);
  await getCollection(scope, enrolmentCollection).updateMany(
    { _id: { $in: changing.map((enrolment) => enrolment._id) } },
    { $set: { status } },
  );
  resetSubscriptions(scope, listUserChannels(changing));
  publishChange(scope, [`staff:${scope.workspace._id}`], ['batches', 'enrolments', 'home', 'students']);

  const deactivated = changing.filter((enrolment) => enrolment.status === 'active');
  if (deactivated.length > 0) await emitEvent(scope, 'enrolmentsDeactivated', { enrolments: deactivated });
  if (status === 'pending') return;

  const titled = await addBatchTitles(scope, changing);
  if (status === 'active') {
    await emitEvent(scope, 'enrolmentsActivated', {
      enrolments: changing.map((enrolment) => ({ ...enrolment, status })),
    });
    await notifyAdmittedStudents(scope, titled);
  }
  await recordActivity(
    scope,
    titled.map(({ studentId, batchTitle }) => ({
      category: 'students',
      studentId,
      message: { key: `enrolments.activity.${status}`, params: { batch: batchTitle } },
    })),
  );
}
