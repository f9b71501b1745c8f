import type { EnrolmentStatus } from '@tuition/core/enrolments';
import { groupBy, partition } from 'es-toolkit';
import { enrolmentCollection, getCollection, type EnrolmentDocument } from '../../access';
import { emitEvent } from '../../events';
import { resetSubscriptions, listUserChannels, publishChange } from '../../realtime';
import type { EnrolmentChange, WorkspaceScope } from '../../scope';
import { recordActivity } from '../activity';
import { findBatchTitle, type BatchDefinitions } from '../batches';
import { queueNotifications } from '../notifications';
import { updateSeatCounters } from './updateSeatCounters';

async function reportChanges(
  scope: WorkspaceScope,
  enrolments: EnrolmentDocument[],
  batches: BatchDefinitions,
) {
  const buildParams = (batchId: string) => ({ batch: findBatchTitle(batches, batchId) ?? '' });
  const admitted = enrolments.filter(({ status, userId }) => status === 'active' && userId);
  await queueNotifications(
    scope,
    Object.entries(groupBy(admitted, ({ batchId }) => batchId)).map(([batchId, batchEnrolments]) => ({
      kind: 'enrolment',
      audience: { type: 'students', studentIds: batchEnrolments.map(({ studentId }) => studentId) },
      message: { key: 'enrolments.approvedNotification', params: buildParams(batchId) },
      path: `/batches/${batchId}`,
    })),
  );
  await recordActivity(
    scope,
    enrolments.flatMap(({ studentId, batchId, status }) =>
      status === 'pending'
        ? []
        : {
            category: 'students',
            studentId,
            message: { key: `enrolments.activity.${status}`, params: buildParams(batchId) },
          },
    ),
  );
}

/**
 * The only way an enrolment is created or changes status. It keeps the counters, enforces capacity and the
 * plan, and emits the domain event. Each `before` must have been read in the scope's transaction.
 */
export async function saveEnrolments(
  scope: WorkspaceScope,
  requestedChanges: EnrolmentChange[],
): Promise<void> {
  const changes = requestedChanges.filter(({ before, after }) => before?.status !== after.status);
  if (changes.length === 0) return;
  const batches = await updateSeatCounters(scope, changes);

  const collection = getCollection(scope, enrolmentCollection);
  const [insertions, updates] = partition(changes, ({ before }) => before === null);
  await collection.insertMany(insertions.map(({ after }) => after));
  await collection.bulkUpdate(
    updates.map(({ after: { _id, status, validUntil } }) => ({
      filter: { _id },
      update: { $set: { status, validUntil } },
    })),
  );

  const accessChanges = changes.filter(
    ({ before, after }) => before?.status === 'active' || after.status === 'active',
  );
  if (accessChanges.length > 0) await emitEvent(scope, 'enrolmentAccessChanged', { changes: accessChanges });

  const enrolments = changes.map(({ after }) => after);
  await reportChanges(scope, enrolments, batches);
  resetSubscriptions(scope, listUserChannels(enrolments));
  publishChange(scope, [`staff:${scope.workspace._id}`], ['batches', 'enrolments', 'home', 'students']);
}

export function setEnrolmentStatus(
  scope: WorkspaceScope,
  enrolments: EnrolmentDocument[],
  status: EnrolmentStatus,
): Promise<void> {
  return saveEnrolments(
    scope,
    enrolments.map((before) => ({ before, after: { ...before, status } })),
  );
}
