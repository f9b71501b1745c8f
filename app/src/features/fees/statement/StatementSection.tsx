import { formatRupees, type StudentParams } from '@tuition/core/common';
import type { EnrolmentTerms, StaffLedgerEntry, StaffStatement } from '@tuition/core/fees';
import type { PaymentReport } from '@tuition/core/paymentLinks';
import { useState } from 'react';
import { useApiQuery } from '../../../api';
import { useFormat, useTranslate } from '../../../i18n';
import { Button, joinDetails, ListRow, QueryView, Row, RowGroup, ScrollBody, TabPanel } from '../../../ui';
import { PendingReports, usePaymentLinks, usePaymentWrite, type LinkOutcome } from '../../paymentLinks';
import { ChargeSheet } from '../ChargeSheet';
import { PaymentSheet } from '../payment/PaymentSheet';
import { BalancePanel } from './BalancePanel';
import { EntrySheet } from './EntrySheet';
import { RecordSheet } from './RecordSheet';
import { RefundSheet } from './RefundSheet';
import { StatementLists } from './StatementLists';
import { TermsSheet } from './TermsSheet';

type OpenSheet =
  | { name: 'charge' | 'refund' }
  | { name: 'payment'; linkOutcome?: LinkOutcome }
  | { name: 'record'; recordId: string }
  | { name: 'entry'; entry: StaffLedgerEntry }
  | { name: 'terms'; enrolmentId: string };

function TermsRow({ terms, onEdit }: { terms: EnrolmentTerms; onEdit: () => void }) {
  const t = useTranslate();
  const { formatDate } = useFormat();
  const { batchTitle, concessionInr, validUntil } = terms;
  const fee = formatRupees(terms.ownFeeInr ?? terms.batchFeeInr);
  return (
    <ListRow
      title={t('fees.terms.perMonth', { amount: formatRupees(terms.netFeeInr) })}
      subtitle={joinDetails(
        batchTitle,
        concessionInr > 0 && t('fees.terms.lessConcession', { fee, concession: formatRupees(concessionInr) }),
        validUntil && t('enrolments.validUntil', { date: formatDate(validUntil) }),
      )}
      controls={
        <Button
          variant="text"
          label={t('fees.terms.edit')}
          accessibleLabel={t('fees.terms.editFor', { batch: batchTitle })}
          onPress={onEdit}
        />
      }
    />
  );
}

interface StatementViewProps {
  params: StudentParams;
  statement: StaffStatement;
  reports?: PaymentReport[];
}

function StatementView({ params, statement, reports }: StatementViewProps) {
  const t = useTranslate();
  const { requestLink } = usePaymentLinks();
  const addCharge = usePaymentWrite('fees.addCharge');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const editedTerms =
    sheet?.name === 'terms' && statement.terms.find(({ enrolmentId }) => enrolmentId === sheet.enrolmentId);
  const openRecord = sheet?.name === 'record' && statement.records.find(({ id }) => id === sheet.recordId);
  const sheetProps = { params, onClose: () => setSheet(null) };
  const payer = { studentId: params.studentId, studentName: statement.studentName, phone: statement.phone };
  const amountInr = statement.balanceInr || statement.renewalInr;

  async function sendLink() {
    setSheet({ name: 'payment', linkOutcome: await requestLink(payer) });
  }

  return (
    <TabPanel mainAction={{ label: t('fees.payment.record'), onPress: () => setSheet({ name: 'payment' }) }}>
      <ScrollBody gap="lg">
        <BalancePanel statement={statement}>
          <Row wraps>
            {amountInr > 0 && (
              <Button variant="secondary" label={t('paymentLinks.send')} onPress={sendLink} />
            )}
            <Button
              variant="secondary"
              label={t('fees.charge.add')}
              onPress={() => setSheet({ name: 'charge' })}
            />
            {statement.balanceInr === 0 && statement.entries.length > 0 && (
              <Button
                variant="secondary"
                label={t('fees.refund.title')}
                onPress={() => setSheet({ name: 'refund' })}
              />
            )}
          </Row>
        </BalancePanel>
        <PendingReports reports={reports} />
        <RowGroup>
          {statement.terms.map((terms) => (
            <TermsRow
              key={terms.enrolmentId}
              terms={terms}
              onEdit={() => setSheet({ name: 'terms', enrolmentId: terms.enrolmentId })}
            />
          ))}
        </RowGroup>
        <StatementLists
          records={statement.records}
          entries={statement.entries}
          onPressRecord={(record) => setSheet({ name: 'record', recordId: record.id })}
          onPressEntry={(entry) => setSheet({ name: 'entry', entry })}
        />
      </ScrollBody>
      {sheet?.name === 'payment' && (
        <PaymentSheet
          request={{ payer, amountInr, linkOutcome: sheet.linkOutcome }}
          onClose={sheetProps.onClose}
        />
      )}
      {sheet?.name === 'charge' && (
        <ChargeSheet onSave={(charge) => addCharge({ ...params, ...charge })} onClose={sheetProps.onClose} />
      )}
      {sheet?.name === 'refund' && <RefundSheet {...sheetProps} creditInr={statement.creditInr} />}
      {openRecord && <RecordSheet {...sheetProps} record={openRecord} />}
      {sheet?.name === 'entry' && <EntrySheet {...sheetProps} entry={sheet.entry} />}
      {editedTerms && <TermsSheet {...sheetProps} terms={editedTerms} />}
    </TabPanel>
  );
}

export default function StatementSection({ params: { workspaceId, studentId } }: { params: StudentParams }) {
  const params = { workspaceId, studentId };
  const query = useApiQuery('fees.getStatement', params);
  const reportsQuery = useApiQuery('paymentLinks.listReports', params);
  return (
    <QueryView query={query}>
      {(statement) => <StatementView params={params} statement={statement} reports={reportsQuery.data} />}
    </QueryView>
  );
}
