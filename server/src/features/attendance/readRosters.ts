import { hasPermission } from '@tuition/core/access';
import { addDaysToDate, getInstantInZone } from '@tuition/core/common';
import { buildClassId, type ClassParams } from '@tuition/core/timetable';
import { groupBy } from 'es-toolkit';
import { enrolmentCollection, getCollection, type EnrolmentDocument } from '../../access';
import { indexById } from '../../db';
import type { StaffScope, WorkspaceScope } from '../../scope';
import { studentCollection } from '../students';
import { describeClass, getClass, listStaffClasses, type ClassDetails } from '../timetable';
import { attendanceCollection, liveAttendanceCollection, type AttendanceDocument } from './store';

const ENROLMENT_FIELDS = ['batchId', 'studentId', 'studentName', 'status', 'validUntil', 'joinedAt'] as const;
type RosterEnrolment = Pick<EnrolmentDocument, (typeof ENROLMENT_FIELDS)[number]>;

function isValidOn({ status, validUntil }: RosterEnrolment, date: string): boolean {
  if (validUntil === null) return status === 'active';
  return (status === 'active' || status === 'expired') && validUntil >= date;
}

function buildRoster(
  scope: WorkspaceScope,
  details: ClassDetails,
  enrolments: RosterEnrolment[],
  { record, liveIds }: { record: AttendanceDocument | undefined; liveIds: string[] | undefined },
) {
  const { date } = details.time;
  const endOfDay = getInstantInZone(addDaysToDate(date, 1), '00:00', scope.workspace.timeZone);
  const isExpected = (enrolment: RosterEnrolment) =>
    enrolment.joinedAt < endOfDay && isValidOn(enrolment, date);

  if (!record) {
    const students = enrolments.filter(isExpected).map(({ studentId, studentName }) => ({
      id: studentId,
      name: studentName,
      isPresent: liveIds?.includes(studentId) ?? true,
    }));
    return { ...details, students, version: 0, source: liveIds ? ('live' as const) : ('default' as const) };
  }

  // A saved roster can gain a student on its own day only, so that a correction does not rewrite the past.
  const absentIds = new Set(record.absentIds);
  const recordedIds = new Set([...record.presentIds, ...absentIds]);
  const students = enrolments
    .filter(
      (enrolment) => recordedIds.has(enrolment.studentId) || (date === scope.today && isExpected(enrolment)),
    )
    .map(({ studentId, studentName }) => ({
      id: studentId,
      name: studentName,
      isPresent: !absentIds.has(studentId),
    }));
  const source = students.length > recordedIds.size ? ('incomplete' as const) : ('saved' as const);
  return { ...details, students, version: details.attendance?.version ?? 0, source };
}

async function loadRosters(scope: WorkspaceScope, classes: ClassDetails[]) {
  if (classes.length === 0) return [];
  const savedIds = classes.filter((details) => details.attendance).map(buildClassId);
  const unsavedIds = classes.filter((details) => !details.attendance).map(buildClassId);
  const [enrolments, records, liveRecords] = await Promise.all([
    getCollection(scope, enrolmentCollection).find(
      { batchId: { $in: classes.map((details) => details.batchId) } },
      { fields: ENROLMENT_FIELDS, sort: { studentSortName: 1 } },
    ),
    savedIds.length > 0 ? getCollection(scope, attendanceCollection).find({ _id: { $in: savedIds } }) : [],
    unsavedIds.length > 0
      ? getCollection(scope, liveAttendanceCollection).find({ _id: { $in: unsavedIds } })
      : [],
  ]);
  const enrolmentsByBatchId = groupBy(enrolments, (enrolment) => enrolment.batchId);
  const recordsById = indexById(records);
  const liveRecordsById = indexById(liveRecords);
  return classes.map((details) =>
    buildRoster(scope, details, enrolmentsByBatchId[details.batchId] ?? [], {
      record: recordsById.get(buildClassId(details)),
      liveIds: liveRecordsById.get(buildClassId(details))?.studentIds,
    }),
  );
}

async function loadRostersWithPhones(scope: StaffScope, classes: ClassDetails[]) {
  const rosters = await loadRosters(scope, classes);
  if (!hasPermission(scope.member.role, 'students.manage')) return rosters;

  const studentIds = rosters.flatMap(({ students }) => students.map(({ id }) => id));
  const contactsById = indexById(
    await getCollection(scope, studentCollection).find(
      { _id: { $in: studentIds }, guardianPhone: { $ne: null } },
      { fields: ['guardianPhone'] },
    ),
  );
  return rosters.map((roster) => ({
    ...roster,
    students: roster.students.map((student) => ({
      ...student,
      guardianPhone: contactsById.get(student.id)?.guardianPhone,
    })),
  }));
}

export async function listTodaysRosters(scope: StaffScope) {
  return loadRostersWithPhones(scope, await listStaffClasses(scope, scope.today));
}

export async function getRoster(scope: StaffScope, params: ClassParams) {
  const { batch, plan } = await getClass(scope, params);
  const details = describeClass(scope, batch, plan);
  const [roster] = await loadRostersWithPhones(scope, [details]);
  if (!roster) throw new Error(`No roster was built for class ${buildClassId(details)}`);
  return roster;
}
