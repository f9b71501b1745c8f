import { uniqBy } from 'es-toolkit';
import {
  buildBatchAccessFilter,
  enrolmentCollection,
  getCollection,
  joinUserNames,
  memberCollection,
} from '../../access';
import { addId, findJoined } from '../../db';
import { createFieldError } from '../../errors';
import type { StaffScope } from '../../scope';
import { addBatchTitles } from '../batches';
import { buildSearchFilter, studentCollection } from '../students';

const MAX_LISTED_ENROLMENTS = 30;

/** A student can be invited when they have a login and are active in a batch that the caller reaches. */
function buildInvitableFilter(scope: StaffScope) {
  return {
    status: 'active' as const,
    userId: { $ne: null },
    $or: [{ validUntil: null }, { validUntil: { $gte: scope.today } }],
    ...buildBatchAccessFilter(scope.member),
  };
}

async function listInvitableStaff(scope: StaffScope) {
  const { joined } = await findJoined(getCollection(scope, memberCollection), {
    filter: { userId: { $ne: scope.userId } },
    fields: ['userId'],
    joins: { users: joinUserNames('userId') },
  });
  return Array.from(joined.users.values(), addId);
}

async function buildMatchFilter(scope: StaffScope, search: string) {
  if (search === '') return {};
  const students = await getCollection(scope, studentCollection).find(
    buildSearchFilter(search, { includesPhones: false }),
    { fields: ['_id'] },
  );
  return { studentId: { $in: students.map(({ _id }) => _id) } };
}

async function listInvitableStudents(scope: StaffScope, search: string) {
  const enrolments = await getCollection(scope, enrolmentCollection).find(
    { ...buildInvitableFilter(scope), ...(await buildMatchFilter(scope, search)) },
    {
      fields: ['studentId', 'studentName', 'batchId'],
      sort: { studentSortName: 1, _id: 1 },
      limit: MAX_LISTED_ENROLMENTS + 1,
    },
  );
  const students = uniqBy(enrolments.slice(0, MAX_LISTED_ENROLMENTS), ({ studentId }) => studentId).map(
    ({ studentId, studentName, batchId }) => ({ id: studentId, name: studentName, batchId }),
  );
  return {
    students: await addBatchTitles(scope, students),
    hasMoreStudents: enrolments.length > MAX_LISTED_ENROLMENTS,
  };
}

export async function listInvitees(scope: StaffScope, search: string) {
  const [staff, students] = await Promise.all([
    listInvitableStaff(scope),
    listInvitableStudents(scope, search),
  ]);
  return { staff, ...students };
}

async function countInvitableStudents(scope: StaffScope, studentIds: string[]): Promise<number> {
  if (studentIds.length === 0) return 0;
  const enrolments = await getCollection(scope, enrolmentCollection).find(
    { ...buildInvitableFilter(scope), studentId: { $in: studentIds } },
    { fields: ['studentId'] },
  );
  return new Set(enrolments.map(({ studentId }) => studentId)).size;
}

async function countMembers(scope: StaffScope, userIds: string[]): Promise<number> {
  if (userIds.length === 0) return 0;
  return getCollection(scope, memberCollection).countDocuments({ userId: { $in: userIds } });
}

/** `studentIds` and `userIds` must hold no duplicates. */
export async function verifyInvitees(
  scope: StaffScope,
  studentIds: string[],
  userIds: string[],
): Promise<void> {
  const invitableCount =
    (await countInvitableStudents(scope, studentIds)) + (await countMembers(scope, userIds));
  if (invitableCount < studentIds.length + userIds.length) {
    throw createFieldError('studentIds', 'live.meetings.unknownInvitee');
  }
}
