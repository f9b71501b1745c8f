import { formatRupees, getMonthOfDate } from '@tuition/core/common';
import type { Revenue } from '@tuition/core/fees';
import { hasPlanFeature } from '@tuition/core/workspaces';
import { sumBy } from 'es-toolkit';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState } from 'react';
import { useApiQuery } from '../../../api';
import { useTranslate } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { useWorkspace, useWorkspaceToday } from '../../../session';
import {
  Columns,
  EmptyState,
  MonthStepper,
  Panel,
  ProgressBar,
  QueryPlaceholder,
  QueryView,
  ScrollBody,
  Section,
  Text,
} from '../../../ui';
import { useFeeTexts } from '../useFeeTexts';
import { RevenueChart } from './RevenueChart';

function DuesByAge({ buckets }: { buckets: Revenue['duesByAge'] }) {
  const t = useTranslate();
  const totalInr = sumBy(buckets, ({ balanceInr }) => balanceInr);
  return buckets.map(({ bucket, balanceInr }) => (
    <ProgressBar
      key={bucket}
      tone={bucket === 'upTo30' ? 'warning' : 'danger'}
      label={t(`fees.revenue.ages.${bucket}`)}
      fraction={totalInr === 0 ? 0 : balanceInr / totalInr}
      valueText={formatRupees(balanceInr)}
    />
  ));
}

function RevenueByBatch({ batches }: { batches: Revenue['byBatch'] }) {
  const t = useTranslate();
  const { describeProgress } = useFeeTexts();
  if (batches.length === 0) return <Text color="muted">{t('fees.months.emptyTitle')}</Text>;
  return batches.map((batch) => (
    <ProgressBar
      key={batch.batchId ?? 'other'}
      tone="success"
      label={batch.batchId ? batch.batchTitle : t('fees.revenue.otherCharges')}
      fraction={batch.paidInr / batch.dueInr}
      valueText={describeProgress(batch)}
    />
  ));
}

export function RevenueReport() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { workspaceId, plan, hasPermission } = useWorkspace();
  const [month, setMonth] = useState(getMonthOfDate(useWorkspaceToday()));
  const isEnabled = hasPlanFeature(plan, 'analytics');
  const query = useApiQuery(
    'fees.getRevenue',
    { workspaceId, month },
    { isEnabled, keepsPreviousData: true },
  );

  if (!isEnabled) {
    const planAction = {
      label: t('common.seePlans'),
      onPress: () => navigation.navigate('Plan', { workspaceId }),
    };
    return (
      <ScrollBody>
        <EmptyState
          icon={ChartLine}
          title={t('fees.revenue.lockedTitle')}
          message={t('fees.revenue.lockedMessage')}
          action={hasPermission('workspace.manage') ? planAction : undefined}
        />
      </ScrollBody>
    );
  }
  return (
    <QueryView query={query}>
      {(revenue) => (
        <ScrollBody>
          <RevenueChart months={revenue.byMonth} />
          <Columns>
            <Section title={t('fees.revenue.byAge')}>
              <Panel>
                <DuesByAge buckets={revenue.duesByAge} />
              </Panel>
            </Section>
            <Section title={t('fees.revenue.byBatch')}>
              <Panel>
                <MonthStepper value={month} onChange={setMonth} />
                {query.isPlaceholderData ? (
                  <QueryPlaceholder query={query} />
                ) : (
                  <RevenueByBatch batches={revenue.byBatch} />
                )}
              </Panel>
            </Section>
          </Columns>
        </ScrollBody>
      )}
    </QueryView>
  );
}
