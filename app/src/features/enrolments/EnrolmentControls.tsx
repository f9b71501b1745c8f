import type { Enrolment } from '@tuition/core/enrolments';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useApiWrite } from '../../api';
import { useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';
import { ActionMenu, Button, useFeedback } from '../../ui';
import { ExpirySheet } from './ExpirySheet';

export function EnrolmentControls({ enrolment }: { enrolment: Enrolment }) {
  const t = useTranslate();
  const { showToast, confirmAction } = useFeedback();
  const params = { workspaceId: useWorkspace().workspaceId, enrolmentId: enrolment.id };
  const approveEnrolment = useApiWrite('enrolments.approve');
  const endingWrites = { reject: useApiWrite('enrolments.reject'), remove: useApiWrite('enrolments.remove') };
  const [isEditingExpiry, setIsEditingExpiry] = useState(false);
  const { status, studentName: name, batchTitle } = enrolment;
  const isPending = status === 'pending';
  const isEnrolled = status === 'active' || status === 'expired';

  async function approveStudent() {
    await approveEnrolment(params);
    showToast(t('enrolments.approved', { count: 1 }));
  }

  async function endEnrolment(action: 'reject' | 'remove') {
    const label = t(`enrolments.${action}`);
    const message = t(`enrolments.${action}Message`, { name, batch: batchTitle });
    if (await confirmAction({ title: label, message, confirmLabel: label }))
      await endingWrites[action](params);
  }

  return (
    <>
      {isPending && (
        <Button
          variant="secondary"
          label={t('enrolments.approve')}
          accessibleLabel={t('enrolments.approveStudent', { name })}
          onPress={approveStudent}
        />
      )}
      <ActionMenu
        title={name}
        actions={[
          !isPending &&
            status !== 'active' && {
              label: t('enrolments.reactivate'),
              icon: UserCheck,
              onPress: approveStudent,
            },
          isEnrolled && {
            label: t('enrolments.setExpiry'),
            icon: CalendarClock,
            onPress: () => setIsEditingExpiry(true),
          },
          isEnrolled && {
            label: t('enrolments.remove'),
            icon: UserX,
            isDestructive: true,
            onPress: () => endEnrolment('remove'),
          },
          isPending && {
            label: t('enrolments.reject'),
            icon: UserX,
            isDestructive: true,
            onPress: () => endEnrolment('reject'),
          },
        ]}
      />
      {isEditingExpiry && <ExpirySheet enrolment={enrolment} onClose={() => setIsEditingExpiry(false)} />}
    </>
  );
}
