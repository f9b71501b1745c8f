import type { PageRequest } from '@tuition/core/common';
import type { ApiInputs } from '@tuition/core/contract';
import { enrolmentCollection, getCollection } from '../../access';
import { findPage, mapPage, toPage } from '../../db';
import type { StaffScope } from '../../scope';
import { addStudentNames, studentCollection, type StudentDocument } from '../students';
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
  const { items, nextCursor } = await findPage(
    getCollection(scope, receiptCollection),
    { filter, sortField: 'readAt', direction: -1 },
    request,
  );
  const receipts = await addStudentNames(scope, items);
  return { items: receipts.map((receipt) => ({ ...receipt, id: receipt.studentId })), nextCursor };
}

/** Walks the audience in growing chunks until a page is full, so the cost follows the page and not the audience. */
async function listNonReaders(
  scope: StaffScope,
  { announcementId, studentIds, cursor, limit }: ReceiptQuery,
) {
  const filter = { ...(studentIds && { _id: { $in: studentIds } }), activeEnrolmentCount: { $gt: 0 } };
  const nonReaders: Pick<StudentDocument, '_id' | 'name' | 'sortName'>[] = [];
  let chunkRequest: PageRequest = { cursor, limit: limit * CHUNK_GROWTH_FACTOR };
  while (nonReaders.length <= limit) {
    const chunk = await findPage(
      getCollection(scope, studentCollection),
      { filter, sortField: 'sortName', direction: 1, fields: ['name', 'sortName'] },
      chunkRequest,
    );
    const receipts = await getCollection(scope, receiptCollection).find(
      { announcementId, studentId: { $in: chunk.items.map(({ _id }) => _id) } },
      { fields: ['studentId'] },
    );
    const readerIds = new Set(receipts.map(({ studentId }) => studentId));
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
