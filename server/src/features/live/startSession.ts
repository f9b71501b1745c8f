import { formatBatchTitle } from '@tuition/core/batches';
import { getMonthOfDate } from '@tuition/core/common';
import type { MeetingFields } from '@tuition/core/live';
import { PLAN_LIMITS } from '@tuition/core/workspaces';
import { uniq } from 'es-toolkit';
import { getCollection } from '../../access';
import { createId } from '../../db';
import { createError } from '../../errors';
import type { StaffScope, WorkspaceScope } from '../../scope';
import { getBatch } from '../batches';
import { queueNotifications, type NotificationRequest } from '../notifications';
import { verifyInvitees } from './invitees';
import { checkMediaServer } from './mediaServer';
import { publishSessionChange } from './publishSessionChange';
import { liveSessionCollection, type LiveSessionDocument } from './store';
import { getVideoMinutesUsed } from './videoMinutes';

type SessionFields = Pick<LiveSessionDocument, 'batchId' | 'title' | 'startedBy'> &
  Partial<LiveSessionDocument>;

export function buildSession(scope: WorkspaceScope, fields: SessionFields): LiveSessionDocument {
  const isMeeting = fields.batchId === null;
  return {
    _id: createId(),
    workspaceId: scope.workspace._id,
    studentIds: [],
    staffUserIds: [],
    state: 'live',
    month: getMonthOfDate(scope.today),
    startedAt: scope.now,
    endedAt: null,
    endReason: null,
    guestPermissions: { canSpeak: isMeeting, canShowVideo: isMeeting },
    hostSeenAt: scope.now,
    mediaFailedAt: null,
    guestCount: 0,
    ...fields,
  };
}

async function startSession(
  scope: StaffScope,
  fields: SessionFields,
  audiences: NotificationRequest['audience'][],
): Promise<string> {
  const limit = PLAN_LIMITS[scope.workspace.plan].videoMinutes;
  if ((await getVideoMinutesUsed(scope)) >= limit)
    throw createError('PLAN_LIMIT', 'live.minutesUsedUp', { limit });
  await checkMediaServer(scope);

  const session = buildSession(scope, fields);
  await getCollection(scope, liveSessionCollection).insertOne(session);
  await queueNotifications(
    scope,
    audiences.map((audience) => ({
      kind: 'live',
      audience,
      message: {
        key: session.batchId ? 'live.classNotification' : 'live.meetingNotification',
        params: { title: session.title },
      },
      path: `/live/${session._id}`,
    })),
  );
  publishSessionChange(scope, session);
  return session._id;
}

/**
 * Returns the id of the batch's running session, starting one if there is none. Of two concurrent
 * transactions, the second conflicts on the unique index, runs again and finds the first one's session.
 */
export async function startClass(scope: StaffScope, batchId: string): Promise<string> {
  const running = await getCollection(scope, liveSessionCollection).findOne({ batchId, state: 'live' });
  if (running) return running._id;
  const batch = await getBatch(scope, batchId);
  if (batch.archived) throw createError('CONFLICT', 'live.archivedBatch');
  const fields = { batchId, title: formatBatchTitle(batch), startedBy: scope.userId };
  return startSession(scope, fields, [{ type: 'batch', batchId }]);
}

export async function startMeeting(scope: StaffScope, meeting: MeetingFields): Promise<string> {
  const studentIds = uniq(meeting.studentIds);
  const userIds = uniq(meeting.staffUserIds).filter((userId) => userId !== scope.userId);
  await verifyInvitees(scope, studentIds, userIds);
  const staffUserIds = [scope.userId, ...userIds];
  const fields = { batchId: null, title: meeting.title, startedBy: scope.userId, studentIds, staffUserIds };
  return startSession(scope, fields, [
    { type: 'students', studentIds },
    { type: 'members', userIds },
  ]);
}
