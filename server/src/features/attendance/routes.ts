import { getMonthRange } from '@tuition/core/timetable';
import { buildBatchAccessFilter, enrolmentCollection, getCollection } from '../../access';
import { createSheetResponse } from '../../documents/spreadsheet';
import { createNotFoundError } from '../../errors';
import { callerApi, staffApi } from '../../http';
import type { CallerScope } from '../../scope';
import { studentCollection } from '../students';
import { getStudentAttendance } from './getStudentAttendance';
import { getRoster, listTodaysRosters } from './readRosters';
import { buildRegisterSheet, getRegister } from './register';
import { deleteAttendance, saveAttendance } from './saveAttendance';

/** A login sees every batch of its own Student. A teacher sees a student in the assigned batches only. */
async function findVisibleEnrolments(scope: CallerScope, studentId: string) {
  if (!scope.member || scope.enrolments.length > 0) return scope.enrolments;
  const enrolments = await getCollection(scope, enrolmentCollection).find(
    { studentId, ...buildBatchAccessFilter(scope.member) },
    { fields: ['batchId'] },
  );
  if (enrolments.length > 0) return enrolments;
  if (scope.member.role === 'teacher') throw createNotFoundError();
  await getCollection(scope, studentCollection).findOneOrThrow({ _id: studentId }, { fields: ['_id'] });
  return [];
}

export const attendanceRoutes = {
  getRoster: staffApi.attendance.getRoster.handler(({ context, input }) => getRoster(context, input)),
  listTodaysRosters: staffApi.attendance.listTodaysRosters.handler(({ context }) =>
    listTodaysRosters(context),
  ),
  save: staffApi.attendance.save.handler(({ context, input }) => saveAttendance(context, input)),
  delete: staffApi.attendance.delete.handler(({ context, input }) => deleteAttendance(context, input)),

  getRegister: staffApi.attendance.getRegister.handler(({ context, input }) =>
    getRegister(context, input.batchId, input.month),
  ),
  exportRegister: staffApi.attendance.exportRegister.handler(async ({ context, input }) =>
    createSheetResponse(await buildRegisterSheet(context, input.batchId, input.month), input.format),
  ),

  getForStudent: callerApi.attendance.getForStudent.handler(async ({ context, input }) => {
    const enrolments = await findVisibleEnrolments(context, input.studentId);
    return getStudentAttendance(context, input.studentId, enrolments, getMonthRange(input.month));
  }),
};
