import type { Enrolment, EnrolmentStatus } from '@tuition/core/enrolments';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Users from 'lucide-react-native/icons/users';
import { useApiWrite, usePagedQuery } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';
import { Avatar, Button, Chips, DataList, joinDetails, ListRow, Row, useFeedback } from '../../ui';
import { EnrolmentControls } from './EnrolmentControls';
import { EnrolmentStatusBadge } from './EnrolmentStatusBadge';

const STATUS_FILTERS: EnrolmentStatus[] = ['active', 'pending', 'expired', 'removed', 'rejected'];

interface EnrolmentListProps {
  /** Lists every batch when omitted. */
  batchId?: string;
  status: EnrolmentStatus;
  onChangeStatus: (status: EnrolmentStatus) => void;
}

export function EnrolmentList({ batchId, status, onChangeStatus }: EnrolmentListProps) {
  const t = useTranslate();
  const { formatDate } = useFormat();
  const { showToast } = useFeedback();
  const { workspaceId, hasPermission } = useWorkspace();
  const query = usePagedQuery('enrolments.list', { workspaceId, batchId, status });
  const approveAll = useApiWrite('enrolments.approveAll');
  const canManage = hasPermission('students.manage');
  const canApproveAll = canManage && status === 'pending' && (query.data?.items.length ?? 0) > 1;

  async function approveAllPending() {
    const { approvedCount, remainingCount } = await approveAll({ workspaceId, batchId });
    showToast(
      joinDetails(
        t('enrolments.approved', { count: approvedCount }),
        remainingCount > 0 && t('enrolments.notAdmitted', { count: remainingCount }),
      ),
    );
  }

  function renderControls(enrolment: Enrolment) {
    return canManage && <EnrolmentControls key={enrolment.id} enrolment={enrolment} />;
  }

  return (
    <DataList
      query={query}
      empty={{ icon: Users, title: t(`enrolments.empty.${status}`), message: t('enrolments.emptyMessage') }}
      header={
        <>
          <Chips
            scrolls
            label={t('enrolments.status')}
            options={STATUS_FILTERS.map((value) => ({ value, label: t(`enrolments.statuses.${value}`) }))}
            value={status}
            onChange={onChangeStatus}
          />
          {canApproveAll && (
            <Row>
              <Button
                variant="secondary"
                icon={CheckCheck}
                label={t('enrolments.approveAll')}
                onPress={approveAllPending}
              />
            </Row>
          )}
        </>
      }
      renderRow={(enrolment) => (
        <ListRow
          leading={<Avatar name={enrolment.studentName} />}
          title={enrolment.studentName}
          subtitle={joinDetails(
            !batchId && enrolment.batchTitle,
            enrolment.validUntil && t('enrolments.validUntil', { date: formatDate(enrolment.validUntil) }),
          )}
          controls={renderControls(enrolment)}
        />
      )}
      columns={[
        { title: t('enrolments.student'), flex: 2, renderCell: (enrolment) => enrolment.studentName },
        { title: t('batches.batch'), flex: 2, renderCell: (enrolment) => enrolment.batchTitle },
        {
          title: t('enrolments.status'),
          renderCell: (enrolment) => <EnrolmentStatusBadge status={enrolment.status} />,
        },
        {
          title: t('enrolments.expiryDate'),
          renderCell: ({ validUntil }) => (validUntil ? formatDate(validUntil) : '–'),
        },
        { title: '', width: 160, alignsRight: true, renderCell: renderControls },
      ]}
    />
  );
}
