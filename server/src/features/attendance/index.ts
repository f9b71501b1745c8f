export { getStudentAttendance } from './getStudentAttendance';
export { listAttendanceTotals } from './listAttendanceTotals';
