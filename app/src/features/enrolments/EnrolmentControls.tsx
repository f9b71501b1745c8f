import type { Enrolment } from '@tuition/core/enrolments';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useApiWrite } from '../../api';
import { useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';
import { ActionMenu, Button, useFeedback } from '../../ui';
import { ChooseBatchSheet } from './ChooseBatchSheet';
import { ExpirySheet } from './ExpirySheet';

interface EnrolmentControlsProps {
  enrolment: Enrolment;
  /** Replaces direct approval, for a request that matches a roll entry. */
  onReviewMatches?: () => void;
}

export function EnrolmentControls({ enrolment, onReviewMatches }: EnrolmentControlsProps) {
  const t = useTranslate();
  const { showToast, confirmAction } = useFeedback();
  const params = { workspaceId: useWorkspace().workspaceId, enrolmentId: enrolment.id };
  const approveEnrolment = useApiWrite('enrolments.approve');
  const endingWrites = { reject: useApiWrite('enrolments.reject'), remove: useApiWrite('enrolments.remove') };
  const moveEnrolment = useApiWrite('enrolments.move');
  const [openSheet, setOpenSheet] = useState<'expiry' | 'move' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { status, studentName: name, batchTitle } = enrolment;
  const isPending = status === 'pending';
  const isEnrolled = status === 'active' || status === 'expired';

  async function approveStudent() {
    await approveEnrolment(params);
    showToast(t('enrolments.approved', { count: 1 }));
  }

  async function moveStudent(targetBatchId: string) {
    await moveEnrolment({ ...params, targetBatchId });
    showToast(t('enrolments.moved', { name }));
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
          onPress={onReviewMatches ?? approveStudent}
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
          status === 'active' && {
            label: t('enrolments.move'),
            icon: ArrowRightLeft,
            onPress: () => setOpenSheet('move'),
          },
          isEnrolled && {
            label: t('enrolments.setExpiry'),
            icon: CalendarClock,
            onPress: () => setOpenSheet('expiry'),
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
      {openSheet === 'expiry' && <ExpirySheet enrolment={enrolment} onClose={closeSheet} />}
      {openSheet === 'move' && (
        <ChooseBatchSheet
          title={name}
          label={t('enrolments.moveTo')}
          hint={t('enrolments.moveHint')}
          submitLabel={t('enrolments.moveConfirm')}
          excludedBatchIds={[enrolment.batchId]}
          onChoose={moveStudent}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
