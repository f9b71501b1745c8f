import type { StudentParams } from '@tuition/core/common';
import { StudentAttendance } from './StudentAttendance';

export default function StudentAttendanceSection({ params }: { params: StudentParams }) {
  return <StudentAttendance students={[params]} />;
}
