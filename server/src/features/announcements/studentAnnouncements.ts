import type { PageRequest } from '@tuition/core/common';
import { subDays } from 'date-fns/subDays';
import { groupBy, uniq } from 'es-toolkit';
import type { Filter } from 'mongodb';
import { getCollection, type EnrolmentDocument, type LinkedEnrolment } from '../../access';
import { createWorkspaceScope, getUnscopedCollection } from '../../access/crossWorkspace';
import { listActiveEnrolments } from '../../access/listActiveEnrolments';
import { createId, findJoinedPage } from '../../db';
import { createNotFoundError } from '../../errors';
import { publishChange } from '../../realtime';
import type { EnrolledAccountScope, Scope, StudentScope } from '../../scope';
import { getBatchDefinitions } from '../batches';
import { announcementCollection, receiptCollection, type AnnouncementDocument } from './store';
import { toAnnouncement } from './views';

const RECENT_ANNOUNCEMENT_COUNT = 3;
const RECENT_WINDOW_DAYS = 14;
/** With a larger audience, an event for each reader would keep the author's app refetching. */
const MAX_RECIPIENTS_FOR_LIVE_RECEIPTS = 200;

const LISTED_FIELDS = ['workspaceId', 'batchId', 'title', 'body', 'sentAt'] as const;

function buildAudienceFilter(batchIds: string[]) {
  return { batchId: { $in: [...batchIds, null] } };
}

function isInAudience(
  enrolment: EnrolmentDocument,
  { workspaceId, batchId }: Pick<AnnouncementDocument, 'workspaceId' | 'batchId'>,
): boolean {
  return enrolment.workspaceId === workspaceId && (batchId === null || enrolment.batchId === batchId);
}

/** Reads the announcements to `enrolments` that match `filter`, newest first. */
async function findAnnouncementPage(
  scope: Scope,
  enrolments: LinkedEnrolment[],
  filter: Filter<AnnouncementDocument>,
  request: PageRequest,
) {
  if (enrolments.length === 0) return { items: [], nextCursor: null };
  const audienceFilters = Object.entries(groupBy(enrolments, ({ workspaceId }) => workspaceId)).map(
    ([workspaceId, group]) => ({ workspaceId, ...buildAudienceFilter(group.map(({ batchId }) => batchId)) }),
  );
  const receipts = {
    from: receiptCollection,
    localField: '_id',
    foreignField: 'announcementId',
    filter: {
      workspaceId: { $in: enrolments.map(({ workspaceId }) => workspaceId) },
      studentId: { $in: enrolments.map(({ studentId }) => studentId) },
    },
    fields: ['announcementId'],
  } as const;
  const { page, joined } = await findJoinedPage(
    getUnscopedCollection(scope, announcementCollection),
    {
      filter: { ...filter, $or: audienceFilters },
      sortField: 'sentAt',
      direction: -1,
      fields: LISTED_FIELDS,
      joins: { receipts },
    },
    request,
  );
  const readIds = new Set(Array.from(joined.receipts.values(), ({ announcementId }) => announcementId));
  const readers = await Promise.all(
    enrolments.map(async (enrolment) => ({
      enrolment,
      batches: await getBatchDefinitions(createWorkspaceScope(scope, enrolment.workspace)),
    })),
  );
  const items = page.items.flatMap((announcement) => {
    const reader = readers.find(({ enrolment }) => isInAudience(enrolment, announcement));
    if (!reader) return [];
    const { workspace, studentId } = reader.enrolment;
    const isRead = readIds.has(announcement._id);
    return {
      ...toAnnouncement(announcement, reader.batches),
      workspaceName: workspace.name,
      studentId,
      isRead,
    };
  });
  return { items, nextCursor: page.nextCursor };
}

/** Lists the newest announcements for Student Home. `enrolments` are one student's active ones. */
export async function listRecentAnnouncements(scope: Scope, enrolments: LinkedEnrolment[]) {
  const filter = { sentAt: { $gte: subDays(scope.now, RECENT_WINDOW_DAYS) } };
  return (await findAnnouncementPage(scope, enrolments, filter, { limit: RECENT_ANNOUNCEMENT_COUNT })).items;
}

/** Lists the announcements to all of the login's Students, across workspaces. */
export function listStudentAnnouncements(scope: EnrolledAccountScope, request: PageRequest) {
  return findAnnouncementPage(scope, listActiveEnrolments(scope), {}, request);
}

export async function getStudentAnnouncement(scope: StudentScope, announcementId: string) {
  const enrolments = scope.enrolments.map((enrolment) => ({ ...enrolment, workspace: scope.workspace }));
  const page = await findAnnouncementPage(scope, enrolments, { _id: announcementId }, { limit: 1 });
  const [announcement] = page.items;
  if (!announcement) throw createNotFoundError();
  return announcement;
}

/** Records a receipt for each of the login's Students in the audience, because siblings share one list. */
export async function markAnnouncementRead(scope: StudentScope, announcementId: string): Promise<void> {
  const announcement = await getCollection(scope, announcementCollection).findOneOrThrow({
    _id: announcementId,
    ...buildAudienceFilter(scope.enrolments.map(({ batchId }) => batchId)),
  });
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
