import { hasPermission } from '@tuition/core/access';
import { getDateInZone, type PageRequest } from '@tuition/core/common';
import { getEffectiveStatus } from '@tuition/core/enrolments';
import { groupBy } from 'es-toolkit';
import {
  buildBatchAccessFilter,
  buildPhotoPath,
  enrolmentCollection,
  getCollection,
  userCollection,
  type EnrolmentDocument,
  type UserDocument,
} from '../../access';
import { addId, findJoinedPage, mapPage } from '../../db';
import { createNotFoundError } from '../../errors';
import type { StaffScope } from '../../scope';
import { addBatchTitles } from '../batches';
import { buildSearchFilter } from './searchTerms';
import { studentCollection, type StudentDocument } from './store';

const LISTED_FIELDS = ['name', 'rollNumber', 'phone', 'email', 'guardianName', 'guardianPhone'] as const;

function canManageStudents(scope: StaffScope): boolean {
  return hasPermission(scope.member.role, 'students.manage');
}

function describeEnrolments<
  Stored extends Pick<EnrolmentDocument, '_id' | 'batchId' | 'status' | 'validUntil'>,
>(scope: StaffScope, enrolments: Stored[]) {
  return addBatchTitles(
    scope,
    enrolments.map((enrolment) => ({
      ...enrolment,
      id: enrolment._id,
      status: getEffectiveStatus(enrolment, scope.today),
    })),
  );
}

/** Limits a teacher to the students of the assigned batches. */
async function buildVisibilityFilter(scope: StaffScope) {
  if (canManageStudents(scope)) return {};
  const enrolments = await getCollection(scope, enrolmentCollection).find(
    buildBatchAccessFilter(scope.member),
    {
      fields: ['studentId'],
    },
  );
  return { _id: { $in: enrolments.map((enrolment) => enrolment.studentId) } };
}

export async function listRoll(scope: StaffScope, request: PageRequest & { search: string }) {
  const showsContacts = canManageStudents(scope);
  const filter = {
    ...(await buildVisibilityFilter(scope)),
    ...(request.search ? buildSearchFilter(request.search, { includesPhones: showsContacts }) : {}),
  };
  const joins = {
    enrolments: {
      from: enrolmentCollection,
      localField: '_id',
      foreignField: 'studentId',
      filter: { workspaceId: scope.workspace._id, ...buildBatchAccessFilter(scope.member) },
      fields: ['studentId', 'studentName', 'batchId', 'status', 'validUntil'],
    },
  } as const;
  const { page, joined } = await findJoinedPage(
    getCollection(scope, studentCollection),
    { filter, sortField: 'sortName', direction: 1, fields: [...LISTED_FIELDS, 'sortName'], joins },
    request,
  );
  const enrolments = await describeEnrolments(scope, [...joined.enrolments.values()]);
  const enrolmentsByStudentId = groupBy(enrolments, (enrolment) => enrolment.studentId);
  return mapPage(page, (student) => ({
    ...addId(student),
    contact: showsContacts ? student : null,
    enrolments: enrolmentsByStudentId[student._id] ?? [],
  }));
}

function getLoginKind({ userId, hasLinkLogin }: StudentDocument): 'none' | 'link' | 'account' {
  if (!userId) return 'none';
  return hasLinkLogin ? 'link' : 'account';
}

export async function getStudentDetails(scope: StaffScope, studentId: string) {
  const [[student], enrolments] = await Promise.all([
    getCollection(scope, studentCollection).aggregate<StudentDocument & { users: UserDocument[] }>([
      { $match: { _id: studentId } },
      { $lookup: { from: userCollection.name, localField: 'userId', foreignField: '_id', as: 'users' } },
    ]),
    getCollection(scope, enrolmentCollection).find({ studentId, ...buildBatchAccessFilter(scope.member) }),
  ]);
  if (!student || (!canManageStudents(scope) && enrolments.length === 0)) throw createNotFoundError();
  const link = student.personalLink;
  return {
    ...addId(student),
    contact: canManageStudents(scope) ? student : null,
    enrolments: (await describeEnrolments(scope, enrolments)).map((enrolment) => ({
      ...enrolment,
      joinedOn: getDateInZone(enrolment.joinedAt, scope.workspace.timeZone),
    })),
    photoPath: student.users[0] ? buildPhotoPath(student.users[0]) : null,
    login: getLoginKind(student),
    linkExpiresAt: link && !link.redemption && link.expiresAt > scope.now ? link.expiresAt : null,
  };
}
