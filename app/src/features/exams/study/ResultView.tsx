import type { ExamResult } from '@tuition/core/exams';
import { useTranslate } from '../../../i18n';
import { ListRow, Panel, ProgressBar, RowGroup, Section, StatGrid, Text } from '../../../ui';

export function ResultView({ result, maxMarks }: { result: ExamResult; maxMarks: number }) {
  const t = useTranslate();
  const { standing, sections, weakChapters, topRanks } = result;
  const formatScore = (marks: number, maximum: number) => t('submissions.score', { marks, maximum });
  return (
    <>
      <StatGrid
        stats={[
          { label: t('exams.score'), value: formatScore(result.marks, maxMarks), color: 'brand' },
          standing !== null && {
            label: t('exams.rank'),
            value: formatScore(standing.rank, standing.studentCount),
          },
          standing !== null && { label: t('exams.percentile'), value: String(standing.percentile) },
        ]}
      />
      <Section title={t('exams.bySection')}>
        <RowGroup>
          {sections.map((section, index) => (
            <ListRow
              key={index}
              title={section.name}
              subtitle={t('exams.sectionCounts', {
                correct: section.correctCount,
                wrong: section.wrongCount,
                blank: section.blankCount,
              })}
              trailing={<Text variant="strong">{formatScore(section.marks, section.maxMarks)}</Text>}
            />
          ))}
        </RowGroup>
      </Section>
      {weakChapters.length > 0 && (
        <Section title={t('exams.weakChapters')}>
          <Panel>
            {weakChapters.map((chapter) => (
              <ProgressBar
                key={chapter.name}
                tone="warning"
                label={chapter.name}
                fraction={chapter.marks / chapter.maxMarks}
                valueText={formatScore(chapter.marks, chapter.maxMarks)}
              />
            ))}
          </Panel>
        </Section>
      )}
      {topRanks.length > 0 && (
        <Section title={t('exams.topRanks')}>
          <RowGroup>
            {topRanks.map(({ rank, studentName, marks }, index) => (
              <ListRow
                key={index}
                title={studentName}
                subtitle={t('exams.rankNumber', { rank })}
                trailing={<Text variant="strong">{formatScore(marks, maxMarks)}</Text>}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
