export { getStudentAttendance } from './getStudentAttendance';
