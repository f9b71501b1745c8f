import { ANALYTICS_PERIOD_DAYS } from '@tuition/core/analytics';
import { formatInteger } from '@tuition/core/common';
import { hasPlanFeature } from '@tuition/core/workspaces';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useApiQuery } from '../../api';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { useWorkspace } from '../../session';
import { Columns, EmptyState, QueryView, Screen, ScrollBody, Section, SelectInput, StatGrid } from '../../ui';
import { BatchRatesSection } from './BatchRatesSection';
import { StrugglingStudentsSection } from './StrugglingStudentsSection';
import { StudentCountsSection } from './StudentCountsSection';

function formatPercent(percent: number | null): string {
  return percent === null ? '–' : `${percent}%`;
}

function Analytics({ batchId }: { batchId: string | undefined }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { workspaceId, hasPermission } = useWorkspace();
  const progressQuery = useApiQuery('analytics.getProgress', { workspaceId, batchId });
  const batches = useApiQuery('batches.list', { workspaceId }).data ?? [];
  return (
    <ScrollBody>
      <Columns>
        {hasPermission('students.manage') && <StudentCountsSection />}
        <Section title={t('analytics.period', { days: ANALYTICS_PERIOD_DAYS })}>
          <SelectInput
            label={t('analytics.batch')}
            options={[
              { value: '', label: t('analytics.allBatches') },
              ...batches.map(({ id, title }) => ({ value: id, label: title })),
            ]}
            value={batchId ?? ''}
            onChange={(value) => navigation.setParams({ batchId: value || undefined })}
          />
          <QueryView query={progressQuery}>
            {({ submissionPercent, attendancePercent, strugglingCount }) => (
              <StatGrid
                stats={[
                  hasPermission('classwork.manage') && {
                    label: t('analytics.submitted'),
                    value: formatPercent(submissionPercent),
                  },
                  { label: t('analytics.attendance'), value: formatPercent(attendancePercent) },
                  { label: t('analytics.fallingBehind'), value: formatInteger(strugglingCount) },
                ]}
              />
            )}
          </QueryView>
        </Section>
      </Columns>
      {progressQuery.data && (
        <Columns>
          <StrugglingStudentsSection progress={progressQuery.data} />
          {!batchId && <BatchRatesSection batches={progressQuery.data.batches} />}
        </Columns>
      )}
    </ScrollBody>
  );
}

export default function AnalyticsScreen({ params: { workspaceId, batchId } }: ScreenProps<'Analytics'>) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { plan, hasPermission } = useWorkspace();
  const seePlans = {
    label: t('common.seePlans'),
    onPress: () => navigation.navigate('Plan', { workspaceId }),
  };
  return (
    <Screen title={t('analytics.title')}>
      {hasPlanFeature(plan, 'analytics') ? (
        <Analytics batchId={batchId} />
      ) : (
        <EmptyState
          icon={ChartLine}
          title={t('analytics.lockedTitle')}
          message={t('analytics.lockedMessage')}
          action={hasPermission('workspace.manage') ? seePlans : undefined}
        />
      )}
    </Screen>
  );
}
