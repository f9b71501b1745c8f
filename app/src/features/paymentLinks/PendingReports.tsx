import { formatRupees } from '@tuition/core/common';
import type { PaymentReport } from '@tuition/core/paymentLinks';
import X from 'lucide-react-native/icons/x';
import { useFormat, useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';
import { ActionMenu, Button, joinDetails, ListRow, RowGroup, Section, Text, useFeedback } from '../../ui';
import { usePaymentWrite } from './usePaymentWrite';

function ReportRow({ report }: { report: PaymentReport }) {
  const t = useTranslate();
  const { formatRelativeDay } = useFormat();
  const { showToast, confirmAction } = useFeedback();
  const params = { workspaceId: useWorkspace().workspaceId, reportId: report.id };
  const confirmReport = usePaymentWrite('paymentLinks.confirmReport');
  const rejectReport = usePaymentWrite('paymentLinks.rejectReport');
  const { studentName: name, reference } = report;
  const amount = formatRupees(report.amountInr);

  async function confirmPayment() {
    await confirmReport(params);
    showToast(t('fees.payment.recorded', { amount }));
  }

  async function rejectPayment() {
    const title = t('paymentLinks.reports.reject');
    const message = t('paymentLinks.reports.rejectMessage', { amount, name });
    if (await confirmAction({ title, message, confirmLabel: title })) await rejectReport(params);
  }

  return (
    <ListRow
      title={name}
      controls={
        <>
          <Button
            label={t('paymentLinks.reports.confirm')}
            accessibleLabel={t('paymentLinks.reports.confirmFor', { amount, name })}
            onPress={confirmPayment}
          />
          <ActionMenu
            title={name}
            actions={[
              {
                label: t('paymentLinks.reports.reject'),
                icon: X,
                isDestructive: true,
                onPress: rejectPayment,
              },
            ]}
          />
        </>
      }
    >
      <Text variant="label">{joinDetails(amount, formatRelativeDay(report.reportedAt))}</Text>
      <Text selectable variant="caption">
        {t('paymentLinks.reports.reference', { reference })}
      </Text>
    </ListRow>
  );
}

export function PendingReports({ reports = [] }: { reports?: PaymentReport[] }) {
  const t = useTranslate();
  if (reports.length === 0) return null;
  return (
    <Section title={t('paymentLinks.reports.title')}>
      <RowGroup>
        {reports.map((report) => (
          <ReportRow key={report.id} report={report} />
        ))}
      </RowGroup>
      <Text variant="caption">{t('paymentLinks.reports.hint')}</Text>
    </Section>
  );
}
