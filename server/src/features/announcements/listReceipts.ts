import type { PageRequest } from '@tuition/core/common';
import type { ApiInputs } from '@tuition/core/contract';
import { enrolmentCollection, getCollection } from '../../access';
import { findJoinedPage, mapPage, toPage } from '../../db';
import type { StaffScope } from '../../scope';
import { joinStudentNames, studentCollection, type StudentDocument } from '../students';
import { loadAnnouncement } from './staffAnnouncements';
import { receiptCollection, type AnnouncementDocument } from './store';

const CHUNK_GROWTH_FACTOR = 3;

interface ReceiptQuery extends PageRequest {
  announcementId: string;
  /** Null stands for every active student of the workspace. */
  studentIds: string[] | null;
}

/** Lists the active students in the audience whom the caller may see, or returns null for all of the workspace. */
async function listAudienceIds(
  scope: StaffScope,
  { batchId }: AnnouncementDocument,
): Promise<string[] | null> {
  if (!batchId && scope.member.role !== 'teacher') return null;
  const enrolments = await getCollection(scope, enrolmentCollection).find(
    { batchId: { $in: batchId ? [batchId] : scope.member.batchIds }, status: 'active' },
    { fields: ['studentId'] },
  );
  return enrolments.map(({ studentId }) => studentId);
}

async function listReaders(scope: StaffScope, { announcementId, studentIds, ...request }: ReceiptQuery) {
  const filter = { announcementId, ...(studentIds && { studentId: { $in: studentIds } }) };
  const { page, joined } = await findJoinedPage(
    getCollection(scope, receiptCollection),
    {
      filter,
      sortField: 'readAt',
      direction: -1,
      fields: ['studentId', 'readAt'],
      joins: { students: joinStudentNames('studentId') },
    },
    request,
  );
  return mapPage(page, ({ studentId, readAt }) => ({
    id: studentId,
    studentName: joined.students.get(studentId)?.name ?? '',
    readAt,
  }));
}

/** Walks the audience in growing chunks until a page is full, so the cost follows the page and not the audience. */
async function listNonReaders(
  scope: StaffScope,
  { announcementId, studentIds, cursor, limit }: ReceiptQuery,
) {
  const filter = { ...(studentIds && { _id: { $in: studentIds } }), activeEnrolmentCount: { $gt: 0 } };
  const receipts = {
    from: receiptCollection,
    localField: '_id',
    foreignField: 'studentId',
    filter: { workspaceId: scope.workspace._id, announcementId },
    fields: ['studentId'],
  } as const;
  const nonReaders: Pick<StudentDocument, '_id' | 'name' | 'sortName'>[] = [];
  let chunkRequest: PageRequest = { cursor, limit: limit * CHUNK_GROWTH_FACTOR };
  while (nonReaders.length <= limit) {
    const { page: chunk, joined } = await findJoinedPage(
      getCollection(scope, studentCollection),
      { filter, sortField: 'sortName', direction: 1, fields: ['name', 'sortName'], joins: { receipts } },
      chunkRequest,
    );
    const readerIds = new Set(Array.from(joined.receipts.values(), ({ studentId }) => studentId));
    nonReaders.push(...chunk.items.filter(({ _id }) => !readerIds.has(_id)));
    if (!chunk.nextCursor) break;
    chunkRequest = { cursor: chunk.nextCursor, limit: chunkRequest.limit * CHUNK_GROWTH_FACTOR };
  }
  return mapPage(toPage(nonReaders, 'sortName', limit), ({ _id, name }) => ({
    id: _id,
    studentName: name,
    readAt: null,
  }));
}

export async function listReceipts(scope: StaffScope, input: ApiInputs['announcements']['listReceipts']) {
  const announcement = await loadAnnouncement(scope, input.announcementId);
  const query = { ...input, studentIds: await listAudienceIds(scope, announcement) };
  return input.status === 'read' ? listReaders(scope, query) : listNonReaders(scope, query);
}
