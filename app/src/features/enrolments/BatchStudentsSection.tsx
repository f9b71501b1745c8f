import type { BatchParams } from '@tuition/core/common';
import type { EnrolmentStatus } from '@tuition/core/enrolments';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useApiQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { TabPanel } from '../../ui';
import { EnrolmentList } from './EnrolmentList';

export default function BatchStudentsSection({ params }: { params: BatchParams }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { data: batch } = useApiQuery('batches.get', params);
  const [chosenStatus, setChosenStatus] = useState<EnrolmentStatus | null>(null);
  const canInvite = Boolean(batch?.admission) && !batch?.archived;
  return (
    <TabPanel
      mainAction={
        canInvite && {
          label: t('batches.invite'),
          icon: UserPlus,
          onPress: () => navigation.navigate('BatchInvite', params),
        }
      }
    >
      <EnrolmentList
        batchId={params.batchId}
        status={chosenStatus ?? (batch?.admission?.pendingCount ? 'pending' : 'active')}
        onChangeStatus={setChosenStatus}
      />
    </TabPanel>
  );
}
