import { formatRupees } from '@tuition/core/common';
import { reversalFieldsSchema, type StaffLedgerEntry } from '@tuition/core/fees';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { TextField, useZodForm } from '../../../forms';
import { useFormat, useTranslate } from '../../../i18n';
import { Button, ErrorNotice, Notice, Row, Sheet, Stack, Text, useFeedback } from '../../../ui';
import { usePaymentWrite } from '../../paymentLinks';
import { useFeeTexts } from '../useFeeTexts';
import { useShareReceipt } from '../useShareReceipt';
import type { StatementSheetProps } from './StatementSheetProps';

type EntrySheetProps = StatementSheetProps & { entry: StaffLedgerEntry };

function EntryDetails({ entry }: { entry: StaffLedgerEntry }) {
  const t = useTranslate();
  const { formatDate, formatDateTime } = useFormat();
  const details = [
    { label: t('fees.columns.amount'), value: formatRupees(entry.amountInr) },
    { label: t('fees.columns.status'), value: entry.isReversed && t('fees.statement.reversed') },
    { label: t('fees.date'), value: formatDate(entry.paidOn) },
    { label: t('fees.mode'), value: t(`fees.modes.${entry.mode}`) },
    { label: t('fees.columns.reference'), value: entry.reference },
    { label: t(entry.kind === 'reversal' ? 'fees.reason' : 'fees.note'), value: entry.note },
    { label: t('fees.columns.recordedBy'), value: entry.recordedByName ?? t('fees.gateway') },
    { label: t('fees.columns.recordedOn'), value: formatDateTime(entry.recordedAt) },
  ];
  return (
    <Stack gap="sm">
      {details
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <Row key={label} gap="lg" align="flex-start">
            <Text color="muted">{label}</Text>
            <Stack fills>
              <Text selectable variant="strong" align="right">
                {value}
              </Text>
            </Stack>
          </Row>
        ))}
    </Stack>
  );
}

function ReversalForm({ params, entry, onClose }: EntrySheetProps) {
  const t = useTranslate();
  const { showToast } = useFeedback();
  const reverseEntry = usePaymentWrite('fees.reverseEntry');
  const form = useZodForm({
    schema: reversalFieldsSchema,
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await reverseEntry({ ...params, entryId: entry.id, reason });
      showToast(t('fees.reversal.done'));
      onClose();
    },
  });
  return (
    <>
      <Notice tone="warning" text={t('fees.reversal.message')} />
      <TextField form={form} name="reason" label={t('fees.reason')} />
      <ErrorNotice error={form.submitError} />
      <Button
        variant="danger"
        label={t('fees.reversal.title', { amount: formatRupees(Math.abs(entry.amountInr)) })}
        onPress={form.submitForm}
      />
    </>
  );
}

export function EntrySheet({ params, entry, onClose }: EntrySheetProps) {
  const t = useTranslate();
  const { describeEntry } = useFeeTexts();
  const shareReceipt = useShareReceipt(params);
  const [isReversing, setIsReversing] = useState(false);
  const { id, kind, receiptNumber, isReversed } = entry;
  return (
    <Sheet title={describeEntry(entry)} onClose={onClose}>
      <EntryDetails entry={entry} />
      {isReversing ? (
        <ReversalForm params={params} entry={entry} onClose={onClose} />
      ) : (
        <Stack gap="sm">
          {kind === 'payment' && receiptNumber !== null && (
            <Button
              icon={Share2}
              label={t('fees.payment.shareReceipt')}
              onPress={() => shareReceipt(id, receiptNumber)}
            />
          )}
          {kind !== 'reversal' && !isReversed && (
            <Button variant="text" label={t('fees.reversal.action')} onPress={() => setIsReversing(true)} />
          )}
        </Stack>
      )}
    </Sheet>
  );
}
