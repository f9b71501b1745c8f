import type { ExamParams, StaffExam } from '@tuition/core/exams';
import { useApiWrite } from '../../../api';
import { useTranslate } from '../../../i18n';
import { Checkbox, Notice, Panel, ProgressBar, Section, Stack, StatGrid, useAction } from '../../../ui';
import { ExamWindow } from '../ExamWindow';

function Distribution({ exam: { distribution, markedCount } }: { exam: StaffExam }) {
  const t = useTranslate();
  const bands = distribution.filter(({ fromPercent, count }) => fromPercent >= 0 || count > 0).reverse();
  return (
    <Section title={t('exams.distribution')}>
      <Panel>
        {bands.map(({ fromPercent, toPercent, count }) => (
          <ProgressBar
            key={fromPercent}
            label={
              fromPercent < 0
                ? t('exams.belowZero')
                : t('exams.scoreBand', { from: fromPercent, to: toPercent })
            }
            fraction={count / markedCount}
            valueText={String(count)}
          />
        ))}
      </Panel>
    </Section>
  );
}

export function ResultsSummary({ params, exam }: { params: ExamParams; exam: StaffExam }) {
  const t = useTranslate();
  const setTopRanks = useApiWrite('exams.setTopRanks');
  const { runAction: toggleTopRanks } = useAction(() =>
    setTopRanks({ ...params, showsTopRanks: !exam.showsTopRanks }),
  );
  return (
    <Stack gap="md">
      <ExamWindow exam={exam} />
      {exam.type === 'test' && (
        <Notice
          tone={exam.releasedAt ? 'success' : 'info'}
          text={t(exam.releasedAt ? 'exams.released' : 'exams.notReleased')}
        />
      )}
      {exam.markedCount > 0 && (
        <>
          <StatGrid
            stats={[
              { label: t('exams.sat'), value: String(exam.markedCount) },
              { label: t('content.maxMarks'), value: String(exam.maxMarks) },
              { label: t('exams.average'), value: String(exam.averageMarks) },
              { label: t('exams.highest'), value: String(exam.highestMarks) },
            ]}
          />
          <Distribution exam={exam} />
        </>
      )}
      {exam.type === 'test' && (
        <Checkbox label={t('exams.showsTopRanks')} value={exam.showsTopRanks} onChange={toggleTopRanks} />
      )}
    </Stack>
  );
}
