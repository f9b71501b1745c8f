import { isOpenStatus } from '@tuition/core/enrolments';
import type { RollEntry } from '@tuition/core/students';
import { memo } from 'react';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace } from '../../session';
import { Avatar, joinDetails, ListRow } from '../../ui';
import { EnrolmentStatusBadge, STATUSES_IN_ORDER } from '../enrolments';

export function useFormatBatches(): (student: RollEntry) => string {
  const t = useTranslate();
  return ({ enrolments }) =>
    enrolments
      .filter(({ status }) => isOpenStatus(status))
      .map(({ batchTitle }) => batchTitle)
      .join(', ') || t('students.noBatch');
}

/** Shows the status of a student who is active in no batch. */
export function RollEntryBadge({ student }: { student: RollEntry }) {
  const status = STATUSES_IN_ORDER.find((candidate) =>
    student.enrolments.some((enrolment) => enrolment.status === candidate),
  );
  return status && status !== 'active' ? <EnrolmentStatusBadge status={status} /> : null;
}

/** Memoised, because the list renders again as each page loads, which would stall the scrolling. */
export const RollEntryRow = memo(function RollEntryRow({ student }: { student: RollEntry }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const formatBatches = useFormatBatches();
  const { workspaceId } = useWorkspace();
  const { id: studentId, name, rollNumber } = student;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(rollNumber && t('students.rollNumber', { rollNumber }), formatBatches(student))}
      trailing={<RollEntryBadge student={student} />}
      onPress={() => navigation.navigate('Student', { workspaceId, studentId })}
    />
  );
});
