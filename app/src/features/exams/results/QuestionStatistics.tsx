import type { ExamParams, StaffExam } from '@tuition/core/exams';
import Library from 'lucide-react-native/icons/library';
import { useState } from 'react';
import { useTranslate } from '../../../i18n';
import {
  Badge,
  Button,
  DataList,
  joinDetails,
  ListRow,
  ProgressBar,
  Row,
  type QueryState,
} from '../../../ui';
import { AttachmentList } from '../../files';
import { useDescribeKey } from '../../questions';
import { CorrectKeySheet } from './CorrectKeySheet';

interface QuestionStatisticsProps {
  params: ExamParams;
  exam: StaffExam;
  query: QueryState<StaffExam>;
}

export function QuestionStatistics({ params, exam, query }: QuestionStatisticsProps) {
  const t = useTranslate();
  const describeKey = useDescribeKey();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedQuestion = exam.questions.find(({ index }) => index === editedIndex);
  const rows = exam.questions.map((question) => ({ ...question, id: String(question.index) }));

  function renderHitRate({ status, correctCount }: StaffExam['questions'][number]) {
    if (status !== 'counted')
      return (
        <Row>
          <Badge tone="warning" label={t(`exams.outcomes.${status}`)} />
        </Row>
      );
    return (
      exam.markedCount > 0 && (
        <ProgressBar tone="success" label={t('exams.hitRate')} fraction={correctCount / exam.markedCount} />
      )
    );
  }

  return (
    <>
      <DataList
        query={{ ...query, data: rows }}
        empty={{ icon: Library, title: t('questions.emptyTitle') }}
        header={
          exam.source === 'pdf' && <AttachmentList workspaceId={params.workspaceId} files={exam.paperFiles} />
        }
        renderRow={(question) => (
          <ListRow
            title={t('exams.questionNumber', { number: question.number })}
            subtitle={joinDetails(exam.sectionNames[question.sectionIndex], describeKey(question.key))}
            controls={
              <Button
                variant="text"
                label={t('exams.correctKey')}
                accessibleLabel={t('exams.correctKeyFor', { number: question.number })}
                onPress={() => setEditedIndex(question.index)}
              />
            }
          >
            {renderHitRate(question)}
          </ListRow>
        )}
      />
      {editedQuestion && (
        <CorrectKeySheet
          params={params}
          question={editedQuestion}
          hasBody={exam.source === 'bank'}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
