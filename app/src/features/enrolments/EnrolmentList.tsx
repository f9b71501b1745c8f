import type { EnrolmentStatus, ListedEnrolment } from '@tuition/core/enrolments';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useApiWrite, usePagedQuery } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useWorkspace } from '../../session';
import {
  Avatar,
  Button,
  DataList,
  joinDetails,
  ListRow,
  Row,
  Stack,
  Text,
  useFeedback,
  type Column,
} from '../../ui';
import { EnrolmentControls } from './EnrolmentControls';
import { EnrolmentStatusBadge } from './EnrolmentStatusBadge';
import { RollMatchSheet } from './RollMatchSheet';

interface EnrolmentListProps {
  /** Lists every batch when omitted. */
  batchId?: string;
  status: EnrolmentStatus;
  /** The controls above the list. */
  filter: ReactNode;
}

export function EnrolmentList({ batchId, status, filter }: EnrolmentListProps) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { formatDate } = useFormat();
  const { showToast } = useFeedback();
  const { workspaceId, hasPermission } = useWorkspace();
  const query = usePagedQuery('enrolments.list', { workspaceId, batchId, status });
  const approveAll = useApiWrite('enrolments.approveAll');
  const [reviewedRequest, setReviewedRequest] = useState<ListedEnrolment | null>(null);
  const canManage = hasPermission('students.manage');
  const canApproveAll = canManage && status === 'pending' && (query.data?.items.length ?? 0) > 1;

  async function approveAllPending() {
    const { approvedCount, remainingCount, matchedCount } = await approveAll({ workspaceId, batchId });
    showToast(
      joinDetails(
        t('enrolments.approved', { count: approvedCount }),
        remainingCount > 0 && t('enrolments.notAdmitted', { count: remainingCount }),
        matchedCount > 0 && t('enrolments.matched', { count: matchedCount }),
      ),
    );
  }

  function openStudent({ studentId }: ListedEnrolment) {
    navigation.navigate('Student', { workspaceId, studentId });
  }

  function renderControls(enrolment: ListedEnrolment) {
    return (
      canManage && (
        <EnrolmentControls
          key={enrolment.id}
          enrolment={enrolment}
          onReviewMatches={
            enrolment.matchingStudentIds.length > 0 ? () => setReviewedRequest(enrolment) : undefined
          }
        />
      )
    );
  }

  const batchColumn: Column<ListedEnrolment> = {
    title: t('batches.batch'),
    flex: 2,
    renderCell: (enrolment) => enrolment.batchTitle,
  };
  return (
    <>
      <DataList
        query={query}
        empty={{ icon: Users, title: t(`enrolments.empty.${status}`), message: t('enrolments.emptyMessage') }}
        header={
          <>
            {filter}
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
              enrolment.matchingStudentIds.length > 0 && t('enrolments.match.hint'),
              enrolment.validUntil && t('enrolments.validUntil', { date: formatDate(enrolment.validUntil) }),
            )}
            controls={renderControls(enrolment)}
            onPress={() => openStudent(enrolment)}
          />
        )}
        columns={[
          {
            title: t('enrolments.student'),
            flex: 2,
            renderCell: (enrolment) => enrolment.studentName,
            onPress: openStudent,
          },
          ...(batchId ? [] : [batchColumn]),
          {
            title: t('enrolments.status'),
            flex: status === 'pending' ? 2 : 1,
            renderCell: (enrolment) => (
              <Stack gap="xs">
                <Row>
                  <EnrolmentStatusBadge status={enrolment.status} />
                </Row>
                {enrolment.matchingStudentIds.length > 0 && (
                  <Text variant="caption">{t('enrolments.match.hint')}</Text>
                )}
              </Stack>
            ),
          },
          {
            title: t('enrolments.expiryDate'),
            renderCell: ({ validUntil }) => (validUntil ? formatDate(validUntil) : '–'),
          },
          { title: '', width: 160, alignsRight: true, renderCell: renderControls },
        ]}
      />
      {reviewedRequest && (
        <RollMatchSheet request={reviewedRequest} onClose={() => setReviewedRequest(null)} />
      )}
    </>
  );
}
