import { defineTenantCollection, type TenantDocument } from '../../db';

/** The attendance of one class, with its own copy of the class's time. `_id` is `buildClassId` of the class. */
export interface AttendanceDocument extends TenantDocument {
  batchId: string;
  classKey: string;
  /** In the workspace's time zone. */
  date: string;
  start: string;
  startsAt: Date;
  presentIds: string[];
  absentIds: string[];
}

export const attendanceCollection = defineTenantCollection<AttendanceDocument>('attendance', {
  indexes: [{ key: { batchId: 1, date: 1, start: 1 } }],
});

/** Who attended a class's live rooms. It prefills the roster and counts for nothing by itself. */
interface LiveAttendanceDocument extends TenantDocument {
  studentIds: string[];
}

export const liveAttendanceCollection = defineTenantCollection<LiveAttendanceDocument>('attendancePrefills', {
  indexes: [{ key: { _id: 1 } }],
});
