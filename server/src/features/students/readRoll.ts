import { hasPermission } from '@tuition/core/access';
import { getDateInZone, type PageRequest } from '@tuition/core/common';
import { getEffectiveStatus } from '@tuition/core/enrolments';
import { groupBy } from 'es-toolkit';
import {
  buildBatchAccessFilter,
  enrolmentCollection,
  getCollection,
  buildPhotoPath,
  userCollection,
  type UserDocument,
} from '../../access';
import { addId, findPage, mapPage } from '../../db';
import { createNotFoundError } from '../../errors';
import type { StaffScope } from '../../scope';
import { addBatchTitles } from '../batches';
import { buildSearchFilter } from './searchTerms';
import { studentCollection, type StudentDocument } from './store';

const LISTED_FIELDS = ['name', 'rollNumber', 'phone', 'email', 'guardianName', 'guardianPhone'] as const;

function canManageStudents(scope: StaffScope): boolean {
  return hasPermission(scope.member.role, 'students.manage');
}

async function listVisibleEnrolments(scope: StaffScope, studentIds: string[]) {
  const enrolments = await getCollection(scope, enrolmentCollection).find({
    studentId: { $in: studentIds },
    ...buildBatchAccessFilter(scope.member),
  });
  return addBatchTitles(
    scope,
    enrolments.map((enrolment) => ({
      ...addId(enrolment),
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
  const page = await findPage(
    getCollection(scope, studentCollection),
    { filter, sortField: 'sortName', direction: 1, fields: LISTED_FIELDS },
    request,
  );
  const enrolments = await listVisibleEnrolments(
    scope,
    page.items.map((student) => student._id),
  );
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
    listVisibleEnrolments(scope, [studentId]),
  ]);
  if (!student || (!canManageStudents(scope) && enrolments.length === 0)) throw createNotFoundError();
  const link = student.personalLink;
  return {
    ...addId(student),
    contact: canManageStudents(scope) ? student : null,
    enrolments: enrolments.map((enrolment) => ({
      ...enrolment,
      joinedOn: getDateInZone(enrolment.joinedAt, scope.workspace.timeZone),
    })),
    photoPath: student.users[0] ? buildPhotoPath(student.users[0]) : null,
    login: getLoginKind(student),
    linkExpiresAt: link && !link.redemption && link.expiresAt > scope.now ? link.expiresAt : null,
  };
}
