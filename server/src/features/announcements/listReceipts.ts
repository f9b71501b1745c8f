import type { PageRequest } from '@tuition/core/common';
import type { ApiInputs } from '@tuition/core/contract';
import { enrolmentCollection, getCollection } from '../../access';
import { findPage, mapPage } from '../../db';
import type { StaffScope } from '../../scope';
import { addStudentNames, studentCollection } from '../students';
import { loadAnnouncement } from './staffAnnouncements';
import { receiptCollection, type AnnouncementDocument } from './store';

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

async function listNonReaders(scope: StaffScope, { announcementId, studentIds, ...request }: ReceiptQuery) {
  const receipts = await getCollection(scope, receiptCollection).find(
    { announcementId },
    { fields: ['studentId'] },
  );
  const filter = {
    _id: { $nin: receipts.map(({ studentId }) => studentId), ...(studentIds && { $in: studentIds }) },
    activeEnrolmentCount: { $gt: 0 },
  };
  const page = await findPage(
    getCollection(scope, studentCollection),
    { filter, sortField: 'sortName', direction: 1, fields: ['name'] },
    request,
  );
  return mapPage(page, ({ _id, name }) => ({ id: _id, studentName: name, readAt: null }));
}

export async function listReceipts(scope: StaffScope, input: ApiInputs['announcements']['listReceipts']) {
  const announcement = await loadAnnouncement(scope, input.announcementId);
  const query = { ...input, studentIds: await listAudienceIds(scope, announcement) };
  return input.status === 'read' ? listReaders(scope, query) : listNonReaders(scope, query);
}
