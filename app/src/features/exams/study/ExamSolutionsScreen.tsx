import type { StudentExam } from '@tuition/core/exams';
import { useState } from 'react';
import { usePreloadQuery } from '../../../api';
import { useTranslate } from '../../../i18n';
import type { ScreenProps } from '../../../navigation';
import { QueryView, Screen } from '../../../ui';
import { MarkedAnswer } from './answerViews';
import { QuestionPager } from './QuestionPager';
import { useStudentExam } from './useStudentExam';

const FIRST_POSITION = 0;

function SolutionPager({ params, exam }: ScreenProps<'ExamSolutions'> & { exam: StudentExam }) {
  const [position, setPosition] = useState(FIRST_POSITION);
  usePreloadQuery('exams.getSolution', { ...params, index: exam.questions[position]?.index ?? 0 });
  return (
    <QuestionPager
      params={params}
      exam={exam}
      position={position}
      onPositionChange={setPosition}
      getStates={(index) => [exam.result?.outcomes[index] ?? 'blank']}
      renderAnswer={(shown) => (
        <MarkedAnswer
          {...shown}
          params={params}
          value={exam.attempt?.answers[shown.question.index]?.value ?? ''}
        />
      )}
    />
  );
}

export default function ExamSolutionsScreen({ params }: ScreenProps<'ExamSolutions'>) {
  const t = useTranslate();
  const query = useStudentExam(params, FIRST_POSITION);
  return (
    <Screen width="narrow" title={t('exams.solutions')} subtitle={query.data?.title}>
      <QueryView query={query}>{(exam) => <SolutionPager params={params} exam={exam} />}</QueryView>
    </Screen>
  );
}
