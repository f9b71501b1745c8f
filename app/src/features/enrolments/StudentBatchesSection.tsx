import type { StudentDetails } from '@tuition/core/students';
import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { useApiWrite } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace } from '../../session';
import { joinDetails, ListRow, RowGroup, Section } from '../../ui';
import { ChooseBatchSheet } from './ChooseBatchSheet';
import { EnrolmentControls } from './EnrolmentControls';
import { EnrolmentStatusBadge } from './EnrolmentStatusBadge';
import { STATUSES_IN_ORDER } from './options';

export function StudentBatchesSection({ student }: { student: StudentDetails }) {
  const t = useTranslate();
  const { formatDate } = useFormat();
  const navigation = useAppNavigation();
  const { workspaceId, hasPermission } = useWorkspace();
  const enrolStudent = useApiWrite('enrolments.enrol');
  const [isAdding, setIsAdding] = useState(false);
  const canManage = hasPermission('students.manage');
  const enrolments = sortBy(student.enrolments, [({ status }) => STATUSES_IN_ORDER.indexOf(status)]);
  return (
    <Section
      title={t('batches.title')}
      action={canManage ? { label: t('enrolments.addToBatch'), onPress: () => setIsAdding(true) } : undefined}
    >
      <RowGroup emptyText={t('students.noBatches')}>
        {enrolments.map((enrolment) => (
          <ListRow
            key={enrolment.id}
            title={enrolment.batchTitle}
            subtitle={joinDetails(
              t('students.joinedOn', { date: formatDate(enrolment.joinedOn) }),
              enrolment.validUntil && t('enrolments.validUntil', { date: formatDate(enrolment.validUntil) }),
            )}
            trailing={<EnrolmentStatusBadge status={enrolment.status} />}
            // A request is decided in its batch's list, which offers the matching roll entries.
            controls={
              canManage && enrolment.status !== 'pending' && <EnrolmentControls enrolment={enrolment} />
            }
            onPress={() =>
              navigation.navigate('Batch', { workspaceId, batchId: enrolment.batchId, section: 'students' })
            }
          />
        ))}
      </RowGroup>
      {isAdding && (
        <ChooseBatchSheet
          title={student.name}
          label={t('batches.batch')}
          submitLabel={t('enrolments.addToBatch')}
          excludedBatchIds={enrolments
            .filter(({ status }) => status === 'active')
            .map(({ batchId }) => batchId)}
          onChoose={(batchId) => enrolStudent({ workspaceId, studentId: student.id, batchId })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}
