import type { PageRequest } from '@tuition/core/common';
import { subDays } from 'date-fns/subDays';
import { groupBy, uniq } from 'es-toolkit';
import { getCollection, type EnrolmentDocument, type WorkspaceDocument } from '../../access';
import { getUnscopedCollection } from '../../access/crossWorkspace';
import { listActiveEnrolments } from '../../access/listActiveEnrolments';
import { createId, findPage } from '../../db';
import { publishChange } from '../../realtime';
import type { AccountScope, Scope, StudentScope, WorkspaceScope } from '../../scope';
import { batchCollection, findBatches, type BatchDocument } from '../batches';
import { announcementCollection, receiptCollection, type AnnouncementDocument } from './store';
import { toAnnouncement } from './views';

const RECENT_ANNOUNCEMENT_COUNT = 3;
const RECENT_WINDOW_DAYS = 14;
/** With a larger audience, an event for each reader would keep the author's app refetching. */
const MAX_RECIPIENTS_FOR_LIVE_RECEIPTS = 200;

interface Reader {
  workspace: WorkspaceDocument;
  studentId: string;
}

function buildAudienceFilter(batchIds: string[]) {
  return { batchId: { $in: [...batchIds, null] } };
}

function isInAudience(enrolment: EnrolmentDocument, { workspaceId, batchId }: AnnouncementDocument): boolean {
  return enrolment.workspaceId === workspaceId && (batchId === null || enrolment.batchId === batchId);
}

/** Returns the ids of those `announcements` that one of `readers` has opened. */
async function findReadIds(
  scope: Scope,
  readers: Reader[],
  announcements: AnnouncementDocument[],
): Promise<Set<string>> {
  if (announcements.length === 0) return new Set();
  const receipts = await getUnscopedCollection(scope, receiptCollection).find(
    {
      workspaceId: { $in: readers.map(({ workspace }) => workspace._id) },
      studentId: { $in: readers.map(({ studentId }) => studentId) },
      announcementId: { $in: announcements.map(({ _id }) => _id) },
    },
    { fields: ['announcementId'] },
  );
  return new Set(receipts.map(({ announcementId }) => announcementId));
}

function toStudentAnnouncement(
  announcement: AnnouncementDocument,
  { workspace, studentId }: Reader,
  batches: BatchDocument[],
  readIds: Set<string>,
) {
  const isRead = readIds.has(announcement._id);
  return { ...toAnnouncement(announcement, batches), workspaceName: workspace.name, studentId, isRead };
}

/** Lists the newest announcements for Student Home. `batches` are the student's active batches. */
export async function listRecentAnnouncements(
  scope: WorkspaceScope,
  studentId: string,
  batches: BatchDocument[],
) {
  if (batches.length === 0) return [];
  const announcements = await getCollection(scope, announcementCollection).aggregate<
    AnnouncementDocument & { receipts: unknown[] }
  >([
    {
      $match: {
        ...buildAudienceFilter(batches.map(({ _id }) => _id)),
        sentAt: { $gte: subDays(scope.now, RECENT_WINDOW_DAYS) },
      },
    },
    { $sort: { sentAt: -1, _id: -1 } },
    { $limit: RECENT_ANNOUNCEMENT_COUNT },
    {
      $lookup: {
        from: receiptCollection.name,
        localField: '_id',
        foreignField: 'announcementId',
        pipeline: [{ $match: { workspaceId: scope.workspace._id, studentId } }],
        as: 'receipts',
      },
    },
  ]);
  const reader = { workspace: scope.workspace, studentId };
  const readIds = new Set(announcements.filter(({ receipts }) => receipts.length > 0).map(({ _id }) => _id));
  return announcements.map((announcement) => toStudentAnnouncement(announcement, reader, batches, readIds));
}

/** Lists the announcements to all of the login's Students, across workspaces. */
export async function listStudentAnnouncements(scope: AccountScope, request: PageRequest) {
  const enrolments = await listActiveEnrolments(scope);
  if (enrolments.length === 0) return { items: [], nextCursor: null };
  const audienceFilters = Object.entries(groupBy(enrolments, ({ workspaceId }) => workspaceId)).map(
    ([workspaceId, group]) => ({ workspaceId, ...buildAudienceFilter(group.map(({ batchId }) => batchId)) }),
  );
  const [page, batches] = await Promise.all([
    findPage(
      getUnscopedCollection(scope, announcementCollection),
      { filter: { $or: audienceFilters }, sortField: 'sentAt', direction: -1 },
      request,
    ),
    getUnscopedCollection(scope, batchCollection).find({
      _id: { $in: enrolments.map(({ batchId }) => batchId) },
    }),
  ]);
  const readIds = await findReadIds(scope, enrolments, page.items);
  const items = page.items.flatMap((announcement) => {
    const reader = enrolments.find((enrolment) => isInAudience(enrolment, announcement));
    return reader ? [toStudentAnnouncement(announcement, reader, batches, readIds)] : [];
  });
  return { items, nextCursor: page.nextCursor };
}

function loadVisibleAnnouncement(scope: StudentScope, announcementId: string): Promise<AnnouncementDocument> {
  return getCollection(scope, announcementCollection).findOneOrThrow({
    _id: announcementId,
    ...buildAudienceFilter(scope.enrolments.map(({ batchId }) => batchId)),
  });
}

export async function getStudentAnnouncement(scope: StudentScope, announcementId: string) {
  const announcement = await loadVisibleAnnouncement(scope, announcementId);
  const reader = { workspace: scope.workspace, studentId: scope.enrolment.studentId };
  const [batches, readIds] = await Promise.all([
    announcement.batchId ? findBatches(scope, [announcement.batchId]) : [],
    findReadIds(scope, [reader], [announcement]),
  ]);
  return toStudentAnnouncement(announcement, reader, batches, readIds);
}

/** Records a receipt for each of the login's Students in the audience, because siblings share one list. */
export async function markAnnouncementRead(scope: StudentScope, announcementId: string): Promise<void> {
  const announcement = await loadVisibleAnnouncement(scope, announcementId);
  const studentIds = uniq(
    scope.enrolments
      .filter((enrolment) => isInAudience(enrolment, announcement))
      .map(({ studentId }) => studentId),
  );
  // There is no transaction: thousands of readers would conflict on the one counter.
  for (const studentId of studentIds) {
    const { upsertedCount } = await getCollection(scope, receiptCollection).updateOne(
      { studentId, announcementId },
      { $setOnInsert: { _id: createId(), readAt: scope.now } },
      { upsert: true },
    );
    if (upsertedCount > 0)
      await getCollection(scope, announcementCollection).updateOne(
        { _id: announcementId },
        { $inc: { readCount: 1 } },
      );
  }
  if (announcement.recipientCount <= MAX_RECIPIENTS_FOR_LIVE_RECEIPTS)
    publishChange(scope, [`user:${announcement.authorId}`], ['announcements']);
}
