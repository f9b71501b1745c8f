import { formatInteger } from '@tuition/core/common';
import { useApiQuery } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import { useWorkspace } from '../../session';
import { LineChart, Panel, QueryView, Section } from '../../ui';

export function StudentCountsSection() {
  const t = useTranslate();
  const { formatPattern } = useFormat();
  const query = useApiQuery('analytics.listStudentCounts', { workspaceId: useWorkspace().workspaceId });
  return (
    <Section title={t('analytics.studentsOverTime')}>
      <Panel>
        <QueryView query={query}>
          {(counts) => (
            <LineChart
              labels={counts.map(({ month }) => formatPattern(month, 'MMM'))}
              series={[
                {
                  label: t('analytics.activeStudents'),
                  color: 'brand',
                  values: counts.map(({ studentCount }) => studentCount),
                },
              ]}
              formatValue={formatInteger}
            />
          )}
        </QueryView>
      </Panel>
    </Section>
  );
}
