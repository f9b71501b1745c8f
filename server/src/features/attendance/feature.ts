import type { ServerFeature } from '../../feature';
import { buildAttendanceSheet, exportPersonAttendance } from './exportAttendance';
import { prefillFromLiveClass } from './prefillFromLiveClass';
import { attendanceCollection, liveAttendanceCollection } from './store';

// Attendance holds ids only, so an erased person's marks stay in the totals under the anonymised Student.
export const attendanceFeature: ServerFeature = {
  collections: [attendanceCollection, liveAttendanceCollection],
  listeners: { liveClassEnded: prefillFromLiveClass },
  listExportSheets: (scope) => [buildAttendanceSheet(scope)],
  exportPerson: exportPersonAttendance,
};
