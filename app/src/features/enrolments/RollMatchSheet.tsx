import { formatPhone } from '@tuition/core/common';
import type { ListedEnrolment } from '@tuition/core/enrolments';
import { useState } from 'react';
import { useApiQuery, useApiWrite } from '../../api';
import { useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';
import {
  Button,
  ErrorNotice,
  joinDetails,
  Panel,
  QueryView,
  Sheet,
  Stack,
  Text,
  useFeedback,
} from '../../ui';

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

export function RollMatchSheet({ request, onClose }: { request: ListedEnrolment; onClose: () => void }) {
  const t = useTranslate();
  const { workspaceId } = useWorkspace();
  const { showToast } = useFeedback();
  const { data: applicant } = useApiQuery('students.get', { workspaceId, studentId: request.studentId });
  const approveEnrolment = useApiWrite('enrolments.approve');
  const [error, setError] = useState<unknown>(null);
  const email = applicant?.contact?.email;

  async function approveRequest(matchingStudentId?: string): Promise<void> {
    await approveEnrolment({ workspaceId, enrolmentId: request.id, matchingStudentId });
    showToast(t('enrolments.approved', { count: 1 }));
    onClose();
  }

  return (
    <Sheet title={t('enrolments.match.title')} onClose={onClose}>
      <Stack gap="xs">
        <Text>{t('enrolments.match.intro', { name: request.studentName })}</Text>
        {email ? <Text variant="caption">{t('enrolments.match.email', { email })}</Text> : null}
      </Stack>
      {request.matchingStudentIds.map((studentId) => (
        <RollMatch
          key={studentId}
          studentId={studentId}
          onChoose={() => approveRequest(studentId).catch(setError)}
        />
      ))}
      <ErrorNotice error={error} />
      <Button
        variant="secondary"
        label={t('enrolments.match.addAsNew')}
        onPress={() => approveRequest().catch(setError)}
      />
    </Sheet>
  );
}
