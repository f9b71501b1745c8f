import { formatRupees } from '@tuition/core/common';
import type { MonthlyRevenue } from '@tuition/core/fees';
import { useFormat, useTranslate } from '../../../i18n';
import { LineChart, Panel, Section, Text, type Action } from '../../../ui';

export function RevenueChart({ months, action }: { months: MonthlyRevenue[]; action?: Action }) {
  const t = useTranslate();
  const { formatPattern } = useFormat();
  if (months.length === 0) return null;
  return (
    <Section title={t('fees.revenue.title')} action={action}>
      <Panel>
        <LineChart
          labels={months.map(({ month }) => formatPattern(month, 'MMM'))}
          formatValue={formatRupees}
          series={[
            {
              label: t('fees.columns.due'),
              color: 'muted',
              isDashed: true,
              values: months.map(({ dueInr }) => dueInr),
            },
            {
              label: t('fees.revenue.collected'),
              color: 'brand',
              values: months.map(({ collectedInr }) => collectedInr),
            },
          ]}
        />
        <Text variant="caption">{t('fees.revenue.collectedHint')}</Text>
      </Panel>
    </Section>
  );
}
