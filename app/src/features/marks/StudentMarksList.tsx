import type { StudentParams } from '@tuition/core/common';
import { getPercent, type StudentMark } from '@tuition/core/marks';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { usePagedQuery } from '../../api';
import { useFormat, useTranslate } from '../../i18n';
import { DataList, joinDetails, LineChart, ListRow, Panel, StatGrid, Text, TrailingGroup } from '../../ui';

const CHARTED_MARK_COUNT = 12;

function Progress({ marks, averagePercent }: { marks: StudentMark[]; averagePercent: number }) {
  const t = useTranslate();
  const { formatPattern } = useFormat();
  const formatPercent = (percent: number) => t('marks.percent', { percent });
  const [latestMark] = marks;
  const chartedMarks = marks.slice(0, CHARTED_MARK_COUNT).reverse();
  return (
    <>
      <StatGrid
        stats={[
          { label: t('marks.average'), value: formatPercent(averagePercent) },
          latestMark !== undefined && {
            label: t('marks.latest'),
            value: formatPercent(getPercent(latestMark)),
          },
        ]}
      />
      {chartedMarks.length > 1 && (
        <Panel>
          <LineChart
            labels={chartedMarks.map((mark) => formatPattern(mark.publishedAt, 'd MMM'))}
            series={[{ label: t('marks.score'), values: chartedMarks.map(getPercent), color: 'brand' }]}
            formatValue={formatPercent}
            maxValue={100}
          />
        </Panel>
      )}
    </>
  );
}

/** One student's average, progress over time and marks, newest first. */
export function StudentMarksList({
  params,
  filter,
  canOpenMark = () => true,
  onOpenMark,
}: {
  params: StudentParams;
  filter?: ReactNode;
  canOpenMark?: (mark: StudentMark) => boolean;
  onOpenMark: (mark: StudentMark) => void;
}) {
  const t = useTranslate();
  const { formatRelativeDay } = useFormat();
  const query = usePagedQuery('marks.listForStudent', params);
  const { items = [], averagePercent = null } = query.data ?? {};
  return (
    <DataList
      query={query}
      header={
        averagePercent === null ? (
          filter
        ) : (
          <>
            {filter}
            <Progress marks={items} averagePercent={averagePercent} />
          </>
        )
      }
      empty={{ icon: ChartLine, title: t('marks.emptyTitle'), message: t('marks.emptyStudentMessage') }}
      renderRow={(mark) => (
        <ListRow
          title={mark.title}
          subtitle={joinDetails(t(`content.types.${mark.type}`), formatRelativeDay(mark.publishedAt))}
          onPress={canOpenMark(mark) ? () => onOpenMark(mark) : undefined}
          trailing={
            <TrailingGroup gap="none">
              <Text variant="strong">
                {t('submissions.score', { marks: mark.marks, maximum: mark.maxMarks })}
              </Text>
              <Text variant="caption">{t('marks.percent', { percent: getPercent(mark) })}</Text>
            </TrailingGroup>
          }
        >
          {mark.feedback !== '' && (
            <Text variant="caption" color="text" numberOfLines={canOpenMark(mark) ? 2 : undefined}>
              {mark.feedback}
            </Text>
          )}
        </ListRow>
      )}
    />
  );
}
