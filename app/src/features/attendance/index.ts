export * from './AttendanceBadge';
export * from './StudentAttendance';
