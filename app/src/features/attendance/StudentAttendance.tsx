import type { StudentParams } from '@tuition/core/common';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useApiQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { MonthStepper, QueryView, RowGroup, ScrollBody } from '../../ui';
import { AttendanceLine } from './AttendanceLine';
import { MarkCells } from './MarkCells';

function MonthAttendance({ params, month }: { params: StudentParams; month: string }) {
  const t = useTranslate();
  const query = useApiQuery('attendance.getForStudent', { ...params, month });
  return (
    <QueryView query={query}>
      {(batches) => (
        <RowGroup emptyText={t('attendance.emptyStudentMessage')}>
          {batches.map((batch) => (
            <AttendanceLine key={batch.batchId} title={batch.batchTitle} totals={batch}>
              <MarkCells marks={batch.classes} />
            </AttendanceLine>
          ))}
        </RowGroup>
      )}
    </QueryView>
  );
}

/** One person's attendance by month. `students` has one entry for each workspace. */
export function StudentAttendance({ students }: { students: StudentParams[] }) {
  const [month, setMonth] = useState(() => lightFormat(new Date(), 'yyyy-MM'));
  return (
    <ScrollBody gap="sm">
      <MonthStepper value={month} onChange={setMonth} />
      {students.map((params) => (
        <MonthAttendance key={params.studentId} params={params} month={month} />
      ))}
    </ScrollBody>
  );
}
