import { addDaysToDate, formatRupees } from '@tuition/core/common';
import type { DayCollection } from '@tuition/core/fees';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { usePagedQuery } from '../../../api';
import { useTranslate } from '../../../i18n';
import { useWorkspace, useWorkspaceToday } from '../../../session';
import {
  DataList,
  DateInput,
  IconButton,
  joinDetails,
  ListRow,
  Row,
  RowGroup,
  Section,
  Stack,
  StatGrid,
  Text,
} from '../../../ui';
import { Amount, EntryAmount } from '../Amount';
import { useFeeTexts } from '../useFeeTexts';
import { useOpenStatement } from '../useOpenStatement';

function DayTotals({ collection: { cashInr, onlineInr, byStaff } }: { collection: DayCollection }) {
  const t = useTranslate();
  return (
    <>
      <StatGrid
        stats={[
          { label: t('fees.modes.cash'), value: formatRupees(cashInr) },
          { label: t('fees.modes.online'), value: formatRupees(onlineInr) },
          { label: t('fees.collection.total'), value: formatRupees(cashInr + onlineInr) },
        ]}
      />
      <Section title={t('fees.collection.byStaff')}>
        <RowGroup>
          {byStaff.map((staff) => (
            <ListRow
              key={staff.userId ?? 'gateway'}
              title={staff.name ?? t('fees.gateway')}
              subtitle={t('fees.collection.byMode', {
                cash: formatRupees(staff.cashInr),
                online: formatRupees(staff.onlineInr),
              })}
              trailing={<Amount amountInr={staff.cashInr + staff.onlineInr} />}
            />
          ))}
        </RowGroup>
      </Section>
      <Text role="heading" aria-level={2} variant="heading">
        {t('fees.collection.entries')}
      </Text>
    </>
  );
}

export function CollectionList() {
  const t = useTranslate();
  const { workspaceId } = useWorkspace();
  const { describeEntry } = useFeeTexts();
  const openStatement = useOpenStatement();
  const today = useWorkspaceToday();
  const [date, setDate] = useState(today);
  const query = usePagedQuery('fees.getDayCollection', { workspaceId, date });
  return (
    <DataList
      query={query}
      empty={{
        icon: Wallet,
        title: t('fees.collection.emptyTitle'),
        message: t('fees.collection.emptyMessage'),
      }}
      header={
        <>
          <Row align="flex-end">
            <Stack fills style={{ maxWidth: 240 }}>
              <DateInput label={t('fees.date')} value={date} onChange={(value) => setDate(value ?? today)} />
            </Stack>
            <IconButton
              icon={ChevronLeft}
              label={t('fees.collection.previousDay')}
              onPress={() => setDate(addDaysToDate(date, -1))}
            />
            <IconButton
              icon={ChevronRight}
              label={t('fees.collection.nextDay')}
              isDisabled={date >= today}
              onPress={() => setDate(addDaysToDate(date, 1))}
            />
          </Row>
          {query.data && query.data.items.length > 0 && <DayTotals collection={query.data} />}
        </>
      }
      renderRow={(entry) => (
        <ListRow
          title={entry.studentName}
          subtitle={joinDetails(describeEntry(entry), t(`fees.modes.${entry.mode}`))}
          trailing={<EntryAmount entry={entry} />}
          onPress={() => openStatement(entry)}
        />
      )}
      columns={[
        {
          title: t('fees.columns.student'),
          flex: 2,
          renderCell: (entry) => entry.studentName,
          onPress: openStatement,
        },
        { title: t('fees.columns.type'), flex: 2, renderCell: describeEntry },
        { title: t('fees.mode'), renderCell: (entry) => t(`fees.modes.${entry.mode}`) },
        {
          title: t('fees.columns.recordedBy'),
          flex: 2,
          renderCell: (entry) => entry.recordedByName ?? t('fees.gateway'),
        },
        {
          title: t('fees.columns.amount'),
          alignsRight: true,
          renderCell: (entry) => <EntryAmount entry={entry} />,
        },
      ]}
    />
  );
}
