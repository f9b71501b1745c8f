import type { StudentParams, WorkspaceParams } from '@tuition/core/common';
import { usePrefetch } from '../../api';
import { useAccount } from '../../session';
import { useCurrentWeekStart } from './useCurrentWeekStart';

function StaffWeekPrefetch({ workspaceId }: WorkspaceParams) {
  usePrefetch('timetable.getWeek', { workspaceId, date: useCurrentWeekStart() });
  return null;
}

function StudentWeekPrefetch({ workspaceId, studentId }: StudentParams) {
  usePrefetch('timetable.getWeekForStudent', { workspaceId, studentId, date: useCurrentWeekStart() });
  return null;
}

/** Keeps this week on the device, so that the timetable opens offline even if it was never opened online. */
export default function WeekPrefetch() {
  const { memberships, students } = useAccount();
  return (
    <>
      {memberships.map((membership) => (
        <StaffWeekPrefetch key={membership.workspaceId} {...membership} />
      ))}
      {students.map((student) => (
        <StudentWeekPrefetch key={student.studentId} {...student} />
      ))}
    </>
  );
}
