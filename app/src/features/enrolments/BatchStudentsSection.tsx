import type { BatchParams } from '@tuition/core/common';
import type { EnrolmentStatus } from '@tuition/core/enrolments';
import FileUp from 'lucide-react-native/icons/file-up';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useApiQuery, usePagedQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace } from '../../session';
import { Button, Chips, Row, Stack, TabPanel } from '../../ui';
import { EnrolmentList } from './EnrolmentList';
import { useStatusOptions } from './options';

export default function BatchStudentsSection({ params }: { params: BatchParams }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const statusOptions = useStatusOptions();
  const { data: batch } = useApiQuery('batches.get', params);
  const [chosenStatus, setChosenStatus] = useState<EnrolmentStatus | null>(null);
  const status = chosenStatus ?? (batch?.admission?.pendingCount ? 'pending' : 'active');
  // The batch decides which list opens, so both load with it.
  const mayOpenPending = useWorkspace().hasPermission('students.manage') && !batch;
  usePagedQuery('enrolments.list', { ...params, status: 'pending' }, { isEnabled: mayOpenPending });
  const canAdmit = Boolean(batch?.admission) && !batch?.archived;

  const filter = (
    <Stack gap="none">
      <Chips
        scrolls
        label={t('enrolments.status')}
        options={statusOptions}
        value={status}
        onChange={setChosenStatus}
      />
      {canAdmit && (
        <Row wraps gap="none">
          <Button
            variant="text"
            icon={Plus}
            label={t('enrolments.add')}
            accessibleLabel={t('enrolments.addByName')}
            onPress={() => navigation.navigate('AddStudent', params)}
          />
          <Button
            variant="text"
            icon={FileUp}
            label={t('enrolments.import')}
            onPress={() => navigation.navigate('Import', params)}
          />
          {Boolean(batch?.activeCount) && (
            <Button
              variant="text"
              icon={GraduationCap}
              label={t('enrolments.promote')}
              onPress={() => navigation.navigate('PromoteBatch', params)}
            />
          )}
        </Row>
      )}
    </Stack>
  );
  return (
    <TabPanel
      mainAction={
        canAdmit && {
          label: t('batches.invite'),
          icon: UserPlus,
          onPress: () => navigation.navigate('BatchInvite', params),
        }
      }
    >
      <EnrolmentList batchId={params.batchId} status={status} filter={filter} />
    </TabPanel>
  );
}
