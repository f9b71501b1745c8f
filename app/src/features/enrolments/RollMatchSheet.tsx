import { formatPhone } from '@tuition/core/common';
import type { Enrolment } from '@tuition/core/enrolments';
import { useState } from 'react';
import { useApiQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';
import { Button, ErrorNotice, joinDetails, Panel, QueryView, Sheet, Stack, Text } from '../../ui';

function RollMatch({ studentId, onChoose }: { studentId: string; onChoose: () => Promise<void> }) {
  const t = useTranslate();
  const query = useApiQuery('students.get', { workspaceId: useWorkspace().workspaceId, studentId });
  return (
    <QueryView query={query}>
      {({ name, rollNumber, contact, enrolments }) => (
        <Panel>
          <Stack gap="none">
            <Text variant="strong">{name}</Text>
            <Text variant="caption">
              {joinDetails(
                rollNumber && t('students.rollNumber', { rollNumber }),
                enrolments.map((enrolment) => enrolment.batchTitle).join(', ') || t('students.noBatch'),
                contact?.guardianName,
                contact?.guardianPhone && formatPhone(contact.guardianPhone),
                contact?.email,
              )}
            </Text>
          </Stack>
          <Button
            label={t('enrolments.match.choose')}
            accessibleLabel={t('enrolments.match.chooseStudent', { name })}
            onPress={onChoose}
          />
        </Panel>
      )}
    </QueryView>
  );
}

interface RollMatchSheetProps {
  request: Enrolment;
  matchingStudentIds: string[];
  /** `matchingStudentId` is undefined when the applicant is a new student. */
  onApprove: (matchingStudentId?: string) => Promise<void>;
  onClose: () => void;
}

export function RollMatchSheet({ request, matchingStudentIds, onApprove, onClose }: RollMatchSheetProps) {
  const t = useTranslate();
  const { data: applicant } = useApiQuery('students.get', {
    workspaceId: useWorkspace().workspaceId,
    studentId: request.studentId,
  });
  const [error, setError] = useState<unknown>(null);
  const email = applicant?.contact?.email;

  function approveRequest(matchingStudentId?: string): Promise<void> {
    return onApprove(matchingStudentId).then(onClose, setError);
  }

  return (
    <Sheet title={t('enrolments.match.title')} onClose={onClose}>
      <Stack gap="xs">
        <Text>{t('enrolments.match.intro', { name: request.studentName })}</Text>
        {email ? <Text variant="caption">{t('enrolments.match.email', { email })}</Text> : null}
      </Stack>
      {matchingStudentIds.map((studentId) => (
        <RollMatch key={studentId} studentId={studentId} onChoose={() => approveRequest(studentId)} />
      ))}
      <ErrorNotice error={error} />
      <Button variant="secondary" label={t('enrolments.match.addAsNew')} onPress={() => approveRequest()} />
    </Sheet>
  );
}
