import { formatRupees } from '@tuition/core/common';
import { getAgeBucket, type StudentDues } from '@tuition/core/fees';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useApiQuery, usePagedQuery } from '../../../api';
import { useFormat, useTranslate } from '../../../i18n';
import { useWorkspace, useWorkspaceToday } from '../../../session';
import { DataList, IconButton, ListRow, StatGrid, Text } from '../../../ui';
import { PendingReports, usePaymentLinks } from '../../paymentLinks';
import { useStudentSearch } from '../../students';
import { Amount } from '../Amount';
import { PaymentSheet, type PaymentRequest } from '../payment/PaymentSheet';
import { useOpenStatement } from '../useOpenStatement';
import { RecordPaymentButton } from './RecordPaymentButton';

export function DuesList() {
  const t = useTranslate();
  const { formatDate } = useFormat();
  const { workspaceId } = useWorkspace();
  const today = useWorkspaceToday();
  const openStatement = useOpenStatement();
  const { requestLink, openWhatsApp } = usePaymentLinks();
  const { search, searchInput, noMatchState } = useStudentSearch();
  const [paymentRequest, setPaymentRequest] = useState<PaymentRequest | null>(null);
  const query = usePagedQuery('fees.listDues', { workspaceId, search }, { keepsPreviousData: true });
  const reportsQuery = useApiQuery('paymentLinks.listReports', { workspaceId });

  function startPayment(dues: StudentDues) {
    setPaymentRequest({ payer: dues, amountInr: dues.balanceInr });
  }

  async function sendReminder(dues: StudentDues) {
    const linkOutcome = await requestLink(dues);
    if ('link' in linkOutcome) await openWhatsApp(dues, linkOutcome.link);
    else setPaymentRequest({ payer: dues, amountInr: dues.balanceInr, linkOutcome });
  }

  function renderReminderButton(dues: StudentDues) {
    const label = t('paymentLinks.remind', { name: dues.studentName });
    return (
      <IconButton
        key={dues.id}
        icon={MessageCircle}
        color="success"
        label={label}
        onPress={() => sendReminder(dues)}
      />
    );
  }

  function getAgeColor({ owingSince }: StudentDues) {
    return getAgeBucket(owingSince, today) === 'upTo30' ? 'muted' : 'danger';
  }

  return (
    <>
      <DataList
        query={query}
        empty={
          noMatchState ?? {
            icon: CircleCheck,
            title: t('fees.dues.emptyTitle'),
            message: t('fees.dues.emptyMessage'),
          }
        }
        header={
          <>
            {query.data && (
              <StatGrid stats={[{ label: t('fees.dues.total'), value: formatRupees(query.data.totalInr) }]} />
            )}
            <PendingReports reports={reportsQuery.data} />
            {query.data?.totalInr !== 0 || search !== '' ? searchInput : null}
          </>
        }
        renderRow={(dues) => (
          <ListRow
            title={dues.studentName}
            trailing={<Amount amountInr={dues.balanceInr} />}
            controls={renderReminderButton(dues)}
            onPress={() => startPayment(dues)}
          >
            <Text variant="caption" color={getAgeColor(dues)}>
              {t('fees.since', { date: formatDate(dues.owingSince) })}
            </Text>
          </ListRow>
        )}
        columns={[
          {
            title: t('fees.columns.student'),
            flex: 2,
            renderCell: (dues) => dues.studentName,
            onPress: openStatement,
          },
          {
            title: t('fees.columns.owingSince'),
            renderCell: (dues) => <Text color={getAgeColor(dues)}>{formatDate(dues.owingSince)}</Text>,
          },
          {
            title: t('fees.columns.balance'),
            alignsRight: true,
            renderCell: (dues) => formatRupees(dues.balanceInr),
          },
          {
            title: '',
            width: 240,
            alignsRight: true,
            renderCell: (dues) => (
              <>
                <RecordPaymentButton payer={dues} onPress={() => startPayment(dues)} />
                {renderReminderButton(dues)}
              </>
            ),
          },
        ]}
      />
      {paymentRequest && (
        <PaymentSheet
          request={paymentRequest}
          onClose={() => setPaymentRequest(null)}
          onOpenStatement={openStatement}
        />
      )}
    </>
  );
}
