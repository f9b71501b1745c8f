import { hasPermission } from '@tuition/core/access';
import type { PageRequest } from '@tuition/core/common';
import type { ApiInputs } from '@tuition/core/contract';
import { getCollection } from '../../access';
import { createId, findPage } from '../../db';
import { createForbiddenError } from '../../errors';
import { publishChange, type Channel } from '../../realtime';
import type { StaffScope, WorkspaceScope } from '../../scope';
import { getBatchDefinitions, getRequestedBatch, type BatchDefinitions } from '../batches';
import { queueNotification } from '../notifications';
import { announcementCollection, receiptCollection, type AnnouncementDocument } from './store';
import { toAnnouncement } from './views';

/** A teacher sees the announcements to their batches and those to the whole workspace. */
function buildVisibilityFilter({ member }: StaffScope) {
  return member.role === 'teacher' ? { batchId: { $in: [...member.batchIds, null] } } : {};
}

function canDeleteAnnouncement(scope: StaffScope, announcement: AnnouncementDocument): boolean {
  return (
    announcement.authorId === scope.userId || hasPermission(scope.member.role, 'announcements.workspace')
  );
}

function toStaffAnnouncement(
  scope: StaffScope,
  announcement: AnnouncementDocument,
  batches: BatchDefinitions,
) {
  return {
    ...toAnnouncement(announcement, batches),
    // Students who join later can read it too.
    recipientCount: Math.max(announcement.recipientCount, announcement.readCount),
    canDelete: canDeleteAnnouncement(scope, announcement),
  };
}

function publishAnnouncementChange(scope: WorkspaceScope, batchId: string | null): void {
  const workspaceId = scope.workspace._id;
  const channels: Channel[] = batchId
    ? [`batch:${batchId}`]
    : [`students:${workspaceId}`, `staff:${workspaceId}`];
  publishChange(scope, channels, ['announcements', 'home']);
}

export function loadAnnouncement(scope: StaffScope, announcementId: string): Promise<AnnouncementDocument> {
  return getCollection(scope, announcementCollection).findOneOrThrow({
    _id: announcementId,
    ...buildVisibilityFilter(scope),
  });
}

export async function listAnnouncements(scope: StaffScope, request: PageRequest) {
  const { items, nextCursor } = await findPage(
    getCollection(scope, announcementCollection),
    { filter: buildVisibilityFilter(scope), sortField: 'sentAt', direction: -1 },
    request,
  );
  const batches = await getBatchDefinitions(scope);
  return {
    items: items.map((announcement) => toStaffAnnouncement(scope, announcement, batches)),
    nextCursor,
  };
}

export async function getAnnouncement(scope: StaffScope, announcementId: string) {
  const announcement = await loadAnnouncement(scope, announcementId);
  return toStaffAnnouncement(scope, announcement, await getBatchDefinitions(scope));
}

export async function sendAnnouncement(
  scope: StaffScope,
  { batchId, title, body }: ApiInputs['announcements']['send'],
): Promise<string> {
  if (!batchId && !hasPermission(scope.member.role, 'announcements.workspace')) throw createForbiddenError();
  const announcementId = createId();
  await getCollection(scope, announcementCollection).insertOne({
    _id: announcementId,
    batchId,
    title,
    body,
    authorId: scope.userId,
    sentAt: scope.now,
    recipientCount: batchId ? getRequestedBatch(scope).activeCount : scope.workspace.usage.students,
    readCount: 0,
  });
  await queueNotification(scope, {
    kind: 'announcements',
    audience: batchId ? { type: 'batch', batchId } : { type: 'workspace' },
    message: { key: 'announcements.sentNotification', params: { title } },
    path: `/announcements/${announcementId}`,
  });
  publishAnnouncementChange(scope, batchId);
  return announcementId;
}

export async function eraseAnnouncements(scope: WorkspaceScope, announcementIds: string[]): Promise<void> {
  await getCollection(scope, receiptCollection).deleteMany({ announcementId: { $in: announcementIds } });
  await getCollection(scope, announcementCollection).deleteMany({ _id: { $in: announcementIds } });
}

export async function deleteAnnouncement(scope: StaffScope, announcementId: string): Promise<void> {
  const announcement = await loadAnnouncement(scope, announcementId);
  if (!canDeleteAnnouncement(scope, announcement)) throw createForbiddenError();
  await eraseAnnouncements(scope, [announcementId]);
  publishAnnouncementChange(scope, announcement.batchId);
}
