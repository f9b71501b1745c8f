import type { ScreenProps } from '../../navigation';
import { StudentTimetable } from './StudentTimetable';

/** The screen that a timetable notification opens. */
export default function StudentTimetableScreen({
  params: { workspaceId, studentId, date },
}: ScreenProps<'StudentTimetable'>) {
  return <StudentTimetable key={date} students={[{ workspaceId, studentId }]} initialDate={date} />;
}
