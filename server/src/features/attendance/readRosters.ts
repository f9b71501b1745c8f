import { hasPermission } from '@tuition/core/access';
import { addDaysToDate, getInstantInZone } from '@tuition/core/common';
import { buildClassId, type ClassParams } from '@tuition/core/timetable';
import { groupBy } from 'es-toolkit';
import { enrolmentCollection, getCollection, type EnrolmentDocument } from '../../access';
import { findJoined, indexById } from '../../db';
import type { StaffScope, WorkspaceScope } from '../../scope';
import { countSeats } from '../batches';
import { studentCollection } from '../students';
import { addStudentCounts, describeClass, getClass, listStaffClasses, type ClassDetails } from '../timetable';
import { attendanceCollection, liveAttendanceCollection } from './store';

const ENROLMENT_FIELDS = ['batchId', 'studentId', 'studentName', 'status', 'validUntil', 'joinedAt'] as const;
type CountedClass = ClassDetails & { studentCount: number };
type RosterEnrolment = Pick<EnrolmentDocument, (typeof ENROLMENT_FIELDS)[number]>;

function isValidOn({ status, validUntil }: RosterEnrolment, date: string): boolean {
  if (validUntil === null) return status === 'active';
  return (status === 'active' || status === 'expired') && validUntil >= date;
}

async function loadRosterRecords(scope: StaffScope, classes: Pick<ClassParams, 'batchId' | 'classKey'>[]) {
  const classFilter = { _id: { $in: classes.map(buildClassId) } };
  const [{ rows: enrolments, joined }, records, liveRecords] = await Promise.all([
    findJoined(getCollection(scope, enrolmentCollection), {
      filter: { batchId: { $in: classes.map(({ batchId }) => batchId) } },
      sort: { studentSortName: 1 },
      fields: ENROLMENT_FIELDS,
      joins: {
        contacts: {
          from: studentCollection,
          localField: 'studentId',
          filter: { guardianPhone: { $ne: null } },
          fields: ['guardianPhone'],
        },
      },
    }),
    getCollection(scope, attendanceCollection).find(classFilter),
    getCollection(scope, liveAttendanceCollection).find(classFilter),
  ]);
  return {
    enrolmentsByBatchId: groupBy(enrolments, (enrolment) => enrolment.batchId),
    recordsById: indexById(records),
    liveRecordsById: indexById(liveRecords),
    contactsById: hasPermission(scope.member.role, 'students.manage') ? joined.contacts : null,
  };
}

type RosterRecords = Awaited<ReturnType<typeof loadRosterRecords>>;

function buildRoster(scope: WorkspaceScope, details: CountedClass, records: RosterRecords) {
  const { date } = details.time;
  const enrolments = records.enrolmentsByBatchId[details.batchId] ?? [];
  const record = records.recordsById.get(buildClassId(details));
  const endOfDay = getInstantInZone(addDaysToDate(date, 1), '00:00', scope.workspace.timeZone);
  const isExpected = (enrolment: RosterEnrolment) =>
    enrolment.joinedAt < endOfDay && isValidOn(enrolment, date);

  function toRosterStudent({ studentId, studentName }: RosterEnrolment, isPresent: boolean) {
    const guardianPhone = records.contactsById?.get(studentId)?.guardianPhone;
    return { id: studentId, name: studentName, isPresent, guardianPhone };
  }

  if (!record) {
    const liveIds = records.liveRecordsById.get(buildClassId(details))?.studentIds;
    const students = enrolments
      .filter(isExpected)
      .map((enrolment) => toRosterStudent(enrolment, liveIds?.includes(enrolment.studentId) ?? true));
    return { ...details, students, version: 0, source: liveIds ? ('live' as const) : ('default' as const) };
  }

  // A saved roster can gain a student on its own day only, so that a correction does not rewrite the past.
  const absentIds = new Set(record.absentIds);
  const recordedIds = new Set([...record.presentIds, ...absentIds]);
  const students = enrolments
    .filter(
      (enrolment) => recordedIds.has(enrolment.studentId) || (date === scope.today && isExpected(enrolment)),
    )
    .map((enrolment) => toRosterStudent(enrolment, !absentIds.has(enrolment.studentId)));
  const source = students.length > recordedIds.size ? ('incomplete' as const) : ('saved' as const);
  return { ...details, students, version: details.attendance?.version ?? 0, source };
}

export async function listTodaysRosters(scope: StaffScope) {
  const [classes, seatCounts] = await Promise.all([listStaffClasses(scope, scope.today), countSeats(scope)]);
  if (classes.length === 0) return [];
  const records = await loadRosterRecords(scope, classes);
  return addStudentCounts(classes, seatCounts).map((details) => buildRoster(scope, details, records));
}

export async function getRoster(scope: StaffScope, params: ClassParams) {
  const [{ batch, plan }, records] = await Promise.all([
    getClass(scope, params),
    loadRosterRecords(scope, [params]),
  ]);
  return buildRoster(
    scope,
    { ...describeClass(scope, batch, plan), studentCount: batch.activeCount },
    records,
  );
}
