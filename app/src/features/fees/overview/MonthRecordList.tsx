import { formatRupees, getMonthOfDate } from '@tuition/core/common';
import { getFeeStatus, type StudentFeeRecord } from '@tuition/core/fees';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import { useState, type ReactNode } from 'react';
import { usePagedQuery } from '../../../api';
import { useTranslate } from '../../../i18n';
import { useWorkspace, useWorkspaceToday } from '../../../session';
import {
  DataList,
  joinDetails,
  ListRow,
  MIN_SEARCHABLE_ROW_COUNT,
  MonthStepper,
  ProgressBar,
  type Column,
} from '../../../ui';
import { useStudentSearch } from '../../students';
import { FeeStatus, FeeStatusBadge } from '../FeeStatus';
import { PaymentSheet, type PaymentRequest } from '../payment/PaymentSheet';
import { useFeeTexts } from '../useFeeTexts';
import { useOpenStatement } from '../useOpenStatement';
import { RecordPaymentButton } from './RecordPaymentButton';

/** One month's dues, of one batch or of the whole workspace. `children` are shown above the rows. */
export function MonthRecordList({ batchId, children }: { batchId?: string; children?: ReactNode }) {
  const t = useTranslate();
  const { workspaceId } = useWorkspace();
  const { describeRecord, describeProgress } = useFeeTexts();
  const openStatement = useOpenStatement();
  const { search, searchInput, noMatchState } = useStudentSearch();
  const [month, setMonth] = useState(getMonthOfDate(useWorkspaceToday()));
  const [paymentRequest, setPaymentRequest] = useState<PaymentRequest | null>(null);
  const query = usePagedQuery(
    'fees.listRecords',
    { workspaceId, batchId, month, search },
    { keepsPreviousData: search !== '' },
  );
  const { data } = query;

  function startPayment(record: StudentFeeRecord) {
    setPaymentRequest({ payer: record, amountInr: record.balanceInr, feeRecordId: record.id });
  }

  function getPurpose(record: StudentFeeRecord): string {
    if (record.kind !== 'monthly') return describeRecord(record);
    return batchId ? t('fees.terms.title') : record.title;
  }

  const amountColumns = (['due', 'paid', 'balance'] as const).map((name): Column<StudentFeeRecord> => ({
    title: t(`fees.columns.${name}`),
    alignsRight: true,
    renderCell: (record) => formatRupees(record[`${name}Inr`]),
  }));

  return (
    <>
      <DataList
        query={query}
        empty={
          noMatchState ?? {
            icon: IndianRupee,
            title: t('fees.months.emptyTitle'),
            message: t('fees.months.emptyMessage'),
          }
        }
        header={
          <>
            <MonthStepper value={month} onChange={setMonth} />
            {data && data.dueInr > 0 && (
              <ProgressBar
                tone="success"
                label={describeProgress(data)}
                fraction={data.paidInr / data.dueInr}
              />
            )}
            {(search !== '' || (data?.items.length ?? 0) >= MIN_SEARCHABLE_ROW_COUNT) && searchInput}
            {children}
          </>
        }
        renderRow={(record) => (
          <ListRow
            title={record.studentName}
            subtitle={joinDetails(
              getPurpose(record),
              getFeeStatus(record) === 'partial' && describeProgress(record),
            )}
            trailing={<FeeStatus record={record} />}
            onPress={() => (record.balanceInr > 0 ? startPayment(record) : openStatement(record))}
          />
        )}
        columns={[
          {
            title: t('fees.columns.student'),
            flex: 2,
            renderCell: (record) => record.studentName,
            onPress: openStatement,
          },
          { title: t('fees.columns.purpose'), flex: 2, renderCell: getPurpose },
          ...amountColumns,
          {
            title: t('fees.columns.status'),
            width: 84,
            renderCell: (record) => <FeeStatusBadge record={record} />,
          },
          {
            title: '',
            width: 150,
            alignsRight: true,
            renderCell: (record) =>
              record.balanceInr > 0 && (
                <RecordPaymentButton payer={record} onPress={() => startPayment(record)} />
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
