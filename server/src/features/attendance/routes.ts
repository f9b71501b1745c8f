import { canAccessBatch } from '@tuition/core/access';
import { getMonthRange } from '@tuition/core/timetable';
import { getCollection } from '../../access';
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
async function getVisibleAttendance(scope: CallerScope, studentId: string, month: string) {
  const member = scope.enrolments.length > 0 ? null : scope.member;
  const batches = (await getStudentAttendance(scope, studentId, getMonthRange(month))).filter(
    ({ batchId }) => !member || canAccessBatch(member, batchId),
  );
  if (batches.length === 0) {
    if (member?.role === 'teacher') throw createNotFoundError();
    await getCollection(scope, studentCollection).findOneOrThrow({ _id: studentId }, { fields: ['_id'] });
  }
  return batches.filter(({ classes }) => classes.length > 0);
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

  getForStudent: callerApi.attendance.getForStudent.handler(({ context, input }) =>
    getVisibleAttendance(context, input.studentId, input.month),
  ),
};
