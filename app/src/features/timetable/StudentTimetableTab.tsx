import { StudentSwitcher, useSelectedStudents } from '../students';
import { StudentTimetable } from './StudentTimetable';

export default function StudentTimetableTab() {
  const students = useSelectedStudents().map(({ workspaceId, studentId }) => ({ workspaceId, studentId }));
  return <StudentTimetable students={students} siblingSwitcher={<StudentSwitcher />} />;
}
