import { getFeeStatus, type FeeRecord, type LedgerEntry } from '@tuition/core/fees';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormat, useTranslate } from '../../../i18n';
import { Button, Columns, joinDetails, ListRow, RowGroup, Section } from '../../../ui';
import { EntryAmount } from '../Amount';
import { FeeStatus } from '../FeeStatus';
import { useFeeTexts } from '../useFeeTexts';

const INITIAL_ROW_COUNT = 8;

function GrowingList({ title, emptyText, rows }: { title: string; emptyText: string; rows: ReactElement[] }) {
  const t = useTranslate();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Section title={title}>
      <RowGroup emptyText={emptyText}>
        {rows.slice(0, visibleCount)}
        {rows.length > visibleCount && (
          <Button
            variant="text"
            label={t('common.showMore')}
            onPress={() => setVisibleCount(visibleCount * 2)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

interface StatementListsProps<Due, Entry> {
  records: Due[];
  entries: Entry[];
  onPressRecord?: (record: Due) => void;
  onPressEntry?: (entry: Entry) => void;
  renderEntryControls?: (entry: Entry) => ReactNode;
}

export function StatementLists<Due extends FeeRecord, Entry extends LedgerEntry>({
  records,
  entries,
  onPressRecord,
  onPressEntry,
  renderEntryControls,
}: StatementListsProps<Due, Entry>) {
  const t = useTranslate();
  const { formatDate, formatMonth } = useFormat();
  const { describeEntry, describeRecord, describeProgress } = useFeeTexts();

  const recordRows = records.map((record) => (
    <ListRow
      key={record.id}
      title={record.kind === 'monthly' ? formatMonth(record.month) : describeRecord(record)}
      subtitle={joinDetails(
        record.kind === 'monthly' ? record.title : t('fees.dueOn', { date: formatDate(record.dueOn) }),
        getFeeStatus(record) === 'partial' && describeProgress(record),
      )}
      trailing={<FeeStatus record={record} />}
      onPress={onPressRecord && (() => onPressRecord(record))}
    />
  ));
  const entryRows = entries.map((entry) => (
    <ListRow
      key={entry.id}
      title={describeEntry(entry)}
      subtitle={joinDetails(formatDate(entry.paidOn), t(`fees.modes.${entry.mode}`))}
      trailing={<EntryAmount entry={entry} />}
      controls={renderEntryControls?.(entry)}
      onPress={onPressEntry && (() => onPressEntry(entry))}
    />
  ));
  return (
    <Columns>
      <GrowingList
        title={t('fees.statement.records')}
        emptyText={t('fees.statement.noRecords')}
        rows={recordRows}
      />
      <GrowingList
        title={t('fees.statement.entries')}
        emptyText={t('fees.statement.noEntries')}
        rows={entryRows}
      />
    </Columns>
  );
}
